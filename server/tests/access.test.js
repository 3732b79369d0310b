import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { describeTables } from '../models/backupModel.js';
import { ROUTE_TABLE } from '../routes/routeTable.js';
import { apiClient } from './support/apiClient.js';
import { hire, ownerOperator, smallFleet } from './support/fleet.js';
import { recordMaker } from './support/recordMaker.js';
import { PUBLIC, ROUTE_SAMPLES } from './support/routeSamples.js';
import { pathsIn, sendSample, valueAt, withValueAt } from './support/sampleRequests.js';
import { startTestServer } from './support/testServer.js';

// Tables about people and sign-in, which exist before any company does. Every other table must be bound to one.
const SHARED_TABLES = [
  'attempt_counts',
  'installation',
  'passkeys',
  'sessions',
  'sign_in_codes',
  'spent_challenges',
  'users',
];

// Their samples cannot succeed, as they lack a real code, signature or setting. Other tests cover them.
const NEEDS_PROOF = /passkey\/verify|^POST \/passkeys$|well-known|\/companies|\/redeem|\/downloads/;

const server = await startTestServer();
after(server.stop);
const { database } = server.services;

const fleet = await smallFleet(server.url);
const { admin, driver, colleague } = fleet;
const removed = await hire(admin, 'admin', 'Former Boss');
await admin.delete(`/members/${removed.member.id}`);
const stranger = await ownerOperator(server.url);
const people = { ...fleet, removed, stranger, nobody: apiClient(server.url) };

const make = recordMaker(server, { admin, driver });
const makeOwn = {
  colleague: recordMaker(server, { admin, driver: colleague }),
  stranger: recordMaker(server, { admin: stranger, driver: await hire(stranger, 'driver', 'Ana Peña') }),
};
const sockets = { colleague: await colleague.connect(), stranger: await stranger.connect() };

// So that even the first list has something to leak.
for (const kind of ['passkey', 'claim', 'recurring', 'disputed', 'import', 'document', 'conversation'])
  await make[kind]();

const tables = await database.transaction(describeTables);
const contents = tables
  .filter(({ name }) => name !== 'attempt_counts')
  .map(({ name }) => `(SELECT sum(hashtext(whole::text)) FROM ${name} AS whole) AS ${name}`);
const fingerprint = () => database.administer(`SELECT ${contents}`);

function assertNoLeak(name, request, text) {
  if (['admin', 'dispatcher', 'driver'].includes(name)) return;
  const known = JSON.stringify(request);
  const secrets = [...make.secrets, ...(name === 'colleague' ? [] : [admin.company.id, driver.member.id])];
  const leaks = secrets.filter((secret) => text.includes(secret) && !known.includes(secret));
  assert.deepEqual(leaks, [], `${name} was sent ${text}`);
}

/** A delete of what is not there succeeds, and an action on a selection lists what it refused. */
const isRefusal = ({ status, text }) =>
  [204, 400, 401, 403, 404, 409].includes(status) || text.includes('"refused":[{');

async function assertFrameRefused(socket, event, body) {
  const client_id = randomUUID();
  socket.send(event, { ...body, client_id });
  const replyOf = (type) => socket.frame(type, (data) => data.client_id === client_id);
  assert.ok((await Promise.race([replyOf('message.error'), replyOf('message.ack')])).error, `${event} was accepted`);
}

async function assertRefused(entry, attempts) {
  const before = await fingerprint();
  for (const [name, request] of attempts) {
    const reply = await sendSample(people[name], entry, request);
    assert.ok(isRefusal(reply), `${name} sent ${JSON.stringify(request)} and got ${reply.status} ${reply.text}`);
    assertNoLeak(name, request, reply.text);
    if (entry.event && sockets[name]) await assertFrameRefused(sockets[name], entry.event, request.body);
  }
  assert.deepEqual(await fingerprint(), before);
}

/** A request of one's own, with each id in its body swapped in turn for the driver's. */
async function withForeignIds(name, sample, foreign) {
  const isRecordId = (path) => path.at(-1) !== 'client_id' && /^[0-9a-f-]{36}$/.test(valueAt(foreign, path));
  const paths = pathsIn({ body: foreign.body }).filter(
    (path) => typeof valueAt(foreign, path) === 'string' && isRecordId(path),
  );
  const own = paths.length > 0 && (await sample(makeOwn[name]));
  return paths.map((path) => [name, withValueAt(own, path, valueAt(foreign, path))]);
}

