import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { readableBy } from './conversationModel.js';
import { andAll } from './rowModel.js';

export const findSentMessage = (db, senderId, clientId) =>
  db.one(sql`
    SELECT * FROM messages WHERE company_id = current_company() AND sender_id = ${senderId} AND client_id = ${clientId}`);

/** A page, oldest first. With `since`, its `next` leads to later messages; without, to earlier ones. */
export async function listMessages(db, conversationId, { since, before, after, limit }) {
  const [edge = since ?? before] = readCursor(after, 1) ?? [];
  const [beyondEdge, order] = since ? [sql`sent_at > ${edge}`, sql`ASC`] : [sql`sent_at < ${edge}`, sql`DESC`];
  const rows = await db.many(sql`
    SELECT * FROM messages
    WHERE company_id = current_company() AND conversation_id = ${conversationId} ${andAll([edge && beyondEdge])}
    ORDER BY sent_at ${order} LIMIT ${limit + 1}`);
  const page = pageOf(rows, limit, ({ sent_at }) => [sent_at]);
  return since ? page : { ...page, items: page.items.reverse() };
}

export async function countUnread(db, conversationId, readerId, readThrough) {
  const { count } = await db.one(sql`
    SELECT count(*) FROM messages
    WHERE company_id = current_company() AND conversation_id = ${conversationId}
      AND sent_at > ${readThrough} AND sender_id <> ${readerId}`);
  return count;
}

/** Whether a file is attached to a message that the member may read. */
export async function isAttachedInChat(db, member, key) {
  const message = await db.one(sql`
    SELECT FROM messages
    JOIN conversations ON conversations.company_id = messages.company_id AND conversations.id = conversation_id
    WHERE messages.company_id = current_company() AND attachment_key = ${key} ${andAll([readableBy(member)])}
    LIMIT 1`);
  return message !== null;
}
