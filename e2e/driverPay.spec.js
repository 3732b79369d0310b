import { deliveredTrip, smallFleet } from '../server/tests/support/fleet.js';
import { advance, draftFor } from '../server/tests/support/payroll.js';
import { samplePhoto } from '../server/tests/support/sampleFiles.js';
import { chooseFiles } from './support/chooseFiles.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';

test("an advance entered on a driver's page survives a lost signal, and reaches the driver at once", async ({
  server,
  openApp,
}) => {
  const { admin, dispatcher, driver } = await smallFleet(server.url);
  await deliveredTrip(admin, driver);
  const [office, phone] = await Promise.all([
    openApp(dispatcher, 'drivers'),
    openApp(driver, `drivers/${driver.member.id}`),
  ]);
  await button(office, /Minh Nguyễn.*1 trip waiting/).click();
  await button(office, 'Add an item').click();
  await field(office, 'Amount').fill('2,50');
  await button(office, 'Save').click();
  await expect(text(office, /with a point before the decimals/)).toBeVisible();

  await field(office, 'Amount').fill('$250.5');
  await office.goOffline();
  await button(office, 'Save').click();
  await expect(button(office, 'Retry')).toBeVisible();
  await office.goOnline();
  await button(office, 'Retry').dblclick();
  await expect(text(phone, '$749.50')).toBeVisible();
  await expect(button(phone, 'Add an item')).toHaveCount(0);
  expect((await admin.get('/items')).items.map(({ kind, amount }) => [kind, amount])).toEqual([['advance', '-250.50']]);
});

test('an item can be edited and deleted while it waits', async ({ server, openApp }) => {
  const { admin, driver } = await smallFleet(server.url);
  const trip = await deliveredTrip(admin, driver);
  const page = await openApp(admin, `trips/${trip.id}`);
  await button(page, /Add an item/).click();
  await button(page, /^Kind/).click();
  await page.getByRole('radio', { name: 'Layover' }).click();
  await field(page, 'Amount').fill('150');
  await button(page, 'Save').click();
  await button(page, /Layover.*\$150\.00/).click();
  await button(page, 'Edit item').click();
  await field(page, 'Amount').fill('175');
  await button(page, 'Save').click();
  await expect(text(page, '$175.00')).toBeVisible();
  expect((await admin.get('/items')).items).toMatchObject([{ trip_id: trip.id, amount: '175.00' }]);

  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(button(page, /Add an item/)).toBeVisible();
  await expect(button(page, /Layover/)).toHaveCount(0);
});

test('a driver claims an expense with no signal, and later sees the office accept it', async ({ server, openApp }) => {
  const { admin, driver } = await smallFleet(server.url);
  const trip = await deliveredTrip(admin, driver);
  const [office, phone] = await Promise.all([openApp(admin, 'settlements'), openApp(driver, `trips/${trip.id}`)]);
  await button(phone, /Claim an expense/).click();
  await phone.goOffline();
  await field(phone, 'Amount you paid').fill('85');
  await field(phone, 'What for (optional)').fill('<b>Lumper</b>');
  await button(phone, 'Send claim').click();
  await expect(text(phone, 'Add the receipt.')).toBeVisible();
  await button(phone, 'Add receipt').click();
  await chooseFiles(phone, 'Photos', [await samplePhoto()]);
  await expect(button(phone, 'Open Receipt')).toBeVisible();
  await button(phone, 'Send claim').click();

  await expect(text(phone, 'Waiting for connection')).toBeVisible();
  await phone.goOnline();

  await expect(text(office, '1 claim to answer')).toBeVisible();
  await button(office, 'Answer').click();
  await expect(button(office, /Open claim.*Minh Nguyễn.*<b>Lumper<\/b>/)).toBeVisible();
  await office.goto(`/app/drivers/${driver.member.id}`);
  await button(office, /Open claim.*<b>Lumper<\/b>/).click();
  await expect(button(office, 'Open Receipt')).toBeVisible();
  await button(office, 'Accept').click();
  await expect(button(phone, /Accepted claim.*\$85\.00/)).toBeVisible();
});

test('a record that is corrected after its reply was lost is stored once, as corrected', async ({
  server,
  openApp,
}) => {
  const { admin, driver } = await smallFleet(server.url);
  const page = await openApp(admin);
  const forms = [
    [`drivers/${driver.member.id}/item`, '/items', 'Amount', { amount: '-50.00' }],
    [`drivers/${driver.member.id}/recurring`, '/recurring-items', 'Amount', { amount: '-50.00' }],
    ['equipment/truck', '/trucks', 'Unit number', { unit: '50' }],
  ];
  for (const [screen, path, label, corrected] of forms) {
    await page.goto(`/app/${screen}`);
    await field(page, label).fill('500');
    await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Save').click();
    await expect(text(page, 'The server cannot be reached.')).toBeVisible();
    await field(page, label).fill('50');
    await button(page, 'Retry').click();
    await expect(field(page, label)).toHaveCount(0);
    expect((await admin.get(path)).items).toMatchObject([corrected]);
  }
});

test('a capped escrow deposit builds a balance whose movements can be read', async ({ server, openApp }) => {
  const { admin, driver } = await smallFleet(server.url);
  const page = await openApp(admin, `drivers/${driver.member.id}`);
  await button(page, 'Add a recurring item').click();
  await button(page, /^Kind/).click();
  await page.getByRole('radio', { name: 'Escrow' }).click();
  await field(page, 'Amount').fill('200');
  await field(page, 'First date').fill('2026-10-26');
  await field(page, 'Stop at a total of (optional)').fill('500');
  await button(page, 'Save').click();
  await expect(text(page, 'Weekly · next to settle Oct 26 · $0.00 of $500.00')).toBeVisible();

  await advance(admin, await draftFor(admin, driver), 'issue', 'approve');
  await button(page, /next to settle Nov 9 · \$400\.00 of \$500\.00/).click();
  await field(page, 'Stop at a total of (optional)').fill('400');
  await button(page, 'Save').click();
  await expect(text(page, 'Weekly · ended · $400.00 of $400.00')).toBeVisible();
  await button(page, /Escrow.*\$400\.00.*Held for the driver/).click();
  await expect(button(page, /Settlement 1.*Balance \$400\.00/)).toBeVisible();
});
