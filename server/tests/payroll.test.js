import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { shiftDay } from '#rules/days';
import { pick } from '#rules/objects';
import { latestChanges } from '#rules/settlementChanges';
import { officeDay } from '../utils/officeDay.js';
import { deliveredTrip, hire, ownerOperator, smallFleet } from './support/fleet.js';
import { addItem, addRecurring, advance, draftFor, NEXT_WEEK, WEEK } from './support/payroll.js';
import { postFile } from './support/sampleFiles.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const today = () => officeDay(new Date().toISOString());
const amounts = ({ items }) => items.map(({ amount }) => amount);
const balancesOf = (person) => person.get(`/members/${person.member.id}/balances`);
const waitingFor = (person) => person.get('/items?unsettled=true');
const approved = async (admin, driver, fields) =>
  advance(admin, await draftFor(admin, driver, fields), 'issue', 'approve');

test("a carrier's real week comes out to the cent through pay terms, waiting items and one pay run", async () => {
  const { settlements, ...period } = JSON.parse(readFileSync(new URL('fixtures/carrierWeek.json', import.meta.url)));
  const admin = await ownerOperator(server.url);
  for (const { truck, trips, items } of settlements) {
    const driver = await hire(admin, 'driver', truck);
    const add = ({ kind, amount, memo }, fields) => addItem(admin, driver, kind, amount, { memo, ...fields });
    for (const { delivered: day, loaded_miles, rate, surcharge_rate, items: tripItems } of trips) {
      await admin.put(`/members/${driver.member.id}/pay-terms`, { rate_type: 'per_mile', rate, surcharge_rate });
      const trip = await deliveredTrip(admin, driver, { day, loaded_miles, rate_type: undefined, rate: undefined });
      for (const item of tripItems) await add(item, { date: day, trip_id: trip.id });
    }
    for (const item of items) await add(item, { date: period.period_end });
  }

  const run = await admin.post('/pay-runs', period);
  assert.equal(run.items.length, settlements.length);
  for (const { truck, trips, expect } of settlements) {
    const draft = run.items.find(({ driver_name }) => driver_name === truck);
    const surchargeOn = ({ id }) => draft.items.find((item) => item.trip_id === id && item.kind === 'fuel_surcharge');
    assert.deepEqual(pick(draft, ['gross', 'deductions', 'net']), expect);
    assert.deepEqual(
      draft.trips.map((trip) => ({ earnings: trip.earnings, fuel_surcharge: surchargeOn(trip).amount })),
      trips.map((trip) => trip.expect),
    );
  }
});

test('running a pay run again changes nothing, even after a line is taken out or a negative net approved', async () => {
  const { admin, driver, colleague } = await smallFleet(server.url);
  await deliveredTrip(admin, driver);
  await addItem(admin, driver, 'fuel', '-50');
  await addRecurring(admin, colleague, 'insurance', '-20');
  const [negative, usual] = (await admin.post('/pay-runs', WEEK)).items.sort((left, right) => left.net - right.net);
  await admin.patch(`/settlements/${usual.id}`, { item_ids: [] });
  await advance(admin, negative, 'issue', 'approve');

  const listed = await admin.get('/settlements');
  const again = await admin.post('/pay-runs', WEEK);
  assert.deepEqual([again.items.length, again.existing.length], [0, 2]);
  assert.deepEqual(await admin.get('/settlements'), listed);
});

test('a pay run and a selection that take several turns reach every driver once', async () => {
  const admin = await ownerOperator(server.url);
  for (let count = 0; count < 21; count += 1)
    await addItem(admin, await hire(admin, 'driver', `D${count}`), 'bonus', 1);
  const runs = await Promise.all([1, 2].map(() => admin.post('/pay-runs', WEEK)));
  const settlements = runs.flatMap(({ items }) => items).map(({ id }) => ({ id }));
  const { items } = await admin.post('/settlements/issue', { settlements });
  assert.deepEqual(
    items.map(({ status, net }) => `${status} ${net}`),
    Array(21).fill('issued 1.00'),
  );
});

