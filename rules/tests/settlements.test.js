import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemDetail } from '../items.js';
import { formatPeriod, lastCompletePayWeek } from '../payWeek.js';
import { dueInstallments } from '../recurring.js';
import { chartSegments, settlementBreakdown } from '../settlementBreakdown.js';
import { BLANK_ITEM, chooseLines } from '../settlementDraft.js';
import { detentionDoubt, tripFlags } from '../settlementFlags.js';
import { allowedActions } from '../settlementStatus.js';
import { deriveTrip } from '../tracking.js';
import { BLANK_TRIP } from '../tripEditing.js';

const at = (time) => `2026-11-02T${time}:00.000Z`;
const stop = (type, opens, arrived, departed) => ({
  id: type,
  type,
  address: type,
  time_zone: 'UTC',
  appt_from: at(opens),
  appt_to: at(opens),
  arrived_at: at(arrived),
  departed_at: at(departed),
});
const pickup = stop('pickup', '01:00', '01:00', '02:00');
const tripWith = (fields, delivery = stop('delivery', '08:00', '07:45', '12:15')) =>
  deriveTrip({ ...BLANK_TRIP, rate_type: 'flat', rate: '1', stops: [pickup, delivery], ...fields });

const item = (kind, amount) => ({ ...BLANK_ITEM, id: kind + amount, kind, amount, date: '2026-11-03' });

const trips = [
  tripWith({
    id: 'a',
    reference: 'A',
    rate_type: 'per_mile',
    rate: '0.575',
    loaded_miles: 1001,
    detention_rate: '40.00',
  }),
  tripWith({ id: 'b', reference: 'B', rate_type: 'percent', rate: '25', line_haul: '1024.10', empty_miles: 99 }),
];
const items = [
  item('fuel', '-100.00'),
  item('fuel', '-0.01'),
  item('fuel', '5.00'),
  item('escrow', '50.00'),
  item('reimbursement', '3.90'),
];
const settlement = chooseLines(
  { trips: [], items: [] },
  { trips, items },
  { trip_ids: ['a', 'b'], item_ids: items.map(({ id }) => id) },
  { idFor: (...parts) => parts.join() },
);

test('each worked figure reaches the breakdown with its arithmetic', () => {
  const [perMile, percent] = settlementBreakdown(settlement).trips;
  assert.deepEqual([perMile.arithmetic, perMile.earnings], ['1,001 mi × $0.575', '575.58']);
  assert.deepEqual([percent.arithmetic, percent.earnings], ['25% of $1,024.10', '256.03']);
  assert.deepEqual(
    perMile.extras.map((extra) => [itemDetail(extra), extra.amount]),
    [['2.25 h × $40, in 07:45, out 12:15', '90.00']],
  );
});

test('reimbursements and escrow refunds are in gross, but apart from earned pay and pay per mile', () => {
  const { sections, earned, pay_per_mile } = settlementBreakdown(settlement);
  assert.deepEqual([settlement.gross, earned, pay_per_mile], ['980.51', '926.61', '0.84']);
  assert.deepEqual(
    sections.map(({ key, groups, subtotal }) => [key, groups.map(({ label }) => label), subtotal]),
    [
      ['pay', ['Fuel'], '5.00'],
      ['repaid', ['Reimbursement', 'Escrow refund'], '53.90'],
      ['deductions', ['Fuel'], '-100.01'],
    ],
  );
  assert.equal(settlementBreakdown({ trips: [], items }).pay_per_mile, null);
});

test("the chart's bars divide gross and deductions by kind", () => {
  const { gross, deductions } = chartSegments(settlement);
  assert.deepEqual(
    gross.map(({ amount }) => amount),
    ['831.61', '90.00', '3.90', '5.00', '50.00'],
  );
  assert.deepEqual(deductions, [{ kind: 'fuel', label: 'Fuel', amount: settlement.deductions }]);
});

test('a quantity is shown as a product only when the amount is one', () => {
  const fuel = { ...item('fuel', '-389.90'), quantity: '100', rate: '3.899', memo: 'Pilot' };
  assert.equal(itemDetail(fuel), 'Pilot · 100 gal × $3.899');
  assert.equal(itemDetail({ ...fuel, amount: '-391.40' }), 'Pilot · 100 gal at $3.899');
});

test('paid detention is doubted when it rests on a corrected time or runs over 8 hours', () => {
  const doubtOf = (delivery, detention_rate = '40') => detentionDoubt(tripWith({ detention_rate }, delivery));
  assert.equal(doubtOf(stop('delivery', '08:00', '03:00', '16:00')), null);
  assert.match(doubtOf(stop('delivery', '08:00', '07:45', '16:01')), /over 8 hours/);
  assert.match(doubtOf({ ...stop('delivery', '08:00', '07:45', '12:15'), departure_corrected: true }), /corrected/);
  assert.equal(doubtOf(stop('delivery', '08:00', '07:45', '23:00'), null), null);
});

test('a trip is flagged from its 16th day of waiting', () => {
  const codesOn = (today) => tripFlags(settlement.trips[0], { hasPod: true, today }).map(({ code }) => code);
  assert.deepEqual([codesOn('2026-11-17'), codesOn('2026-11-18')], [[], ['overdue']]);
});

test("the last complete pay week follows the company's first weekday", () => {
  const weekOn = (today, startsOn) => formatPeriod(lastCompletePayWeek(today, startsOn));
  assert.equal(weekOn('2026-11-09', 1), 'Nov 2 – Nov 8, 2026');
  assert.equal(weekOn('2026-11-08', 1), 'Oct 26 – Nov 1, 2026');
  assert.equal(weekOn('2027-01-06', 0), 'Dec 27, 2026 – Jan 2, 2027');
});

test('a monthly item from the 31st falls on the last day of short months, and returns to the 31st', () => {
  const rule = { every: 'month', starts_on: '2028-01-31', amount: '-5.00', yielded_count: 0, yielded_total: '0' };
  const { installments } = dueInstallments(rule, '2028-04-29');
  assert.deepEqual(
    installments.map(({ date }) => date),
    ['2028-01-31', '2028-02-29', '2028-03-31'],
  );
});

test('each member is offered only the actions that their role and the status allow', () => {
  const actionsOf = (id, roles, status) =>
    allowedActions({ id, roles }, { status, driver_id: 'driver', created_by: 'author' });
  assert.deepEqual(actionsOf('author', ['dispatcher'], 'draft'), ['edit', 'delete', 'issue']);
  assert.deepEqual(actionsOf('other', ['dispatcher'], 'draft'), []);
  assert.deepEqual(actionsOf('other', ['admin'], 'disputed'), ['edit', 'reply']);
  assert.deepEqual(actionsOf('driver', ['driver'], 'issued'), ['dispute']);
  assert.deepEqual(actionsOf('driver', ['driver', 'admin'], 'approved'), ['pay', 'pay_self']);
  assert.deepEqual(actionsOf('driver', ['driver', 'admin'], 'paid'), []);
});
