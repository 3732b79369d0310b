import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignmentChecker } from '#rules/assignment';
import { suggestMiles } from '#rules/miles';
import { CHICAGO, DENVER, OMAHA, stopIn, toDenver } from './support/plannedTrips.js';

const NOW = '2027-02-20T12:00:00.000Z';
const warnings = (field, record, trips = []) =>
  assignmentChecker(toDenver(), trips, {}, NOW)(field, record).map(({ message }) => message);

/** Six hours of driving from Denver to Omaha. */
const otherTrip = (opens, fields) =>
  toDenver({
    id: opens,
    reference: 'L-2',
    driver_id: 'minh',
    truck_id: 'unit-7',
    loaded_miles: 330,
    stops: [stopIn(DENVER, 'pickup', opens), stopIn(OMAHA, 'delivery', opens)],
    ...fields,
  });

test('a driver or truck on another trip at the same time is double-booked', () => {
  const trips = [otherTrip('2027-03-02T15:59')];
  assert.deepEqual(warnings('driver_id', { id: 'minh' }, trips), ['On L-2 until Wed Mar 3, 00:59 CST']);
  assert.equal(warnings('truck_id', { id: 'unit-7' }, trips).length, 1);
  assert.deepEqual(warnings('driver_id', { id: 'lee' }, trips), []);
});

test('a trip that follows, is cancelled or is this very trip books nobody', () => {
  const trips = [otherTrip('2027-03-02T16:00'), otherTrip('2027-03-01T12:00', { status: 'cancelled' })];
  assert.deepEqual(warnings('driver_id', { id: 'minh' }, [...trips, toDenver({ driver_id: 'minh' })]), []);
});

test('a paper that lapses before the day of delivery is named', () => {
  assert.deepEqual(warnings('driver_id', { cdl_expiry: '2027-03-01', medical_expiry: '2027-03-02' }), [
    'CDL expires Mar 1, 2027, before delivery',
  ]);
  assert.deepEqual(warnings('truck_id', { registration_expiry: null, inspection_expiry: '2027-01-31' }), [
    'Inspection expired Jan 31, 2027',
  ]);
});

test("empty miles are suggested from the driver's previous delivery", () => {
  const earlier = otherTrip('2027-02-20T08:00', {
    stops: toDenver().stops.map((stop) => ({ ...stop, ...CHICAGO, appt_from: NOW })),
  });
  const trips = [otherTrip('2027-02-27T08:00'), earlier, otherTrip('2027-03-05T08:00')];
  const { loaded, empty, emptyFrom } = suggestMiles(toDenver({ driver_id: 'minh' }), trips);
  assert.deepEqual([loaded, empty, emptyFrom.address], [1071, 505, OMAHA.address]);
  assert.equal(suggestMiles(toDenver({ driver_id: 'lee' }), trips).empty, null);
});
