import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { EMPTY_OUTBOX } from '../services/outbox';
import { createSignOutQueue } from '../services/signOutQueue';
import { forgetUser, handDeviceTo } from './forgetUser';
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
    forget: listed('forget'),
  };
}

/**
 * The app without its screens. `session.phase` is `starting`, `signedOut`, `signedIn`, `unreadable` (storage failed, as
 * on a locked phone) or `outdated` (storage is from a newer release, and is left untouched).
 */
export function createClient(platform, featureList) {
  const { storage, vault } = platform;
  const features = combine(featureList);
  const signOuts = createSignOutQueue(platform);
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
      signOuts.flush();
      if (credentials) await openWorkspace(credentials);
      else setSession({ phase: 'signedOut' });
    } catch {
      setSession({ phase: 'unreadable' });
    }
  }

  function wake() {
    const { phase } = stores.session.getState();
    if (phase === 'unreadable') restore();
    else if (phase !== 'outdated') signOuts.flush();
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
    async signIn({ user, access_token, refresh_token, signout_token }) {
      const credentials = {
        user_id: user.id,
        server_url: stores.session.getState().serverUrl,
        access_token,
        refresh_token,
        signout_token,
      };
      signOuts.flush();
      // Failing storage must not keep anyone out. The next sign-in tries again.
      await handDeviceTo({ features, platform }, user.id).catch(() => {});
      await vault.write(credentials);
      setSession({ hasExpired: false });
      await openWorkspace(credentials);
    },

    /** Ends the session and erases this user's data from the device, unsent work included. */
    async signOut() {
      const { credentials, prefix } = workspace;
      closeWorkspace({ phase: 'starting' });
      await Promise.allSettled([signOuts.add(credentials), vault.clear(), storage.removeUnder(prefix)]);
      await forgetUser({ features, platform, prefix });
      setSession({ phase: 'signedOut' });
    },
  };
}
