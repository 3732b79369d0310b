import { hire, ownerOperator } from '../server/tests/support/fleet.js';
import { COMDATA, EFS, EZPASS } from '../server/tests/support/providerFiles.js';
import { button, confirm, expect, test, text } from './support/fixtures.js';

async function openImport({ server, openApp }) {
  const admin = await ownerOperator(server.url);
  for (const name of ['Marta Okoye', 'José Duarte']) await hire(admin, 'driver', name);
  const page = await openApp(admin, 'import');
  async function pick(content) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles({ name: 'week 45.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  }
  return { page, pick, waiting: async () => (await admin.get('/items?unsettled=true')).items };
}

const choose = (page, name) => page.getByRole('dialog').getByRole('radio', { name }).click();

test('the office imports three providers, assigns a tag once, and charges nothing twice', async ({
  server,
  openApp,
}) => {
  const { page, pick, waiting } = await openImport({ server, openApp });
  await pick(EFS);
  await expect(text(page, '−$1,981.64')).toBeVisible();
  await page
    .getByRole('group', { name: 'What does José Duarte pay for?' })
    .getByRole('checkbox', { name: 'Other' })
    .click();
  await page.getByRole('radio', { name: 'All rows 6' }).click();
  await button(page, /^Row 3/).click();
  await confirm(page, /Leave this row out/);
  await button(page, 'Save 3 charges').click();
  await expect(text(page, '−$1,773.77')).toBeVisible();

  await button(page, 'Import another file').click();
  await pick(COMDATA);
  await expect(text(page, '−$1,687.92')).toBeVisible();
  await expect(page.getByRole('group', { name: /What does/ })).toHaveCount(0);
  await button(page, 'Save 4 charges').click();

  await button(page, 'Import another file').click();
  await pick(EZPASS);
  await expect(text(page, '−$164.15')).toBeVisible();
  await button(page, 'Assign 00441735201').click();
  await choose(page, 'Marta Okoye');
  await button(page, 'Save 3 charges').click();

  await button(page, 'Import another file').click();
  await pick(EZPASS);
  await expect(page.getByRole('radio', { name: 'Duplicate 3' })).toBeVisible();
  await button(page, 'Choose another file').click();
  expect(await waiting()).toHaveLength(10);
  await button(page, 'Undo week 45.csv').first().click();
  await confirm(page, 'Undo import');
  await expect.poll(waiting).toHaveLength(7);
});

test('an unknown layout is asked about, and a save whose reply is lost charges once', async ({ server, openApp }) => {
  const { page, pick, waiting } = await openImport({ server, openApp });
  await pick('When,Driver,Amount\n11/02/2026,"Okoye, Marta",$12.50\n11/03/2026,Marta Okoye,n/a');
  await expect(text(page, 'No column was recognised as the date.')).toBeVisible();
  await button(page, 'Date: Choose').click();
  await choose(page, /When/);
  await button(page, 'Read the file').click();
  await expect(text(page, 'Day and month cannot be told apart')).toBeVisible();
  await expect(text(page, 'Some rows could not be read.')).toBeVisible();

  await page.route('**/imports', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save 1 charge').click();
  await expect(text(page, 'The server cannot be reached.')).toBeVisible();
  await button(page, 'Save 1 charge').click();
  await expect(text(page, 'Import saved')).toBeVisible();
  expect(await waiting()).toMatchObject([{ amount: '-12.50', date: '2026-11-02' }]);
});
