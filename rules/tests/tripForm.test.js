import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseClockTime } from '#rules/clockTime';
import { loadGazetteer } from '#rules/places/loadGazetteer';
import { recentPlaces, suggestPlaces } from '#rules/places/suggestPlaces';
import { readTripValues } from '#rules/tripForm/readTripValues';
import { newTripValues, tripValuesOf } from '#rules/tripForm/tripValues';
import { toDenver } from './support/plannedTrips.js';

const gazetteer = await loadGazetteer();

function typedTrip(pickup, delivery) {
  const blank = newTripValues({}, '2027-03-01');
  const stops = [
    { ...blank.stops[0], address: 'Chicago', appt_from: '8', ...pickup },
    { ...blank.stops[1], address: 'denver co', appt_from: '1530', ...delivery },
  ];
  return readTripValues({ ...blank, reference: 'L-1', stops }, gazetteer);
}
const faultsOf = ({ issues }) => issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

test('a time is read as people type it', () => {
  const times = {
    8: '08:00',
    '0830': '08:30',
    830: '08:30',
    '14:30': '14:30',
    '2 PM': '14:00',
    '12a': '00:00',
    '12:15pm': '12:15',
  };
  for (const [typed, time] of Object.entries(times)) assert.equal(parseClockTime(typed), time, typed);
  for (const typed of ['', '24', '875', '13pm', '8:5', 'noon']) assert.equal(parseClockTime(typed), null, typed);
});

test("times are read in each stop's zone, and a window with no close is a fixed appointment", () => {
  const windows = typedTrip({ appt_to: '2', to_day: '2027-03-02' }).body.stops.map((stop) => [
    stop.appt_from,
    stop.appt_to,
  ]);
  assert.deepEqual(windows, [
    ['2027-03-01T14:00:00.000Z', '2027-03-02T08:00:00.000Z'],
    ['2027-03-01T22:30:00.000Z', '2027-03-01T22:30:00.000Z'],
  ]);
});

test('each fault is named once, at its field', () => {
  assert.deepEqual(faultsOf(typedTrip({ appt_from: '25' }, { address: 'The old mill' })), [
    'stops.0.appt_from: Enter a time like 0800 or 14:30.',
    'stops.1.time_zone: Choose the time zone of this place.',
  ]);
  assert.deepEqual(faultsOf(typedTrip({ appt_to: '7' })), [
    'stops.0.appt_to: The window cannot close before it opens.',
  ]);
  assert.match(faultsOf(typedTrip({ appt_from: '' }, { type: 'fuel' })).at(-1), /Add a delivery stop/);
});

test('opening and saving a trip moves no time, even in the hour that a clock change repeats', () => {
  const secondHalfPastOne = '2027-11-07T07:30:20.000Z';
  const trip = toDenver({
    pickup: { id: crypto.randomUUID(), appt_from: secondHalfPastOne, appt_to: secondHalfPastOne },
    delivery: { id: crypto.randomUUID(), time_zone: null },
  });
  const windowsOf = ({ stops }) => stops.map((stop) => [stop.id, stop.appt_from, stop.appt_to, stop.time_zone]);
  assert.deepEqual(windowsOf(readTripValues(tripValuesOf(trip), gazetteer).body), windowsOf(trip));
});

test('recent places are offered first, and a town never replaces a street address', () => {
  const recents = recentPlaces([toDenver({ delivery: { address: '9 Dock Rd, Chillicothe, OH' } })]);
  const offered = (typed) => suggestPlaces(typed, recents, gazetteer).map(({ address }) => address);
  assert.deepEqual(offered(''), ['9 Dock Rd, Chillicothe, OH', 'Chicago, IL']);
  assert.deepEqual(offered('chi').slice(0, 3), ['9 Dock Rd, Chillicothe, OH', 'Chicago, IL', 'Chico, CA']);
  assert.deepEqual(offered('12 Elm St, Denver, CO'), []);
});
