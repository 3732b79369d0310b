import sql from 'sql-template-tag';
import { ownedBy } from './documentModel.js';

const FILES_PER_SWEEP = 100;

/** Finds a file, and keeps a sweep from deleting it until this transaction ends. */
export const holdFile = (db, key) =>
  db.one(sql`SELECT * FROM files WHERE company_id = current_company() AND id = ${key} FOR KEY SHARE`);

/** Whether a file is one of the member's own documents, or the receipt of one of their items. */
export async function isFileOf(db, key, memberId) {
  const holder = await db.one(sql`
    SELECT FROM documents WHERE company_id = current_company() AND storage_key = ${key} AND ${ownedBy(memberId)}
    UNION ALL
    SELECT FROM items WHERE company_id = current_company() AND receipt_key = ${key} AND driver_id = ${memberId}
    LIMIT 1`);
  return holder !== null;
}

/**
 * A discarded file gives up its key at once, and keeps its bytes for an hour in case a backup is copying them.
 * References are looked for only under the locks, so a record that was being attached meanwhile is seen.
 */
export async function discardUnusedFiles(db) {
  const due = await db.many(sql`
    SELECT id FROM files WHERE company_id = current_company() AND review_at <= now() AND NOT discarded
    ORDER BY review_at DESC LIMIT ${FILES_PER_SWEEP} FOR UPDATE SKIP LOCKED`);
  if (due.length === 0) return;
  const keys = due.map((file) => file.id);
  await db.many(sql`UPDATE files SET review_at = NULL WHERE company_id = current_company() AND id = ANY (${keys})`);
  await db.many(sql`
    UPDATE files SET id = gen_random_uuid(), discarded = true, review_at = now() + interval '1 hour'
    WHERE company_id = current_company() AND id = ANY (${keys}) AND id NOT IN (
      SELECT storage_key FROM documents WHERE company_id = current_company() AND storage_key = ANY (${keys})
      UNION ALL
      SELECT receipt_key::uuid FROM items WHERE company_id = current_company() AND receipt_key = ANY (${keys})
      UNION ALL
      SELECT attachment_key FROM messages WHERE company_id = current_company() AND attachment_key = ANY (${keys}))`);
}

export const deleteDiscardedFiles = (db) =>
  db.many(sql`
    DELETE FROM files WHERE company_id = current_company() AND review_at <= now() AND discarded RETURNING stored_as`);
