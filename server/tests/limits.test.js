import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import { LIMITS } from '#rules/limits';
import { ownerOperator, tripBody } from './support/fleet.js';
import { WEEK } from './support/payroll.js';
import { importForm, longFuelFile } from './support/providerFiles.js';
import { pagePicture, postFile, samplePdf } from './support/sampleFiles.js';
import { serverProcess } from './support/serverProcess.js';
import { throwawayEnvironment } from './support/testServer.js';

// A refusal that first builds all that it was asked for kills this server.
const { env, discard } = await throwawayEnvironment();
const server = await serverProcess({ ...env, NODE_OPTIONS: '--max-old-space-size=160' });
after(() => server.end().finally(discard));
const admin = await ownerOperator(server.url);

const times = (count, value) => Array.from({ length: count }, () => value);
const postTrip = (fields) => admin.post('/trips', tripBody(fields));
const postSettlement = (items) => admin.post('/settlements', { driver_id: admin.member.id, ...WEEK, items });

/** A small PNG whose header claims 12,000 pixels each way. */
async function boastfulPng() {
  const png = await pagePicture().png().toBuffer();
  png.writeUInt32BE(12_000, 16);
  png.writeUInt32BE(12_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const OVERSIZED = [
  ['a JSON body', /1 MB/, () => postTrip({ reference: 'x'.repeat(LIMITS.jsonBytes) })],
  ['stops', /50 stops/, () => postTrip({ stops: times(26, tripBody().stops).flat() })],
  ['loads', /50 loads/, () => postTrip({ loads: times(51, { commodity: 'Paper', weight_lb: 1 }) })],
  ['settlement lines', /2,000 lines/, () => postSettlement(times(2001, { kind: 'bonus', amount: '1' }))],
  ['a megabyte of empty stops', /limit|at most/, () => postTrip({ stops: times(340_000, {}) })],
  ['a megabyte of empty lines', /limit|at most/, () => postSettlement(times(340_000, {}))],
  [
    'a message',
    /4,000/,
    () => admin.post('/messages', { client_id: randomUUID(), conversation_id: randomUUID(), body: 'x'.repeat(4001) }),
  ],
  ['a page', /200/, () => admin.get('/trips?limit=201')],
  ['a file', /20 MB/, () => postFile(admin, Buffer.alloc(LIMITS.fileBytes + 1))],
  ['pages', /50 pages/, async () => postFile(admin, await samplePdf(51))],
  ['pixels', /100 megapixels/, async () => postFile(admin, await boastfulPng())],
  ['import rows', /50,000/, () => admin.post('/imports', importForm(longFuelFile(50_001, ['Lee'])))],
];

for (const [what, limit, send] of OVERSIZED) {
  test(`too much of ${what} is refused by name, in little memory`, async () => {
    await assert.rejects(send(), ({ status, message }) => status >= 400 && status < 500 && limit.test(message));
    await admin.get('/health');
  });
}
