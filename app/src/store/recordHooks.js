import { useMemo } from 'react';
import { useStore } from 'zustand';
import { Refusal } from '#rules/Refusal';
import { isDriver } from '#rules/roles';
import { compareNames } from '#rules/sorting';
import { client } from './client';
import { useServerData } from './serverHooks';
import { useHasSynced } from './sessionHooks';

export const useCachedRecord = (name, id) => useStore(client.stores.records, (records) => records[name][id]);

/** A collection's cached records, unordered. */
export function useCollection(name) {
  const byId = useStore(client.stores.records, (records) => records[name]);
  return useMemo(() => Object.values(byId), [byId]);
}

/** One record, from the cache or else the server, as `{ data, error, refetch }`. */
export function useRecord(name, id) {
  const { path, topic } = client.features.collections[name];
  const cached = useCachedRecord(name, id);
  const { data, error, refetch } = useServerData(id && !cached ? `${path}/${id}` : null, {
    topics: [topic],
    gcTime: 0,
  });
  return { data: cached ?? (error?.status === 404 ? undefined : data), error, refetch };
}

/** A member, truck or trailer, as `{ data, error }`. All are cached, so one that is missing after a sync is not found. */
export function useCompanyRecord(name, id) {
  const data = useCachedRecord(name, id);
  const hasSynced = useHasSynced();
  return { data, error: hasSynced && !data ? new Refusal('not_found') : null };
}

// Shared, since one screen asks for the same list many times.
const sortedLists = new WeakMap();

function useActiveBy(name, field) {
  const byId = useStore(client.stores.records, (records) => records[name]);
  if (!sortedLists.has(byId)) {
    const active = Object.values(byId).filter((record) => record.active);
    sortedLists.set(
      byId,
      active.sort((left, right) => compareNames(left[field], right[field])),
    );
  }
  return sortedLists.get(byId);
}

/** Current members, by name. */
export const useMembers = () => useActiveBy('members', 'full_name');

export function useDrivers() {
  const members = useMembers();
  return useMemo(() => members.filter(isDriver), [members]);
}

/** The `trucks` or `trailers` in service, by unit number. */
export const useEquipment = (name) => useActiveBy(name, 'unit');

export const useMemberName = (id) => useCachedRecord('members', id)?.full_name;
