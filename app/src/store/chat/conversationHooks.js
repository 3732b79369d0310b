import { useMemo } from 'react';
import { useStore } from 'zustand';
import { emptyTripChannel } from '#rules/chat';
import { client } from '../client';
import { useCachedRecord, useRecord } from '../recordHooks';
import { unreadOf } from './chatSending';

/** `{ data, error, refetch }`. A trip that nobody has written about has an empty channel, also offline. */
export function useConversation(id) {
  const { data, error, refetch } = useRecord('conversations', id);
  const trip = useCachedRecord('trips', id);
  const channel = useMemo(() => trip && emptyTripChannel(trip), [trip]);
  return { data: data ?? channel, error, refetch };
}

export const useUnread = (id) =>
  useStore(client.stores.records, ({ conversations, readMarks }) =>
    conversations[id] ? unreadOf(conversations[id], readMarks[id]) : 0,
  );

export const useUnreadTotal = () =>
  useStore(client.stores.records, ({ conversations, readMarks }) =>
    Object.values(conversations).reduce((total, each) => total + unreadOf(each, readMarks[each.id]), 0),
  );

/** `[text, setText]` for what is typed but not sent, which outlasts leaving the screen or the app. */
export function useDraft(id) {
  function setText(text) {
    const { cache } = client.workspace;
    if (text) cache.put('drafts', [{ id, version: 0, text }]);
    else cache.remove('drafts', [id]);
  }
  return [useCachedRecord('drafts', id)?.text ?? '', setText];
}

/** The id of the member's conversation with another. Only the first time does this need a connection. */
export async function directConversationId(memberId, otherId) {
  const { workspace } = client;
  const isTheirs = ({ member_ids }) => member_ids.includes(memberId) && member_ids.includes(otherId);
  const open = (api) => api.post('/conversations', { kind: 'direct', member_ids: [otherId] });
  const cached = Object.values(workspace.cache.get('conversations')).find(isTheirs);
  return (cached ?? (await workspace.save('conversations', open))).id;
}
