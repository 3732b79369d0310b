import { sampleStatements } from '../server/tests/support/sampleStatements.js';
import { expect, test, text } from './support/fixtures.js';

test('a driver reads their year by kind', async ({ server, openApp }) => {
  const { driver } = await sampleStatements(server.url);
  const page = await openApp(driver, `year-summary/${driver.member.id}`);
  for (const figure of ['$1,322.51', '$2,115.36', '$719.75']) await expect(text(page, figure)).toBeVisible();
});
