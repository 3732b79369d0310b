import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { EMPTY_OUTBOX } from '../services/outbox';
import { createWorkspace } from './workspace';

// Raise this, with a migration, when what the app stores changes shape.
const STORAGE_FORMAT = 1;

const NOBODY = { identity: null, hasSynced: false, connection: 'connecting' };

function combine(features) {
  const merged = (key) => Object.assign({}, ...features.map((feature) => feature[key]));
  const listed = (key) => features.flatMap((feature) => feature[key] ?? []);
  return {
    collections: merged('collections'),
    outboxKinds: merged('outboxKinds'),
    frames: merged('frames'),
    afterSync: listed('afterSync'),
    onSignOut: listed('onSignOut'),
  };
}

/**
 * The app without its screens. `session.phase` is `starting`, `signedOut`, `signedIn`, `unreadable` (storage failed, as
 * on a locked phone) or `outdated` (storage is from a newer release, and is left untouched).
 */
export function createClient(platform, featureList) {
  const { storage, vault } = platform;
  const features = combine(featureList);
  const queries = new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false } },
  });
  const stores = {
    session: createStore(() => ({
      ...NOBODY,
      phase: 'starting',
      serverUrl: platform.defaultServerUrl,
      hasExpired: false,
    })),
    records: createStore(() => Object.fromEntries(Object.keys(features.collections).map((name) => [name, {}]))),
    outbox: createStore(() => EMPTY_OUTBOX),
  };
  const setSession = stores.session.setState;
  let workspace = null;
  let stopWaking = null;

  function closeWorkspace(session) {
    workspace?.close();
    workspace = null;
    setSession({ ...NOBODY, ...session });
    stores.records.setState(stores.records.getInitialState());
    stores.outbox.setState(EMPTY_OUTBOX);
    queries.clear();
  }

  // Stored work stays, and is sent when the same user signs in again.
  function onSignedOut() {
    closeWorkspace({ phase: 'signedOut', hasExpired: true });
    vault.clear().catch(() => {});
  }

  async function openWorkspace(credentials) {
    workspace?.close();
    workspace = createWorkspace({ platform, features, stores, queries, credentials, onSignedOut });
    await workspace.open().catch(() => closeWorkspace({ phase: 'unreadable' }));
  }

  async function restore() {
    try {
      const [format, serverUrl, credentials] = await Promise.all([
        storage.read('format'),
        storage.read('server'),
        vault.read(),
      ]);
      if (format > STORAGE_FORMAT) return setSession({ phase: 'outdated' });
      if (!format) await storage.write('format', STORAGE_FORMAT);
      if (serverUrl) setSession({ serverUrl });
      if (credentials) await openWorkspace(credentials);
      else setSession({ phase: 'signedOut' });
    } catch {
      setSession({ phase: 'unreadable' });
    }
  }

  function wake() {
    if (stores.session.getState().phase === 'unreadable') restore();
    workspace?.socket.reconnect();
  }

  return {
    stores,
    queries,
    features,
    wake,
    get workspace() {
      return workspace;
    },

    start() {
      stopWaking = platform.onWake(wake);
      return restore();
    },

    stop() {
      stopWaking?.();
      closeWorkspace({ phase: 'starting' });
    },

    async chooseServer(serverUrl) {
      setSession({ serverUrl });
      await storage.write('server', serverUrl);
    },

    /** Calls a route that needs no sign-in. */
    async callPublic(method, url, data) {
      return (await platform.send({ baseURL: stores.session.getState().serverUrl, method, url, data })).data;
    },

    /** Takes the reply of any sign-in route. */
    async signIn({ user, access_token, refresh_token }) {
      const credentials = {
        user_id: user.id,
        server_url: stores.session.getState().serverUrl,
        access_token,
        refresh_token,
      };
      await vault.write(credentials);
      setSession({ hasExpired: false });
      await openWorkspace(credentials);
    },

    /** Ends the session and erases this user's data from the device, unsent work included. */
    async signOut() {
      const leaving = workspace;
      closeWorkspace({ phase: 'starting' });
      leaving.api.revoke().catch(() => {});
      const cleanUps = features.onSignOut.map(async (step) => step(leaving));
      await Promise.allSettled([vault.clear(), storage.removeUnder(leaving.prefix), ...cleanUps]);
      setSession({ phase: 'signedOut' });
    },
  };
}
