import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { tripFilter } from '#rules/tripSearch';
import { seedFleet } from '../../bench/seedFleet.js';
import { deliveredTrip, ownerOperator, smallFleet, stopAt, tripBody } from './support/fleet.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);

const at = (clock) => `2025-11-03T${clock}:00.000Z`;
const assign = (fields) =>
  dispatcher.post('/trips', tripBody({ day: '2025-11-03', driver_id: driver.member.id, ...fields }));
const tap = (stop, action, clock, more) => driver.post(`/stops/${stop.id}/${action}`, { at: at(clock), ...more });
const undo = (stop, action, more) => driver.post(`/stops/${stop.id}/undo`, { action, ...more });

describe('taps', () => {
  test('a tap keeps the time at which it was made, and repeating it keeps the first', async () => {
    const [pickup] = (await assign()).stops;
    const trip = await tap(pickup, 'arrive', '13:45');
    assert.deepEqual([trip.status, trip.stops[0].arrived_at], ['in_progress', at('13:45')]);
    assert.deepEqual(await tap(pickup, 'arrive', '14:30'), trip);
  });

  test("a time in the future becomes the server's now", async () => {
    const [pickup] = (await assign()).stops;
    const sent = new Date().toISOString();
    const { stops } = await driver.post(`/stops/${pickup.id}/arrive`, { at: '2199-01-01T00:00:00Z' });
    assert.ok(stops[0].arrived_at >= sent && stops[0].arrived_at <= new Date().toISOString());
  });

  test('departing needs an arrival, and is never stored before it', async () => {
    const [pickup] = (await assign()).stops;
    await assert.rejects(tap(pickup, 'depart', '15:00'), { code: 'not_arrived' });
    await tap(pickup, 'arrive', '14:00');
    assert.equal((await tap(pickup, 'depart', '13:00')).stops[0].departed_at, at('14:00'));
  });

  test('a trip starts though its first stop was skipped, and departing the last delivery delivers it', async () => {
    const [pickup, delivery] = tripBody().stops;
    const { stops } = await assign({ stops: [pickup, delivery, delivery, { ...delivery, type: 'fuel' }] });
    assert.equal((await tap(stops[1], 'arrive', '14:00')).status, 'in_progress');
    assert.equal((await tap(stops[1], 'depart', '15:00')).status, 'in_progress');
    await tap(stops[2], 'arrive', '16:00');
    assert.equal((await tap(stops[2], 'depart', '17:00')).status, 'delivered');
    assert.equal((await tap(stops[3], 'arrive', '18:00')).status, 'delivered');
  });

  test('two people tapping at once record one arrival', async () => {
    const trip = await assign();
    const path = `/stops/${trip.stops[0].id}/arrive`;
    const [first, second] = await Promise.all([driver.post(path, { at: at('14:00') }), dispatcher.post(path)]);
    assert.deepEqual(first.stops, second.stops);
    assert.equal((await driver.get(`/trips/${trip.id}/history`)).items.length, 2);
  });

  test('a tap whose reply was lost is confirmed after a reassignment, without showing the trip', async () => {
    const trip = await assign();
    const [path, body] = [`/stops/${trip.stops[0].id}/arrive`, { client_id: crypto.randomUUID() }];
    await driver.post(path, body);
    await dispatcher.patch(`/trips/${trip.id}`, { driver_id: colleague.member.id });
    assert.ok(!(await driver.post(path, body)));
    await dispatcher.patch(`/trips/${trip.id}`, { driver_id: driver.member.id });
    await assert.rejects(colleague.post(path, body), { code: 'trip_not_yours' });
  });

  test('a tap on an unassigned, cancelled or reassigned trip is refused with the reason', async () => {
    const [unassigned, cancelled, moved] = [await assign({ driver_id: null }), await assign(), await assign()];
    await dispatcher.post(`/trips/${cancelled.id}/cancel`);
    await dispatcher.patch(`/trips/${moved.id}`, { driver_id: colleague.member.id });
    await assert.rejects(dispatcher.post(`/stops/${unassigned.stops[0].id}/arrive`), { code: 'trip_unassigned' });
    await assert.rejects(tap(cancelled.stops[0], 'arrive', '14:00'), { code: 'trip_cancelled' });
    await assert.rejects(tap(moved.stops[0], 'arrive', '14:00'), { status: 404, code: 'trip_not_yours' });
    await assert.rejects(driver.get(`/trips/${moved.id}/history`), { status: 404 });
  });
});