test('a selection moves those that can move, and names why the others did not', async () => {
  const { admin, driver, colleague } = await smallFleet(server.url);
  const [seen, unseen] = [await draftFor(admin, driver), await draftFor(admin, colleague)];
  await admin.patch(`/settlements/${unseen.id}`, { items: [{ kind: 'bonus', amount: 1 }] });
  const issued = await admin.post('/settlements/issue', { settlements: [seen, unseen] });
  assert.deepEqual(
    issued.refused.map(({ id, error }) => [id, error.code]),
    [[unseen.id, 'stale_version']],
  );
  const { items } = await admin.post('/settlements/approve', { settlements: issued.items });
  const paid = await admin.post('/settlements/pay', { settlements: items, paid_on: '2026-11-13' });
  assert.deepEqual(
    paid.items.map(({ id, paid_on }) => [id, paid_on]),
    [[seen.id, '2026-11-13']],
  );
});

test('200 a week capped at 500 gives 200, 200, 100, once each, however often drafts are deleted', async () => {
  const { admin, driver } = await smallFleet(server.url);
  await addRecurring(admin, driver, 'escrow', '-200', { cap: '500' });
  const offered = await admin.get(
    `/settlements/candidates?${new URLSearchParams({ driver_id: driver.member.id, ...NEXT_WEEK })}`,
  );
  assert.deepEqual(await waitingFor(driver).then(amounts), [], 'looking stores nothing');

  const first = await draftFor(admin, driver, { ...NEXT_WEEK, item_ids: [offered.items[1].id] });
  assert.deepEqual(
    first.items.map(({ date }) => date),
    ['2026-11-09'],
  );
  await admin.delete(`/settlements/${first.id}`);
  assert.deepEqual(amounts(await draftFor(admin, driver, { period_end: '2026-12-31' })), [
    '-200.00',
    '-200.00',
    '-100.00',
  ]);
  assert.deepEqual(amounts(await draftFor(admin, driver, { period_end: '2027-12-31' })), []);
});

test('ending a rule loses no installment that was put off, nor any once the end is lifted', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const path = `/recurring-items/${(await addRecurring(admin, driver, 'insurance', '-200', { cap: '500' })).id}`;
  const december = { period_end: '2026-12-31' };
  const draftAndDelete = async () => {
    const draft = await draftFor(admin, driver, december);
    await admin.delete(`/settlements/${draft.id}`);
    return draft;
  };
  const [first] = (await draftAndDelete()).items;
  await admin.patch(`/items/${first.id}`, { date: '2026-12-01' });
  await admin.patch(path, { ends_on: WEEK.period_end });
  assert.deepEqual(
    [(await draftAndDelete()).deductions, (await balancesOf(driver)).unpaid.charges],
    ['200.00', '200.00'],
  );
  await admin.patch(path, { ends_on: null });
  assert.equal((await draftAndDelete()).deductions, '500.00');
});

test('a deleted rule charges nothing for days to come, and a removed driver’s rule cannot be restarted', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const starts_on = shiftDay(today(), -3);
  const rule = await addRecurring(admin, driver, 'insurance', '-30', { starts_on });
  const early = await draftFor(admin, driver, { period_start: starts_on, period_end: shiftDay(starts_on, 30) });
  await admin.delete(`/settlements/${early.id}`);
  await admin.delete(`/recurring-items/${rule.id}`);
  assert.deepEqual(amounts(await waitingFor(driver)), ['-30.00']);

  const { id } = await addRecurring(admin, driver, 'insurance', '-30', { starts_on });
  await admin.delete(`/members/${driver.member.id}`);
  assert.equal((await addRecurring(admin, driver, 'insurance', '-30', { id, starts_on })).id, id);
  await assert.rejects(admin.patch(`/recurring-items/${id}`, { ends_on: null }), { status: 400 });
});

test('removing a driver ends their recurring items, and they can still get their escrow back, but no more', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const starts_on = shiftDay(today(), -3);
  const period = { period_start: starts_on, period_end: shiftDay(starts_on, 30) };
  await addRecurring(admin, driver, 'escrow', '-50', { starts_on });
  const early = await draftFor(admin, driver, period);
  await admin.patch(`/settlements/${early.id}`, { item_ids: [early.items.at(-1).id] });
  await admin.delete(`/members/${driver.member.id}`);
  await admin.delete(`/settlements/${early.id}`);
  const deposit = await approved(admin, driver, { ...period, items: [{ kind: 'bonus', amount: '50' }] });
  assert.deepEqual([deposit.deductions, deposit.escrow_balance], ['50.00', '50.00']);

  const refund = (amount) => ({ items: [{ kind: 'escrow', amount }] });
  await assert.rejects(draftFor(admin, driver, refund('50.01')), { code: 'escrow_exceeded' });
  const final = await draftFor(admin, driver, refund('50'));
  await assert.rejects(addItem(admin, driver, 'escrow', '0.01'), { code: 'escrow_exceeded' });
  assert.equal((await advance(admin, final, 'issue', 'approve')).escrow_balance, '0.00');
  assert.equal((await admin.get(`/members/${driver.member.id}/balances`)).escrow, '0.00');
});

