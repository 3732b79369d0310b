import { API_MARK_HEADER } from '#rules/protocol';
import { ownerOperator, signIn, smallFleet } from '../server/tests/support/fleet.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';

test('an invite code from Members lets someone in, and they appear at once', async ({ server, openApp }) => {
  const page = await openApp(await ownerOperator(server.url), 'members');
  await button(page, 'Generate invite code').click();
  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await button(page, 'Generate').click();
  const code = await page.getByTestId('invite-code').textContent();
  await (await signIn(server.url)).post('/invites/redeem', { code, full_name: '<b>Dana</b>' });
  await button(page, 'Close').click();
  await expect(button(page, /<b>Dana<\/b>.*Dispatcher/)).toBeVisible();
});

test('a role change and a removal take effect on an open screen', async ({ server, openApp }) => {
  const { admin, driver } = await smallFleet(server.url);
  const office = await openApp(admin, 'members');
  const phone = await openApp(driver, 'more');
  await expect(button(phone, 'Equipment')).toBeVisible();
  await expect(button(phone, 'Members')).toHaveCount(0);

  await button(office, /Minh Nguyễn/).click();
  await office.getByRole('checkbox', { name: /Dispatcher/ }).click();
  await button(office, 'Save').click();
  await expect(button(phone, 'Members')).toBeVisible();

  await button(office, /Minh Nguyễn/).click();
  await button(office, 'Remove from company').click();
  await confirm(office, 'Remove');
  await expect(button(phone, /Join company/)).toBeVisible();
});

test('a mistyped VIN warns, a changed form asks before leaving, and a double tap adds one truck', async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const page = await openApp(owner, 'equipment');
  await button(page, 'Add truck').click();
  await field(page, 'VIN').fill('1m8gdm9axkp042789');
  await expect(text(page, 'check digit does not match')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter the unit number.')).toBeVisible();

  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await field(page, 'Unit number').fill('101');
  let holdSave;
  const slowSave = new Promise((resolve) => (holdSave = resolve));
  await page.route('**/trucks', holdSave, { times: 1 });
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
  await button(page, 'Back').click();
  await expect(text(page, 'Leave while it is saving?')).toBeVisible();
  await (await slowSave).continue();
  await expect(button(page, /Unit 101.*1M8GDM9AXKP042789/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await owner.get('/trucks')).items).toHaveLength(1);
});

test("a dispatcher's tap on an expiry opens its truck, to read", async ({ server, openApp }) => {
  const { admin, dispatcher } = await smallFleet(server.url);
  await admin.post('/trucks', { unit: '12', plate: 'P77', inspection_expiry: '2031-02-28' });
  const page = await openApp(dispatcher, 'expirations');
  await button(page, /Inspection/).click();
  await expect(page.getByRole('dialog')).toContainText(/Unit 12.*P77.*Feb 28, 2031/);
});

test('profile dates and company numbers are saved', async ({ server, openApp }) => {
  const owner = await ownerOperator(server.url);
  const page = await openApp(owner, 'more');
  await button(page, 'Profile').click();
  await field(page, 'Medical card expiry').fill('2031-02-28');
  await button(page, 'Save').click();
  await button(page, 'Company').click();
  await field(page, 'DOT number').fill('1234567');
  await field(page, 'Fuel price per gallon ($)').fill('$3.499 ');
  await button(page, 'Save').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  expect(await owner.get('/me')).toMatchObject({
    member: { medical_expiry: '2031-02-28' },
    company: { dot_number: '1234567', fuel_price: '3.499' },
  });
});

test('a screen that cannot be drawn says so, and the rest of the app goes on', async ({ server, openApp }) => {
  const page = await openApp(await ownerOperator(server.url), 'more');
  await page.route('**/balances*', (route) => route.fulfill({ headers: { [API_MARK_HEADER]: '1' }, json: {} }));
  await button(page, 'My pay').click();
  await expect(text(page, 'This screen could not be shown')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Sign out')).toBeVisible();
});
