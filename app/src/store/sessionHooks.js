import { useStore } from 'zustand';
import { client } from './client';

// Signed-in screens draw once more as the user signs out, and must not trip over a missing member then.
const NO_MEMBER = { id: null, full_name: '', roles: [] };
const NO_COMPANY = { name: '', pay_week_starts_on: 1 };

export const useSession = (select) => useStore(client.stores.session, select);
export const useMember = () => useSession(({ identity }) => identity?.member ?? NO_MEMBER);
export const useCompany = () => useSession(({ identity }) => identity?.company ?? NO_COMPANY);
export const useIsOffline = () => useSession(({ connection }) => connection === 'offline');

/** False until the first fetch on this device is done, when an empty collection means "loading", not "none". */
export const useHasSynced = () => useSession(({ hasSynced }) => hasSynced);

/** Selects from `{ waiting, notSent }`. */
export const useOutbox = (select) => useStore(client.stores.outbox, select);
