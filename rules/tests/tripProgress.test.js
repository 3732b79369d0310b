import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dockClock } from '../detention.js';
import { dockReport } from '../dockReport.js';
import { loadGazetteer } from '../places/loadGazetteer.js';
import { Refusal } from '../Refusal.js';
import { formatAppointment } from '../stops.js';
import { applyTap, correctTimes, undoTap } from '../tracking.js';
import { BLANK_TRIP, editTrip } from '../tripEditing.js';
import { activeTripOf, deliversTrip, inBoardOrder, nextTap, stopsLeftOpen, tripOutlook } from '../tripProgress.js';

const gazetteer = await loadGazetteer();
const at = (clock, day = '01') => new Date(`2027-03-${day}T${clock}:00-06:00`).toISOString();
const NOW = at('00:00', '09');
const stop = (type, address, opens, closes = opens) => ({
  type,
  address,
  time_zone: 'America/Chicago',
  appt_from: at(opens),
  appt_to: at(closes),
});

function tripOf(fields) {
  let count = 0;
  const stops = [stop('pickup', "O'Fallon, MO", '08:00'), stop('fuel', 'Effingham, IL', '06:00', '22:00')];
  const changes = { id: 'trip', reference: 'L-1', driver_id: 'minh', rate_type: 'flat', rate: '900.00' };
  return editTrip(
    BLANK_TRIP,
    { ...changes, loaded_miles: 220, stops: [...stops, stop('delivery', 'Gary, IN', '12:00', '20:00')], ...fields },
    { newId: () => `stop ${count++}`, gazetteer },
  );
}

const tap = (trip, index, action, clock) => applyTap(trip, { stop_id: `stop ${index}`, action, at: at(clock) }, NOW);
const visit = (trip, index, from, to) => tap(tap(trip, index, 'arrive', from), index, 'depart', to);
const expected = (trip) => `${nextTap(trip).action} ${nextTap(trip).stop.id}`;

test('the next tap follows the driver, past a skipped stop or a forgotten departure', () => {
  const atPickup = tap(tripOf(), 0, 'arrive', '08:00');
  assert.equal(expected(tripOf()), 'arrive stop 0');
  assert.equal(expected(atPickup), 'depart stop 0');
  assert.equal(expected(visit(atPickup, 1, '10:00', '10:20')), 'arrive stop 2');
  assert.equal(expected(tap(atPickup, 2, 'arrive', '14:00')), 'depart stop 2');
  assert.equal(nextTap(visit(atPickup, 2, '14:00', '15:00')), null);
});

test('only departing the last delivery needs confirming, and it names the stops still open', () => {
  const trip = tap(visit(tripOf(), 0, '08:00', '09:00'), 2, 'arrive', '14:00');
  assert.equal(deliversTrip(trip, nextTap(trip)), true);
  assert.equal(deliversTrip(trip, { stop: trip.stops[1], action: 'depart' }), false);
  assert.deepEqual(stopsLeftOpen(trip), [trip.stops[1]]);
});

test('the dock clock counts free time from the appointment, then what detention earns', () => {
  const trip = tap(tripOf({ detention_rate: '40.00' }), 0, 'arrive', '07:45');
  const clockAt = (clock) => dockClock(trip, trip.stops[0], at(clock));
  const free_until = at('10:00');
  assert.deepEqual(clockAt('08:30'), { state: 'free', free_until, minutes: 90 });
  assert.deepEqual(clockAt('10:00'), { state: 'free', free_until, minutes: 0 });
  assert.deepEqual(clockAt('10:01'), { state: 'detained', free_until, minutes: 1, hours: 0.25, amount: '10.00' });
  assert.equal(clockAt('12:15').amount, '90.00');
  assert.equal(tap(trip, 0, 'depart', '12:15').total_pay, '990.00');
});

test('arriving over 15 minutes late forfeits detention, and a fuel stop has no clock', () => {
  const clockAfter = (index, clock) => {
    const trip = tap(tripOf(), index, 'arrive', clock);
    return dockClock(trip, trip.stops[index], at('09:00'));
  };
  assert.equal(clockAfter(0, '08:15').state, 'free');
  assert.equal(clockAfter(0, '08:16').state, 'forfeited');
  assert.equal(clockAfter(1, '08:00'), null);
});

