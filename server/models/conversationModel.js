import sql, { empty, join } from 'sql-template-tag';
import { isOffice } from '#rules/roles';
import { pageOf, readCursor } from '../utils/paging.js';
import { idAmong } from './idAmong.js';
import { andAll } from './rowModel.js';

const WORKING_SET = 400;

const CONVERSATION = sql`
  id, company_id, kind, trip_id, trip_reference, message_count, readers, active_at, version,
  array_remove(ARRAY[first_member_id, second_member_id], NULL) AS member_ids`;

/** The select list of a conversation with its latest message, from `conversations`. */
const WHOLE_CONVERSATION = sql`
  ${CONVERSATION},
  (SELECT to_json(latest) FROM (
    SELECT id, conversation_id, seq, sender_id, client_id, body, attachment_key, attachment_mime,
      iso(sent_at) AS sent_at
    FROM messages
    WHERE company_id = conversations.company_id AND conversation_id = conversations.id
      AND sent_at = conversations.active_at) AS latest) AS last_message`;

/** The condition on `conversations` that `mayRead` stands for, if the member needs one. */
export const readableBy = (member) =>
  !isOffice(member) && sql`(first_member_id = ${member.id} OR second_member_id = ${member.id})`;

export const findConversations = (db, ids) =>
  db.many(sql`
    SELECT ${WHOLE_CONVERSATION} FROM conversations WHERE company_id = current_company() AND ${idAmong(ids)}`);

export const findConversation = async (db, id) => (await findConversations(db, [id]))[0] ?? null;

/** Writers to one conversation take turns, which is what puts `seq` and `sent_at` in commit order. */
export const lockConversation = (db, id) =>
  db.one(sql`
    SELECT ${CONVERSATION} FROM conversations WHERE company_id = current_company() AND id = ${id} FOR NO KEY UPDATE`);

export async function listConversations(db, member, { after, limit, working_set }) {
  const cursor = readCursor(after, 2);
  const rows = await db.many(sql`
    SELECT ${WHOLE_CONVERSATION} FROM (
      SELECT * FROM conversations WHERE company_id = current_company() ${andAll([readableBy(member)])}
      ${working_set ? sql`ORDER BY active_at DESC, id DESC LIMIT ${WORKING_SET}` : empty}) AS conversations
    ${cursor ? sql`WHERE (active_at, id) < (${join(cursor)})` : empty}
    ORDER BY active_at DESC, id DESC LIMIT ${limit + 1}`);
  return pageOf(rows, limit, ({ active_at, id }) => [active_at, id]);
}

/** The id of two members' conversation, and whether this call made it. */
export async function findOrInsertPair(db, memberIds) {
  const [first, second] = [...memberIds].sort();
  const inserted = await db.one(sql`
    INSERT INTO conversations (kind, first_member_id, second_member_id) VALUES ('direct', ${first}, ${second})
    ON CONFLICT DO NOTHING RETURNING id, true AS is_new`);
  return (
    inserted ??
    db.one(sql`
      SELECT id, false AS is_new FROM conversations
      WHERE company_id = current_company() AND first_member_id = ${first} AND second_member_id = ${second}`)
  );
}
