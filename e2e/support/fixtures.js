import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/tests/support/testServer.js';
import { openSignalLink } from './signalLink.js';

export function signedInState(origin, { tokens: { user, access_token, refresh_token, signout_token } }) {
  const value = JSON.stringify({ user_id: user.id, server_url: origin, access_token, refresh_token, signout_token });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'credentials', value }] }] };
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(person, path)` opens the app in a browser of its own, signed in as a person from the server's test
   * support, or as nobody. The page has a `link` to its server, and `goOffline` and `goOnline`. An uncaught error in any
   * page fails the test.
   */
  async openApp({ browser, server }, use) {
    const pages = [];
    const errors = [];
    await use(async (person, path = '', options = {}) => {
      const link = await openSignalLink(server.url);
      const storageState = person ? signedInState(link.url, person) : undefined;
      const context = await browser.newContext({
        baseURL: link.url,
        storageState,
        serviceWorkers: 'block',
        ...options,
      });
      const page = Object.assign(await context.newPage(), {
        link,
        goOffline: () => context.setOffline(true).then(link.cut),
        goOnline: () => link.restore() && context.setOffline(false),
      });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      await page.goto(`/app/${path}`);
      return page;
    });
    for (const page of pages) await page.context().close().then(page.link.close);
    expect(errors).toEqual([]);
  },
});

// Screens further back in the stack stay in the page, hidden, so these look only at what is visible.
export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const confirm = (page, name) => button(page.getByRole('dialog').last(), name).click();

export { expect };
