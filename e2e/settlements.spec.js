import { deliveredTrip, haul, ownerOperator, smallFleet, tripBody } from '../server/tests/support/fleet.js';
import { addItem, advance, draftFor, WEEK } from '../server/tests/support/payroll.js';
import { choose, enterTrip } from './support/enterTrip.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';
import {
  addLine,
  expectLiveTotals,
  expectStatus,
  expectTotals,
  setPeriod,
  takeStep,
  tickBox,
} from './support/settlementSteps.js';

async function issuedSettlement(server) {
  const fleet = await smallFleet(server.url);
  const { admin, driver } = fleet;
  await deliveredTrip(admin, driver);
  await addItem(admin, driver, 'fuel', '-300.00', { memo: "Love's <b>220</b>" });
  const settlement = await advance(admin, await draftFor(admin, driver), 'issue');
  return { ...fleet, settlement, path: `settlements/${settlement.id}` };
}

test('acceptance 5: trips of 1,000 and 1,500 and fuel of −300 give gross 2,500, deductions 300 and net 2,200', async ({
  server,
  openApp,
}) => {
  const { admin, driver } = await smallFleet(server.url);
  await deliveredTrip(admin, driver);
  await deliveredTrip(admin, driver, { reference: 'L-1002', rate: '1500.00' });
  const page = await openApp(admin, 'settlements');
  await button(page, 'New settlement').click();
  await choose(page, 'Driver', 'Minh Nguyễn');
  await setPeriod(page, WEEK);
  await addLine(page, 'Fuel', '300');
  await tickBox(page, /L-1002/).click();
  await expectLiveTotals(page, { Net: '$700.00' });
  await tickBox(page, /L-1002/).click();

  const totals = { Gross: '$2,500.00', Deductions: '$300.00', Net: '$2,200.00' };
  await expectLiveTotals(page, totals);
  await button(page, 'Save draft').dblclick();
  await expectTotals(page, totals);
  expect((await admin.get('/settlements')).items).toMatchObject([{ gross: '2500.00', net: '2200.00' }]);
});

test('acceptance 6: a dispute is blocked without a note, and with one the status becomes Disputed', async ({
  server,
  openApp,
}) => {
  const { driver, path } = await issuedSettlement(server);
  const page = await openApp(driver, path);
  await button(page, 'Dispute').click();
  await button(page, 'Send dispute').click();
  await expect(text(page, 'Say what is wrong')).toBeVisible();
  expect(await driver.get(`/${path}`)).toMatchObject({ status: 'issued' });

  await field(page, 'What is wrong?').fill('The miles are short');
  await button(page, 'Send dispute').click();
  await expectStatus(page, 'Disputed');
  expect(await driver.get(`/${path}`)).toMatchObject({ status: 'disputed', dispute_note: 'The miles are short' });
});

test('acceptance 7: a trip in one settlement is not offered to another, until that draft is deleted', async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  await deliveredTrip(owner, owner);
  await draftFor(owner, owner);
  await deliveredTrip(owner, owner, { reference: 'L-1002' });
  await owner.post('/trips', tripBody({ driver_id: owner.member.id, reference: 'L-1003' }));
  const page = await openApp(owner, 'settlement-editor');
  await setPeriod(page, WEEK);
  await expect(button(page, /L-1001.*Already in settlement 1/)).toBeVisible();
  await expect(button(page, /L-1003.*Not delivered yet/)).toBeVisible();
  await expect(tickBox(page, /L-100/)).toHaveText([/L-1002/]);

  const other = await openApp(owner, 'settlements');
  await button(other, /^Settlement 1,/).click();
  const slowDelete = new Promise((hold) => other.route(/settlements\/[\w-]{36}$/, hold, { times: 1 }));
  await takeStep(other, 'Delete', 'Delete draft');
  await button(other, 'Back').click();
  await (await slowDelete).continue();
  await expect(text(other, 'Draft deleted')).toBeVisible();
  await expect(text(other, 'No settlements yet')).toBeVisible();
  await expect(tickBox(page, /L-1001/)).toBeChecked();
});