for (const entry of ROUTE_TABLE) {
  test(`${entry.route} serves those it should, and changes and shows nothing for the rest`, async () => {
    assert.ok(ROUTE_SAMPLES[entry.route], 'Say who may use this route, in support/routeSamples.js.');
    const [allowed, sample] = ROUTE_SAMPLES[entry.route];
    assert.equal(entry.access === 'public', allowed === PUBLIC);

    let request = await sample(make);
    await assertRefused(entry, [
      ...PUBLIC.filter((name) => !allowed.includes(name)).map((name) => [name, request]),
      ...(await withForeignIds('stranger', sample, request)),
      ...(await withForeignIds('colleague', sample, request)),
    ]);
    if (NEEDS_PROOF.test(entry.route)) return;

    for (const [turn, name] of allowed.entries()) {
      if (turn > 0 && entry.method !== 'get') request = await sample(make);
      const { status, text } = await sendSample(people[name], entry, request);
      assert.ok(status < 300 && !text.includes('"refused":[{'), `${name} got ${status} ${text}`);
      assertNoLeak(name, request, text);
    }
  });
}

test("a create that repeats the id of someone else's record neither returns nor changes it", async () => {
  const creates = {
    trip: '/trips',
    item: '/items',
    claim: '/claims',
    settlement: '/settlements',
    recurring: '/recurring-items',
    document: '/documents',
    file: '/files',
    import: '/imports',
  };
  for (const [kind, path] of Object.entries(creates)) {
    for (const name of ['colleague', 'stranger']) {
      const { id } = await make[kind]();
      const shown = () =>
        admin.request('GET', `${path.replace('claims', 'items')}/${id}`).then((reply) => reply.text());
      const before = kind !== 'file' && (await shown());
      const request = withValueAt(await ROUTE_SAMPLES[`POST ${path}`][1](makeOwn[name]), ['body', 'id'], id);
      const { status, text } = await sendSample(people[name], { method: 'post', path }, request);
      assert.ok(status < 500 && (name === 'stranger' || status >= 400), `${name} got ${status} from ${path}`);
      assertNoLeak(name, request, text);
      assert.equal(kind !== 'file' && (await shown()), before);
      if (name === 'stranger') make.secrets.delete(id);
    }
  }
});

test("no socket but the driver's and the office's heard of the driver's records", async () => {
  for (const [name, socket] of Object.entries(sockets)) {
    const last = await makeOwn[name].trip();
    await socket.frame('trip.updated', ({ id }) => id === last.id);
    const news = socket.frames.filter(({ type }) => type !== 'message.error');
    for (const frame of news) assertNoLeak(name, {}, JSON.stringify(frame));
  }
  await assert.rejects(people.nobody.connect(), /401/);
  await assert.rejects(removed.connect(), /403/);
});

test('every table of company records is under row-level security', async () => {
  const unforced = await database.administer(`
    SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
      AND NOT (relrowsecurity AND relforcerowsecurity) AND relname <> 'schema_version' ORDER BY relname`);
  assert.deepEqual(
    unforced.map(({ relname }) => relname),
    SHARED_TABLES,
  );
  assert.deepEqual(
    tables.filter((table) => !table.company_filter).map(({ name }) => name),
    SHARED_TABLES,
  );
});

test("a query that forgets its company filter still reads and writes nothing of another company's", async () => {
  for (const { name } of tables.filter((table) => table.company_filter)) {
    const column = name === 'companies' ? 'id' : 'company_id';
    const asStranger = (text) => database.inCompany(stranger.company.id, (db) => db.script(text));
    const theirs = `${name} WHERE ${column} = '${admin.company.id}'`;
    assert.notEqual((await database.administer(`SELECT FROM ${theirs}`)).length, 0, `No sample fills ${name}.`);
    assert.equal((await database.transaction((db) => db.script(`SELECT FROM ${name}`))).rowCount, 0, name);
    assert.equal((await asStranger(`SELECT FROM ${theirs}`)).rowCount, 0, name);
    assert.equal((await asStranger(`DELETE FROM ${theirs}`)).rowCount, 0, name);
    await assert.rejects(asStranger(`INSERT INTO ${name} (${column}) VALUES ('${admin.company.id}')`), {
      code: '42501',
    });
  }
});
