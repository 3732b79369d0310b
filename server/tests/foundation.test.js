import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { after, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import { CLOSE_AND_RESYNC } from '#rules/protocol';
import { maintainEmbedded } from '../services/housekeeping.js';
import { runInWorker } from '../services/workers/runInWorker.js';
import { eventually } from './support/eventually.js';
import { hire, ownerOperator, tripBody } from './support/fleet.js';
import { postFile } from './support/sampleFiles.js';
import { startTestServer } from './support/testServer.js';

const ALLOWANCE = 300;
const server = await startTestServer({ RATE_LIMIT_PER_MINUTE: String(ALLOWANCE), LOG_LEVEL: 'silent' });
after(server.stop);
const { database } = server.services;
const admin = await ownerOperator(server.url);

describe('transactions', () => {
  test('one that swallowed an error is not reported as saved', async () => {
    await assert.rejects(
      database.transaction((db) => db.one(sql`SELECT 1 / 0`).catch(() => {})),
      /rolled back/,
    );
  });

  test("a query cannot outlive its own and run in another company's", async () => {
    const finished = await database.inCompany(admin.company.id, (db) => db);
    await assert.rejects(finished.many(sql`SELECT FROM members`), /outlived/);
    assert.deepEqual(await database.transaction((db) => db.many(sql`SELECT FROM members`)), []);
  });

  test('a plan that was made for one company is not used for another', async () => {
    // Being marked immutable, this is evaluated when a statement is planned.
    await database.administer(
      'CREATE FUNCTION planned_for() RETURNS uuid IMMUTABLE LANGUAGE plpgsql AS $$ BEGIN RETURN current_company(); END $$',
    );
    for (const id of [randomUUID(), randomUUID()]) {
      assert.deepEqual(await database.inCompany(id, (db) => db.one(sql`SELECT planned_for() AS id`)), { id });
    }
  });

  test('a statement that could not be prepared does no harm to the next', async () => {
    const broken = () => database.transaction((db) => db.one(sql`SELECT FROM nowhere WHERE id = ${1}`));
    await assert.rejects(broken(), { code: '42P01' });
    await assert.rejects(broken(), { code: '42P01' });
    await admin.get('/me');
  });
});

describe('requests', () => {
  test('an unchanged list is answered with 304', async () => {
    const etag = (await admin.request('GET', '/members')).headers.get('etag');
    assert.equal((await admin.request('GET', '/members', undefined, { 'if-none-match': etag })).status, 304);
  });

  test("uploads that stall hold up only their sender's next one, and only until they are dropped", async () => {
    const sender = await ownerOperator(server.url);
    const headers = {
      authorization: `Bearer ${sender.tokens.access_token}`,
      'content-type': 'multipart/form-data; boundary=x',
      expect: '100-continue',
    };
    const stalled = Array.from({ length: 8 }, () => request(`${server.url}/files`, { method: 'POST', headers }));
    await Promise.all(stalled.map((upload) => once(upload, 'continue')));
    const waiting = postFile(sender);
    assert.equal(await Promise.race([waiting.then(() => 'sender'), postFile(admin).then(() => 'other')]), 'other');
    for (const upload of stalled.reverse()) upload.on('error', () => {}).destroy();
    assert.equal((await waiting).pages, 1);
  });

  test('a body that is not JSON is refused rather than ignored', async () => {
    const response = await admin.request('PATCH', '/company', { name: 'New' }, { 'content-type': 'text/plain' });
    assert.match((await response.json()).error.message, /application\/json/);
  });
});

describe('sockets', () => {
  test("frames and requests share one user's allowance, which is nobody else's", async () => {
    const flooder = await ownerOperator(server.url);
    const phone = await flooder.connect();
    for (let frames = 0; frames < ALLOWANCE; frames += 1) phone.send('ping');
    assert.equal((await phone.frame('message.error')).status, 429);
    await assert.rejects(flooder.get('/me'), { status: 429 });
    await assert.rejects(flooder.connect(), /429/);
    await admin.get('/me');
  });

  test('one that stops answering pings is dropped, and one that answers is kept', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const [live, dead] = [await admin.connect(), await admin.connect()];
    dead.socket.pong = () => {};
    t.mock.timers.tick(30_000);
    await once(live.socket, 'ping');
    live.send('ping');
    await live.frame('pong');
    t.mock.timers.tick(30_000);
    await Promise.all([dead.closed, once(live.socket, 'ping')]);
    live.socket.close();
    await live.closed;
  });

  test('a member who is removed while their socket is opening does not get it', async (t) => {
    const leaver = await hire(admin, 'dispatcher', 'Dana Łukasz');
    const earlier = await leaver.connect();
    const { transaction } = database;
    async function removeAfterAdmission(work) {
      const caller = await transaction(work);
      await admin.delete(`/members/${leaver.member.id}`);
      await earlier.closed;
      return caller;
    }
    t.mock.method(database, 'transaction', removeAfterAdmission, { times: 1 });
    await assert.rejects(leaver.connect(), /403/);
  });
});

