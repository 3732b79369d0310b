import { seedFleet } from '../bench/seedFleet.js';
import { freshEmail, ownerOperator, smallFleet, stopAt, tripBody } from '../server/tests/support/fleet.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';
import { signInByCode } from './support/signInByCode.js';

const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const stopDue = (type, address, from, to) =>
  stopAt(type, address, 'America/Chicago', hoursFromNow(from), hoursFromNow(to));
const card = (page, reference) => button(page, new RegExp(`^${reference}`));
const chip = (page, name) => page.getByRole('radio', { name });

test('acceptance 1: a new owner-operator lands on Home with "Create your first trip"', async ({ openApp }) => {
  const page = await openApp();
  await signInByCode(page, freshEmail());
  await button(page, /I'm an owner-operator/).click();
  await field(page, 'Your name').fill("Pat O'Brien");
  await button(page, 'Start').click();
  await expect(text(page, 'No trips yet')).toBeVisible();
  await expect(button(page, 'Create your first trip')).toBeVisible();
});

test('acceptance 4: Arrived makes the trip In progress for driver and dispatcher', async ({ server, openApp }) => {
  const { dispatcher, driver } = await smallFleet(server.url);
  const [phone, office] = await Promise.all([openApp(driver), openApp(dispatcher, 'trips')]);
  await expect(text(phone, 'No trips assigned yet')).toBeVisible();
  const trip = await dispatcher.post('/trips', tripBody({ driver_id: driver.member.id }));
  await expect(card(office, 'L-1001')).toContainText('Planned');

  await button(phone, 'Arrived').dblclick({ delay: 40 });
  await expect(card(phone, 'L-1001')).toContainText('In progress');
  await expect(card(office, 'L-1001')).toContainText('In progress');

  await button(phone, /^Undo Arrived/).click();
  await expect(card(office, 'L-1001')).toContainText('Planned');
  const { items } = await dispatcher.get(`/trips/${trip.id}/history`);
  expect(items.map(({ action }) => action)).toEqual(['create', 'arrive', 'undo']);
});

test("acceptance 12: another company's trip shows nothing and returns no row", async ({ server, openApp }) => {
  const { driver } = await smallFleet(server.url);
  const trip = await (await ownerOperator(server.url)).post('/trips', tripBody());
  await expect(driver.get(`/trips/${trip.id}`)).rejects.toMatchObject({ status: 404 });
  const page = await openApp(driver, `trips/${trip.id}`);
  await expect(text(page, 'Not available')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/L-1001|Chicago/);
});

test("a time is corrected by the stop's clock, then shared and kept in the history", async ({ server, openApp }) => {
  const owner = await ownerOperator(server.url);
  const { id, stops } = await owner.post('/trips', tripBody({ day: '2025-11-03', detention_rate: 40 }));
  await owner.post(`/stops/${stops[0].id}/arrive`, { at: '2025-11-03T13:45:30Z' });
  await owner.post(`/stops/${stops[0].id}/depart`, { at: '2025-11-03T15:00:00Z' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(owner, `trips/${id}`, { timezoneId: 'Asia/Tokyo', permissions });

  await button(page, 'Correct times at Chicago, IL').click();
  await field(page, 'Departed (CST)').fill('2025-11-03T07:00');
  await button(page, 'Save times').click();
  await expect(text(page, 'The departure cannot be before the arrival.')).toBeVisible();
  await field(page, 'Departed (CST)').fill('2025-11-03T12:15');
  await button(page, 'Save times').click();
  await expect(text(page, 'Detained 2 h 15 min · $90.00 earned')).toBeVisible();

  await button(page, 'Share times at Chicago, IL').click();
  await expect(text(page, 'times copied')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain('In: Mon Nov 3, 07:45 CST\nOut: Mon Nov 3, 12:15 CST (corrected)');
  await button(page, 'History').click();
  await expect(text(page, 'Departed Mon Nov 3, 09:00 CST → Mon Nov 3, 12:15 CST')).toBeVisible();
});

test('the board leads with trouble, finds old trips, and still searches offline', async ({ server, openApp }) => {
  const { admin, drivers } = await seedFleet(server, { drivers: 2, trips: 150 });
  const plan = (reference, driver_id, from) => {
    const stops = [stopDue('pickup', 'Joliet, IL', from, from + 1), stopDue('delivery', 'Peoria, IL', 30, 40)];
    return admin.post('/trips', tripBody({ reference, driver_id, stops }));
  };
  await plan('Open', null, 5);
  await plan('Missed', drivers[0].id, -2);
  const waiting = await plan('Waiting', drivers[1].id, -3);
  await admin.post(`/stops/${waiting.stops[0].id}/arrive`, { at: waiting.stops[0].appt_from });

  const page = await openApp(admin, 'trips');
  const cards = button(page, / mi · /);
  await expect(cards).toContainText([/^Missed.*Late/, /^Waiting.*Detained/, /^Open.*Unassigned/, /^L-1001/]);
  await chip(page, 'Unassigned').click();
  await expect(cards).toHaveText([/^Open/]);
  await chip(page, 'All').click();
  await field(page, 'Search trips').fill('l-100003');
  await expect(cards).toHaveText([/^L-100003/]);

  await page.goOffline();
  await field(page, 'Search trips').fill('PEORIA');
  await button(page, 'Filter trips').click();
  await button(page, /^Driver/)
    .last()
    .click();
  await page.getByRole('radio', { name: 'Driver 2' }).click();
  await button(page, 'Show trips').click();
  await expect(cards).toHaveText([/^Waiting/]);
  await expect(text(page, 'Older ones need a connection')).toBeVisible();
});

test('a driver whose trip was reassigned offline sees why, and still has the time', async ({ server, openApp }) => {
  const { dispatcher, driver, colleague } = await smallFleet(server.url);
  const trip = await dispatcher.post('/trips', tripBody({ driver_id: driver.member.id }));
  const phone = await openApp(driver);
  await expect(button(phone, 'Arrived')).toBeVisible();
  await phone.goOffline();
  await button(phone, 'Arrived').click();
  await dispatcher.patch(`/trips/${trip.id}`, { driver_id: colleague.member.id });
  await phone.goOnline();
  await expect(text(phone, 'No trips assigned yet')).toBeVisible();
  await button(phone, 'See why').click();
  await expect(text(phone, /^Arrived .* \d\d:\d\d C[SD]T · Chicago, IL · trip L-1001$/)).toBeVisible();
  await expect(text(phone, 'It may have been given to another driver.')).toBeVisible();
});

test('the office cancels a trip once it has confirmed', async ({ server, openApp }) => {
  const owner = await ownerOperator(server.url);
  const { id } = await owner.post('/trips', tripBody());
  const page = await openApp(owner, `trips/${id}`);
  await button(page, 'Cancel trip').click();
  await confirm(page, 'Cancel trip');
  await expect(button(page, 'Arrived')).toBeHidden();
  expect((await owner.get(`/trips/${id}`)).status).toBe('cancelled');
});
