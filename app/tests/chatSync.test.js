import { platform } from '../src/services/platform';
import { markRead, unreadOf } from '../src/store/chat/chatSending';
import { withUnsent } from '../src/store/chat/messageThread';
import { createClient } from '../src/store/createClient';
import { chatFeature } from '../src/store/features/chatFeature';
import { DRIVER, memoryChatServer } from './support/memoryChatServer';

let server;
let client;

// Long enough for the longest backoff, on a clock that does not really wait.
const aWhile = () => jest.advanceTimersByTimeAsync(60_000);
const records = () => client.stores.records.getState();
const threadOf = (id) => records().threads[id]?.messages ?? [];
const write = (id, body) => client.workspace.enqueue('message.send', { conversation_id: id, body }, body);
const sayMany = (id, count) => Array.from({ length: count }, (_, index) => server.say(id, `Note ${index + 1}`));

function onScreen(id) {
  const marker = ({ isRefused, isUnsent }) => (isRefused && ' (not sent)') || (isUnsent && ' (sending)') || '';
  return withUnsent(threadOf(id), client.stores.outbox.getState(), id, DRIVER.id).map(
    (each) => each.body + marker(each),
  );
}

async function launch() {
  client?.stop();
  client = createClient({ ...platform, send: server.send, openSocket: server.openSocket }, [chatFeature]);
  await client.start();
  await aWhile();
}

async function regainSignal() {
  server.threadRequests = [];
  server.hasSignal = true;
  await aWhile();
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = memoryChatServer();
  ['a', 'b', 'c', 'd'].forEach(server.open);
  await platform.vault.write({ user_id: platform.newId(), server_url: 'http://memory', access_token: 'token' });
  await launch();
});

afterEach(() => client.stop());

test('messages written with no signal outlast a restart, and are sent in order, once', async () => {
  server.cut();
  await write('a', 'First');
  await write('a', 'Second');
  await launch();
  expect(onScreen('a')).toEqual(['First (sending)', 'Second (sending)']);
  await regainSignal();
  expect([onScreen('a'), server.bodiesOf('a')]).toEqual([
    ['First', 'Second'],
    ['First', 'Second'],
  ]);
});

test('a message whose ack is lost is stored once, and is on screen exactly once at every moment', async () => {
  server.losesNextReply = true;
  await write('a', 'Loaded');
  const copiesShown = new Set();
  for (const store of Object.values(client.stores)) store.subscribe(() => copiesShown.add(onScreen('a').length));
  await aWhile();
  expect([onScreen('a'), server.bodiesOf('a')]).toEqual([['Loaded (sending)'], ['Loaded']]);
  await regainSignal();
  expect([onScreen('a'), server.bodiesOf('a'), [...copiesShown]]).toEqual([['Loaded'], ['Loaded'], [1]]);
});

test('a refused message keeps its text, and does not hold up the next', async () => {
  server.takeAway('b');
  await write('b', 'Too late');
  await write('a', 'In time');
  await aWhile();
  expect([onScreen('b'), onScreen('a')]).toEqual([['Too late (not sent)'], ['In time']]);
});

test('on a network that blocks sockets, messages still go and come', async () => {
  server.blocksSockets = true;
  await launch();
  await write('a', 'From the truck stop');
  await aWhile();
  server.say('a', 'Got it');
  await aWhile();
  expect(onScreen('a')).toEqual(['From the truck stop', 'Got it']);
});

test('live messages need no request', async () => {
  sayMany('a', 5);
  await aWhile();
  expect([threadOf('a').length, server.threadRequests]).toEqual([5, []]);
});

test('catching up asks only for conversations that are more than one message behind, and only for what they lack', async () => {
  const [{ sent_at }] = ['c', 'a', 'b', 'd'].map((id) => server.say(id, 'Before'));
  server.cut();
  sayMany('b', 1);
  sayMany('c', 3);
  sayMany('d', 450);
  await regainSignal();
  expect(server.threadRequests).toEqual([
    { url: '/conversations/d/messages', since: '' },
    { url: '/conversations/c/messages', since: sent_at },
  ]);
  for (const id of 'abcd') expect(onScreen(id)).toEqual(server.bodiesOf(id).slice(-200));
});

test('a live message that follows a gap brings the missed ones with it', async () => {
  server.say('a', 'Before');
  server.cut();
  sayMany('a', 2);
  server.onSocketOpen = () => server.say('a', 'Just as the socket opened');
  await regainSignal();
  expect(onScreen('a')).toEqual(['Before', 'Note 1', 'Note 2', 'Just as the socket opened']);
});

test('the last 200 messages are readable after a restart with no signal, and a failed sync drops none', async () => {
  sayMany('a', 230);
  await aWhile();
  server.cut();
  await launch();
  await client.workspace.sync();
  expect(onScreen('a')).toEqual(server.bodiesOf('a').slice(30));
});

test('a conversation that was taken away, or restored from a backup, is not kept as it was', async () => {
  ['a', 'b', 'c'].forEach((id) => sayMany(id, 3));
  server.cut();
  server.takeAway('a');
  ['b', 'c'].forEach(server.open);
  server.say('b', 'After the restore');
  sayMany('c', 2);
  server.say('c', 'Also after');
  await regainSignal();
  expect([onScreen('a'), onScreen('b'), onScreen('c')]).toEqual([[], server.bodiesOf('b'), server.bodiesOf('c')]);
});

test('reading with no signal clears the count at once, and reports no more than was seen', async () => {
  sayMany('a', 2);
  server.cut();
  await markRead(client.workspace, 'a', threadOf('a').at(-1));
  expect(unreadOf(records().conversations.a, records().readMarks.a)).toBe(0);
  server.say('a', 'Not seen yet');
  await regainSignal();
  expect([server.unreadOf('a'), records().conversations.a.unread, records().readMarks]).toEqual([1, 1, {}]);
});
