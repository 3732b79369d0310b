import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ownerName, ownerOf } from '#rules/documents';
import { LIMITS } from '#rules/limits';
import { indexById } from '#rules/objects';
import { compareCodes } from '#rules/sorting';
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
    return Object.values(indexById(all)).sort((left, right) => compareCodes(left.created_at, right.created_at));
  }, [data, cached, tripId]);
}

export const useOwnerName = (document) =>
  useStore(client.stores.records, (records) => ownerName(document.owner_type, ownerOf(document, records)));

export const useUploadStatus = () => (useIsOffline() ? 'Waiting for connection' : 'Uploading…');
