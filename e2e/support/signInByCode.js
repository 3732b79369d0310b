import { button, field } from './fixtures.js';

export async function signInByCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await field(page, '6-digit code').fill('123456');
  await button(page, 'Sign in').click();
}