describe('undo and corrections', () => {
  test('only the last tap can be undone, and undoing the only arrival makes the trip planned', async () => {
    const [pickup] = (await assign()).stops;
    await tap(pickup, 'arrive', '14:00');
    await tap(pickup, 'depart', '15:00');
    await assert.rejects(undo(pickup, 'arrive'), { code: 'not_last_tap' });
    assert.equal((await undo(pickup, 'depart')).status, 'in_progress');
    assert.equal((await undo(pickup, 'arrive')).status, 'planned');
  });

  test('a tap or an undo that is sent again later does not happen twice', async () => {
    const [pickup] = (await assign()).stops;
    const [mistake, undoing] = [{ client_id: randomUUID() }, { client_id: randomUUID() }];
    await tap(pickup, 'arrive', '13:00', mistake);
    await undo(pickup, 'arrive', undoing);
    assert.equal((await tap(pickup, 'arrive', '13:00', mistake)).status, 'planned');
    await tap(pickup, 'arrive', '14:00');
    assert.equal((await undo(pickup, 'arrive', undoing)).stops[0].arrived_at, at('14:00'));
  });

  test('a delivered trip allows no undo, but its times can be corrected, marked, and paid on', async () => {
    const trip = await deliveredTrip(dispatcher, driver, { day: '2025-11-03', detention_rate: 40 });
    await assert.rejects(undo(trip.stops[1], 'depart'), { code: 'trip_delivered' });
    const { stops, total_pay } = await driver.patch(`/stops/${trip.stops[0].id}`, { departed_at: at('18:15') });
    assert.deepEqual([stops[0].arrival_corrected, stops[0].departure_corrected, total_pay], [false, true, '1090.00']);
  });

  test('a correction that is impossible is refused at its field', async () => {
    const [pickup, delivery] = (await assign()).stops;
    await tap(pickup, 'arrive', '14:00');
    await tap(pickup, 'depart', '15:00');
    const refusal = (stop, times, message) => assert.rejects(driver.patch(`/stops/${stop.id}`, times), { message });
    await refusal(pickup, { arrived_at: at('16:00') }, /^arrived_at: .*before the arrival/);
    await refusal(pickup, { departed_at: '2199-01-01T00:00:00Z' }, /^departed_at: .*future/);
    await refusal(delivery, { arrived_at: at('16:00') }, /^arrived_at: .*no time to correct/);
  });

  test('the history keeps who changed what', async () => {
    const trip = await assign();
    await tap(trip.stops[0], 'arrive', '14:00');
    await admin.patch(`/stops/${trip.stops[0].id}`, { arrived_at: at('13:30') });
    const { items } = await driver.get(`/trips/${trip.id}/history`);
    assert.deepEqual(
      items.map(({ action, member_id }) => [action, member_id]),
      [
        ['create', dispatcher.member.id],
        ['arrive', driver.member.id],
        ['correct', admin.member.id],
      ],
    );
    assert.deepEqual([items[2].details.from.arrived_at, items[2].details.to.arrived_at], [at('14:00'), at('13:30')]);
  });
});

describe('edits and locks', () => {
  test("an edit keeps the stops' ids and times, and cannot remove a visited stop", async () => {
    const [pickup, delivery] = tripBody().stops;
    const { id, stops } = await tap((await assign()).stops[0], 'arrive', '14:00');
    const edit = (edited) => dispatcher.patch(`/trips/${id}`, { stops: edited });
    const edited = await edit([pickup, { ...delivery, type: 'fuel', address: 'Pontiac, IL' }, delivery]);
    assert.deepEqual([edited.stops[0].id, edited.stops[2].id], [stops[0].id, stops[1].id]);
    assert.equal(edited.stops[0].arrived_at, at('14:00'));
    await assert.rejects(edit([{ ...pickup, address: 'Gary, IN' }, delivery]), { code: 'stop_visited' });
  });

  test('a delivered trip cannot be reassigned', async () => {
    const { id } = await deliveredTrip(dispatcher, driver);
    await assert.rejects(admin.patch(`/trips/${id}`, { driver_id: colleague.member.id }), { code: 'trip_delivered' });
  });

  test("a stop's zone can be corrected without moving its times", async () => {
    const { id, stops } = await assign();
    const edited = await admin.patch(`/trips/${id}`, {
      stops: [{ ...stops[0], time_zone: 'America/Denver' }, stops[1]],
    });
    assert.deepEqual(edited.stops[0], { ...stops[0], time_zone: 'America/Denver' });
  });

  test('in a settlement, all that pay is computed from is locked', async () => {
    const { admin: owner } = await seedFleet(server, { drivers: 1, trips: 1 });
    const [{ id, stops }] = (await owner.get('/trips')).items;
    const moved = [{ ...stops[0], address: 'Gary, IN' }, stops[1]];
    for (const changes of [{ rate: 1 }, { line_haul: 1 }, { loaded_miles: 1 }, { stop_rate: 1 }, { stops: moved }]) {
      await assert.rejects(owner.patch(`/trips/${id}`, changes), { code: 'trip_locked' });
    }
    await assert.rejects(owner.patch(`/trips/${id}`, { driver_id: owner.member.id }), { code: 'trip_locked' });
    await assert.rejects(owner.patch(`/stops/${stops[0].id}`, { arrived_at: at('14:00') }), { code: 'trip_locked' });
    assert.equal((await owner.patch(`/trips/${id}`, { reference: 'Renamed' })).reference, 'Renamed');
  });
});