test('net −300.00, then a 1,000.00 trip: the second net is 700.00, and the year counts nothing twice', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const first = await approved(admin, driver, { items: [{ kind: 'advance', amount: '-300' }] });
  assert.deepEqual([first.net, first.amount_due, (await balancesOf(driver)).carried], ['-300.00', '0.00', '300.00']);
  const [carried] = (await waitingFor(driver)).items;
  assert.deepEqual([carried.kind, carried.date], ['carry_forward', WEEK.period_end]);
  await assert.rejects(admin.delete(`/items/${carried.id}`), { code: 'item_carried' });
  await assert.rejects(admin.patch(`/items/${carried.id}`, { amount: -1 }), { code: 'item_carried' });

  await deliveredTrip(admin, driver, { day: '2026-11-10' });
  const second = await approved(admin, driver, { ...NEXT_WEEK, item_ids: [] });
  assert.deepEqual([second.net, (await balancesOf(driver)).carried], ['700.00', '0.00']);
  const movements = await driver.get(`/members/${driver.member.id}/movements?balance=carried`);
  assert.deepEqual(
    movements.items.map(({ amount, balance }) => [amount, balance]),
    [
      ['-300.00', '0.00'],
      ['300.00', '300.00'],
    ],
  );

  const year = async () =>
    pick(await driver.get(`/members/${driver.member.id}/year-summary?year=2026`), ['gross', 'deductions', 'paid']);
  assert.deepEqual(await year(), { gross: '0.00', deductions: '300.00', paid: '0.00' });
  const paid = await admin.post(`/settlements/${second.id}/pay`, { paid_on: '2026-11-20' });
  assert.deepEqual(await year(), { gross: '1000.00', deductions: '300.00', paid: '700.00' });
  assert.deepEqual(paid.year_to_date, { year: 2026, gross: '1000.00', deductions: '300.00', net: '700.00' });
  const weeks = await driver.get('/settlements/weekly-net');
  assert.deepEqual(
    weeks.items.slice(-3).map(({ net }) => net),
    ['0.00', '-300.00', '700.00'],
  );
});

test('a carried balance goes into a draft that was made before it arose, and on to the next if that is deleted', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const negative = await draftFor(admin, driver, { items: [{ kind: 'advance', amount: '-300' }] });
  const next = await draftFor(admin, driver, NEXT_WEEK);
  const last = await draftFor(admin, driver, { period_end: '2026-11-22' });
  await advance(admin, negative, 'issue', 'approve');
  assert.equal((await admin.patch(`/settlements/${next.id}`, { item_ids: [] })).net, '-300.00');
  await admin.delete(`/settlements/${next.id}`);
  assert.equal((await admin.get(`/settlements/${last.id}`)).net, '-300.00');
});

test('a later week that is already issued takes a carried balance as a revision, before it can be approved', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const issued = async (fields) => advance(admin, await draftFor(admin, driver, fields), 'issue');
  const negative = await issued({ items: [{ kind: 'advance', amount: '-300' }] });
  const next = await issued({ ...NEXT_WEEK, items: [{ kind: 'bonus', amount: '1000' }] });
  const { refused } = await admin.post('/settlements/approve', { settlements: [negative, next] });
  assert.deepEqual(
    refused.map(({ id }) => id),
    [next.id],
  );
  const revised = await driver.get(`/settlements/${next.id}`);
  assert.deepEqual([revised.status, revised.revision, revised.net], ['issued', 2, '700.00']);
  assert.deepEqual(
    latestChanges(revised).changes.map((change) => change.after.amount),
    ['-300.00'],
  );
});

test("a payment on a US office's New Year's Eve counts in the old year, wherever the server is", async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2026-01-01T03:30:00Z') });
  const owner = await ownerOperator(server.url);
  const paid = await advance(
    owner,
    await draftFor(owner, owner, { items: [{ kind: 'bonus', amount: 5 }] }),
    'pay-self',
  );
  const summary = await owner.get(`/members/${owner.member.id}/year-summary`);
  assert.deepEqual(
    [paid.paid_on, paid.year_to_date.year, summary.year, summary.paid],
    ['2025-12-31', 2025, 2025, '5.00'],
  );
});

