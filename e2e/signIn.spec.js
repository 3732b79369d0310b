import { freshEmail, ownerOperator } from '../server/tests/support/fleet.js';
import { button, confirm, expect, field, openTab, test, text } from './support/fixtures.js';
import { signInByCode } from './support/signInByCode.js';

test('a driver joins with an invite code, and a wrong one keeps what was typed', async ({ server, openApp }) => {
  const { code } = await (await ownerOperator(server.url)).post('/invites', { role: 'driver' });
  const page = await openApp();
  await signInByCode(page, freshEmail());
  await button(page, /Join company/).click();
  await field(page, 'Invite code').fill('ZZZZZZ');
  await field(page, 'Your name').fill('Minh Nguyễn');
  await field(page, 'CDL expiry').fill('2031-05-01');
  await button(page, 'Join').click();
  await expect(text(page, 'Code not valid')).toBeVisible();

  await field(page, 'Invite code').fill(code.toLowerCase());
  await button(page, 'Join').click();
  await openTab(page, 'More');
  await expect(text(page, 'Minh Nguyễn')).toBeVisible();
  await expect(text(page, "O'Brien Hauling")).toBeVisible();
});

test('sign-in says when the server is unreachable or slow, and offers Retry', async ({ openApp }) => {
  const page = await openApp();
  await field(page, 'E-mail address').fill(freshEmail());
  page.link.cut();
  await button(page, 'Send me a code').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();

  page.link.loseReplies();
  await button(page, 'Retry').click();
  await expect(text(page, 'The server took too long')).toBeVisible({ timeout: 40_000 });

  page.link.cut();
  page.link.restore();
  await button(page, 'Retry').click();
  await expect(field(page, '6-digit code')).toBeVisible();
});

test('the web app opens with no network after one visit, and signing out erases it', async ({ server, openApp }) => {
  const page = await openApp(await ownerOperator(server.url), '', { serviceWorkers: 'allow' });
  await expect(text(page, "Pat O'Brien")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.goOffline();
  await page.reload();
  await expect(text(page, "Pat O'Brien")).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();

  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toMatch(
    /Brien|access_token|refresh_token/,
  );
});
