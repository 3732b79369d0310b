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

const byText = (field) => (left, right) => compareNames(left[field], right[field]);

/** Current members, by name. */
export function useMembers() {
  const members = useCollection('members');
  return useMemo(() => members.filter(({ active }) => active).sort(byText('full_name')), [members]);
}

export function useDrivers() {
  const members = useMembers();
  return useMemo(() => members.filter(isDriver), [members]);
}

/** The `trucks` or `trailers` in service, by unit number. */
export function useEquipment(name) {
  const units = useCollection(name);
  return useMemo(() => units.filter(({ active }) => active).sort(byText('unit')), [units]);
}

export const useMemberName = (id) => useCachedRecord('members', id)?.full_name;
