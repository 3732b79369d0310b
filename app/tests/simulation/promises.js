import { indexById } from '#rules/objects';
import { TAP_FIELDS } from '#rules/tracking';

const itemsAt = async (person, url) => (await person.call('get', url)).items;

export function expectNothingCrossedUsers({ phone, user }) {
  const { records, outbox } = phone.client.stores;
  const { trips, documents, conversations, threads } = records.getState();
  const { waiting, notSent } = outbox.getState();
  const acceptedIds = user.accepted.map(({ id }) => id);

  expect(Object.values(trips).filter((trip) => trip.driver_id !== user.member.id || 'line_haul' in trip)).toEqual([]);
  expect(Object.values(documents).filter(({ trip_id, owner_id }) => !trip_id && owner_id !== user.member.id)).toEqual(
    [],
  );
  expect(Object.keys({ ...conversations, ...threads }).filter((id) => id !== user.conversation.id)).toEqual([]);
  expect([...waiting, ...notSent].filter(({ id }) => !acceptedIds.includes(id))).toEqual([]);
}

/** `applied` are ids in the server's order: each must be there once, in the order made, unless it is excused. */
function expectAppliedInOrder(items, applied, isExcused) {
  const expected = items.filter((item) => applied.includes(item.id) || !isExcused(item)).map(({ id }) => id);
  expect(applied).toEqual(expected);
}

export async function expectAllWorkAccountedFor({ phone, admin, user, trips }) {
  const { waiting, notSent } = phone.client.stores.outbox.getState();
  const isNotSent = (item) => notSent.some(({ id, reason }) => id === item.id && reason);
  const accepted = (kind) => user.accepted.filter((item) => item.kind === kind);
  const byUser = (field) => (record) => record[field] === user.member.id;
  expect(waiting).toEqual([]);
  // A removed member cannot learn what became of a request whose reply was lost.
  const { member } = await user.call('get', '/me');

  for (const { id } of trips) {
    const taps = accepted('stop.tap').filter(({ payload }) => payload.trip_id === id);
    const events = (await itemsAt(admin, `/trips/${id}/history`)).filter(byUser('member_id'));
    const stops = indexById((await admin.call('get', `/trips/${id}`)).stops);
    if (member) expect(events.filter(isNotSent)).toEqual([]);
    // Repeating a tap succeeds and keeps the first time, so it leaves no event.
    const isRepeat = ({ payload }) => stops[payload.stop_id][TAP_FIELDS[payload.action]];
    expectAppliedInOrder(
      taps,
      events.map((event) => event.id),
      (tap) => isNotSent(tap) || isRepeat(tap),
    );
  }

  const messages = (await itemsAt(admin, `/conversations/${user.conversation.id}/messages`)).filter(
    byUser('sender_id'),
  );
  expectAppliedInOrder(
    accepted('message.send'),
    messages.map(({ client_id }) => client_id),
    isNotSent,
  );

  const documents = (await itemsAt(admin, '/documents?limit=200')).filter(byUser('uploaded_by'));
  const uploads = accepted('document.add').map((item) => ({ id: item.payload.id, item }));
  documents.sort((left, right) => left.created_at.localeCompare(right.created_at));
  expectAppliedInOrder(
    uploads,
    documents.map(({ id }) => id),
    ({ item }) => isNotSent(item),
  );
}

export async function expectCacheEqualsFreshFetch({ phone, user }) {
  const { member } = await user.call('get', '/me');
  const records = phone.client.stores.records.getState();
  for (const [name, { path }] of Object.entries(phone.client.features.collections).filter(([, { path }]) => path)) {
    const fresh = member ? await itemsAt(user, `${path}?working_set=true&limit=200`) : [];
    expect({ [name]: records[name] }).toEqual({ [name]: indexById(fresh) });
  }
  const messages = member ? await itemsAt(user, `/conversations/${user.conversation.id}/messages`) : [];
  const idsOf = (thread = []) => thread.map(({ client_id }) => client_id);
  expect(idsOf(records.threads[user.conversation.id]?.messages)).toEqual(idsOf(messages));
}
