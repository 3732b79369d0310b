import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { shiftDay } from '#rules/days';
import { settlementBreakdown } from '#rules/settlementBreakdown';
import { deliveredTrip, smallFleet } from './support/fleet.js';
import { addItem, addRecurring, advance, draftFor, WEEK } from './support/payroll.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

// The books are kept here in whole cents, with none of the product's arithmetic.
const cents = (amount) => Number(amount.replace('.', ''));
const dollars = (count) => (count / 100).toFixed(2);
const sum = (records, field) => records.reduce((total, record) => total + cents(record[field]), 0);
const ids = (records) => records.map(({ id }) => id);
const weekOf = (index) => ({
  period_start: shiftDay(WEEK.period_start, 7 * index),
  period_end: shiftDay(WEEK.period_end, 7 * index),
});
const unlessRefused = (request) => request.catch((error) => assert.equal(error.status, 409, error.message));

/** Checks the invariants that hold at any moment, and returns what has been paid, promised or is waiting. */
async function accountedFor(admin) {
  const list = async (path) => (await admin.get(`${path}limit=200`)).items;
  const [settlements, trips, items] = await Promise.all(['/settlements?', '/trips?', '/items?'].map(list));
  const heldIds = settlements.flatMap((settlement) => [...ids(settlement.trips), ...ids(settlement.items)]);
  assert.equal(new Set(heldIds).size, heldIds.length, 'nothing is settled twice');
  assert.equal(new Set(settlements.map(({ number }) => number)).size, settlements.length);
  for (const settlement of settlements) {
    const { trips_total, sections } = settlementBreakdown(settlement);
    assert.equal(cents(settlement.net), sum(settlement.trips, 'earnings') + sum(settlement.items, 'amount'));
    assert.equal(cents(settlement.net), cents(trips_total) + sum(sections, 'subtotal'));
    const locked = trips.filter(({ settlement_id }) => settlement_id === settlement.id);
    assert.deepEqual(ids(locked).sort(), ids(settlement.trips).sort());
    assert.equal(sum(locked, 'earnings'), sum(settlement.trips, 'earnings'));
  }
  const isFinal = ({ status }) => status === 'approved' || status === 'paid';
  const isWaiting = ({ settlement_id }) => !settlement_id;
  const open = settlements.filter((settlement) => !isFinal(settlement));
  const waiting = sum(trips.filter(isWaiting), 'total_pay') + sum(items.filter(isWaiting), 'amount');
  return { settlements, total: sum(settlements.filter(isFinal), 'amount_due') + sum(open, 'net') + waiting };
}

const STEPS = {
  async haul({ admin, driver, books }, { week, size }) {
    const [miles, mills] = [size % 1200, 400 + (size % 397)];
    const terms = { rate_type: 'per_mile', rate: (mills / 1000).toFixed(3), surcharge_rate: '0.155' };
    const trip = await deliveredTrip(admin, driver, { day: weekOf(week).period_start, loaded_miles: miles, ...terms });
    books.set(trip.id, Math.round((miles * mills) / 10) + Math.round((miles * 155) / 10));
  },
  async charge({ admin, driver, books }, { week, size }) {
    const item = await addItem(admin, driver, 'advance', dollars(-size), { date: weekOf(week).period_end });
    books.set(item.id, -size);
  },
  draft: ({ admin, driver }, { week }) => draftFor(admin, driver, weekOf(week)),
  payRun: ({ admin }, { week }) => admin.post('/pay-runs', weekOf(week)),
  async edit({ admin, target, books }, { size }) {
    const isKept = (_line, index) => (size >> index) % 2 === 0;
    const line = { id: randomUUID(), kind: 'adjustment', amount: dollars(size % 2 ? size : -size) };
    const lists = { trip_ids: ids(target.trips.filter(isKept)), item_ids: ids(target.items.filter(isKept)) };
    await admin.patch(`/settlements/${target.id}`, { ...lists, items: [line] });
    target.items.forEach((item, index) => item.source === 'typed' && !isKept(item, index) && books.delete(item.id));
    books.set(line.id, cents(line.amount));
  },
  async discard({ admin, target, books }) {
    await admin.delete(`/settlements/${target.id}`);
    for (const item of target.items) if (item.source === 'typed') books.delete(item.id);
  },
  async dispute({ admin, drivers, target }) {
    await advance(admin, target, 'issue');
    const driver = drivers.find(({ member }) => member.id === target.driver_id);
    await driver.post(`/settlements/${target.id}/dispute`, { note: 'Check this' });
  },
  approve: ({ admin, target }) => advance(admin, target, 'issue', 'approve'),
};
const NEED_TARGET = ['edit', 'discard', 'dispute', 'approve'];

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'haul', 'charge', 'approve'),
  who: fc.nat(1),
  week: fc.nat(3),
  size: fc.integer({ min: 1, max: 120_000 }),
});

