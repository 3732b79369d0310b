import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planTrip } from '#rules/plan';
import { formatInZone } from '#rules/zones';
import { at, CHICAGO, DENVER, OMAHA, stopIn, toDenver, UNKNOWN } from './support/plannedTrips.js';

const LONG_BEFORE = '2027-01-01T00:00:00.000Z';
const central = (instant) => formatInZone(instant, CHICAGO.time_zone, 'D HH:mm');
const chicago = (time) => at(CHICAGO, `2027-03-${time}`);
const plan = (fields, now = LONG_BEFORE, company = {}) => planTrip(toDenver(fields), company, now);
const steps = ({ segments }) => segments.map(({ kind, start }) => `${central(start)} ${kind}`);
const moving = (arrived, departed) => ({
  status: 'in_progress',
  pickup: { arrived_at: chicago(arrived), departed_at: departed ? chicago(departed) : null },
});

test('Chicago to Denver: leave 09:00, break 17:00, rest 20:30 to 06:30, break 14:30, arrive 15:00 Mountain', () => {
  assert.deepEqual(steps(plan()), [
    '1 08:00 dock',
    '1 09:00 drive',
    '1 17:00 break',
    '1 17:30 drive',
    '1 20:30 rest',
    '2 06:30 drive',
    '2 14:30 break',
    '2 15:00 drive',
    '2 16:00 dock',
  ]);
  assert.equal(formatInZone(plan().stops[1].eta, DENVER.time_zone), 'Tue Mar 2, 15:00 MST');
});

test('a stop is late after its window closes, and tight within 30 minutes of that', () => {
  const verdictIfCloses = (time) => plan({ delivery: { appt_to: at(DENVER, `2027-03-02T${time}`) } }).verdict;
  assert.deepEqual(['14:59', '15:00', '15:30', '15:31'].map(verdictIfCloses), ['late', 'tight', 'tight', 'on_time']);
});

test('empty miles are driven just before the first stop, and use up hours', () => {
  const withEmpty = plan({ empty_miles: 110 });
  assert.equal(central(withEmpty.leave_at), '1 06:00');
  assert.deepEqual(steps(withEmpty).slice(0, 6).slice(-2), ['1 17:30 drive', '1 18:30 rest']);
});

test("a company's speed and dock time replace the defaults", () => {
  const quick = plan({ loaded_miles: 130 }, LONG_BEFORE, { average_mph: 65, dock_minutes: 30 });
  assert.equal(central(quick.stops[1].eta), '1 10:30');
});

test('legs share the loaded miles by their straight lines, and time at a dock counts as the break', () => {
  const [pickup, delivery] = toDenver().stops;
  const viaOmaha = plan({ loaded_miles: 825, stops: [pickup, stopIn(OMAHA, 'pickup', '2027-03-01T08:00'), delivery] });
  assert.equal(central(viaOmaha.stops[1].eta), '1 16:05');
  assert.deepEqual(steps(viaOmaha).slice(2, 5), ['1 16:05 dock', '1 17:05 drive', '1 21:00 rest']);
});

test('the plan waits for a window, and a wait of 10 hours is a rest', () => {
  const waitFor = (opens) => {
    const stops = [toDenver().stops[0], stopIn(CHICAGO, 'pickup', `2027-03-01T${opens}`), toDenver().stops[1]];
    return steps(plan({ stops })).slice(1, 5);
  };
  assert.deepEqual(waitFor('18:59'), ['1 09:00 wait', '1 18:59 dock', '1 19:59 drive', '1 22:00 rest']);
  assert.deepEqual(waitFor('19:00'), ['1 09:00 rest', '1 19:00 dock', '1 20:00 drive', '2 04:00 break']);
});

test("a driver's remaining hours bring the rest, or the 34-hour restart, forward", () => {
  assert.deepEqual(steps(plan({ hours_left: { drive: 2 } })).slice(1, 3), ['1 09:00 drive', '1 11:00 rest']);
  assert.deepEqual(steps(plan({ hours_left: { shift: 4.5 } })).slice(2, 3), ['1 12:30 rest']);
  assert.deepEqual(steps(plan({ hours_left: { cycle: 6 } })).slice(2, 4), ['1 14:00 restart', '3 00:00 drive']);
});

test('a moving trip continues from its recorded times', () => {
  const leftLate = plan(moving('01T08:00', '01T11:00'), chicago('01T12:00'));
  assert.deepEqual([central(leftLate.stops[1].eta), leftLate.leave_at], ['2 18:00', null]);
  assert.equal(steps(leftLate)[0], '1 11:00 drive');
});

test('a truck held at a dock, or overdue at a stop, arrives no sooner than the clock allows', () => {
  assert.equal(plan(moving('01T08:00'), chicago('01T13:00')).verdict, 'late');
  const overdue = plan(moving('01T08:00', '01T09:00'), chicago('02T19:00'));
  assert.deepEqual([central(overdue.stops[1].eta), overdue.verdict], ['2 19:00', 'late']);
});

test('a skipped stop, and those ahead on a cancelled trip, have no estimate', () => {
  const skipped = plan({ status: 'in_progress', delivery: { arrived_at: chicago('02T12:00') } }, chicago('02T12:05'));
  assert.deepEqual([skipped.stops[0].eta, skipped.stops[1].verdict], [null, 'on_time']);
  assert.deepEqual(plan({ status: 'cancelled' }).segments, []);
});

test('without loaded miles the plan uses the estimate, and without known places it guesses nothing', () => {
  assert.deepEqual([plan({ loaded_miles: 0 }).estimated_miles, plan({ loaded_miles: 0 }).verdict], [1071, 'on_time']);
  const lost = plan({ loaded_miles: 0, delivery: UNKNOWN });
  assert.deepEqual([lost.estimated_miles, lost.verdict, lost.stops[1].eta], [null, null, null]);
  assert.equal(plan({ delivery: UNKNOWN }).stops[1].eta, plan().stops[1].eta);
});
