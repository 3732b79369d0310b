import assert from 'node:assert/strict';
import { test } from 'node:test';

// A phone far from the trip, whose engine has no time zones of its own. Both must be so before the rules load.
process.env.TZ = 'Pacific/Auckland';
delete Intl.DateTimeFormat;

const { detentionHours } = await import('#rules/detention');
const { planTrip } = await import('#rules/plan');
const { planDays } = await import('#rules/planDays');
const { dayInZone, formatInZone, fromWallTime, isKnownZone, toWallTime } = await import('#rules/zones');
const { at, CHICAGO, DENVER, stopIn, toDenver } = await import('./support/plannedTrips.js');

function planFrom(day) {
  const stops = [stopIn(CHICAGO, 'pickup', `${day}T08:00`), stopIn(DENVER, 'delivery', `${day}T08:00`)];
  return planTrip(toDenver({ stops }), {}, '2027-01-01T00:00:00.000Z');
}

test("a time is typed and shown in its stop's zone, whatever the device's is", () => {
  assert.equal(new Date('2027-01-01T00:00Z').getHours(), 13);
  assert.equal(fromWallTime('2027-03-01T08:00', 'America/Chicago'), '2027-03-01T14:00:00.000Z');
  assert.equal(toWallTime('2027-07-01T14:00:00.000Z', 'America/Phoenix'), '2027-07-01T07:00');
  assert.equal(dayInZone('2027-03-02T05:59:00.000Z', 'America/Chicago'), '2027-03-01');
});

test('a skipped time moves forward, and a repeated one is the first of the two', () => {
  assert.equal(formatInZone(at(CHICAGO, '2027-03-14T02:30'), CHICAGO.time_zone, 'HH:mm z'), '03:30 CDT');
  assert.equal(formatInZone(at(CHICAGO, '2027-11-07T01:30'), CHICAGO.time_zone, 'HH:mm z'), '01:30 CDT');
});

test('a rest is 10 real hours across a clock change', () => {
  const arrival = (day) => formatInZone(planFrom(day).stops[1].eta, DENVER.time_zone);
  assert.equal(arrival('2027-03-13'), 'Sun Mar 14, 16:00 MDT');
  assert.equal(arrival('2027-11-06'), 'Sun Nov 7, 14:00 MST');
});

test('the strip has a day of 23 hours in spring and of 25 in autumn', () => {
  const strip = (day) =>
    planDays(planFrom(day).segments, CHICAGO.time_zone).map((each) => [
      each.day,
      each.minutes / 60,
      each.driving_minutes / 60,
    ]);
  assert.deepEqual(strip('2027-03-13'), [
    ['2027-03-13', 24, 11],
    ['2027-03-14', 23, 9],
  ]);
  assert.deepEqual(strip('2027-11-06')[1], ['2027-11-07', 25, 9]);
});

test('detention counts real hours across a clock change', () => {
  const times = { arrived_at: at(CHICAGO, '2027-11-06T23:00'), departed_at: at(CHICAGO, '2027-11-07T03:00') };
  assert.equal(detentionHours({}, stopIn(CHICAGO, 'pickup', '2027-11-06T23:00', '2027-11-06T23:00', times)), 3);
});

test('only real zones are known', () => {
  assert.equal(isKnownZone('America/Indiana/Knox'), true);
  for (const name of ['Mars/Olympus', '', 'constructor', '__proto__']) assert.equal(isKnownZone(name), false, name);
});
