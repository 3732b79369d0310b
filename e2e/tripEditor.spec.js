import { dayOf, shiftDay } from '#rules/days';
import { hire, ownerOperator, stopAt, tripBody } from '../server/tests/support/fleet.js';
import { addStop, choose, enterTrip, fillStop, stopCard } from './support/enterTrip.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';

const estimate = (page) => page.getByRole('group', { name: 'Estimate' });
const onlyTrip = async (person) => {
  const { items } = await person.get('/trips');
  expect(items).toHaveLength(1);
  return items[0];
};

async function save(page) {
  await button(page, 'Save trip').click();
  await expect(button(page, 'Edit trip')).toBeVisible();
}

test('acceptance 2: a per-mile trip at 2.50 for 400 loaded miles shows earnings of 1,000.00', async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const page = await openApp(owner, 'trip-editor');
  await enterTrip(page, { rateType: 'Per mile', rate: '2.50', loadedMiles: 400, isSaved: false });
  await expect(estimate(page)).toContainText('$1,000.00');
  await button(page, 'Save trip').dblclick();
  await expect(button(page, 'Edit trip')).toBeVisible();
  await expect(text(page, '$1,000.00')).toBeVisible();
  expect(await onlyTrip(owner)).toMatchObject({ earnings: '1000.00', driver_id: owner.member.id });
});

test('acceptance 3: a trip with one pickup and no delivery gets an error that names the delivery', async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const page = await openApp(owner, 'trip-editor');
  await enterTrip(page, { rate: '2.50', isSaved: false });
  await button(page, 'Remove stop 2').click();
  await button(page, 'Save trip').click();
  await expect(text(page, 'Add a delivery stop')).toBeInViewport();
  expect((await owner.get('/trips')).items).toEqual([]);

  await button(page, 'Undo').click();
  await expect(field(stopCard(page, 2), 'Place')).toHaveValue('St. Louis, MO');
  await expect(text(page, 'Add a delivery stop')).toBeHidden();
});

test('a two-stop trip for a driver with pay terms takes at most 12 taps besides typing', async ({
  server,
  openApp,
}) => {
  const admin = await ownerOperator(server.url);
  const driver = await hire(admin, 'driver', 'Minh Nguyễn');
  await admin.put(`/members/${driver.member.id}/pay-terms`, { rate_type: 'per_mile', rate: '0.575' });
  const page = await openApp(admin, 'trips');
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));

  const hasPlaceTable = () => page.evaluate(() => performance.getEntries().some(({ name }) => /placeTable/.test(name)));
  await expect(button(page, 'New trip')).toBeVisible();
  expect(await hasPlaceTable()).toBe(false);

  await button(page, 'New trip').click();
  await expect(field(page, 'Reference')).toBeFocused();
  await page.keyboard.type('L-7');
  await choose(page, 'Driver', 'Minh Nguyễn');
  for (const [number, typed, place] of [
    [1, 'chic', 'Chicago, IL'],
    [2, 'denv', 'Denver, CO'],
  ]) {
    await field(stopCard(page, number), 'Place').click();
    await page.keyboard.type(typed);
    await page.getByRole('radio', { name: place }).click();
    await page.keyboard.type('8');
    await stopCard(page, number).getByRole('radiogroup', { name: 'Days' }).getByRole('radio').nth(1).click();
  }
  await button(page, 'Use 1,071 loaded miles').click();
  await save(page);

  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(12);
  expect(await hasPlaceTable()).toBe(true);
  expect(await onlyTrip(admin)).toMatchObject({ reference: 'L-7', loaded_miles: 1071, earnings: '615.83' });
});

test("the plan is live, in each stop's zone, on a device in another and across a clock change", async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const page = await openApp(owner, 'trip-editor', { timezoneId: 'Asia/Tokyo' });
  const delivery = { place: '1600 Glenarm Pl Denver CO', day: '2027-03-14', opens: '8', closes: '4:20 pm' };
  await enterTrip(page, { rate: '2', loadedMiles: 1100, pickup: { day: '2027-03-13' }, delivery, isSaved: false });
  await expect(estimate(page)).toContainText('TightETA Sun 16:00 MDT');
  await expect(text(page, 'Break 17:00 · Rest 20:30 to Sun 07:30')).toBeVisible();

  await button(page, /hours left/).click();
  await field(page, 'Cycle (hours)').fill('5');
  await expect(estimate(page)).toContainText('Late');
  await save(page);
  const { stops, hours_left } = await onlyTrip(owner);
  expect(stops.map((stop) => stop.appt_from)).toEqual(['2027-03-13T14:00:00.000Z', '2027-03-14T14:00:00.000Z']);
  expect(hours_left).toEqual({ cycle: 5 });
});

