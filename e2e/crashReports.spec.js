import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readBody } from 'node:stream/consumers';
import { ownerOperator } from '../server/tests/support/fleet.js';
import { startTestServer } from '../server/tests/support/testServer.js';
import { expect, test as base } from './support/fixtures.js';
import { signInByCode } from './support/signInByCode.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async sentry({}, use) {
    const received = [];
    const standIn = createServer(async (request, response) => {
      received.push(await readBody(request));
      response.setHeader('access-control-allow-origin', '*').end('{}');
    });
    await once(standIn.listen(0, '127.0.0.1'), 'listening');
    const server = await startTestServer({ SENTRY_DSN: `http://key@127.0.0.1:${standIn.address().port}/1` });
    await use({ received, server });
    await server.stop();
    standIn.close().closeAllConnections();
  },
});

test("a crash in the browser reaches the server's Sentry with the user's id and nothing private", async ({
  sentry,
  page,
}) => {
  const { email, tokens } = await ownerOperator(sentry.server.url);
  await page.goto(`${sentry.server.url}/app/?private`);
  await signInByCode(page, email);
  await expect(async () => {
    await page.evaluate((quoted) => setTimeout(() => JSON.parse(quoted)), `private ${Date.now()}`);
    expect(sentry.received.join()).toContain(`"user":{"id":"${tokens.user.id}"}`);
  }).toPass();
  expect(sentry.received.join()).toContain('SyntaxError');
  expect(sentry.received.join()).not.toMatch(/private|example\.com|eyJ/);
  await page.close();
});
