import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient } from './support/apiClient.js';
import { ownerOperator, signIn } from './support/fleet.js';
import { softAuthenticator } from './support/softAuthenticator.js';
import { startTestServer } from './support/testServer.js';

const SITE = 'https://localhost:8443';
const CERTIFICATE = Array(32).fill('FB').join(':');
const SENTRY_DSN = 'http://key@localhost:9/1';

const server = await startTestServer({
  PUBLIC_URL: SITE,
  APPLE_APP_ID: 'ABCDE12345.com.example.trucking',
  ANDROID_PACKAGE: 'com.example.trucking',
  ANDROID_CERT_SHA256: CERTIFICATE,
  SENTRY_DSN,
});
after(server.stop);
const visitor = apiClient(server.url);
const NOT_ACCEPTED = { status: 400, code: 'passkey_not_accepted' };

async function personWithPasskey() {
  const person = await ownerOperator(server.url);
  const device = softAuthenticator(SITE);
  const credential = device.create(await person.post('/passkeys/options'));
  return { person, device, credential, passkey: await person.post('/passkeys', { credential, name: "Pat's phone" }) };
}

const answerOf = async (device, how) => device.get(await visitor.post('/auth/passkey/options'), how);
const present = (credential, email) => visitor.post('/auth/passkey/verify', { credential, email });

test('a passkey signs its owner in until it is removed, and only its owner can remove it', async () => {
  const { person, device, passkey } = await personWithPasskey();
  await (await signIn(server.url)).delete(`/passkeys/${passkey.id}`);
  const session = await present(await answerOf(device), person.email.toUpperCase());
  assert.equal((await apiClient(server.url, session.access_token).get('/me')).member.id, person.member.id);
  const [listed] = (await person.get('/passkeys')).items;
  assert.ok(listed.name === "Pat's phone" && listed.last_used_at);

  await person.delete(`/passkeys/${passkey.id}`);
  await assert.rejects(present(await answerOf(device)), { code: 'passkey_unknown' });
});

test('adding the same passkey again stores it once, and the device is told that it has one', async () => {
  const { person, credential, passkey } = await personWithPasskey();
  assert.deepEqual(await person.post('/passkeys', { credential }), passkey);
  const { excludeCredentials } = await person.post('/passkeys/options');
  assert.deepEqual(
    excludeCredentials.map(({ id }) => id),
    [credential.id],
  );
});

test('an answer works once', async () => {
  const answer = await answerOf((await personWithPasskey()).device);
  const outcomes = await Promise.allSettled([present(answer), present(answer)]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  await assert.rejects(present(answer), NOT_ACCEPTED);
});

test('a challenge expires after five minutes', async ({ mock }) => {
  const answer = await answerOf((await personWithPasskey()).device);
  mock.timers.enable({ apis: ['Date'], now: Date.now() + 301_000 });
  await assert.rejects(present(answer), NOT_ACCEPTED);
});

test('another site, a locked device, another key, a made-up challenge and a garbled answer are refused', async () => {
  const { device, credential } = await personWithPasskey();
  const sameId = { id: credential.id, rawId: credential.id };
  const answers = [
    await answerOf(device, { origin: 'https://trucking.example.com' }),
    await answerOf(device, { origin: 'https://localhost:8444' }),
    await answerOf(device, { isUnlocked: false }),
    { ...(await answerOf(softAuthenticator(SITE))), ...sameId },
    device.get({ rpId: 'localhost', challenge: 'bWFkZSB1cA' }),
    { ...sameId, response: { clientDataJSON: 'not JSON' } },
  ];
  for (const answer of answers) await assert.rejects(present(answer), NOT_ACCEPTED);
});

test("a passkey opens no other address's account, and one user's challenge adds nothing for another", async () => {
  const { person, device } = await personWithPasskey();
  const other = await signIn(server.url);
  await assert.rejects(present(await answerOf(device), other.email), { code: 'passkey_unknown' });
  const credential = softAuthenticator(SITE).create(await person.post('/passkeys/options'));
  await assert.rejects(other.post('/passkeys', { credential }), NOT_ACCEPTED);
});

test('the phone apps are named in the association files, and their origins are accepted', async () => {
  const apple = await visitor.get('/.well-known/apple-app-site-association');
  assert.deepEqual(apple, { webcredentials: { apps: ['ABCDE12345.com.example.trucking'] } });
  const [{ relation, target }] = await visitor.get('/.well-known/assetlinks.json');
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual([target.package_name, target.sha256_cert_fingerprints], ['com.example.trucking', [CERTIFICATE]]);

  const { person, device } = await personWithPasskey();
  for (const origin of ['https://localhost', `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`]) {
    assert.equal((await present(await answerOf(device, { origin }))).user.email, person.email);
  }
});

test('the app learns where to send crash reports without signing in', async () => {
  assert.deepEqual(await visitor.get('/app-settings'), { sentry_dsn: SENTRY_DSN });
});
