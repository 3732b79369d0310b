import assert from 'node:assert/strict';
import { on } from 'node:events';
import { watch } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import * as tar from 'tar';
import { loadSecret } from '../config/secret.js';
import { readSettings } from '../config/settings.js';
import { launchServer } from '../launchServer.js';
import { restoreBackup } from '../services/backup/restoreBackup.js';
import { apiClient } from './support/apiClient.js';
import { everyRecord } from './support/everyRecord.js';
import { hire, ownerOperator, tripBody } from './support/fleet.js';
import { recordMaker } from './support/recordMaker.js';
import { downloadFile } from './support/sampleFiles.js';
import { runCommand } from './support/serverProcess.js';
import { startTestServer, throwawayEnvironment } from './support/testServer.js';

// The source is always embedded. With TEST_DATABASE_URL, restoring it is the move to PostgreSQL.
const source = await startTestServer({ DATABASE_URL: '' });
const sourceEnv = { ...source.env, DATABASE_URL: '' };
const target = await throwawayEnvironment();
const shelf = await mkdtemp(path.join(tmpdir(), 'backups-'));
let restored;
after(async () => {
  await Promise.all([source.stop(), restored?.stop()]);
  await Promise.all([target.discard(), rm(shelf, { recursive: true })]);
});

const admin = await ownerOperator(source.url);
const make = recordMaker(source, { admin, driver: await hire(admin, 'driver', 'Minh Nguyễn') });
for (const kind of ['passkey', 'truck', 'trailer', 'claim', 'recurring', 'disputed', 'import', 'conversation'])
  await make[kind]();
const document = await make.document();
await make.settlement('issue', 'approve', 'pay');
const other = await ownerOperator(source.url);
await other.post(
  '/trips',
  tripBody({ reference: 'NULL\t"{a,b}"\\N\n\u2028😀', rate_type: 'per_mile', rate: '0.5750' }),
);

const backup = path.join(shelf, 'fleet.tar.gz');
const recordsOf = (server) => everyRecord(server.services.database.administer);
const restore = (file) => runCommand(target.env, 'restore', file);

async function withManifest(changes) {
  const folder = await mkdtemp(path.join(shelf, 'edited-'));
  const manifest = path.join(folder, 'manifest.json');
  await tar.extract({ file: backup, cwd: folder });
  await writeFile(manifest, JSON.stringify({ ...JSON.parse(await readFile(manifest)), ...changes }));
  await tar.create({ file: `${folder}.tar.gz`, cwd: folder, gzip: true }, ['.']);
  return `${folder}.tar.gz`;
}

test('a backup is taken while the server runs, is private, and overwrites nothing', async () => {
  assert.match((await runCommand(sourceEnv, 'backup', backup)).stdout, /^Saved \d+ records and \d+ files/);
  assert.equal((await stat(backup)).mode & 0o077, 0);
  await assert.rejects(runCommand(sourceEnv, 'backup', backup), { stderr: /exists already/ });
  assert.deepEqual((await readdir(sourceEnv.DATA_DIR)).sort(), ['database', 'database.lock', 'files', 'secret']);
});

test('a newer or damaged backup is refused, and nothing is written', async () => {
  const [bytes, before] = [await readFile(backup), await readdir(target.env.DATA_DIR)];
  await writeFile(`${backup}.cut`, bytes.subarray(0, -20));
  await assert.rejects(restore(`${backup}.cut`), { stderr: /could not be unpacked/ });
  await assert.rejects(restore(await withManifest({ backup_format: 2 })), { stderr: /newer release/ });
  await assert.rejects(restore(await withManifest({ database_format: 999 })), { stderr: /newer release/ });
  assert.deepEqual(await readdir(target.env.DATA_DIR), before);
});

test('a foreign or incomplete archive is refused, and so is the folder of another server', async () => {
  const DATA_DIR = await mkdtemp(path.join(shelf, 'other-'));
  const restoreHere = (file) => restoreBackup(readSettings({ DATA_DIR }), null, file, new AbortController().signal);
  await assert.rejects(restoreHere(await withManifest({ tables: undefined })), /is not a backup/);
  await assert.rejects(restoreHere(await withManifest({ files: 999 })), /lacks some/);
  const secret = await loadSecret(DATA_DIR);
  await assert.rejects(restoreHere(backup), /belongs to another server/);
  assert.ok(secret.equals(await loadSecret(DATA_DIR)));
  assert.deepEqual(await readdir(DATA_DIR), ['secret']);
});