test('a half-typed trip survives a reload and a lost signal, and an unknown place asks for its zone', async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const page = await openApp(owner, 'trip-editor');
  await enterTrip(page, { rate: '$1,250.5', rateType: 'Flat', delivery: { place: "O'Brien's <b>back</b> lot" } });
  await expect(text(page, 'Choose the time zone of this place.')).toBeVisible();

  await page.reload();
  await expect(text(page, 'This is your unsaved draft.')).toBeVisible();
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await expect(field(page, 'Rate')).toHaveValue('$1,250.5');
  await button(stopCard(page, 2), /Choose zone/).click();
  await page.getByRole('radio', { name: 'Mountain' }).click();
  await page.goOffline();
  await button(page, 'Save trip').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await page.goOnline();
  await button(page, 'Retry').click();
  await expect(button(page, 'Edit trip')).toBeVisible();
  expect((await onlyTrip(owner)).stops[1]).toMatchObject({ lat: null, time_zone: 'America/Denver' });

  await page.goto('/app/trip-editor');
  await expect(field(page, 'Reference')).toHaveValue('');
});

test("stops are added, reordered and swiped away, and a driver's tap meanwhile is kept", async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const [pickup, delivery] = tripBody().stops;
  const fuel = stopAt('fuel', 'Normal, IL', undefined, '2026-11-02T18:00:00Z');
  const trip = await owner.post('/trips', tripBody({ stops: [pickup, fuel, delivery] }));
  const page = await openApp(owner, `trip-editor?id=${trip.id}`);

  const header = button(page.getByTestId('swipeable'), /2\. Fuel/);
  await header.hover();
  const { x, y, width } = await header.boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(5, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(text(page, 'Removed Normal, IL')).toBeVisible();

  await addStop(page, 'delivery');
  await fillStop(page, 3, { place: '62701', opens: '1300' });
  await button(page, 'Move stop 3 up').click();
  await owner.post(`/stops/${trip.stops[0].id}/arrive`);
  await expect(button(page, 'Remove stop 1')).toBeHidden();
  await save(page);

  const { stops, status } = await onlyTrip(owner);
  expect(stops.map(({ address }) => address)).toEqual(['Chicago, IL', '62701', 'St. Louis, MO']);
  expect([status, stops[2].id]).toEqual(['in_progress', trip.stops[2].id]);
});

test("saving over a colleague's change to the same field asks first, and keeps their other changes", async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const trip = await owner.post('/trips', tripBody());
  const page = await openApp(owner, `trip-editor?id=${trip.id}`);
  await field(page, 'Reference').fill('Mine');
  const stops = [{ ...trip.stops[0], address: 'Gary, IN' }, trip.stops[1]];
  await owner.patch(`/trips/${trip.id}`, { reference: 'Theirs', empty_rate: 0.5, empty_miles: 40, rate: 900, stops });
  await expect(field(stopCard(page, 1), 'Place')).toHaveValue('Gary, IN');
  await expect(field(page, 'Empty miles')).toHaveValue('40');
  await expect(estimate(page)).toContainText('$920.00');
  await button(page, 'Save trip').click();
  await confirm(page, 'Save mine');
  await expect(button(page, 'Edit trip')).toBeVisible();
  expect(await onlyTrip(owner)).toMatchObject({ reference: 'Mine', total_pay: '920.00' });
});

test('a duplicate keeps the lane and rate, and offers empty miles from the last delivery', async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const trip = await owner.post('/trips', tripBody({ day: shiftDay(dayOf(new Date()), -3) }));
  const page = await openApp(owner, `trips/${trip.id}`);
  await button(page, 'Duplicate trip').click();
  await field(page, 'Reference').fill('L-1002');
  await field(stopCard(page, 1), 'Opens').fill('6');
  await field(stopCard(page, 2), 'Opens').fill('15');
  await button(page, /^Use \d+ empty miles/).click();
  await save(page);
  const [copy] = (await owner.get('/trips')).items;
  expect(copy).toMatchObject({ reference: 'L-1002', earnings: '1000.00', loaded_miles: 300, empty_miles: 304 });
  expect(copy.stops.map(({ address }) => address)).toEqual(['Chicago, IL', 'St. Louis, MO']);
});
