import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listExpirations } from '#rules/expirations';
import { pick } from '#rules/objects';
import { client } from './client';
import { useMember } from './sessionHooks';

/** The cached `members`, `trucks`, `trailers` and `documents`, each by id. */
export const useFleet = () =>
  useStore(
    client.stores.records,
    useShallow((records) => pick(records, ['members', 'trucks', 'trailers', 'documents'])),
  );

export function useExpirations() {
  const member = useMember();
  const fleet = useFleet();
  return useMemo(() => listExpirations(member, fleet), [member, fleet]);
}
