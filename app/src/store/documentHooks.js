import { useMemo } from 'react';
import { useStore } from 'zustand';
import { OWNER_TABLES, ownerName } from '#rules/documents';
import { LIMITS } from '#rules/limits';
import { indexById } from '#rules/objects';
import { client } from './client';
import { useCollection } from './recordHooks';
import { useServerData } from './serverHooks';
import { useIsOffline } from './sessionHooks';

/** Oldest first. The cache holds only recent paperwork, so the server is asked for the rest. */
export function useTripDocuments(tripId) {
  const cached = useCollection('documents');
  const params = { trip_id: tripId, limit: LIMITS.recordsPerPage };
  const { data } = useServerData('/documents', { params, topics: ['document'] });
  return useMemo(() => {
    const all = [...(data?.items ?? []), ...cached.filter((document) => document.trip_id === tripId)];
    return Object.values(indexById(all)).sort((left, right) => (left.created_at < right.created_at ? -1 : 1));
  }, [data, cached, tripId]);
}

export const useOwnerName = ({ owner_type, owner_id }) =>
  useStore(client.stores.records, (records) => ownerName(owner_type, records[OWNER_TABLES[owner_type]]?.[owner_id]));

export const useUploadStatus = () => (useIsOffline() ? 'Waiting for connection' : 'Uploading…');
