import { isOffice } from './roles.js';

/** How many of a conversation's latest messages stay readable offline. */
export const MESSAGES_KEPT = 200;

const NOTHING_READ = { through: null, count: 0 };

/** A trip's channel before anyone has written in it. It has the trip's id, so it can be opened offline. */
export const emptyTripChannel = (trip) => ({
  id: trip.id,
  kind: 'trip',
  trip_id: trip.id,
  trip_reference: trip.reference,
  member_ids: trip.driver_id ? [trip.driver_id] : [],
  message_count: 0,
  last_message: null,
  readers: {},
  version: 0,
});

/** The office takes part in every trip's channel. It can read other people's direct conversations, but no more. */
export const takesPart = (member, { kind, member_ids }) =>
  member_ids.includes(member.id) || (kind === 'trip' && isOffice(member));

export const mayRead = (member, conversation) => isOffice(member) || takesPart(member, conversation);

/** `through` is the `sent_at` that a member has read up to. `count` is how many messages they have read or written. */
export const readMarkOf = (conversation, memberId) => conversation.readers[memberId] ?? NOTHING_READ;

export function conversationSeenBy(member, conversation) {
  if (!mayRead(member, conversation)) return null;
  const unread = conversation.message_count - readMarkOf(conversation, member.id).count;
  return { ...conversation, unread: takesPart(member, conversation) ? unread : 0 };
}

/** The members, other than its sender, who have read a message. */
export const readBy = ({ readers }, { sender_id, sent_at }) =>
  Object.keys(readers).filter(
    (id) => id !== sender_id && readers[id].through !== null && readers[id].through >= sent_at,
  );

export const withReadState = (conversation, message) => ({ ...message, read_by: readBy(conversation, message) });

/** Later than the message before it, even within one millisecond or after the clock is set back. */
export function nextSentAt({ active_at }, now) {
  return new Date(Math.max(Date.parse(now), Date.parse(active_at) + 1)).toISOString();
}
