import { smallFleet, tripBody } from '../server/tests/support/fleet.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';

const choice = (page, name) => page.getByRole('radio', { name });
const unassigned = (office) => office.post('/trips', tripBody({ driver_id: null, rate_type: null, rate: null }));

test('Assign Trip puts free drivers first, warns of clashes and lapses, and shows the pay before it saves', async ({
  server,
  openApp,
}) => {
  const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);
  const truck = await admin.post('/trucks', { unit: '101', inspection_expiry: '2026-11-01' });
  await admin.put(`/members/${driver.member.id}/pay-terms`, { rate_type: 'per_mile', rate: '0.575' });
  await admin.patch(`/members/${colleague.member.id}`, { medical_expiry: '2026-11-01' });
  await admin.post('/trips', tripBody({ reference: 'L-88', driver_id: admin.member.id }));
  await admin.post('/trips', tripBody({ day: '2026-10-20', driver_id: driver.member.id, truck_id: truck.id }));
  const trip = await unassigned(admin);

  const page = await openApp(dispatcher, `trips/${trip.id}/assign`);
  await expect(page.getByRole('radio')).toHaveText([
    /Minh.*\$172\.50.*Free/,
    /Lee.*Medical card/,
    /O'Brien.*On L-88.*Booked/,
  ]);
  await choice(page, 'Minh').click();
  await expect(text(page, /Truck 101: Inspection expire/)).toBeVisible();
  await expect(text(page, '300 mi × $0.575')).toBeVisible();
  await button(page, 'Assign').click();
  await expect(text(page, 'L-1001 is assigned.')).toBeVisible();
  expect(await driver.get(`/trips/${trip.id}`)).toMatchObject({ earnings: '172.50', truck_id: truck.id });
});

test('assigning a driver without terms asks for the rate', async ({ server, openApp }) => {
  const { dispatcher, driver } = await smallFleet(server.url);
  const trip = await unassigned(dispatcher);
  const page = await openApp(dispatcher, `trips/${trip.id}/assign`);
  await choice(page, 'Minh').click();
  await button(page, 'Assign').click();
  await expect(text(page, 'Enter a rate: this driver has no pay terms.')).toBeVisible();
  await choice(page, 'Percent').click();
  await field(page, 'Rate').fill('25');
  await field(page, 'Line haul').fill('1,024.10');
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await expect(text(page, '$256.03')).toBeVisible();
  await button(page, 'Assign').click();
  await expect(text(page, 'L-1001 is assigned.')).toBeVisible();
  expect((await driver.get(`/trips/${trip.id}`)).earnings).toBe('256.03');
});

test("an admin sets a driver's terms, and sees a trip's profit, which the driver does not", async ({
  server,
  openApp,
}) => {
  const { admin, driver } = await smallFleet(server.url);
  await admin.patch('/company', { mpg: '6', fuel_price: '4' });
  const page = await openApp(admin, `drivers/${driver.member.id}/pay-terms`);
  await page.getByRole('checkbox', { name: 'Toll' }).click();
  await expect(page.getByRole('checkbox', { name: 'Toll' })).not.toBeChecked();
  await field(page, 'Rate').fill('0,60');
  await field(page, 'Fuel surcharge').fill('.15');
  await button(page, 'Save terms').click();
  await expect(text(page, 'with a point before the decimals')).toBeVisible();
  await field(page, 'Rate').fill('0.60');
  await button(page, 'Save terms').click();
  await expect(text(page, 'Pay terms saved.')).toBeVisible();

  const trip = await unassigned(admin);
  await admin.patch(`/trips/${trip.id}`, { driver_id: driver.member.id, line_haul: '900' });
  await page.goto(`/app/trips/${trip.id}`);
  await expect(text(page, '$475.00')).toBeVisible();
  const phone = await openApp(driver, `trips/${trip.id}`);
  await expect(text(phone, '300 mi × $0.15')).toBeVisible();
  await expect(text(phone, /profit/i)).toBeHidden();
});
