import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { pick } from '#rules/objects';
import { latestChanges } from '#rules/settlementChanges';
import { deliveredTrip, ownerOperator, smallFleet, tripBody } from './support/fleet.js';
import { addItem, advance, draftFor, NEXT_WEEK, WEEK } from './support/payroll.js';
import { postDocument } from './support/sampleFiles.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const totals = ({ gross, deductions, net }) => [gross, deductions, net];
const ids = (records) => records.map(({ id }) => id);
const candidates = (office, driver, fields) =>
  office.get(`/settlements/candidates?${new URLSearchParams({ driver_id: driver.member.id, ...WEEK, ...fields })}`);

test('acceptance 5: trips of 1,000 and 1,500 with fuel of −300 give 2,500, 300 and 2,200', async () => {
  const { admin, driver } = await smallFleet(server.url);
  await deliveredTrip(admin, driver);
  await deliveredTrip(admin, driver, { rate: '1500' });
  const body = { id: randomUUID(), items: [{ kind: 'fuel', amount: -300 }] };
  const [draft, repeat] = await Promise.all([draftFor(admin, driver, body), draftFor(admin, driver, body)]);
  assert.deepEqual(totals(draft), ['2500.00', '300.00', '2200.00']);
  assert.deepEqual(repeat, draft);
  assert.equal(draft.number, 1);
});

test('acceptance 6: a dispute needs a note, and with one the settlement becomes Disputed', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const { id } = await advance(admin, await draftFor(admin, driver), 'issue');
  await assert.rejects(driver.post(`/settlements/${id}/dispute`, { note: ' ' }), { status: 400 });
  await assert.rejects(admin.post(`/settlements/${id}/dispute`, { note: 'Not mine' }), { status: 403 });
  const disputed = await driver.post(`/settlements/${id}/dispute`, { note: '<b>Short</b>' });
  assert.deepEqual([disputed.status, disputed.dispute_note], ['disputed', '<b>Short</b>']);
  await assert.rejects(advance(admin, disputed, 'approve'), { code: 'settlement_disputed' });
});

test('acceptance 7: a settled trip is not offered again, and the editor says why of each trip', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const settled = await deliveredTrip(admin, driver, { reference: 'settled' });
  await draftFor(admin, driver);
  const older = await deliveredTrip(admin, driver, { day: '2026-10-20' });
  await deliveredTrip(admin, driver, { reference: 'later', day: '2026-11-09' });
  await admin.post('/trips', tripBody({ reference: 'open', driver_id: driver.member.id, day: '2026-11-10' }));

  const { trips, not_offered } = await candidates(admin, driver);
  assert.deepEqual(
    trips.map((trip) => [trip.id, trip.older]),
    [[older.id, true]],
  );
  assert.deepEqual(
    not_offered.map(({ reference, message }) => [reference, message]),
    [
      ['settled', 'Already in settlement 1'],
      ['later', 'Delivered Nov 9, 2026, after the period'],
      ['open', 'Not delivered yet'],
    ],
  );
  await assert.rejects(draftFor(admin, driver, { trip_ids: [settled.id] }), { code: 'trip_not_waiting' });
});

test('a draft is flagged for a missing POD, a long wait and a negative net, until each is put right', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const trip = await deliveredTrip(admin, driver, { day: '2020-03-02' });
  const draft = await draftFor(admin, driver, { items: [{ kind: 'advance', amount: '-1200' }] });
  const codes = ({ flags }) => flags.map(({ code }) => code);
  assert.deepEqual(codes(draft), ['negative_net', 'missing_pod', 'overdue']);

  await postDocument(driver, { owner_id: driver.member.id, trip_id: trip.id, doc_type: 'pod' });
  assert.deepEqual(codes(await admin.patch(`/settlements/${draft.id}`, { item_ids: [] })), ['overdue']);
});

test('deleting a draft frees its trips and waiting items, and deletes its extras and typed lines', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const socket = await driver.connect();
  const trip = await deliveredTrip(admin, driver, { surcharge_rate: '0.10' });
  const advanceItem = await addItem(admin, driver, 'advance', '-200');
  const draft = await draftFor(admin, driver, { items: [{ kind: 'bonus', amount: '5' }] });
  assert.deepEqual(totals(draft), ['1035.00', '200.00', '835.00']);
  assert.equal((await socket.frame('trip.updated', (sent) => sent.settlement_id)).version, trip.version + 1);
  await assert.rejects(admin.patch(`/trips/${trip.id}`, { rate: '1' }), { code: 'trip_locked' });
  await assert.rejects(admin.delete(`/items/${advanceItem.id}`), { code: 'item_settled' });

  await admin.delete(`/settlements/${draft.id}`);
  const freed = await socket.frame('trip.updated', ({ version }) => version === trip.version + 2);
  assert.equal(freed.settlement_id, null);
  assert.deepEqual(totals(await draftFor(admin, driver)), ['1030.00', '200.00', '830.00']);
  assert.ok(!socket.frames.some(({ type }) => type.startsWith('settlement.')), 'a driver hears nothing of drafts');
});