describe('the list', () => {
  const references = async (person, query) =>
    (await person.get(`/trips?${new URLSearchParams(query)}`)).items.map(({ reference }) => reference);

  async function allPages(person, query) {
    const trips = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await person.get(`/trips?${new URLSearchParams({ limit: 150, ...query, after: cursor })}`);
      trips.push(...page.items);
      cursor = page.next;
    }
    return trips;
  }

  test('search finds a reference, place or broker reference, in any case and without accents', async () => {
    const [pickup, delivery] = tripBody().stops;
    const stops = [
      { ...pickup, address: 'Nguyễn & Łukasz, Cañon City' },
      { ...delivery, address: "O'Fallon Склад" },
    ];
    const loads = [{ commodity: 'Paper', weight_lb: 1, broker_ref: 'CHR#88204417' }];
    await assign({ reference: 'ZX-7781', stops, loads });
    const hits = ['zx-7781', 'ZX7781', '778', 'NGUYEN', 'lukasz', 'caÑon ofallon', 'o’fal', 'склад', 'chr 882', '4417'];
    for (const q of hits) assert.deepEqual(await references(driver, { q }), ['ZX-7781'], q);
    for (const q of ['%', '_', "'; --", 'zx 9', 'x'.repeat(300)])
      assert.deepEqual(await references(admin, { q }), [], q);
    assert.deepEqual(await references(colleague, { q: 'zx' }), []);
    assert.deepEqual(await references(await ownerOperator(server.url), { q: 'zx' }), []);
  });

  test('search and the list follow an edit at once', async () => {
    const { id } = await assign({ reference: 'Walnut' });
    assert.deepEqual(await references(admin, { q: 'walnut' }), ['Walnut']);
    await admin.patch(`/trips/${id}`, { stops: tripBody({ day: '2025-12-01' }).stops });
    await admin.patch(`/trips/${id}`, { reference: 'Walrus' });
    assert.deepEqual(await references(admin, { q: 'walnut' }), []);
    assert.deepEqual(await references(admin, { q: 'wal' }), ['Walrus']);
  });

  test('a driver never gets the line haul from a page that the office has just read', async () => {
    await assign({ reference: 'Quince', line_haul: 2400 });
    assert.equal((await admin.get('/trips?q=quince')).items[0].line_haul, '2400.00');
    assert.equal('line_haul' in (await driver.get('/trips?q=quince')).items[0], false);
  });

  test("dates are pickup days by the stop's own clock, and unassigned trips are one filter away", async () => {
    const stops = ['pickup', 'delivery'].map((type) =>
      stopAt(type, 'Yard', 'America/Los_Angeles', '2024-03-02T07:30:00Z'),
    );
    await assign({ reference: 'Night', driver_id: null, stops });
    assert.deepEqual(await references(admin, { from: '2024-03-01', to: '2024-03-01', unassigned: true }), ['Night']);
    assert.deepEqual(await references(admin, { from: '2024-03-02', to: '2024-03-09' }), []);
    assert.deepEqual(await references(driver, { unassigned: true }), []);
  });

  test('a bad filter is refused by name', async () => {
    const cursor = Buffer.from('soon\0x').toString('base64url');
    await assert.rejects(admin.get('/trips?from=2024-03-02&to=2024-03-01'), { status: 400, message: /^to:/ });
    for (const query of ['q=%00', 'q=a&q=b', 'from=monday', `after=${cursor}`, `q=l&after=${cursor}`]) {
      await assert.rejects(admin.get(`/trips?${query}`), { status: 400 }, query);
    }
  });

  test('rare, common and vague searches page through the same trips that the app finds offline', async () => {
    const { admin: owner, drivers } = await seedFleet(server, { drivers: 2, trips: 500 });
    const all = await allPages(owner, {});
    const [from, to] = [all[300].delivered_on, all[100].delivered_on];
    const searches = ['L-100007', 'tql', 'c', '100', 'cha', 'il mo', '2'].map((q) => ({ q }));
    for (const query of [...searches, { q: 'l', driver_id: drivers[0].id }, { q: 'tql', from, to }, { from, to }]) {
      const expected = all.filter(tripFilter(query));
      assert.notEqual(expected.length, 0);
      assert.deepEqual(await allPages(owner, query), expected, JSON.stringify(query));
    }
    assert.deepEqual(await allPages(owner, { working_set: true }), all.slice(0, 100));
  });
});
