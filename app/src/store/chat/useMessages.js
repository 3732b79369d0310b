import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { client } from '../client';
import { useCachedRecord } from '../recordHooks';
import { useMember, useOutbox } from '../sessionHooks';
import { catchUpQuery, hasEarlierMessages, withPage, withUnsent } from './messageThread';
import { catchUp, fetchMessages } from './threadSync';

const NO_MESSAGES = [];

/**
 * A conversation's `messages`, oldest first and ending with the member's unsent ones. `latest` is the last stored one.
 * `newer` is the query for missed messages while there are any, and `earlier` loads a page from before the first.
 */
export function useMessages(conversation) {
  const { id, message_count } = conversation;
  const member = useMember();
  const outbox = useOutbox((state) => state);
  const thread = useCachedRecord('threads', id)?.messages ?? NO_MESSAGES;
  const [scrolledBack, setScrolledBack] = useState(NO_MESSAGES);
  const stored = useMemo(() => withPage(scrolledBack, thread), [scrolledBack, thread]);

  const isBehind = catchUpQuery(thread, conversation) !== null;
  const newer = useQuery({
    queryKey: ['thread', id, message_count],
    queryFn: () => catchUp(client.workspace, conversation).then(() => null),
    enabled: isBehind,
    gcTime: 0,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => fetchMessages(client.workspace, id, { before: stored[0].sent_at }),
    onSuccess: (page) => setScrolledBack(withPage(stored, page)),
    networkMode: 'always',
    gcTime: 0,
  });

  return {
    messages: useMemo(() => withUnsent(stored, outbox, id, member.id), [stored, outbox, id, member.id]),
    latest: stored.at(-1),
    newer: isBehind ? { error: newer.error, refetch: newer.refetch } : null,
    earlier: hasEarlierMessages(stored) ? { error, refetch: () => isPending || mutate() } : null,
  };
}
