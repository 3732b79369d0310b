import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { hire, ownerOperator, smallFleet, tripBody } from './support/fleet.js';
import { postFile, samplePdf } from './support/sampleFiles.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);

const openWith = (person, other) => person.post('/conversations', { kind: 'direct', member_ids: [other.member.id] });
const draft = ({ id }, body, more) => ({ conversation_id: id, client_id: randomUUID(), body, ...more });
const say = (person, conversation, body, more) => person.post('/messages', draft(conversation, body, more));
const show = (person, { id }) => person.get(`/conversations/${id}`);
const messagesOf = (person, { id }, query = '') => person.get(`/conversations/${id}/messages?${query}`);
const bodies = ({ items }) => items.map(({ body }) => body);
const listedIds = async (person) => (await person.get('/conversations?working_set=true')).items.map(({ id }) => id);
const assign = (person) => dispatcher.post('/trips', tripBody({ driver_id: person.member.id }));

async function newPair() {
  const hired = await hire(admin, 'driver', "Sam O'Neil");
  return { hired, chat: await openWith(dispatcher, hired) };
}

test('two people have one conversation, whoever opens it and however many at once', async () => {
  const opened = await Promise.all([
    openWith(driver, colleague),
    openWith(colleague, driver),
    openWith(driver, colleague),
  ]);
  assert.equal(new Set(opened.map(({ id }) => id)).size, 1);
  const member_ids = [colleague.member.id, driver.member.id];
  assert.equal((await driver.post('/conversations', { kind: 'direct', member_ids })).id, opened[0].id);
  await assert.rejects(openWith(driver, driver), { status: 400, message: /one other member/ });
  await assert.rejects(admin.post('/conversations', { kind: 'direct', member_ids }), { status: 400 });
});

test('a message sent on the socket is acknowledged, and reaches its readers and nobody else', async () => {
  const { hired, chat } = await newPair();
  const [sender, reader, outsider] = await Promise.all([dispatcher, hired, colleague].map((each) => each.connect()));
  const message = draft(chat, '=1+1 <b>Nguyễn</b> 🚚');
  sender.send('message.send', message);
  const ack = await sender.frame('message.ack', ({ client_id }) => client_id === message.client_id);
  assert.deepEqual(await reader.frame('message.new'), ack);
  assert.deepEqual((await messagesOf(hired, chat)).items, [ack]);
  assert.deepEqual(await reader.frame('conversation.updated', ({ unread }) => unread === 1), await show(hired, chat));

  await say(dispatcher, await openWith(dispatcher, colleague), 'For you');
  assert.equal((await outsider.frame('message.new')).body, 'For you');
  assert.ok(!JSON.stringify(outsider.frames).includes(chat.id));
});

test('a client_id is stored once, even when sent at once or after the sender has lost the conversation', async () => {
  const trip = await assign(driver);
  const message = draft(trip, 'At the gate');
  const replies = await Promise.all([1, 2, 3].map(() => driver.post('/messages', message)));
  await dispatcher.patch(`/trips/${trip.id}`, { driver_id: colleague.member.id });
  replies.push(await driver.post('/messages', message));
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  assert.deepEqual(bodies(await messagesOf(dispatcher, trip)), ['At the gate']);
});

test('a conversation opens from its members or its trip alone', async () => {
  const { hired, chat } = await newPair();
  assert.equal((await dispatcher.post('/conversations', { member_ids: [hired.member.id] })).id, chat.id);
  const trip = await dispatcher.post('/trips', tripBody({ driver_id: hired.member.id }));
  assert.equal((await hired.post('/conversations', { trip_id: trip.id })).kind, 'trip');
});

test('sent_at strictly increases under a burst, so paging in either direction misses nothing', async () => {
  const { hired, chat } = await newPair();
  await Promise.all(Array.from({ length: 30 }, (_, index) => say(index % 2 ? hired : dispatcher, chat, `#${index}`)));
  const { items } = await messagesOf(hired, chat);
  assert.deepEqual(
    items.map(({ seq }) => seq),
    Array.from({ length: 30 }, (_, index) => index + 1),
  );
  assert.ok(items.slice(1).every(({ sent_at }, index) => sent_at > items[index].sent_at));

  const forward = `since=${items[4].sent_at}&limit=10`;
  const later = await messagesOf(hired, chat, forward);
  assert.deepEqual(later.items, items.slice(5, 15));
  assert.deepEqual((await messagesOf(hired, chat, `${forward}&after=${later.next}`)).items, items.slice(15, 25));

  const newest = await messagesOf(hired, chat, 'limit=10');
  assert.deepEqual(newest.items, items.slice(20));
  assert.deepEqual((await messagesOf(hired, chat, `limit=10&after=${newest.next}`)).items, items.slice(10, 20));
  assert.deepEqual(await messagesOf(hired, chat, `before=${items[3].sent_at}`), {
    items: items.slice(0, 3),
    next: null,
  });
});