test('a backup that is interrupted leaves nothing behind', async () => {
  const before = await readdir(sourceEnv.DATA_DIR);
  const watcher = watch(sourceEnv.DATA_DIR);
  const taking = runCommand(sourceEnv, 'backup', `${backup}.stopped`);
  for await (const [, name] of on(watcher, 'change')) if (name.startsWith('scratch-')) break;
  watcher.close();
  taking.child.kill('SIGINT');
  await assert.rejects(taking, { code: 1, stderr: /^Stopped/ });
  assert.deepEqual(await readdir(sourceEnv.DATA_DIR), before);
});

test('a restore gives back every record and file, and phones stay signed in', async () => {
  await restore(backup);
  await assert.rejects(restore(backup), { stderr: /in use already/ });
  restored = await launchServer(readSettings(target.env));
  assert.deepEqual(await recordsOf(restored), await recordsOf(source));
  const samePhone = apiClient(restored.url, admin.tokens.access_token);
  assert.deepEqual(
    await downloadFile(samePhone, document.storage_key),
    await downloadFile(admin, document.storage_key),
  );
  await samePhone.post('/trips', tripBody());
});

test('a database from a newer release is refused, untouched', async () => {
  await restored.services.database.administer('INSERT INTO schema_version (version) VALUES (999)');
  await restored.stop();
  for (const attempt of [1, 2]) {
    await assert.rejects(launchServer(readSettings(target.env)), /newer release \(format 999/, `attempt ${attempt}`);
  }
});

test('a backup taken amid writes holds whole trips, and all that were confirmed before it', async () => {
  const confirmed = [await make.trip()];
  let isTaken = false;
  const taking = runCommand(sourceEnv, 'backup', `${backup}.busy`).finally(() => (isTaken = true));
  while (!isTaken) confirmed.push(await make.trip());
  await taking;

  const cwd = path.join(shelf, 'busy');
  await mkdir(cwd);
  await tar.extract({ file: `${backup}.busy`, cwd });
  const [trips, stops] = await Promise.all(
    ['trips', 'stops'].map((name) => readFile(`${cwd}/tables/${name}.jsonl`, 'utf8')),
  );
  const saved = confirmed.filter(({ id }) => trips.includes(id));
  assert.ok(saved.length > 0);
  assert.deepEqual(saved, confirmed.slice(0, saved.length));
  assert.deepEqual(
    saved,
    confirmed.filter((trip) => stops.includes(trip.stops[1].id)),
  );
});

test('the command explains itself, and does not back up a folder that holds nothing', async () => {
  await assert.rejects(runCommand({}, 'restore'), { code: 2, stderr: /Usage/ });
  await assert.rejects(runCommand({}, 'backup', '--force'), { code: 2, stderr: /Usage/ });
  await assert.rejects(runCommand({ DATA_DIR: shelf }, 'backup', 'empty.tar.gz'), {
    code: 1,
    stderr: /nothing to back up/,
  });
});

test('settings that would quietly misbehave are mended or refused', async () => {
  const { port, allowedOrigins } = readSettings({ PORT: ' ', ALLOWED_ORIGINS: 'https://Office.example/' });
  assert.deepEqual([port, allowedOrigins], [4000, ['https://office.example']]);
  const faulty = { HOST: '0.0.0.0:80', PUBLIC_URL: 'https://fleet.example/app', ALLOWED_ORIGINS: '*' };
  for (const [name, value] of Object.entries(faulty))
    assert.throws(() => readSettings({ [name]: value }), RegExp(name));

  const DATA_DIR = await mkdtemp(path.join(shelf, 'unsound-'));
  await writeFile(path.join(DATA_DIR, 'secret'), '');
  await assert.rejects(loadSecret(DATA_DIR), /too short/);
  await mkdir(path.join(DATA_DIR, '.env'));
  await assert.rejects(runCommand({ DATA_DIR }, 'backup', 'any.tar.gz'), { stderr: /\.env cannot be read/ });
});
