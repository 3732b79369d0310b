import assert from 'node:assert/strict';
import { Session } from 'node:inspector';
import { after, test } from 'node:test';
import { deliveredTrip, hire, ownerOperator, smallFleet, stopAt, tripBody } from './support/fleet.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);

const NO_RATE = { rate_type: undefined, rate: undefined };
const create = (fields) => dispatcher.post('/trips', tripBody({ driver_id: driver.member.id, ...fields }));
const edit = (trip, changes) => dispatcher.patch(`/trips/${trip.id}`, changes);
const setTerms = (person, terms) => admin.put(`/members/${person.member.id}/pay-terms`, terms);
const faultAt = (field) => (error) => error.status === 400 && field in error.fields;
const stopsIn = (origin, destination) => [
  stopAt('pickup', origin, undefined, '2027-03-01T08:00:00-06:00', '2027-03-01T10:00:00-06:00'),
  stopAt('delivery', destination, undefined, '2027-03-02T08:00:00-07:00', '2027-03-02T15:20:00-07:00'),
];
const placeOf = ({ lat, lng, time_zone }) => [lat && Math.round(lat), lng && Math.round(lng), time_zone];

function isPlaceTableLoaded() {
  const scripts = [];
  const session = new Session();
  session.connect();
  session.on('Debugger.scriptParsed', ({ params }) => scripts.push(params.url));
  session.post('Debugger.enable');
  session.disconnect();
  return scripts.some((url) => url.endsWith('/placeTable.js'));
}

test('the place table is loaded on first use, not at start-up', async () => {
  assert.equal(isPlaceTableLoaded(), false);
  await driver.get('/places?q=chi');
  assert.equal(isPlaceTableLoaded(), true);
});

test('places are searched by name or ZIP code', async () => {
  const { items } = await driver.get(`/places?q=${encodeURIComponent('ft worth, texas')}`);
  assert.deepEqual(items, [{ label: 'Fort Worth, TX', lat: 32.77, lng: -97.29, time_zone: 'America/Chicago' }]);
  assert.equal((await driver.get('/places?q=80202')).items[0].time_zone, 'America/Denver');
  assert.deepEqual(await driver.get('/places?q=%00%3Cb%3Ezz'), { items: [], next: null });
  await assert.rejects(driver.get('/places'), faultAt('q'));
});

test('a stop gets its coordinates and zone from its address, and an unknown place still saves', async () => {
  const { stops } = await create({ stops: stopsIn('1600 Glenarm Pl, Denver, CO 80202', "O'Brien's back lot") });
  assert.deepEqual(stops.map(placeOf), [
    [40, -105, 'America/Denver'],
    [null, null, null],
  ]);
});

test("a corrected zone lasts until the stop moves, when the old place's figures go", async () => {
  const [pickup, delivery] = stopsIn('Phenix City, AL', 'Denver, CO');
  const trip = await create({ stops: [{ ...pickup, time_zone: 'America/New_York' }, delivery] });
  const resent = await edit(trip, { stops: [pickup, delivery] });
  assert.equal(resent.stops[0].time_zone, 'America/New_York');
  const moved = await edit(trip, { stops: [{ ...trip.stops[0], address: 'Yuma, AZ' }, trip.stops[1]] });
  assert.deepEqual([moved.stops[0].id, ...placeOf(moved.stops[0])], [trip.stops[0].id, 33, -115, 'America/Phoenix']);
});

test("a trip's plan is served to those who may see the trip", async () => {
  const trip = await create({ loaded_miles: 1100, stops: stopsIn('Chicago', 'Denver CO') });
  const plan = await driver.get(`/trips/${trip.id}/plan`);
  const { stop_id, eta, verdict } = plan.stops[1];
  assert.deepEqual([stop_id, eta, verdict], [trip.stops[1].id, '2027-03-02T22:00:00.000Z', 'tight']);
  assert.deepEqual([plan.estimated_miles, plan.segments.length], [1071, 9]);
  for (const outsider of [colleague, await ownerOperator(server.url)]) {
    await assert.rejects(outsider.get(`/trips/${trip.id}/plan`), { status: 404 });
  }
});

