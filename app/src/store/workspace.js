import pLimit from 'p-limit';
import { createAuthorizedApi } from '../services/authorizedApi';
import { createLiveSocket } from '../services/liveSocket';
import { createOutbox } from '../services/outbox';
import { forgetUser, prefixOf } from './forgetUser';
import { createFormDrafts } from './formDrafts';
import { createQueryRefresher } from './queryRefresher';
import { createRecordCache } from './recordCache';
import { refreshWorkingSet } from './workingSet';

const RESYNC_MS = 5000;

/** All that belongs to one signed-in user: their API, cache, outbox and socket. Closing it silences all four. */
export function createWorkspace({ platform, features, stores, queries, credentials, onSignedOut }) {
  const { storage, clock } = platform;
  const { collections, outboxKinds, frames } = features;
  const prefix = prefixOf(credentials.user_id);
  const refresher = createQueryRefresher(queries, clock);
  const inTurn = pLimit(1);
  let resyncTimer;
  let isClosed = false;

  const api = createAuthorizedApi({ ...platform, serverUrl: credentials.server_url, credentials, onSignedOut });
  const cache = createRecordCache({
    collections,
    storage,
    prefix: `${prefix}cache/`,
    clock,
    onChange: (name) => show([name]),
  });
  const formDrafts = createFormDrafts(storage, `${prefix}drafts`);
  const socket = createLiveSocket({ ...platform, nextUrl: checkIn, onAttempt, onFrame });
  const outbox = createOutbox({
    storage,
    clock,
    key: `${prefix}outbox`,
    laneOf: (item) => outboxKinds[item.kind].lane ?? 'main',
    // The cache is saved before the item leaves the outbox, so that a restart shows one or the other.
    deliver: async (item) => {
      await outboxKinds[item.kind].send(item, workspace);
      await cache.save();
    },
    onChange(state) {
      stores.outbox.setState(state);
      show(Object.keys(collections).filter((name) => collections[name].overlay));
    },
  });

  /** Screens see the cache with the waiting work laid over it. */
  function show(names) {
    const { waiting } = stores.outbox.getState();
    const shown = (name) => collections[name].overlay?.(cache.get(name), waiting) ?? cache.get(name);
    if (!isClosed) stores.records.setState(Object.fromEntries(names.map((name) => [name, shown(name)])));
  }

  function setIdentity(changes) {
    const { identity: before } = stores.session.getState();
    const identity = { ...before, ...changes };
    if (isClosed) return;
    // Every time that there is no member, since an earlier clearing may not have been saved.
    if (!identity.member || (before && before.member?.id !== identity.member.id)) {
      Object.keys(collections).forEach((name) => cache.replace(name, []));
      queries.clear();
      forgetUser({ features, platform, prefix });
    }
    if (JSON.stringify(identity) === JSON.stringify(before)) return;
    stores.session.setState({ identity });
    storage.write(`${prefix}identity`, identity).catch(() => {});
  }

  const setConnection = (connection) => isClosed || stores.session.setState({ connection });

  /** Asking who we are renews an expired token and notices a removal, which a refused socket would not explain. */
  async function checkIn() {
    try {
      const identity = await api.get('/me');
      setIdentity(identity);
      setConnection('online');
      outbox.wake();
      return identity.member && api.socketUrl();
    } catch {
      setConnection('offline');
      return null;
    }
  }

  // A fetch follows the attempt, so that no change falls between the two. With sockets blocked, this polls.
  function onAttempt(isOpen) {
    if (isOpen) outbox.wake();
    sync();
  }

  function onFrame(type, data) {
    const [topic, verb] = type.split('.');
    const name = Object.keys(collections).find((key) => collections[key].topic === topic);
    if (name && verb === 'updated') cache.put(name, [data]);
    if (name && verb === 'removed') cache.remove(name, [data.id]);
    frames[type]?.(data, workspace);
    refresher.touch(topic);
  }

  async function fetchEverything() {
    clock.clearTimeout(resyncTimer);
    queries.invalidateQueries();
    const fetched = Object.entries(collections).filter(([, { path }]) => path);
    const outcomes = await Promise.allSettled(
      fetched.map(([name, { path }]) => refreshWorkingSet(workspace, name, path)),
    );
    outcomes.push(...(await Promise.allSettled(features.afterSync.map((step) => step(workspace)))));
    if (isClosed) return;
    if (outcomes.some(({ status }) => status === 'rejected'))
      resyncTimer = clock.setTimeout(socket.reconnect, RESYNC_MS);
    else stores.session.setState({ hasSynced: true });
  }

  const sync = () => inTurn(fetchEverything);

  const workspace = {
    api,
    cache,
    outbox,
    formDrafts,
    socket,
    platform,
    credentials,
    prefix,
    sync,
    refetch: refresher.touch,
    setIdentity,
    identity: () => stores.session.getState().identity,

    /** Runs a request whose reply, if any, is a record of a collection, and shows that record everywhere. */
    async save(name, request) {
      const since = cache.mark();
      const record = await request(api);
      if (record) cache.put(name, [record], { since });
      refresher.touch(collections[name].topic);
      return record;
    },

    /** `label` says what the item was, should it end up under "Not sent". Resolves once it is safely stored. */
    async enqueue(kind, payload, label) {
      const item = { id: platform.newId(), kind, payload, label, created_at: clock.now() };
      await outbox.add(item);
      return item;
    },

    async open() {
      const [identity] = await Promise.all([
        storage.read(`${prefix}identity`),
        cache.load(),
        outbox.load(),
        formDrafts.load(),
      ]);
      if (isClosed) return;
      show(Object.keys(collections));
      const hasSynced = Boolean(cache.pagesOf('trips'));
      stores.session.setState({ phase: 'signedIn', identity: identity ?? null, hasSynced });
      socket.run();
    },

    close() {
      isClosed = true;
      clock.clearTimeout(resyncTimer);
      [api, cache, outbox, socket, refresher].forEach((part) => part.close());
    },
  };
  return workspace;
}
