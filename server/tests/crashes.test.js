import assert from 'node:assert/strict';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import { describe, test } from 'node:test';
import { apiClient } from './support/apiClient.js';
import { eventually } from './support/eventually.js';
import { ownerOperator, signIn, tripBody } from './support/fleet.js';
import { downloadFile, postFile, samplePdf } from './support/sampleFiles.js';
import { serverProcess } from './support/serverProcess.js';
import { throwawayEnvironment } from './support/testServer.js';

// KILL_ROUNDS=50 is the full proof. It waits out the embedded database's lock after every kill, not just the first.
const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

/** Fresh storage, and a function that starts a server on it. Both are cleaned up after the test. */
async function installation(t) {
  const { env, discard } = await throwawayEnvironment();
  const started = [];
  t.after(() => Promise.all(started.map((server) => server.end('SIGKILL'))).finally(discard));
  async function start() {
    started.push(await serverProcess(env));
    return started.at(-1);
  }
  return { env, start };
}

/** Creates trips, taps and uploads from several clients, and kills the server with requests under way. */
async function writeUntilKilled(server, person, writesBeforeKill) {
  const pdf = await samplePdf();
  const confirmed = { trips: new Map(), files: [await postFile(person, pdf)] };
  let writes = 0;
  let killed;
  const confirm = (trip) => {
    confirmed.trips.set(trip.id, trip);
    if ((writes += 1) === writesBeforeKill) killed = server.end('SIGKILL');
    return trip;
  };
  async function haul() {
    const { stops } = confirm(await person.post('/trips', tripBody()));
    confirm(await person.post(`/stops/${stops[0].id}/arrive`));
  }
  const upload = async () => confirmed.files.push(await postFile(person, pdf));
  async function repeat(write) {
    try {
      for (;;) await write();
    } catch (error) {
      if (!killed || error.status) throw error;
    }
  }
  await Promise.all([haul, haul, haul, upload].map(repeat));
  await killed;
  return confirmed;
}

async function assertKept(person, { trips, files }) {
  for (const trip of trips.values()) {
    const stored = await person.get(`/trips/${trip.id}`);
    // A tap that the kill left unconfirmed may have been saved, but only whole.
    if (stored.version === trip.version) assert.deepEqual(stored, trip);
    else assert.deepEqual([stored.version, Boolean(stored.stops[0].arrived_at)], [trip.version + 1, true]);
  }
  for (const file of files) assert.equal((await downloadFile(person, file.storage_key)).length, file.bytes);
}

describe('a server process', { concurrency: true }, () => {
  test('kill -9 in mid-write loses no confirmed write or upload, and the server restarts unaided', async (t) => {
    const { env, start } = await installation(t);
    let server = await start();
    const { email } = await ownerOperator(server.url);
    const rounds = [];
    for (let round = 0; round < ROUNDS; round += 1) {
      rounds.push(await writeUntilKilled(server, await signIn(server.url, email), 5 + ((round * 17) % 60)));
      if (round > 0 && !process.env.KILL_ROUNDS)
        await rm(`${env.DATA_DIR}/database.lock`, { recursive: true, force: true });
      server = await start();
    }
    const person = await signIn(server.url, email);
    for (const confirmed of rounds) await assertKept(person, confirmed);
    const total = (count) => rounds.reduce((sum, confirmed) => sum + count(confirmed), 0);
    t.diagnostic(
      `${ROUNDS} kills kept ${total(({ trips }) => trips.size)} trips, ${total(({ files }) => files.length)} files`,
    );
  });

  test('SIGTERM finishes the request under way, closes sockets and exits cleanly', async (t) => {
    const { start } = await installation(t);
    const server = await start();
    const admin = await ownerOperator(server.url);
    const { closed } = await admin.connect();
    const authorization = `Bearer ${admin.tokens.access_token}`;
    const headers = { authorization, 'content-type': 'application/json', expect: '100-continue' };
    const slow = request(`${server.url}/trucks`, { method: 'POST', headers });
    await once(slow, 'continue');

    const exit = server.end();
    assert.equal(await closed, 1001);
    await eventually(() => assert.rejects(admin.get('/health')));
    // npm passes a terminal's signal on, so the server gets it twice.
    server.end();
    const [response] = await once(slow.end(JSON.stringify({ unit: '7' })), 'response');
    assert.equal(response.resume().statusCode, 201);
    assert.equal(await exit, 0);

    const restarted = apiClient((await start()).url, admin.tokens.access_token);
    assert.equal((await restarted.get('/trucks')).items[0].unit, '7');
  });

  test(
    'a second one on the embedded folder is refused',
    { skip: Boolean(process.env.TEST_DATABASE_URL) },
    async (t) => {
      const { start } = await installation(t);
      const first = await start();
      await assert.rejects(start(), /Another server is using/);
      await ownerOperator(first.url);
    },
  );
});
