import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import jwt from 'jsonwebtoken';
import { SMTPServer } from 'smtp-server';
import sql from 'sql-template-tag';
import { readSettings } from '../config/settings.js';
import { launchServer } from '../launchServer.js';
import { deleteExpired } from '../services/housekeeping.js';
import { apiClient } from './support/apiClient.js';
import { freshEmail } from './support/fleet.js';
import { throwawayEnvironment } from './support/testServer.js';

const inbox = new Map();
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('bounce') ? new Error('No such user') : null),
  async onData(stream, { envelope }, done) {
    inbox.set(envelope.rcptTo[0].address, await text(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

const storage = await throwawayEnvironment();
const env = { ...storage.env, SIGNIN_STAND_IN: '', SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
const logged = [];
const log = (...line) => logged.push(JSON.stringify(line));
const server = await launchServer(readSettings(env), { info: log, warn: log, error: log });
after(async () => {
  smtp.close();
  await server.stop().finally(storage.discard);
});

const anyone = apiClient(server.url);
const query = (statement) => server.services.database.transaction((db) => db.many(statement));
const verify = (email, code) => anyone.post('/auth/code/verify', { email, code });
const refresh = ({ refresh_token }) => anyone.post('/auth/refresh', { refresh_token });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email) {
  await anyone.post('/auth/code/request', { email });
  return inbox.get(email.trim().toLowerCase()).match(/^Subject: (\d{6})/m)[1];
}

const signIn = async (email = freshEmail()) => verify(email, await mailedCode(email));

async function guessFrom(forwardedFor, email, code = '000000') {
  const response = await anyone.request(
    'POST',
    '/auth/code/verify',
    { email, code },
    { 'x-forwarded-for': forwardedFor },
  );
  await response.arrayBuffer();
  return response.status;
}

test('an e-mailed code signs in once, however the address and the code are typed', async () => {
  const code = await mailedCode(" Pat.O'Brien@Example.com ");
  const { access_token, member } = await verify("pat.o'brien@example.com", `${code.slice(0, 3)} ${code.slice(3)}`);
  assert.equal(member, null);
  assert.equal((await apiClient(server.url, access_token).get('/me')).user.email, "pat.o'brien@example.com");
  await assert.rejects(verify("pat.o'brien@example.com", code), { code: 'wrong_code' });
});

test('a code dies after five wrong tries or ten minutes, and fits no other address', async () => {
  const [guessed, late] = [freshEmail(), freshEmail()];
  const [guessedCode, lateCode] = [await mailedCode(guessed), await mailedCode(late)];
  await assert.rejects(verify(freshEmail(), lateCode), { code: 'wrong_code' });
  await Promise.allSettled(Array.from({ length: 5 }, () => verify(guessed, otherThan(guessedCode))));
  await assert.rejects(verify(guessed, guessedCode), { code: 'wrong_code' });
  await query(sql`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email = ${late}`);
  await assert.rejects(verify(late, lateCode), { code: 'wrong_code' });
});

test('the stand-in code opens nothing on a real server', async () => {
  await assert.rejects(verify(freshEmail(), '123456'), { code: 'wrong_code' });
});

test('mail that cannot be sent is reported', async () => {
  await assert.rejects(mailedCode('bounce@example.com'), { status: 503, code: 'mail_failed' });
});

test('a refresh token works until its successor is used, so a lost reply signs nobody out', async () => {
  const first = await signIn();
  await refresh(first);
  const third = await refresh(await refresh(first));
  await assert.rejects(refresh(first), { status: 401 });
  await apiClient(server.url, (await refresh(third)).access_token).get('/me');
});

test('signing out ends both tokens and the socket of that device, and no other', async () => {
  const email = freshEmail();
  const [phone, laptop] = [await signIn(email), await signIn(email)];
  const onPhone = apiClient(server.url, phone.access_token);
  await onPhone.post('/companies', { full_name: 'Minh Nguyễn' });
  const { closed } = await onPhone.connect();
  await anyone.post('/auth/signout', phone);
  await anyone.post('/auth/signout', phone);
  await closed;
  await assert.rejects(onPhone.get('/me'), { status: 401 });
  await assert.rejects(refresh(phone), { status: 401 });
  await apiClient(server.url, laptop.access_token).get('/me');
});

test('a signout_token ends its session and can do nothing else', async () => {
  const session = await signIn();
  await assert.rejects(refresh({ refresh_token: session.signout_token }), { status: 401 });
  await assert.rejects(apiClient(server.url, session.signout_token).get('/me'), { status: 401 });
  await anyone.post('/auth/signout', { refresh_token: session.signout_token });
  await assert.rejects(refresh(session), { status: 401 });
});

test('only an unexpired access token that this server signed is accepted', async () => {
  const { access_token, refresh_token } = await signIn();
  const claims = jwt.decode(access_token);
  const unfit = [
    refresh_token,
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
    jwt.sign({ ...claims, exp: claims.iat - 1 }, server.services.secret),
  ];
  for (const token of unfit) await assert.rejects(apiClient(server.url, token).get('/me'), { status: 401 });
  await assert.rejects(refresh({ refresh_token: access_token }), { status: 401 });
});

test('an address gets 20 guesses an hour from all sources together, without locking out its office', async () => {
  const [guessed, colleague] = [freshEmail(), freshEmail()];
  const statuses = await Promise.all(Array.from({ length: 25 }, (_, host) => guessFrom(`192.0.2.${host}`, guessed)));
  assert.equal(statuses.filter((status) => status === 400).length, 20);
  assert.equal(statuses.filter((status) => status === 429).length, 5);
  assert.equal(await guessFrom('192.0.2.1', colleague, await mailedCode(colleague)), 200);
});

test('a source is limited by what the proxy saw, and right codes do not count against it', async () => {
  assert.equal(await guessFrom('198.51.100.7', freshEmail()), 400);
  await query(sql`UPDATE attempt_counts SET count = 199 WHERE key = 'code_guess:source:198.51.100.7'`);
  for (const email of [freshEmail(), freshEmail()]) {
    assert.equal(await guessFrom('198.51.100.7', email, await mailedCode(email)), 200);
  }
  assert.equal(await guessFrom('198.51.100.7', freshEmail()), 400);
  assert.equal(await guessFrom('203.0.113.9, 198.51.100.7', freshEmail()), 429);
  assert.equal(await guessFrom('198.51.100.8', freshEmail()), 400);
});

test('nobody can be sent more than ten codes an hour', async () => {
  const email = freshEmail();
  await Promise.all(Array.from({ length: 10 }, () => mailedCode(email)));
  await assert.rejects(mailedCode(email), { status: 429 });
});

test('the log holds no token, code or query string', async () => {
  const email = freshEmail();
  const code = await mailedCode(email);
  const { access_token } = await verify(email, code);
  await apiClient(server.url, access_token).get('/me?q=licence-number');
  assert.ok(logged.some((line) => line.includes('/auth/code/verify')));
  assert.doesNotMatch(logged.join(), new RegExp([email, code, access_token, 'licence-number'].join('|')));
});

test('housekeeping deletes expired codes, sessions and counters, and keeps the rest', async () => {
  const tables = ['sign_in_codes', 'sessions', 'attempt_counts'];
  const { database } = server.services;
  for (const table of tables) await database.administer(`UPDATE ${table} SET expires_at = now() - interval '1 second'`);
  const tokens = await signIn();
  await deleteExpired(server.services);
  for (const table of tables) {
    const rows = await database.administer(`SELECT DISTINCT expires_at > now() AS is_live FROM ${table}`);
    assert.deepEqual(rows, [{ is_live: true }]);
  }
  await refresh(tokens);
});

test('a bad setting is named, and the stand-in code is refused off loopback', () => {
  assert.throws(() => readSettings({ PORT: 'eighty', SMTP_URL: 'mail.example.com' }), /PORT[^]*SMTP_URL/);
  assert.throws(() => readSettings({ TRUSTED_PROXIES: 'true' }), /TRUSTED_PROXIES/);
  for (const exposed of [{ HOST: '0.0.0.0' }, { HOST: '127.example.com' }, { PUBLIC_URL: 'https://fleet.example' }]) {
    assert.throws(() => readSettings({ SIGNIN_STAND_IN: '1', ...exposed }), /loopback/);
  }
  assert.equal(readSettings({}).signInStandIn, false);
});

test('a database of real accounts refuses to start with the stand-in code', async () => {
  await server.stop();
  await assert.rejects(launchServer(readSettings({ ...env, SIGNIN_STAND_IN: '1' })), /without SIGNIN_STAND_IN/);
});