test('unread counts what others wrote after the read mark, which only moves forward', async () => {
  const { hired, chat } = await newPair();
  const read = (sent_at) => hired.post('/messages/read', { conversation_id: chat.id, sent_at });
  const [first, second] = [await say(dispatcher, chat, 'One'), await say(dispatcher, chat, 'Two')];
  await say(hired, chat, 'Written offline, before seeing those');
  await say(dispatcher, chat, 'Three');
  assert.deepEqual([(await show(hired, chat)).unread, (await show(dispatcher, chat)).unread], [3, 1]);

  assert.equal((await read(second.sent_at)).unread, 1);
  assert.equal((await read(first.sent_at)).unread, 1);
  const readState = (await messagesOf(dispatcher, chat)).items.map(({ read_by }) => read_by);
  assert.deepEqual(readState, [[hired.member.id], [hired.member.id], [], []]);

  assert.equal((await read('2199-01-01T00:00:00Z')).unread, 0);
  assert.deepEqual((await say(dispatcher, chat, 'Four')).read_by, []);
  const socket = await hired.connect();
  socket.send('message.read', { conversation_id: chat.id });
  await socket.frame('conversation.updated', ({ unread, message_count }) => unread === 0 && message_count === 5);
});

test("the office reads other people's conversations without writing in them or leaving a mark", async () => {
  const { hired, chat } = await newPair();
  await say(hired, chat, 'Running late');
  assert.deepEqual(bodies(await messagesOf(admin, chat)), ['Running late']);
  const seen = await admin.post('/messages/read', { conversation_id: chat.id });
  assert.deepEqual([seen.unread, seen.readers[admin.member.id]], [0, undefined]);
  await assert.rejects(say(admin, chat, 'Hello'), { code: 'not_in_conversation' });
});

test('another driver and another company find nothing', async () => {
  const { hired, chat } = await newPair();
  const [trip, silentTrip] = [await assign(hired), await assign(hired)];
  await say(hired, trip, 'Loaded');
  for (const stranger of [colleague, await ownerOperator(server.url)]) {
    for (const conversation of [chat, trip, silentTrip]) {
      await assert.rejects(show(stranger, conversation), { status: 404 });
      await assert.rejects(messagesOf(stranger, conversation), { status: 404 });
      await assert.rejects(say(stranger, conversation, 'Hello'), { status: 404 });
      await assert.rejects(stranger.post('/messages/read', { conversation_id: conversation.id }), { status: 404 });
      assert.ok(!(await listedIds(stranger)).includes(conversation.id));
    }
    await assert.rejects(stranger.post('/conversations', { kind: 'trip', trip_id: trip.id }), { status: 404 });
  }
});

test("a trip's channel is listed once written in, and follows the trip's driver and reference live", async () => {
  const trip = await assign(driver);
  assert.deepEqual(await messagesOf(driver, trip), { items: [], next: null });
  assert.ok(!(await listedIds(driver)).includes(trip.id));
  await say(dispatcher, trip, 'Dock 4');
  assert.equal((await listedIds(driver))[0], trip.id);

  const [former, next] = await Promise.all([driver.connect(), colleague.connect()]);
  await dispatcher.patch(`/trips/${trip.id}`, { driver_id: colleague.member.id, reference: 'L-7' });
  await assert.rejects(messagesOf(driver, trip), { status: 404 });
  await former.frame('conversation.removed', ({ id }) => id === trip.id);
  const channel = await next.frame('conversation.updated', ({ id }) => id === trip.id);
  assert.deepEqual([channel.member_ids, channel.trip_reference, channel.unread], [[colleague.member.id], 'L-7', 1]);
  assert.deepEqual(await colleague.post('/conversations', { kind: 'trip', trip_id: trip.id }), channel);
});

test('an attached file opens for those who may read its message, and nobody can attach a file they cannot see', async () => {
  const { hired, chat } = await newPair();
  const { storage_key: attachment_key } = await postFile(dispatcher, await samplePdf());
  await assert.rejects(say(hired, chat, null, { attachment_key }), { status: 400, message: /not available/ });
  const message = await say(dispatcher, chat, null, { attachment_key });
  assert.equal(message.attachment_mime, 'application/pdf');
  assert.ok((await hired.get(`/files/${attachment_key}`)).url);
  await assert.rejects(colleague.get(`/files/${attachment_key}`), { status: 404 });
});

test("a removed member's messages stay, and writing to them is refused", async () => {
  const { hired, chat } = await newPair();
  await say(hired, chat, 'Keys are in the cab');
  await admin.delete(`/members/${hired.member.id}`);
  assert.deepEqual(bodies(await messagesOf(dispatcher, chat)), ['Keys are in the cab']);
  await assert.rejects(say(dispatcher, chat, 'Thanks'), { code: 'recipient_left' });
});

test('an empty or overlong message is refused by name, on the socket too', async () => {
  const { hired, chat } = await newPair();
  await assert.rejects(say(hired, chat, '  '), { status: 400, message: /Write a message/ });
  assert.equal((await say(hired, chat, 'ễ'.repeat(4000))).body.length, 4000);
  const socket = await hired.connect();
  const overlong = draft(chat, 'x'.repeat(4001));
  socket.send('message.send', overlong);
  const { error } = await socket.frame('message.error', ({ client_id }) => client_id === overlong.client_id);
  assert.match(error.message, /4,000 characters/);
});

test('the conversation list pages through everything once', async () => {
  const paged = [];
  for (let next = ''; next !== null;) {
    const page = await admin.get(`/conversations?working_set=true&limit=3&after=${next}`);
    paged.push(...page.items.map(({ id }) => id));
    next = page.next;
  }
  assert.ok(paged.length > 3);
  assert.deepEqual(paged, await listedIds(admin));
});