test('a worker that dies is replaced, and only a task that kills it twice is refused', async () => {
  const tasks = new URL('./support/failingTasks.js', import.meta.url);
  await assert.rejects(runInWorker(tasks, 'crash'), { code: 'file_too_complex' });
  assert.equal(await runInWorker(tasks, 'crashOnce', `${server.env.DATA_DIR}/crashed`), 'done');
  const pid = await runInWorker(tasks, 'ownPid');
  process.kill(pid, 'SIGKILL');
  assert.notEqual(await runInWorker(tasks, 'ownPid'), pid);
  await assert.rejects(runInWorker(tasks, 'fail'), new RangeError('A bug'));
});

describe('the embedded database', { skip: Boolean(server.env.DATABASE_URL) }, () => {
  test('each commit flushes the write-ahead log to the disk before it is confirmed', async (t) => {
    const { fsyncSync } = fs;
    const flushed = [];
    t.mock.method(fs, 'fsyncSync', (descriptor) => {
      flushed.push(fs.fstatSync(descriptor).ino);
      fsyncSync(descriptor);
    });
    for (const unit of ['1', '2', '3']) {
      flushed.length = 0;
      await admin.post('/trucks', { unit });
      const [{ name }] = await database.administer('SELECT pg_walfile_name(pg_current_wal_lsn()) AS name');
      assert.ok(flushed.includes(fs.statSync(`${server.env.DATA_DIR}/database/pg_wal/${name}`).ino));
    }
  });

  test('housekeeping vacuums and analyses what has changed, and bounds the log', async () => {
    await database.administer(`
      INSERT INTO attempt_counts SELECT n || repeat('x', 1000), 1, now() FROM generate_series(1, 40000) AS n;
      DELETE FROM attempt_counts`);
    await maintainEmbedded(server.services);
    const [state] = await database.administer(`
      SELECT pg_relation_size(relid) AS bytes, analyze_count > 0 AS is_analysed,
        (SELECT pg_current_wal_lsn() - redo_lsn < 32e6 FROM pg_control_checkpoint()) AS is_log_short
      FROM pg_stat_user_tables WHERE relname = 'attempt_counts'`);
    assert.deepEqual(state, { bytes: 0, is_analysed: true, is_log_short: true });
  });

  test('a full disk gives 503s and loses nothing, and live updates return with the room', async (t) => {
    const kept = await admin.post('/trips', tripBody());
    const before = await admin.connect();
    const fullDisk = t.mock.method(fs, 'writeSync', () => {
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    await assert.rejects(admin.post('/trips', tripBody()), { status: 503 });
    await assert.rejects(admin.post('/trips', tripBody()), { status: 503 });
    fullDisk.mock.restore();

    await eventually(() => admin.get('/health'));
    assert.equal(await before.closed, CLOSE_AND_RESYNC);
    assert.deepEqual((await admin.get('/trips')).items, [kept]);
    const office = await admin.connect();
    const { id } = await admin.post('/trips', tripBody());
    assert.equal((await office.frame('trip.updated')).id, id);
  });
});
