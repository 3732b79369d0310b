import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { dayInZone } from '#rules/zones';
import { shiftDay } from '#rules/days';
import { deliveredTrip, smallFleet } from '../server/tests/support/fleet.js';
import { downloadFile, postDocument, samplePdf, samplePhoto } from '../server/tests/support/sampleFiles.js';
import { button, confirm, expect, field, test, text } from './support/fixtures.js';
import { chooseFiles } from './support/chooseFiles.js';

const inDays = (count) => shiftDay(dayInZone(new Date().toISOString(), 'America/Chicago'), count);
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

test('a document added with no signal waits, arrives once, and can be renewed, corrected, shared and deleted', async ({
  server,
  openApp,
}) => {
  const { admin, driver, dispatcher } = await smallFleet(server.url);
  await admin.post('/trucks', { unit: '12' });
  const office = await openApp(dispatcher, 'expirations');
  const page = await openApp(driver, 'documents');
  await expect(text(page, 'No documents yet')).toBeVisible();
  await page.goOffline();

  await button(page, 'Add document').click();
  await chooseFiles(page, 'Files', [await samplePhoto(), await samplePdf(2), Buffer.from('not a photo')]);
  await expect(text(page, 'This file is damaged')).toBeVisible();
  await button(page, 'Save document').click();
  await expect(text(page, 'Choose a type.')).toBeVisible();
  await choice(page, 'Insurance').click();
  await choice(page, 'Truck').click();
  await field(page, 'Expiry date').fill(inDays(7));
  await button(page, 'Save document').click();
  await expect(text(page, 'Waiting for connection')).toBeVisible();

  await page.goOnline();
  await expect(button(office, /Insurance.*Truck 12.*7 days left/s)).toBeVisible();
  expect((await admin.get('/documents')).items).toMatchObject([{ mime: 'application/pdf', pages: 3 }]);

  await button(office, /Insurance/).click();
  await button(office, 'Replace').click();
  await chooseFiles(office, 'Photos', [await samplePhoto({ width: 3000, height: 4000 })]);
  await field(office, 'Expiry date').fill(inDays(372));
  await button(office, 'Save document').click();
  await expect(button(page, /Insurance.*Valid/s)).toBeVisible();

  await button(office, 'Edit').click();
  await choice(office, 'Inspection').click();
  await button(office, 'Save document').click();
  await expect(button(page, /Inspection.*Valid/s)).toBeVisible();

  const download = office.waitForEvent('download');
  await button(office, 'Share').click();
  expect((await download).suggestedFilename()).toBe('Inspection - Truck 12.jpg');
  const shared = await readFile(await (await download).path());
  expect(await sharp(shared).metadata()).toMatchObject({ width: 1500, height: 2000 });
  const [{ storage_key }] = (await admin.get('/documents')).items;
  expect(shared.equals(await downloadFile(admin, storage_key))).toBe(true);

  await button(office, 'Delete').click();
  await confirm(office, 'Delete');
  await expect(text(office, 'No expiry dates yet')).toBeVisible();
  await expect(text(page, 'No documents yet')).toBeVisible();
});

test("trips' paperwork is listed after the papers that expire", async ({ server, openApp }) => {
  const { admin, driver } = await smallFleet(server.url);
  await postDocument(admin, { doc_type: 'insurance', owner_type: 'company' });
  await postDocument(driver, { doc_type: 'pod', trip_id: (await deliveredTrip(admin, driver)).id });
  const page = await openApp(admin, 'documents');
  await expect(page.getByRole('heading')).toHaveText(['Documents', 'Company safety', 'Trip paperwork']);
  await choice(page, 'Trip paperwork').click();
  await expect(button(page, /Insurance|Proof of delivery/)).toHaveText([/Proof of delivery.*L-1001/]);
});

test("a driver's document opens with no signal, though they never opened it before", async ({ server, openApp }) => {
  const { admin, driver } = await smallFleet(server.url);
  const { storage_key } = await postDocument(admin, {
    doc_type: 'medical',
    owner_id: driver.member.id,
    expiry: inDays(-1),
  });
  const page = await openApp(driver, 'expirations');
  const storedKeys = () =>
    new Promise((resolve) => {
      indexedDB.open('keyval-store').onsuccess = ({ target: { result: db } }) => {
        db.transaction('keyval').objectStore('keyval').getAllKeys().onsuccess = ({ target }) =>
          resolve(target.result.join());
      };
    });
  await expect(button(page, /Medical card.*Expired/s)).toBeVisible();
  await expect.poll(() => page.evaluate(storedKeys)).toContain(storage_key);
  await page.goOffline();
  await button(page, /Medical card/).click();
  await expect(button(page, 'Zoom in').locator('img')).toHaveJSProperty('naturalWidth', 300);
});
