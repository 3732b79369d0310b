import { deliveredTrip, smallFleet } from '../server/tests/support/fleet.js';
import { addItem, WEEK } from '../server/tests/support/payroll.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';
import { setPeriod, takeStep, tickBox } from './support/settlementSteps.js';

test('a pay run drafts everyone once, and takes a selection from draft to paid', async ({ server, openApp }) => {
  const { admin, driver, colleague } = await smallFleet(server.url);
  await deliveredTrip(admin, driver);
  await deliveredTrip(admin, admin, { reference: 'L-1002', rate: '1500.00' });
  await addItem(admin, colleague, 'insurance', '-85.22');
  const page = await openApp(admin, 'settlements', { viewport: { width: 1280, height: 800 } });
  await button(page, 'Pay run').click();
  await setPeriod(page, WEEK);
  await button(page, 'Draft all').click();
  await expect(tickBox(page, /Lee/)).toContainText(/Negative net.*−\$85\.22/);
  await expect(tickBox(page, /Minh/)).toContainText(/No POD.*\$1,000\.00/);
  await expect(text(page, '3 selected · $2,500.00 due')).toBeVisible();
  await page.getByRole('radio', { name: 'None' }).click();
  await button(page, 'Draft all').click();
  await expect(text(page, 'Nobody else has anything waiting')).toBeVisible();

  await page.getByRole('radio', { name: 'All unpaid' }).click();
  await tickBox(page, /Lee/).click();
  await takeStep(page, 'Issue', 'Issue 2');
  await button(page, 'Approve 2').click();
  const [disputed] = (await driver.get('/settlements')).items;
  await driver.post(`/settlements/${disputed.id}/dispute`, { note: 'Where is my detention?' });
  await confirm(page, 'Approve');
  await expect(tickBox(page, /Minh/)).toContainText('It needs a reply or an edit first');

  await button(page, 'Pay 1').click();
  await field(page, 'Reference').fill('ACH 77');
  await button(page, 'Confirm payment').click();
  await expect(tickBox(page, /Pat O'Brien/)).toContainText('Paid');
  const { items } = await admin.get('/settlements');
  expect(items.map(({ net, status, reference }) => [net, status, reference]).sort()).toEqual([
    ['-85.22', 'draft', null],
    ['1000.00', 'disputed', null],
    ['1500.00', 'paid', 'ACH 77'],
  ]);
});
