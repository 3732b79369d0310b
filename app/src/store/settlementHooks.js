import { useMemo } from 'react';
import { mergeSettlements } from '#rules/settlementList';
import { client } from './client';
import { useCollection } from './recordHooks';
import { useServerList } from './serverHooks';
import { useHasSynced } from './sessionHooks';

const NOTHING_FETCHED = [];

/** Settlements that match memoised `params`: at once from the device, then page by page. Null matches none. */
export function useSettlements(params) {
  const cached = useCollection('settlements');
  const hasSynced = useHasSynced();
  const pages = useServerList(params && '/settlements', { params, topics: ['settlement'] });
  const isFetched = Boolean(pages.items) && !pages.isPlaceholderData;
  const fetched = isFetched ? pages.items : NOTHING_FETCHED;
  const hasMore = isFetched && pages.hasNextPage && !pages.error;
  const settlements = useMemo(
    () => (params ? mergeSettlements({ cached, fetched, hasMore }, params) : []),
    [cached, fetched, hasMore, params],
  );
  const isKnown = isFetched || (hasSynced && Boolean(pages.error));
  return { ...pages, settlements, hasMore, isKnown };
}

/** Takes an action on the version of a settlement that was seen, so that it is refused if a newer one exists. */
export const actOn = ({ id, version }, action, body) =>
  client.workspace.save('settlements', (api) => api.post(`/settlements/${id}/${action}`, { ...body, version }));

/** Posts to a route that answers with changed settlements as `items`, and shows them everywhere. */
export async function saveMany(path, body) {
  const { api, cache } = client.workspace;
  const since = cache.mark();
  const reply = await api.post(path, body);
  cache.put('settlements', reply.items, { since });
  return reply;
}

export async function deleteDraft({ id }) {
  await client.workspace.api.delete(`/settlements/${id}`);
  client.workspace.cache.remove('settlements', [id]);
}
