import { MESSAGES_KEPT } from '#rules/chat';

// A thread is a run of one conversation's messages, oldest first, with no gap in their `seq`.

const lastSeq = (thread) => thread.at(-1)?.seq ?? 0;

export const hasEarlierMessages = (thread) => thread[0]?.seq > 1;

/** A live message joins only as the very next one. After a gap it waits for a fetch, which brings the missed ones too. */
export const withNextMessage = (thread, message) =>
  message.seq === lastSeq(thread) + 1 ? [...thread, message] : thread;

/** Joins a fetched page to a thread. If the two do not touch, the later one stands. */
export function withPage(thread, page) {
  if (page.length === 0 || lastSeq(page) + 1 < thread[0]?.seq) return thread;
  if (page[0].seq > lastSeq(thread) + 1) return page;
  return [
    ...thread.filter(({ seq }) => seq < page[0].seq),
    ...page,
    ...thread.filter(({ seq }) => seq > lastSeq(page)),
  ];
}

/** The query that brings a thread up to its conversation in one request, or null if nothing is missing. */
export function catchUpQuery(thread, { message_count }) {
  const missing = message_count - lastSeq(thread);
  if (missing <= 0) return null;
  return thread.length > 0 && missing <= MESSAGES_KEPT ? { since: thread.at(-1).sent_at } : {};
}

/** Adds a conversation's messages from the outbox. One whose ack was lost is there and in the thread, and shows once. */
export function withUnsent(thread, { waiting, notSent }, conversationId, senderId) {
  const isStored = (item) => thread.some(({ client_id }) => client_id === item.id);
  const unsent = [...notSent, ...waiting]
    .filter((item) => item.payload.conversation_id === conversationId && !isStored(item))
    .map(({ id, payload, created_at, reason }) => ({
      ...payload,
      client_id: id,
      sender_id: senderId,
      sent_at: created_at,
      isUnsent: true,
      isRefused: Boolean(reason),
    }));
  return [...thread, ...unsent];
}