test('a typed line is replaced by its id, and repeating an edit changes nothing', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const line = { id: randomUUID(), kind: 'fuel', amount: '-10', quantity: '2.500', rate: '4' };
  const draft = await draftFor(admin, driver, { items: [line] });
  const edit = { version: draft.version, item_ids: [], items: [{ ...line, amount: '-12' }] };
  const edited = await admin.patch(`/settlements/${draft.id}`, edit);
  assert.deepEqual([edited.net, edited.items.length, edited.revision], ['-12.00', 1, 1]);
  assert.deepEqual(await admin.patch(`/settlements/${draft.id}`, edit), edited);
  await assert.rejects(admin.patch(`/settlements/${draft.id}`, { ...edit, items: [] }), { code: 'stale_version' });
});

test('mending disputed miles shows the driver one changed line, live, and an unseen revision is not approved', async () => {
  const { admin, dispatcher, driver } = await smallFleet(server.url);
  const trip = await deliveredTrip(admin, driver, { rate_type: 'per_mile', rate: '0.76', loaded_miles: 450 });
  const issued = await advance(dispatcher, await draftFor(dispatcher, driver), 'issue');
  const [path, socket] = [`/settlements/${issued.id}`, await driver.connect()];
  await assert.rejects(driver.post(`${path}/dispute`, { note: 'x', line_ids: [randomUUID()] }), { status: 400 });
  const disputed = await driver.post(`${path}/dispute`, { note: 'It was 473', line_ids: [trip.id] });
  assert.deepEqual(disputed.disputed_line_ids, [trip.id]);

  await dispatcher.patch(path, { trip_ids: [] });
  await dispatcher.patch(`/trips/${trip.id}`, { loaded_miles: 473 });
  await dispatcher.patch(path, { trip_ids: [trip.id], note: 'You are right' });
  const seen = await socket.frame('settlement.updated', ({ revision }) => revision === 3);
  const { changes, net_before, net_after } = latestChanges(seen);
  assert.deepEqual([seen.status, net_before, net_after], ['issued', '342.00', '359.48']);
  assert.deepEqual(
    changes.map((change) => [change.before.detail, change.after.detail]),
    [['450 mi × $0.76', '473 mi × $0.76']],
  );
  assert.deepEqual(
    seen.history.map(({ action, member_name, note }) => [action, member_name, note]),
    [
      ['issue', 'Dana Łukasz', undefined],
      ['dispute', 'Minh Nguyễn', 'It was 473'],
      ['edit', 'Dana Łukasz', undefined],
      ['edit', 'Dana Łukasz', 'You are right'],
    ],
  );
  await assert.rejects(advance(admin, issued, 'approve'), { code: 'stale_version' });
  assert.equal((await advance(admin, seen, 'approve')).status, 'approved');
});

test('a reply issues the next revision, once however often it is sent', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const { id } = await advance(admin, await draftFor(admin, driver), 'issue');
  const { version } = await driver.post(`/settlements/${id}/dispute`, { note: 'Where is my bonus?' });
  const reply = () => admin.post(`/settlements/${id}/reply`, { version, note: 'Next week' });
  const replied = await reply();
  assert.deepEqual([replied.status, replied.revision, replied.history.at(-1).action], ['issued', 2, 'reply']);
  assert.deepEqual(await reply(), replied);
});

test('approved and paid settlements never change, whatever happens to names, terms and trips', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const trip = await deliveredTrip(admin, driver);
  const approved = await advance(admin, await draftFor(admin, driver), 'issue', 'approve');
  const path = `/settlements/${approved.id}`;
  await assert.rejects(admin.patch(path, { trip_ids: [] }), { code: 'settlement_approved' });
  const payment = { paid_on: '2026-11-13', reference: 'ACH 7' };
  const paid = await admin.post(`${path}/pay`, payment);
  assert.deepEqual(await admin.post(`${path}/pay`, payment), paid);
  await assert.rejects(admin.post(`${path}/pay`, { reference: 'ACH 8' }), { code: 'settlement_paid' });
  await assert.rejects(admin.delete(path), { code: 'settlement_paid' });

  await admin.patch('/company', { name: 'Renamed', dot_number: '1' });
  await admin.patch(`/members/${driver.member.id}`, { full_name: 'Renamed' });
  await admin.put(`/members/${driver.member.id}/pay-terms`, { rate_type: 'flat', rate: '1' });
  await admin.patch(`/trips/${trip.id}`, { reference: 'Renamed' });
  await advance(admin, await draftFor(admin, driver, { items: [{ kind: 'escrow', amount: -5 }] }), 'issue', 'approve');
  assert.deepEqual(await admin.get(path), paid);
});

