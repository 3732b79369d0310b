import { randomUUID } from 'node:crypto';
import { smallFleet, tripBody } from '../server/tests/support/fleet.js';
import { samplePdf, samplePhoto } from '../server/tests/support/sampleFiles.js';
import { chooseFiles } from './support/chooseFiles.js';
import { button, expect, field, openTab, test, text } from './support/fixtures.js';

const say = (person, { id }, body) => person.post('/messages', { conversation_id: id, client_id: randomUUID(), body });
const storedBodies = async (person, { id }) =>
  (await person.get(`/conversations/${id}/messages`)).items.map(({ body }) => body);
const bubbles = (page, words) => field(page, 'Messages').getByText(words, { exact: true });

async function write(page, body) {
  await field(page, 'Message').fill(body);
  await button(page, 'Send').click();
}

async function fleetWithChat(server) {
  const fleet = await smallFleet(server.url);
  const chat = await fleet.dispatcher.post('/conversations', { kind: 'direct', member_ids: [fleet.driver.member.id] });
  return { ...fleet, chat };
}

test('acceptance 8: a message written in airplane mode shows "Sending…", then appears exactly once', async ({
  server,
  openApp,
}) => {
  const { driver, dispatcher, chat } = await fleetWithChat(server);
  const page = await openApp(driver, `chat/${chat.id}`);
  await say(dispatcher, chat, 'Where are you?');
  await expect(bubbles(page, 'Where are you?')).toBeVisible();

  await page.goOffline();
  await write(page, "At O'Fallon <b>now</b>");
  await write(page, 'No signal here');
  await expect(bubbles(page, 'Sending…')).toHaveCount(2);
  await say(dispatcher, chat, 'Sent while you were away');
  await page.goOnline();

  await expect(bubbles(page, 'Sent')).toHaveCount(2);
  const conversation = ['Where are you?', 'Sent while you were away', "At O'Fallon <b>now</b>", 'No signal here'];
  expect(await storedBodies(dispatcher, chat)).toEqual(conversation);
  for (const body of conversation) await expect(bubbles(page, body)).toHaveCount(1);
});

test('acceptance 8: a socket cut after the server stored a message, but before its ack, still gives one message', async ({
  server,
  openApp,
}) => {
  const { driver, dispatcher, chat } = await fleetWithChat(server);
  const page = await openApp(driver, `chat/${chat.id}`);
  await expect(field(page, 'Message')).toBeVisible();
  await page.goOffline();
  const sentFrames = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sentFrames.push(JSON.parse(payload).type)));
  // The app fetches its conversations once the new socket is open.
  await Promise.all([page.waitForResponse(/\/conversations\?/), page.goOnline()]);
  await say(dispatcher, chat, 'Loaded yet?');
  await expect(bubbles(page, 'Loaded yet?')).toBeVisible();

  page.link.loseReplies();
  await write(page, 'Loaded and rolling');
  await expect.poll(() => sentFrames).toContain('message.send');
  await expect.poll(() => storedBodies(dispatcher, chat)).toContain('Loaded and rolling');
  await page.goOffline();
  await expect(bubbles(page, 'Sending…')).toBeVisible();
  await page.goOnline();

  await write(page, 'Next stop Joliet');
  await expect(bubbles(page, 'Sent')).toHaveCount(2);
  await expect(bubbles(page, 'Loaded and rolling')).toHaveCount(1);
  expect(await storedBodies(dispatcher, chat)).toEqual(['Loaded yet?', 'Loaded and rolling', 'Next stop Joliet']);
});

test("acceptance 9: the driver sees the dispatcher's message within 2 seconds, without refreshing", async ({
  server,
  openApp,
}) => {
  const { driver, dispatcher } = await smallFleet(server.url);
  const [cab, office] = await Promise.all([openApp(driver), openApp(dispatcher, 'chat')]);
  await button(office, 'New message').click();
  await office.getByRole('radio', { name: /Minh Nguyễn/ }).click();
  await write(office, 'Call me');
  await openTab(cab, 'Chat, 1 unread');
  await expect(bubbles(office, 'Sent')).toBeVisible();
  await button(cab, /^Dana Łukasz, 1 unread/).click();
  await expect(bubbles(office, 'Read')).toBeVisible();

  await field(office, 'Message').fill('Dock 4, ask for Lee');
  await field(office, 'Message').press('Enter');
  await expect(bubbles(cab, 'Dock 4, ask for Lee')).toBeVisible({ timeout: 2000 });
});

test("a trip's channel starts offline, loads earlier messages on scroll, and leaves with the trip", async ({
  server,
  openApp,
}) => {
  const { driver, dispatcher, colleague } = await smallFleet(server.url);
  const trip = await dispatcher.post('/trips', tripBody({ driver_id: driver.member.id }));
  const page = await openApp(driver, `chat/${trip.id}`);
  await expect(text(page, 'Trip L-1001')).toBeVisible();
  await page.goOffline();
  await write(page, 'Flat tire on I-55');
  await say(dispatcher, trip, 'The very first');
  await Promise.all(Array.from({ length: 205 }, (_, index) => say(dispatcher, trip, `Note ${index}`)));
  await page.goOnline();
  await expect(bubbles(page, 'Sent')).toBeVisible();

  await expect(async () => {
    await field(page, 'Messages').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bubbles(page, 'The very first')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await button(page, 'Jump to latest').click();
  await expect(bubbles(page, 'Flat tire on I-55')).toBeInViewport();

  await dispatcher.patch(`/trips/${trip.id}`, { driver_id: colleague.member.id });
  await expect(text(page, 'Not available')).toBeVisible();
});

test('a photo and a document picked with no signal are sent later, and open for the other side', async ({
  server,
  openApp,
}) => {
  const { driver, dispatcher, chat } = await fleetWithChat(server);
  const [cab, office] = await Promise.all([driver, dispatcher].map((person) => openApp(person, `chat/${chat.id}`)));
  await expect(field(cab, 'Message')).toBeVisible();
  await cab.goOffline();
  await button(cab, 'Attach a photo or document').click();
  await chooseFiles(cab, 'Files', [await samplePhoto(), await samplePdf()]);
  await expect(bubbles(cab, 'Waiting for connection')).toHaveCount(2);
  await cab.goOnline();

  for (const page of [office, cab]) await expect(button(page, 'Open Document').locator('img')).toBeAttached();
  await expect(bubbles(cab, 'Read')).toHaveCount(2);
  await button(office, 'Open Photo').click();
  await expect(office.getByRole('img', { name: 'Photo' }).first()).toBeVisible();
});