test('a December week that is paid in January counts in the new year', async () => {
  const { admin, driver } = await smallFleet(server.url);
  const items = [
    { kind: 'bonus', amount: 100 },
    { kind: 'reimbursement', amount: 7 },
    { kind: 'escrow', amount: -10 },
  ];
  const { id } = await approved(admin, driver, { period_start: '2025-12-22', period_end: '2025-12-28', items });
  await admin.post(`/settlements/${id}/pay`, { paid_on: '2026-01-02' });
  const totalsIn = async (year) => {
    const summary = await admin.get(`/members/${driver.member.id}/year-summary?year=${year}`);
    return [summary.gross, summary.reimbursements, summary.deductions, summary.paid];
  };
  assert.deepEqual(await totalsIn(2025), ['0.00', '0.00', '0.00', '0.00']);
  assert.deepEqual(await totalsIn(2026), ['107.00', '7.00', '10.00', '97.00']);
});

test("a claim needs the driver's own trip and receipt, and reaches a settlement only once accepted", async () => {
  const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);
  const trip = await deliveredTrip(admin, driver);
  const { storage_key } = await postFile(driver);
  const body = { trip_id: trip.id, amount: '12.50', date: WEEK.period_start, receipt_key: storage_key };
  await assert.rejects(colleague.post('/claims', body), { status: 404 });
  await assert.rejects(driver.post('/claims', { ...body, receipt_key: (await postFile(colleague)).storage_key }), {
    status: 400,
  });
  await assert.rejects(driver.post('/claims', { ...body, amount: '-1' }), { status: 400 });
  const socket = await dispatcher.connect();
  const [claim, doubtful] = [await driver.post('/claims', body), await driver.post('/claims', body)];
  assert.deepEqual(await socket.frame('ledger.updated'), { id: driver.member.id });

  await assert.rejects(draftFor(admin, driver, { item_ids: [claim.id] }), { code: 'item_not_waiting' });
  await assert.rejects(driver.post(`/items/${claim.id}/accept`), { status: 403 });
  await dispatcher.post(`/items/${claim.id}/accept`);
  await dispatcher.post(`/items/${doubtful.id}/reject`, { note: 'Sent twice' });
  await assert.rejects(driver.delete(`/items/${claim.id}`), { code: 'claim_decided' });
  assert.equal((await driver.get(`/items/${doubtful.id}`)).rejection_note, 'Sent twice');
  assert.deepEqual((await colleague.get('/items')).items, []);
  assert.equal((await draftFor(admin, driver)).net, '1012.50');
});

test('what a driver has earned but not been paid holds still until payment, and gives no draft away', async () => {
  const { admin, driver } = await smallFleet(server.url);
  await deliveredTrip(admin, driver, { surcharge_rate: '0.10' });
  await addItem(admin, driver, 'advance', '-200');
  await addRecurring(admin, driver, 'insurance', '-30', { ends_on: WEEK.period_end });
  const { unpaid } = await balancesOf(driver);
  assert.deepEqual([unpaid.trips, unpaid.charges, unpaid.total], ['1030.00', '230.00', '800.00']);

  const draft = await draftFor(admin, driver, { items: [{ kind: 'bonus', amount: 25 }] });
  assert.deepEqual((await balancesOf(driver)).unpaid, unpaid);
  const settlement = await advance(admin, draft, 'issue', 'approve');
  const { items } = await admin.get('/balances');
  assert.equal(items.find(({ id }) => id === driver.member.id).unpaid.total, '825.00');
  await advance(admin, settlement, 'pay');
  assert.equal((await balancesOf(driver)).unpaid.total, '0.00');
});

test("a mistyped year in a pay run is refused with the driver's name, and yields nothing", async () => {
  const { admin, driver } = await smallFleet(server.url);
  await addRecurring(admin, driver, 'insurance', '-30');
  await assert.rejects(admin.post('/pay-runs', { ...WEEK, period_end: '2126-11-08' }), {
    code: 'too_many_lines',
    message: /Minh/,
  });
  assert.equal((await driver.get('/recurring-items')).items[0].yielded_count, 0);
});
