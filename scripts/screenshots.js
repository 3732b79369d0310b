// Redraws docs/screens.png from the demo fleet. Run `npm run build` first.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { signedInState } from '../e2e/support/fixtures.js';
import { startTestServer } from '../server/tests/support/testServer.js';
import { chromiumPath } from './chromiumPath.js';
import { fillDemoFleet } from './demo/fillDemoFleet.js';

const PHONE = { width: 390, height: 844 };
const GAP = 24;
const SETTLE_MS = 2000;

const server = await startTestServer();
const browser = await chromium.launch({ executablePath: chromiumPath() });
const { admin, drivers } = await fillDemoFleet(server.url);
const firstId = async (person, path) => (await person.get(path)).items[0].id;

async function shoot([person, path]) {
  const storageState = signedInState(server.url, person);
  const page = await browser.newPage({ viewport: PHONE, timezoneId: 'America/Chicago', storageState });
  await page.goto(`${server.url}/app/${path}`, { waitUntil: 'networkidle' });
  await page.getByText('$').filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

const shots = await Promise.all(
  [
    [drivers[0], ''],
    [drivers[1], `trips/${await firstId(drivers[1], '/trips?status=in_progress')}`],
    [drivers[1], `settlements/${await firstId(drivers[1], '/settlements?status=approved')}`],
    [admin, 'pay-run'],
  ].map(shoot),
);

const sheet = {
  width: shots.length * (PHONE.width + GAP) + GAP,
  height: PHONE.height + 2 * GAP,
  channels: 3,
  background: '#CFE8D6',
};
await sharp({ create: sheet })
  .composite(shots.map((input, index) => ({ input, left: GAP + index * (PHONE.width + GAP), top: GAP })))
  .png({ palette: true })
  .toFile('docs/screens.png');
await browser.close();
await server.stop();
