import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { ROUTE_TABLE } from '../routes/routeTable.js';
import { hire, ownerOperator } from './support/fleet.js';
import { recordMaker } from './support/recordMaker.js';
import { ROUTE_SAMPLES } from './support/routeSamples.js';
import { pathsIn, sendSample, valueAt, withValueAt } from './support/sampleRequests.js';
import { startTestServer } from './support/testServer.js';

// A longer search: FUZZ_SEED=2 FUZZ_RUNS=500 node --test server/tests/badInput.test.js
const SAMPLING = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUNS ?? 12) };

const cursor = (...parts) => Buffer.from(parts.join('\0')).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';

const AWKWARD = [
  ...[
    undefined,
    null,
    true,
    false,
    'true',
    [],
    {},
    [[]],
    [null],
    [{}],
    { toString: 1 },
    JSON.parse('{"__proto__":{}}'),
  ],
  ...[0, 1, -1, 0.1, 9999, 2 ** 31, 1e21, -1e-7, '9999999.99', '-9999999.99', '0.0001', '1e400', 'NaN', '$', '1,2'],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '\u2028',
    '%',
    '\\',
    "'; --",
    '=1+1',
    'constructor',
    '__proto__',
    '😀'.repeat(100),
    'x'.repeat(5000),
  ],
  ...['0000-01-01', '1970-01-01', '2026-02-30', '2199-12-31', '1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59'],
  ...[
    NIL,
    [NIL, NIL],
    cursor('x'),
    cursor('x', 'y'),
    cursor('infinity', NIL),
    cursor('', '', ''),
    cursor('2026-01-01', '1e99'),
  ],
];

const server = await startTestServer();
after(server.stop);

async function newCompany() {
  const admin = await ownerOperator(server.url);
  const driver = await hire(admin, 'driver', 'Minh Nguyễn');
  return { admin, driver, make: recordMaker(server, { admin, driver }) };
}

function fieldsOf(entry, request) {
  const declared = ['body', 'query'].flatMap((part) => Object.keys(entry[part]?.shape ?? {}).map((key) => [part, key]));
  const sent = pathsIn(request).filter((path) => path.join() !== 'query' && valueAt(request, path) !== undefined);
  return [...declared, ...sent, ...(entry.receive ? [['file']] : [])];
}

/** Each spoiler changes one field of a good request: to an awkward value, to another field's, or to itself twice. */
function spoilers(entry, request) {
  const field = fc.constantFrom(...fieldsOf(entry, request));
  const replacement = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...AWKWARD).map((value) => () => value) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }).map((value) => () => value) },
    { weight: 1, arbitrary: field.map((other) => (from) => valueAt(from, other)) },
    { weight: 1, arbitrary: fc.constant((from, path) => [valueAt(from, path), valueAt(from, path)].flat()) },
  );
  return fc.sample(fc.tuple(field, replacement), SAMPLING).map(
    ([path, valueFor]) =>
      (from) =>
        withValueAt(from, path, valueFor(from, path)),
  );
}

for (const entry of ROUTE_TABLE.filter(({ body, query, path }) => body || query || path.includes(':'))) {
  test(`${entry.route} answers bad input with a reason, never with a 5xx`, async () => {
    const company = await newCompany();
    const [[role = 'admin'], sample] = ROUTE_SAMPLES[entry.route];
    let request = await sample(company.make);
    for (const [run, spoil] of spoilers(entry, request).entries()) {
      const spoilt = spoil(request);
      // Each from its own source, so that wrong guesses do not run into the limit.
      const { status, text } = await sendSample(company[role], entry, spoilt, {
        'x-forwarded-for': `192.0.2.${run % 250}`,
      });
      assert.ok(status < 500, `${status} for ${JSON.stringify(spoilt).slice(0, 2000)}`);
      if (status >= 400) assert.match(JSON.parse(text).error.message, /\w/);
      else if (entry.method !== 'get') request = await sample(company.make);
    }
  });
}

test('bad frames are each answered, and the socket goes on working', async () => {
  const { admin, make } = await newCompany();
  const office = await admin.connect();
  for (const entry of ROUTE_TABLE.filter(({ event }) => event)) {
    const request = await ROUTE_SAMPLES[entry.route][1](make);
    for (const spoil of spoilers(entry, request)) office.send(entry.event, spoil(request).body);
  }
  const junk = [
    ...AWKWARD.map((type) => JSON.stringify({ type, data: type })),
    '',
    '{',
    'null',
    '7',
    Buffer.from([255, 0]),
  ];
  for (const frame of junk) office.socket.send(frame);
  office.send('ping');
  await office.frame('pong');
  const statuses = office.frames.filter(({ type }) => type === 'message.error').map(({ data }) => data.status);
  assert.ok(statuses.length >= junk.length && statuses.every((status) => status < 500));

  office.socket.send('x'.repeat(65 * 1024));
  assert.equal(await office.closed, 1009);
});

test('a request that cannot be read at all gets a 4xx', async () => {
  const { admin } = await newCompany();
  const headers = { authorization: `Bearer ${admin.tokens.access_token}`, 'content-type': 'application/json' };
  const unreadable = [
    ['/trips', '{"reference":'],
    ['/trips', '['.repeat(400_000) + ']'.repeat(400_000)],
    ['/trips', '{}', { 'content-encoding': 'gzip' }],
    ['/trips', '{}', { 'content-type': 'application/json; charset=ebcdic' }],
    ['/trips/%E0%A4%A/cancel', '{}'],
    [
      '/files',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
      { 'content-type': 'multipart/form-data; boundary=x' },
    ],
    ['/files', 'x', { 'content-type': 'multipart/form-data' }],
  ];
  for (const [path, body, extra] of unreadable) {
    const response = await fetch(server.url + path, { method: 'POST', body, headers: { ...headers, ...extra } });
    assert.deepEqual([path, response.status, 'error' in (await response.json())], [path, 400, true]);
  }
});
