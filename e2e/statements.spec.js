import { readFile } from 'node:fs/promises';
import { sampleStatements } from '../server/tests/support/sampleStatements.js';
import { button, expect, field, test, text } from './support/fixtures.js';

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
}

test('the screen, the files and the year summary show one net', async ({ server, openApp }) => {
  const { admin, driver, usual } = await sampleStatements(server.url);
  const page = await openApp(driver, `settlements/${usual.id}`);
  await expect(text(page, '$1,322.51')).toBeVisible();
  expect(await download(page, 'PDF statement')).toEqual({
    name: expect.stringMatching(/^Settlement 2 Minh Nguy.+n 2026-11-08\.pdf$/),
    content: expect.stringMatching(/^%PDF-/),
  });
  expect((await download(page, 'CSV')).content).toContain('Net,,1322.51');
  await page.goto(`/app/year-summary/${driver.member.id}`);
  for (const figure of ['$1,322.51', '$2,115.36', '$719.75']) await expect(text(page, figure)).toBeVisible();

  const office = await openApp(admin, 'settlements');
  await button(office, 'Export').click();
  await field(office, 'From').fill('2026-11-01');
  await field(office, 'To').fill('2026-10-01');
  await button(office, 'Export CSV').click();
  await expect(text(office, 'The period cannot end before it starts.')).toBeVisible();
  await field(office, 'To').fill('2026-11-30');
  const { name, content } = await download(office, 'Export CSV');
  expect(name).toBe('Settlements 2026-11-01 to 2026-11-30.csv');
  expect(content).toContain('2115.36,792.85,1322.51');
});
