import assert from 'node:assert/strict';
import { test } from 'node:test';
import { earningsArithmetic, formatRatePerMile, tripPay } from '#rules/tripPay';
import { tripProfit } from '#rules/tripProfit';
import { at, CHICAGO, DENVER, OMAHA, stopIn, toDenver } from './support/plannedTrips.js';

const amounts = (trip) => tripPay(trip).extras.map(({ kind, amount }) => [kind, amount]);

/** Detention at $40 for an 08:00 appointment. */
function detention(arrived, left, { type = 'pickup', ...terms } = {}) {
  const times = { arrived_at: at(CHICAGO, `2027-03-01T${arrived}`), departed_at: at(CHICAGO, `2027-03-01T${left}`) };
  const stops = [stopIn(CHICAGO, type, '2027-03-01T08:00', '2027-03-01T08:00', times)];
  return tripPay(toDenver({ detention_rate: '40.00', stops, ...terms })).extras[0];
}

test('earnings follow the rate type, and show their arithmetic', () => {
  const cases = [
    [{ rate_type: 'flat', rate: '1500.00' }, '1500.00', 'Flat rate'],
    [{ rate_type: 'per_mile', rate: '0.575', loaded_miles: 1001, empty_miles: 80 }, '575.58', '1,001 mi × $0.575'],
    [{ rate_type: 'percent', rate: '25.00', line_haul: '1024.10' }, '256.03', '25% of $1,024.10'],
    [{}, '0.00', 'No rate yet'],
  ];
  for (const [terms, earnings, arithmetic] of cases) {
    assert.deepEqual([tripPay(toDenver(terms)).earnings, earningsArithmetic(toDenver(terms))], [earnings, arithmetic]);
  }
});

test('total pay is earnings plus empty miles, surcharge and pay for dock stops beyond two', () => {
  const terms = { rate_type: 'per_mile', rate: '0.76', empty_rate: '0.14', surcharge_rate: '0.15', stop_rate: '25' };
  const trip = toDenver({ ...terms, loaded_miles: 473, empty_miles: 32 });
  trip.stops.push(stopIn(OMAHA, 'fuel', '2027-03-03T08:00'), stopIn(DENVER, 'delivery', '2027-03-04T08:00'));
  assert.deepEqual(amounts(trip), [
    ['empty_miles', '4.48'],
    ['fuel_surcharge', '70.95'],
    ['stop_pay', '25.00'],
  ]);
  assert.deepEqual([tripPay(trip).earnings, tripPay(trip).total_pay], ['359.48', '459.91']);
  assert.deepEqual(amounts(toDenver({ stop_rate: '25', empty_rate: '0.14' })), []);
});

test('appointment 08:00, arrived 07:45, left 12:15, at $40 is 2.25 hours and 90.00', () => {
  const { quantity, amount, arithmetic } = detention('07:45', '12:15');
  assert.deepEqual([quantity, amount, arithmetic], ['2.25', '90.00', '2.25 h × $40, in 07:45, out 12:15']);
});

test('detention starts after the free time and rounds up to a quarter hour', () => {
  assert.equal(detention('08:00', '10:00'), undefined);
  assert.equal(detention('08:00', '10:01').amount, '10.00');
  assert.equal(detention('08:00', '10:00', { detention_free_minutes: 0 }).amount, '80.00');
});

test('arriving over 15 minutes late earns no detention, and nor does a fuel stop', () => {
  assert.equal(detention('08:15', '12:15').amount, '80.00');
  assert.equal(detention('08:16', '14:00'), undefined);
  assert.equal(detention('08:00', '14:00', { type: 'fuel' }), undefined);
});

test('the rate per mile counts empty miles, and is a dash without miles', () => {
  assert.equal(formatRatePerMile({ earnings: '1000.00', loaded_miles: 400, empty_miles: 100 }), '$2.00');
  assert.equal(formatRatePerMile({ earnings: '1000.00', loaded_miles: 0, empty_miles: 0 }), '—');
});

const COSTS = { mpg: '6.50', fuel_price: '3.90', other_cost_per_mile: '0.45' };
const hauled = { loaded_miles: 900, empty_miles: 100, rate_type: 'flat', total_pay: '600.00', line_haul: '2400.00' };

test("a fleet's profit is the line haul less fuel, other costs and the driver's pay", () => {
  const { fuel, other, profit, break_even_rate } = tripProfit(hauled, COSTS, { isOwnerDriving: false });
  assert.deepEqual([fuel, other, profit, break_even_rate], ['600.00', '450.00', '750.00', '1.83']);
});

test("an owner's own pay is no cost, and on a percentage it is all that comes in", () => {
  const profitOf = (fields) => tripProfit({ ...hauled, ...fields }, COSTS, { isOwnerDriving: true }).profit;
  assert.equal(profitOf({}), '1350.00');
  assert.equal(profitOf({ line_haul: null }), '-450.00');
  assert.equal(profitOf({ rate_type: 'percent', total_pay: '1800.00' }), '750.00');
});

test('no profit is estimated without fuel figures, miles or revenue', () => {
  const hired = { isOwnerDriving: false };
  assert.equal(tripProfit(hauled, { ...COSTS, mpg: null }, hired), null);
  assert.equal(tripProfit({ ...hauled, loaded_miles: 0, empty_miles: 0 }, COSTS, hired), null);
  assert.equal(tripProfit({ ...hauled, line_haul: null }, COSTS, hired), null);
});
