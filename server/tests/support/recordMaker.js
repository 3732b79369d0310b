import { randomUUID } from 'node:crypto';
import { insertPasskey } from '../../models/passkeyModel.js';
import { deliveredTrip, hire, signIn, tripBody } from './fleet.js';
import { addItem, addRecurring, advance, draftFor, WEEK } from './payroll.js';
import { importForm, longFuelFile } from './providerFiles.js';
import { postFile, samplePdf } from './sampleFiles.js';

const PDF = await samplePdf();

/**
 * Makes a new record of any kind, as `driver`'s own, in `admin`'s company.
 * `secrets` gathers the ids and the text that only that driver and their office should ever be sent.
 */
export function recordMaker(server, { admin, driver }) {
  const text = `O'Brien <b>Nguyễn</b> ${randomUUID().slice(-12)}`;
  const secrets = new Set([text.slice(-12)]);
  const driver_id = driver.member.id;
  let invoices = 0;

  const makers = {
    trip: () => admin.post('/trips', tripBody({ driver_id, reference: text })),
    stop: async () => (await make.trip()).stops[0],
    async visitedStop() {
      const stop = await make.stop();
      await driver.post(`/stops/${stop.id}/arrive`, { at: stop.appt_from });
      return stop;
    },
    deliveredTrip: () => deliveredTrip(admin, driver, { reference: text }),
    item: () => addItem(admin, driver, 'advance', '-50', { memo: text }),
    claim: async () => driver.post('/claims', await make.claimBody()),
    recurring: () => addRecurring(admin, driver, 'insurance', '-1', { memo: text }),
    async settlement(...actions) {
      const lines = { trip_ids: [], items: [{ kind: 'bonus', amount: '500', memo: text }] };
      return advance(admin, await draftFor(admin, driver, lines), ...actions);
    },
    async disputed() {
      return driver.post(`/settlements/${(await make.settlement('issue')).id}/dispute`, { note: text });
    },
    async import() {
      const id = randomUUID();
      await admin.post('/imports', importForm(make.fuelFile(), { id, driver_id, commit: true }));
      return { id };
    },
    file: async () => ({ id: (await postFile(driver, PDF)).storage_key }),
    document: async () => driver.post('/documents', await make.documentBody()),
    async conversation() {
      const channel = await admin.post('/conversations', { kind: 'trip', trip_id: (await make.trip()).id });
      await driver.post('/messages', { client_id: randomUUID(), conversation_id: channel.id, body: text });
      return channel;
    },
    async passkey() {
      const { user } = await driver.get('/me');
      const passkey = { user_id: user.id, credential_id: randomUUID(), public_key: 'key', counter: 0, name: text };
      return server.services.database.transaction((db) => insertPasskey(db, passkey));
    },
  };

  const keptSecret =
    (maker) =>
    async (...options) => {
      const record = await maker(...options);
      secrets.add(record.id);
      return record;
    };

  const make = {
    ...Object.fromEntries(Object.entries(makers).map(([kind, maker]) => [kind, keptSecret(maker)])),
    admin,
    driver_id,
    text,
    secrets,
    pdf: PDF,
    truck: () => admin.post('/trucks', { unit: randomUUID() }),
    trailer: () => admin.post('/trailers', { unit: randomUUID() }),
    member: async () => (await hire(admin, 'driver', 'Sam Ōtani')).member,
    tokens: async () => (await signIn(server.url)).tokens,
    fuelFile: () => longFuelFile(1, [text], (invoices += 1)),
    async claimBody() {
      const [trip, receipt] = [await make.trip(), await make.file()];
      return { trip_id: trip.id, receipt_key: receipt.id, amount: '12.50', date: WEEK.period_start, memo: text };
    },
    async documentBody() {
      const storage_keys = [(await make.file()).id];
      return { doc_type: 'cdl', owner_type: 'driver', owner_id: driver_id, expiry: '2027-06-01', storage_keys };
    },
  };
  return make;
}