test("shared dock times are in the stop's zone, mark a correction, and leave out the pay", () => {
  const loads = [{ commodity: 'Paper', weight_lb: 1, broker_ref: 'TQL-9' }];
  const visited = visit(tripOf({ detention_rate: '40.00', loads }), 0, '07:45', '12:00');
  const trip = correctTimes(visited, { stop_id: 'stop 0', departed_at: at('12:15') }, NOW);
  assert.deepEqual(dockReport(trip, trip.stops[0], NOW).split('\n'), [
    'Trip L-1 (broker ref TQL-9)',
    "Pickup: O'Fallon, MO",
    'Appointment: Mon Mar 1, 08:00 CST',
    'In: Mon Mar 1, 07:45 CST',
    'Out: Mon Mar 1, 12:15 CST (corrected)',
    'Detention: 2.25 h from Mon Mar 1, 10:00 CST',
  ]);
});

test('a window names its zone, twice if the clocks change inside it', () => {
  const window = (appt_from, appt_to) => formatAppointment({ appt_from, appt_to, time_zone: 'America/Chicago' });
  assert.equal(window(at('08:00'), at('10:00')), 'Mon Mar 1, 08:00 – 10:00 CST');
  assert.equal(window(at('22:00'), at('02:00', '02')), 'Mon Mar 1, 22:00 – Tue Mar 2, 02:00 CST');
  assert.equal(window(at('01:00', '14'), at('03:00', '14')), 'Sun Mar 14, 01:00 CST – 04:00 CDT');
});

test('the board puts late and detained trips first, and finished ones last', () => {
  const later = [stop('pickup', 'A', '15:00'), stop('delivery', 'B', '23:00')];
  const trips = [
    visit(tripOf({ id: 'delivered' }), 2, '09:00', '10:00'),
    tripOf({ id: 'waiting', stops: later }),
    visit(tripOf({ id: 'moving' }), 0, '08:00', '09:00'),
    tap(tripOf({ id: 'detained' }), 0, 'arrive', '08:00'),
    tripOf({ id: 'missed pickup' }),
  ];
  const order = inBoardOrder(trips, (trip) => tripOutlook(trip, {}, at('10:30')).alert);
  assert.deepEqual(
    order.map(({ id }) => id),
    ['missed pickup', 'detained', 'moving', 'waiting', 'delivered'],
  );
});

test("a driver's active trip is the one under way, or else their earliest", () => {
  const early = tripOf({ id: 'early' });
  const late = tripOf({ id: 'late', stops: [stop('pickup', 'A', '15:00'), stop('delivery', 'B', '23:00')] });
  assert.equal(activeTripOf([late, early], 'minh').id, 'early');
  assert.equal(activeTripOf([early, tap(late, 0, 'arrive', '15:00')], 'minh').id, 'late');
  assert.equal(activeTripOf([early], 'dana'), null);
});

test('no run of taps, undos and corrections leaves impossible times or reopens a delivered trip', () => {
  const step = fc.record({
    change: fc.constantFrom(applyTap, applyTap, undoTap, correctTimes),
    stop_id: fc.constantFrom('stop 0', 'stop 1', 'stop 2'),
    action: fc.constantFrom('arrive', 'depart'),
    field: fc.constantFrom('arrived_at', 'departed_at'),
    time: fc.constantFrom(at('07:00'), at('09:00'), at('13:00'), at('13:00', '20')),
  });
  const holds = (steps) => {
    let trip = tripOf();
    for (const { change, stop_id, action, field, time } of steps) {
      const before = trip;
      try {
        trip = change(trip, { stop_id, action, at: time, [field]: time }, NOW);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      for (const { arrived_at, departed_at } of trip.stops) {
        assert.ok(!departed_at || (arrived_at && arrived_at <= departed_at && departed_at <= NOW));
      }
      assert.equal(trip.status === 'planned', !trip.stops.some((each) => each.arrived_at));
      assert.ok(before.status !== 'delivered' || trip.status === 'delivered');
      assert.equal(nextTap(trip) === null, trip.status === 'delivered');
    }
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 30, size: 'max' }), holds), { seed: 7, numRuns: 200 });
});