test('an owner-operator pays their own draft in one step, and cannot dispute what they issued', async () => {
  const owner = await ownerOperator(server.url);
  await deliveredTrip(owner, owner);
  const paid = await advance(owner, await draftFor(owner, owner), 'pay-self');
  assert.deepEqual(
    paid.history.map(({ action }) => action),
    ['create', 'issue', 'approve', 'pay'],
  );
  assert.deepEqual([paid.status, paid.amount_due], ['paid', '1000.00']);
  const { id } = await advance(owner, await draftFor(owner, owner, NEXT_WEEK), 'issue');
  await assert.rejects(owner.post(`/settlements/${id}/dispute`, { note: 'Hm' }), { code: 'self_issued' });
});

test('each role can do only its part, and what it may not see is a 404', async () => {
  const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);
  const stranger = await ownerOperator(server.url);
  await deliveredTrip(admin, driver, { line_haul: '7654.32' });
  const draft = await draftFor(admin, driver);
  const path = `/settlements/${draft.id}`;
  await assert.rejects(driver.get(path), { status: 404 });
  assert.deepEqual((await driver.get('/settlements?working_set=true')).items, []);
  await assert.rejects(draftFor(driver, driver), { status: 403 });
  await assert.rejects(draftFor(stranger, driver), { status: 400 });
  for (const action of ['issue', 'approve', 'pay'])
    await assert.rejects(advance(dispatcher, draft, action), { status: 403 });
  await assert.rejects(advance(admin, draft, 'pay-self'), { status: 403 });

  await advance(admin, draft, 'issue');
  for (const outsider of [colleague, stranger]) {
    for (const hidden of [
      path,
      ...['balances', 'year-summary'].map((part) => `/members/${driver.member.id}/${part}`),
    ]) {
      await assert.rejects(outsider.get(hidden), { status: 404 });
    }
    for (const list of ['/settlements', '/settlements/weekly-net']) {
      assert.deepEqual((await outsider.get(`${list}?driver_id=${driver.member.id}`)).items, []);
    }
  }
  const { items } = await driver.get('/settlements?working_set=true');
  assert.deepEqual(ids(items), [draft.id]);
  assert.doesNotMatch(JSON.stringify(items), /line_haul|7,?654/);
});

test('a percent trip shows its driver the line haul that their pay rests on', async () => {
  const { admin, driver } = await smallFleet(server.url);
  await deliveredTrip(admin, driver, { rate_type: 'percent', rate: '25', line_haul: '1024.10' });
  const { id } = await advance(admin, await draftFor(admin, driver), 'issue');
  assert.deepEqual(pick((await driver.get(`/settlements/${id}`)).trips[0], ['arithmetic', 'earnings']), {
    arithmetic: '25% of $1,024.10',
    earnings: '256.03',
  });
});

test('bad input is refused at its field, and leaves nothing behind', async () => {
  const { admin, dispatcher, driver } = await smallFleet(server.url);
  const faults = [
    ['period_end', { period_end: '2026-11-01' }],
    ['driver_id', { driver_id: dispatcher.member.id }],
    ['items.0.kind', { items: [{ kind: 'carry_forward', amount: -1 }] }],
    ['items.0.amount', { items: [{ kind: 'fuel', amount: '2,50' }] }],
    ['items.0.trip_id', { items: [{ kind: 'fuel', amount: 1, trip_id: randomUUID() }] }],
    ['items.0.receipt_key', { items: [{ kind: 'fuel', amount: 1, receipt_key: randomUUID() }] }],
    ['items', { items: Array(2001).fill({ kind: 'fuel', amount: 1 }) }],
  ];
  for (const [field, body] of faults) {
    await assert.rejects(draftFor(admin, driver, body), ({ status, fields }) => status === 400 && field in fields);
  }
  await addItem(admin, driver, 'fuel', -1);
  const full = { items: Array(2000).fill({ kind: 'fuel', amount: 1 }) };
  await assert.rejects(draftFor(admin, driver, full), { code: 'too_many_lines' });
  assert.deepEqual((await admin.get('/settlements')).items, []);
});
