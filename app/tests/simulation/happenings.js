import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isOpen, TAP_FIELDS } from '#rules/tracking';
import { localFiles } from '../../src/services/files/localFiles';
import { bookTrip, newSession } from './office';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAGE = readFileSync(require.resolve('../../assets/icon.png'));

const inBookingOrder = ({ trips }, records) => trips.map(({ id }) => records[id]).filter(Boolean);
const shownTrips = (world) => inBookingOrder(world, world.phone.client.stores.records.getState().trips);
const ignoreRefusal = (error) => (error.status === 409 || error.status === 400 ? null : Promise.reject(error));

/** Work counts as accepted once `enqueue` resolves. If storage refuses it, the driver is told so. */
async function queue(world, kind, payload) {
  const item = await world.phone.client.workspace.enqueue(kind, payload, kind).catch((error) => {
    if (error.code !== 'storage_failed') throw error;
  });
  if (item) world.user.accepted.push(item);
}

async function tap(world) {
  const trip = shownTrips(world).find(isOpen);
  const stop = trip?.stops.find(({ departed_at }) => !departed_at);
  const action = Object.keys(TAP_FIELDS).find((name) => stop && !stop[TAP_FIELDS[name]]);
  if (action) await queue(world, 'stop.tap', { trip_id: trip.id, stop_id: stop.id, action });
}

const write = (world) =>
  queue(world, 'message.send', { conversation_id: world.user.conversation.id, body: 'On my way' });

async function upload(world) {
  const key = randomUUID();
  await localFiles.write(world.phone.client.workspace.prefix, key, 'image/png', PAGE);
  const document = {
    doc_type: 'pod',
    owner_type: 'driver',
    owner_id: world.user.member.id,
    trip_id: shownTrips(world)[0]?.id,
  };
  await queue(world, 'document.add', { id: randomUUID(), ...document, storage_keys: [key] });
}

function toggleSignal({ phone: { network, client } }) {
  network.isOffline = !network.isOffline;
  network.cutSockets();
  client.wake();
}

/** Ends the session on the server, as an expiry would, and lets `user` sign in on the same phone. */
export async function handPhoneTo(world, user) {
  const { phone } = world;
  const conditions = { isFaulty: phone.network.isFaulty, isOffline: phone.network.isOffline };
  Object.assign(phone.network, { isFaulty: false, isOffline: false, isTokenExpired: false });
  await phone.pass(0);
  if (!phone.client) await phone.launch();
  if (phone.client.workspace) {
    const { api, credentials } = phone.client.workspace;
    await api.post('/auth/signout', { refresh_token: credentials.refresh_token });
    phone.client.wake();
    await phone.pass(60_000);
  }
  expect(phone.client.stores.session.getState().phase).toBe('signedOut');
  await phone.client.signIn(await newSession(user.email));
  world.user = user;
  Object.assign(phone.network, conditions);
}

const anyTrip = ({ random, trips }) => `/trips/${random.pick('trip', trips).id}`;
const anyDriver = ({ random, drivers }) => random.pick('driver', drivers);

/** `[weight, happening]`. */
export const HAPPENINGS = [
  [14, tap],
  [8, write],
  [2, upload],
  [4, toggleSignal],
  [3, ({ phone }) => phone.kill()],
  [2, ({ phone }) => (phone.network.isTokenExpired = true)],
  [2, ({ phone }) => (phone.isStorageFailing = !phone.isStorageFailing)],
  [1, ({ phone, random }) => (phone.clockErrorMs = random.pick('clock', [-DAY_MS, 0, DAY_MS]))],
  [2, (world) => handPhoneTo(world, anyDriver(world))],
  [
    2,
    (world) =>
      world.admin.call('patch', anyTrip(world), { driver_id: anyDriver(world).member.id }).catch(ignoreRefusal),
  ],
  [1, (world) => world.admin.call('post', `${anyTrip(world)}/cancel`).catch(ignoreRefusal)],
  [
    1,
    (world) => bookTrip(world.admin, anyDriver(world).member.id).then((trip) => world.trips.push(trip), ignoreRefusal),
  ],
  [
    2,
    ({ admin, user }) =>
      admin
        .call('post', '/messages', { client_id: randomUUID(), conversation_id: user.conversation.id, body: 'ETA?' })
        .catch(ignoreRefusal),
  ],
  [
    1,
    (world) =>
      world.random.next('removal') < 0.3 && world.admin.call('delete', `/members/${anyDriver(world).member.id}`),
  ],
];
