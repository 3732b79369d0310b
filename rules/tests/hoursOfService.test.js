import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planTrip } from '#rules/plan';
import { STOP_TYPES } from '#rules/stops';
import { addMinutes, minutesBetween } from '#rules/zones';

const START = '2027-03-10T12:00:00.000Z';
const HOUR = 60;
const RUNS = { seed: 395, numRuns: 400 };

const halfHours = (max) => fc.nat(max * 2).map((halves) => halves / 2);
const anyStop = fc.record({
  type: fc.constantFrom(...STOP_TYPES),
  lat: fc.integer({ min: 26, max: 48 }),
  lng: fc.integer({ min: -122, max: -70 }),
  opens: fc.oneof(fc.nat(20 * HOUR), fc.nat(200 * HOUR)),
});
const anyTrip = fc.record({
  status: fc.constant('planned'),
  loaded_miles: fc.oneof(fc.integer({ min: 1, max: 900 }), fc.integer({ min: 1, max: 9999 })),
  empty_miles: fc.oneof(fc.constant(0), fc.nat(1500)),
  hours_left: fc.option(
    fc.record({ until_break: halfHours(8), drive: halfHours(11), shift: halfHours(14), cycle: halfHours(70) }),
    { freq: 2 },
  ),
  stops: fc.array(anyStop, { minLength: 2, maxLength: 12 }).map((stops) =>
    stops.map((stop, id) => ({
      ...stop,
      id,
      appt_from: addMinutes(START, stop.opens),
      appt_to: addMinutes(START, stop.opens + HOUR),
    })),
  ),
});
const anyCompany = fc.record({
  average_mph: fc.integer({ min: 20, max: 80 }),
  dock_minutes: fc.oneof(fc.nat(40), fc.nat(720)),
  other_stop_minutes: fc.nat(40),
});

/** Audits a log as an inspector would: for each stretch of driving, looks back to the last break, rest and restart. */
function audit(segments, hoursLeft) {
  const limits = { until_break: 8, drive: 11, shift: 14, cycle: 70 };
  const length = ({ start, end }) => minutesBetween(start, end);
  const isDriving = ({ kind }) => kind === 'drive';
  const isOnDuty = ({ kind }) => kind === 'drive' || kind === 'dock';

  function check(log, clock, counts, resetMinutes, interrupts) {
    const marks = log.filter(interrupts);
    const pauseBefore = (mark, index) => minutesBetween(marks[index - 1]?.end ?? log[0].start, mark.start);
    const afterReset = marks.findLast((mark, index) => pauseBefore(mark, index) >= resetMinutes);
    const counted = log.slice(log.indexOf(afterReset ?? marks[0])).filter(counts);
    const used = counted.reduce((sum, segment) => sum + length(segment), 0);
    const allowed = (afterReset ? limits : (hoursLeft ?? limits))[clock] * HOUR;
    assert.ok(used <= allowed, `${clock}: ${used} minutes used of ${allowed}`);
  }

  segments.forEach((segment, index) => {
    if (!isDriving(segment)) return;
    const log = segments.slice(0, index + 1);
    check(log, 'until_break', isDriving, 30, isDriving);
    check(log, 'drive', isDriving, 10 * HOUR, isOnDuty);
    check(log, 'shift', () => true, 10 * HOUR, isOnDuty);
    check(log, 'cycle', isOnDuty, 34 * HOUR, isOnDuty);
  });
}

test('the audit catches a log that breaks each rule', () => {
  const logOf = (...steps) => {
    let end = START;
    return steps.map(([kind, hours]) => ({ kind, start: end, end: (end = addMinutes(end, hours * HOUR)) }));
  };
  assert.throws(() => audit(logOf(['drive', 5], ['dock', 0.25], ['drive', 4])), /until_break/);
  assert.throws(() => audit(logOf(['drive', 8], ['rest', 9], ['drive', 4])), /drive/);
  assert.throws(() => audit(logOf(['dock', 5], ['wait', 5], ['drive', 5])), /shift/);
  assert.throws(() => audit(logOf(['dock', 69], ['rest', 33], ['drive', 2])), /cycle/);
});

test('no plan breaks an hours rule', () => {
  const property = fc.property(anyTrip, anyCompany, (trip, company) =>
    audit(planTrip(trip, company, START).segments, trip.hours_left),
  );
  fc.assert(property, RUNS);
});

test('a plan has no gaps, drives every mile, and starts no stop before its window', () => {
  const property = fc.property(anyTrip, anyCompany, (trip, company) => {
    const { segments, stops } = planTrip(trip, company, START);
    segments.slice(1).forEach((segment, index) => assert.equal(segment.start, segments[index].end));
    const driven = segments.reduce(
      (sum, { kind, start, end }) => sum + (kind === 'drive' ? minutesBetween(start, end) : 0),
      0,
    );
    const needed = ((trip.loaded_miles + trip.empty_miles) / company.average_mph) * HOUR;
    assert.ok(Math.abs(driven - needed) <= trip.stops.length / 2);
    assert.equal(stops[0].eta, trip.stops[0].appt_from);
    stops.forEach((stop, index) =>
      assert.ok(stop.leave_at >= trip.stops[index].appt_from && stop.leave_at >= stop.eta),
    );
  });
  fc.assert(property, RUNS);
});

test('a driver who keeps to the plan sees it unchanged from any stop on', () => {
  const property = fc.property(anyTrip, anyCompany, fc.nat(), (trip, company, choice) => {
    const before = planTrip(trip, company, START).stops;
    const reached = choice % trip.stops.length;
    const stops = trip.stops.map((stop, index) =>
      index > reached ? stop : { ...stop, arrived_at: before[index].eta, departed_at: before[index].leave_at },
    );
    const after = planTrip({ ...trip, status: 'in_progress', stops }, company, before[reached].leave_at);
    assert.deepEqual(after.stops, before);
  });
  fc.assert(property, RUNS);
});