test("a driver's remaining hours change the plan, and do not pass to the next driver", async () => {
  const hours_left = { drive: '1:30', cycle: 40, shift: '' };
  const trip = await create({ loaded_miles: 1100, stops: stopsIn('Chicago', 'Denver'), hours_left });
  assert.deepEqual(trip.hours_left, { drive: 1.5, cycle: 40 });
  assert.equal((await driver.get(`/trips/${trip.id}/plan`)).verdict, 'late');
  assert.equal((await edit(trip, { driver_id: colleague.member.id })).hours_left, null);
  await assert.rejects(edit(trip, { hours_left: { drive: 12 } }), faultAt('hours_left.drive'));
});

test('pay terms are copied onto a trip, and changing them changes no existing trip', async () => {
  await setTerms(driver, { rate_type: 'per_mile', rate: '0.575', empty_rate: '0.30' });
  const trip = await create({ ...NO_RATE, loaded_miles: 1001, empty_miles: 50 });
  assert.deepEqual([trip.earnings, trip.total_pay], ['575.58', '590.58']);
  await setTerms(driver, { rate_type: 'per_mile', rate: '0.70' });
  const edited = await edit(trip, { driver_id: driver.member.id, empty_miles: 100 });
  assert.deepEqual([edited.rate, edited.total_pay], ['0.575', '605.58']);
});

test("reassigning brings the new driver's terms, except where the trip has its own", async () => {
  await setTerms(driver, { rate_type: 'per_mile', rate: '0.60', empty_rate: '0.30' });
  await setTerms(colleague, { rate_type: 'percent', rate: '25', surcharge_rate: '0.50' });
  const trip = await create({ ...NO_RATE, line_haul: '1024.10', surcharge_rate: '0.10', empty_miles: 50 });
  const { earnings, empty_rate, total_pay } = await edit(trip, { driver_id: colleague.member.id });
  assert.deepEqual([earnings, empty_rate, total_pay], ['256.03', null, '286.03']);
  assert.equal((await edit(trip, { surcharge_rate: null })).surcharge_rate, '0.50');
});

test("a rate is never mixed with another rate type's", async () => {
  await setTerms(driver, { rate_type: 'per_mile', rate: '0.60' });
  await assert.rejects(create({ rate_type: 'flat', rate: undefined }), faultAt('rate'));
  await assert.rejects(create({ rate_type: 'percent', rate: '25' }), faultAt('line_haul'));
  assert.equal((await edit(await create(), { driver_id: colleague.member.id })).earnings, '1000.00');
});

test('an unassigned trip may wait for its rate, until it goes to a driver without terms', async () => {
  const trip = await create({ ...NO_RATE, driver_id: null });
  const newcomer = await hire(admin, 'driver', 'New Hire');
  await assert.rejects(edit(trip, { driver_id: newcomer.member.id }), faultAt('rate'));
});

test('only an admin sets pay terms, and a percentage stops at 100', async () => {
  const terms = { rate_type: 'percent', rate: '25' };
  await assert.rejects(dispatcher.put(`/members/${driver.member.id}/pay-terms`, terms), { status: 403 });
  await assert.rejects(setTerms(driver, { ...terms, rate: '101' }), faultAt('rate'));
});

test("an edit keeps its stops' ids and times, and cannot remove a visited stop", async () => {
  const trip = await create();
  const { stops } = await driver.post(`/stops/${trip.stops[0].id}/arrive`);
  const fuel = stopAt('fuel', 'Normal, IL', undefined, '2026-11-02T18:00:00Z');
  const edited = await edit(trip, { stops: [tripBody().stops[0], fuel, tripBody().stops[1]] });
  assert.deepEqual([edited.stops[0], edited.stops[2].id], [stops[0], stops[1].id]);
  await assert.rejects(edit(trip, { stops: stopsIn('Gary, IN', 'Denver') }), { code: 'stop_visited' });
});

test('a delivered trip cannot be reassigned', async () => {
  const trip = await deliveredTrip(dispatcher, driver);
  await assert.rejects(edit(trip, { driver_id: colleague.member.id }), { code: 'trip_delivered' });
});

test('a trip can be sent back whole, but an edit cannot set its status', async () => {
  const trip = await dispatcher.post('/trips', tripBody({ driver_id: driver.member.id }));
  assert.deepEqual(await dispatcher.patch(`/trips/${trip.id}`, trip), trip);
  await assert.rejects(dispatcher.patch(`/trips/${trip.id}`, { status: 'cancelled' }), { status: 400 });
});
