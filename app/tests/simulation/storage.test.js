import { handPhoneTo } from './happenings';
import { bookTrip, foundCompany } from './office';
import { seededRandom } from './seededRandom';
import { simulatedPhone } from './simulatedPhone';

const newPhone = () => simulatedPhone(seededRandom(1));

test("a fleet too big for Android's storage keeps working, and its outbox keeps its room", async () => {
  const admin = await foundCompany();
  // With these notes, one open trip for each of 200 trucks is 4 MB: twice what a storage key holds.
  for (let truck = 0; truck < 200; truck += 1) await bookTrip(admin, admin.member.id, '…'.repeat(2000));
  const phone = newPhone();
  await handPhoneTo({ phone }, admin);
  await phone.pass(2000);
  const shownTrips = () => Object.values(phone.client.stores.records.getState().trips);
  expect(shownTrips()).toHaveLength(200);

  phone.network.isOffline = true;
  for (const { id, stops } of shownTrips()) {
    await phone.client.workspace.enqueue(
      'stop.tap',
      { trip_id: id, stop_id: stops[0].id, action: 'arrive' },
      'Arrived',
    );
  }
  phone.kill();
  await phone.launch();
  expect(shownTrips().length).toBeGreaterThan(50);
  expect(phone.client.stores.outbox.getState().waiting).toHaveLength(200);

  phone.network.isOffline = false;
  await phone.pass(60_000);
  expect((await admin.call('get', '/trips?status=in_progress&limit=200')).items).toHaveLength(200);
  phone.kill();
});

test('the cache budgets leave 1 MB of the 6 for the outbox, and each fits one key', async () => {
  const phone = newPhone();
  await phone.launch();
  const budgets = Object.values(phone.client.features.collections).map(({ maxBytes }) => maxBytes);
  expect(budgets.reduce((sum, bytes) => sum + bytes)).toBeLessThanOrEqual(5 * 1024 * 1024);
  expect(Math.max(...budgets)).toBeLessThan(2_000_000);
});

test('storage from a newer release is refused and left untouched', async () => {
  const phone = newPhone();
  await handPhoneTo({ phone }, await foundCompany());
  await phone.pass(2000);
  phone.kill();
  await phone.storage.write('format', 2);
  const before = [...phone.storage.texts];

  await phone.launch();
  await phone.pass(60_000);
  expect(phone.client.stores.session.getState().phase).toBe('outdated');
  expect([...phone.storage.texts]).toEqual(before);
});
