import * as Sentry from '@sentry/react-native';
import { reportCrashes } from '../src/services/crashReports/reportCrashes';

const DSN = 'http://key@localhost:9/1';
const mockEnvelopes = [];

// The real SDK, with a transport that keeps what it would have sent.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: async (envelope) => mockEnvelopes.push(envelope) && {}, flush: async () => true });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport, enableNative: false })) };
});

async function sentFor(error) {
  mockEnvelopes.length = 0;
  Sentry.captureException(error);
  await Sentry.flush();
  return mockEnvelopes.flatMap(([, items]) => items.map(([, payload]) => payload));
}

afterEach(() => reportCrashes(null));

test('without a DSN the SDK is never started, and nothing is sent', async () => {
  await reportCrashes(null, 'user-1');
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(await sentFor(new Error('Anything'))).toEqual([]);
});

test("a report holds the user's id and where the crash was, and nothing that anyone typed or was given", async () => {
  await reportCrashes(DSN, 'user-1');
  Sentry.setUser({ id: 'user-1', email: 'private@example.com', ip_address: '203.0.113.9' });
  Sentry.addBreadcrumb({ type: 'http', data: { url: 'https://trucks.example.com/downloads?token=private' } });
  Sentry.setContext('document', { text: 'private bill of lading' });
  Sentry.setExtra('headers', { authorization: 'Bearer private' });
  Sentry.setTag('draft', 'private message');
  const error = new SyntaxError('"Meet me\nat the private dock (private)\n" is not valid JSON', {
    cause: new Error('private cause'),
  });
  error.stack = `${error}\n    at readFrame (https://trucks.example.com/app/index.js?token=private:10:20)`;
  Sentry.captureMessage('private note');

  const sent = await sentFor(error);
  expect(JSON.stringify(mockEnvelopes)).not.toMatch(/private|203\.0\.113/);
  expect(sent.at(-1).user).toEqual({ id: 'user-1' });
  expect(sent.at(-1).exception.values.find(({ type }) => type === 'SyntaxError')).toMatchObject({
    stacktrace: { frames: [{ function: 'readFrame', lineno: 10 }] },
  });
});

test('signing out takes the id off later reports, and a server with no DSN ends them', async () => {
  await reportCrashes(DSN, 'user-1');
  await reportCrashes(DSN, undefined);
  expect((await sentFor(new Error('Signed out'))).map(({ user }) => user)).toEqual([{}]);
  await reportCrashes(null, 'user-2');
  expect(await sentFor(new Error('Elsewhere'))).toEqual([]);
});
