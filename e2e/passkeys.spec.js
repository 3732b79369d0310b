import { ownerOperator } from '../server/tests/support/fleet.js';
import { button, confirm, expect, field, openTab, test, text } from './support/fixtures.js';
import { signInByCode } from './support/signInByCode.js';

async function plugInAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOutAndUsePasskey(page, email) {
  await openTab(page, 'More');
  await button(page, /Sign out/).click();
  await confirm(page, 'Sign out');
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Use a passkey').click();
}

test('a passkey is offered after signing in, signs its owner in, and stops once removed', async ({
  server,
  openApp,
}) => {
  const { email } = await ownerOperator(server.url);
  const page = await openApp(null);
  await plugInAuthenticator(page);
  await signInByCode(page, email);
  await expect(text(page, 'Skip the code next time')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(text(page, 'Passkey added')).toBeVisible();
  await expect(text(page, 'Skip the code next time')).toBeHidden();

  await signOutAndUsePasskey(page, email);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await page.goto('/app/passkeys');
  await expect(text(page, 'Last used')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(text(page, 'already has a passkey')).toBeVisible();
  await button(page, 'Remove passkey: Browser').click();
  await confirm(page, 'Remove');
  await expect(text(page, 'No passkeys yet')).toBeVisible();

  await button(page, 'Back').click();
  await signOutAndUsePasskey(page, email);
  await expect(text(page, 'That passkey has been removed')).toBeVisible();
});