test('a dispute, its answer and the approval reach the other browser live', async ({ server, openApp }) => {
  const { admin, driver, path } = await issuedSettlement(server);
  const [cab, office] = await Promise.all([openApp(driver, path), openApp(admin, path)]);
  await button(cab, 'Dispute').click();
  await field(cab, 'What is wrong?').fill('That fuel went on my own card');
  await tickBox(cab, /Love's/).click();
  await button(cab, 'Send dispute').click();

  await expect(text(office, 'That fuel went on my own card')).toBeVisible();
  await button(office, 'Reply').click();
  await field(office, 'Your reply').fill('It is on our statement');
  await button(office, 'Send reply').click();
  await expect(text(cab, 'No figure has changed')).toBeVisible();
  await button(cab, 'Dispute').click();
  await field(cab, 'What is wrong?').fill('Look at the card number');
  await tickBox(cab, /Love's/).click();
  await button(cab, 'Send dispute').click();

  await expectStatus(office, 'Disputed');
  await button(office, 'Edit').click();
  await tickBox(office, /Love's.*Disputed line/).click();
  await field(office, 'Note to the driver').fill('So it did. Sorry!');
  await button(office, 'Save and issue again').click();

  await expect(text(cab, 'So it did. Sorry!')).toBeVisible();
  await expect(text(cab, 'Removed: Fuel')).toBeVisible();
  await expect(text(cab, '$700.00 → $1,000.00')).toBeVisible();
  await takeStep(office, 'Approve');
  await expectStatus(cab, 'Approved');
  await expect(button(cab, 'Dispute')).toBeHidden();
});

test('a revision that arrives unseen is neither approved nor overwritten', async ({ server, openApp }) => {
  const { admin, path } = await issuedSettlement(server);
  const addBonus = (amount) => admin.patch(`/${path}`, { items: [{ kind: 'bonus', amount }] });
  const page = await openApp(admin, path);
  await button(page, 'Approve').click();
  await addBonus('50.00');
  await expect(text(page, 'Added: Bonus')).toBeVisible();
  await confirm(page, 'Approve');
  await expect(text(page, 'Someone changed this while you had it open')).toBeVisible();

  await button(page, 'Edit').click();
  await addLine(page, 'Tolls', '9');
  await addBonus('25.00');
  await expectLiveTotals(page, { Net: '$766.00' });
  await button(page, 'Save and issue again').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Check the latest version' }).first()).toBeVisible();
  await button(page, 'OK').click();
  await button(page, 'Save and issue again').click();
  await expectTotals(page, { Net: '$766.00' });
  expect(await admin.get(`/${path}`)).toMatchObject({ status: 'issued', revision: 4 });
});

test('a draft whose reply was lost is made once, with the lines typed since', async ({ server, openApp }) => {
  const owner = await ownerOperator(server.url);
  await deliveredTrip(owner, owner);
  const page = await openApp(owner, 'settlement-editor');
  await setPeriod(page, WEEK);
  await expectLiveTotals(page, { Net: '$1,000.00' });
  page.link.loseReplies();
  await button(page, 'Save draft').click();
  await expect.poll(async () => (await owner.get('/settlements')).items).toHaveLength(1);
  await page.goOffline();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();

  const caughtUp = page.waitForResponse(/candidates.*settlement_id/);
  await page.goOnline();
  await caughtUp;
  await addLine(page, 'Fuel', '300');
  await button(page, 'Retry').click();
  await expectTotals(page, { Net: '$700.00' });
  expect((await owner.get('/settlements')).items).toHaveLength(1);
});

test('a driver sees what is unpaid, and reads a settlement with no signal', async ({ server, openApp }) => {
  const { admin, driver } = await issuedSettlement(server);
  await deliveredTrip(admin, driver, { reference: 'L-1002', rate: '250.00' });
  await draftFor(admin, driver);
  const page = await openApp(driver, 'settlements');
  await expect(button(page, /Earned, not yet paid/)).toContainText('$950.00');
  await expect(page.getByRole('img', { name: /Week to Nov 8: \$700\.00/ })).toBeVisible();

  await page.goOffline();
  await page.getByRole('radio', { name: 'Issued' }).click();
  await button(page, /^Settlement \d/).click();
  await expectTotals(page, { Gross: '$1,000.00', Deductions: '$300.00', Net: '$700.00' });
});

test("a carrier's real week for one truck, entered through the screens, comes out to the cent", async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const page = await openApp(owner, 'trip-editor');
  await enterTrip(page, {
    rateType: 'Per mile',
    rate: '0.76',
    loadedMiles: 473,
    extras: { 'Fuel surcharge': '0.15' },
    pickup: { day: '2019-09-04' },
    delivery: { day: '2019-09-05' },
  });
  await expect(button(page, 'Arrived').first()).toBeVisible();
  await haul(owner, (await owner.get('/trips')).items[0]);

  await button(page, 'Build a settlement').click();
  await expect(field(page, 'To')).toHaveValue('2019-09-08');
  await setPeriod(page, { period_start: '2019-09-03', period_end: '2019-09-09' });
  await addLine(page, 'Empty miles', '4.48', 'Deadhead to pickup');
  await addLine(page, 'Insurance', '23.10', 'Non-trucking liability');
  await addLine(page, 'Insurance', '7.5', 'Limited liability');
  await addLine(page, 'Other', '$20', 'Satellite messaging');
  await addLine(page, 'Insurance', '40.38', 'Physical damage');
  await addLine(page, 'Escrow', '50', 'Escrow deposit');
  await addLine(page, 'Insurance', '23.95', 'Occupational accident');
  await button(page, 'Save draft').click();
  await expectTotals(page, { Gross: '$434.91', Deductions: '$164.93', Net: '$269.98' });
  await expect(button(page, /\$359\.48 473 mi × \$0\.76.*\$70\.95 473 mi × \$0\.15/)).toBeVisible();

  await button(page, 'Mark paid').click();
  await button(page, 'Confirm payment').click();
  await expectStatus(page, 'Paid');
  await expect(button(page, /Escrow balance/)).toContainText('$50.00');
  await button(page, 'Back').click();
  await button(page, 'Open settlement').click();
  await expectStatus(page, 'Paid');
});

test("an owner-operator's new settlement starts with the trip that they delivered today", async ({
  server,
  openApp,
}) => {
  const owner = await ownerOperator(server.url);
  const trip = await owner.post('/trips', tripBody({ driver_id: owner.member.id }));
  for (const action of ['arrive', 'depart']) await owner.post(`/stops/${trip.stops[1].id}/${action}`, {});
  const page = await openApp(owner, 'settlement-editor');
  await expectLiveTotals(page, { Net: '$1,000.00' });
  await page.getByRole('radio', { name: 'Last week' }).click();
  await expect(text(page, 'after the period')).toBeVisible();
  await expectLiveTotals(page, { Net: '$0.00' });
});