async function payEverything(admin, drivers) {
  for (const driver of drivers) await draftFor(admin, driver, weekOf(5));
  for (const { id } of (await admin.get('/settlements?limit=200')).items.reverse()) {
    let settlement = await admin.get(`/settlements/${id}`);
    if (settlement.status === 'disputed')
      settlement = await admin.post(`/settlements/${id}/reply`, { note: 'It is right' });
    await advance(admin, settlement, ...(settlement.status === 'approved' ? [] : ['issue', 'approve']), 'pay');
  }
}

async function liveMonth(steps) {
  const { admin, driver, colleague } = await smallFleet(server.url);
  const [drivers, books] = [[driver, colleague], new Map()];
  const earnedLessCharged = () => [...books.values()].reduce((total, amount) => total + amount, 0);
  await addRecurring(admin, driver, 'escrow', '-200', { cap: '500' });
  let settlements = [];
  for (const { name, who, ...details } of steps) {
    const target = settlements[details.size % settlements.length];
    if (NEED_TARGET.includes(name) && !target) continue;
    await unlessRefused(STEPS[name]({ admin, drivers, driver: drivers[who], target, books }, details));
    const accounted = await accountedFor(admin);
    const yielded = sum((await admin.get('/recurring-items')).items, 'yielded_total');
    assert.equal(accounted.total, earnedLessCharged() - yielded, `after ${name}`);
    settlements = accounted.settlements;
  }

  await payEverything(admin, drivers);
  const balances = (await admin.get('/balances')).items;
  const paid = sum((await accountedFor(admin)).settlements, 'amount_due');
  assert.equal(paid - sum(balances, 'carried'), earnedLessCharged() - 50_000);
  assert.equal(sum(balances, 'escrow'), 50_000);

  const exported = await admin.request('GET', '/statements.csv?from=2026-11-01&to=2026-12-31&by=line');
  const lines = Papa.parse(await exported.text(), { header: true, skipEmptyLines: true }).data;
  assert.equal(sum(lines, 'Amount'), sum((await admin.get('/settlements?limit=200')).items, 'net'));
}

test('in random months, nothing is settled twice, and paid + waiting = earned − charged', () =>
  fc.assert(fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 25, maxLength: 25 })), liveMonth), {
    seed: Number(process.env.SEED ?? 376),
    numRuns: Number(process.env.RUNS ?? 4),
  }));

test('simultaneous drafts, pay runs, edits and approvals settle nothing twice, and never answer 5xx', async () => {
  const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);
  const drivers = [driver, colleague];
  const trips = await Promise.all([...drivers, ...drivers, ...drivers].map((each) => deliveredTrip(admin, each)));
  await addItem(admin, colleague, 'advance', '-9000');
  await addRecurring(admin, driver, 'insurance', '-10', { ends_on: WEEK.period_end });
  const race = (requests) => Promise.all(requests.map(unlessRefused));

  await race([
    ...[admin, dispatcher, admin].map((office) => office.post('/pay-runs', WEEK)),
    ...trips.flatMap(({ id, driver_id }) => [
      admin.post('/settlements', { ...WEEK, driver_id, trip_ids: [id] }),
      dispatcher.patch(`/trips/${id}`, { rate: '1100' }),
    ]),
    ...drivers.map((each) => draftFor(dispatcher, each)),
  ]);
  const { settlements } = await accountedFor(admin);
  await admin.post('/settlements/issue', { settlements });
  await race(
    settlements.flatMap(({ id, driver_id }) => [
      admin.patch(`/settlements/${id}`, {
        trip_ids: ids(trips.filter((trip) => trip.driver_id === driver_id).slice(1)),
      }),
      admin.post(`/settlements/${id}/approve`),
      admin.post('/settlements/approve', { settlements: [{ id }] }),
      admin.post('/pay-runs', weekOf(1)),
      dispatcher.patch(`/trips/${trips[0].id}`, { rate: '1200' }),
    ]),
  );
  const earned = sum((await admin.get('/trips')).items, 'total_pay');
  assert.equal((await accountedFor(admin)).total, earned - 901_000);
});
