import sql from 'sql-template-tag';
import { ownedBy } from './documentModel.js';

const FILES_PER_SWEEP = 100;

/** Finds a file, and keeps a sweep from deleting it until this transaction ends. */
export const holdFile = (db, key) =>
  db.one(sql`SELECT * FROM files WHERE company_id = current_company() AND id = ${key} FOR KEY SHARE`);

export async function isFileSharedWith(db, key, memberId) {
  const holder = await db.one(sql`
    SELECT FROM documents WHERE company_id = current_company() AND storage_key = ${key} AND ${ownedBy(memberId)}
    LIMIT 1`);
  return holder !== null;
}

export const releaseFile = (db, key) =>
  db.many(sql`UPDATE files SET review_at = now() WHERE company_id = current_company() AND id = ${key}`);

/** Looks for references only once it has the locks, so that it sees a record that was being attached meanwhile. */
export async function deleteUnusedFiles(db) {
  const due = await db.many(sql`
    SELECT id FROM files WHERE company_id = current_company() AND review_at <= now()
    ORDER BY review_at DESC LIMIT ${FILES_PER_SWEEP} FOR UPDATE SKIP LOCKED`);
  if (due.length === 0) return [];
  const isDue = sql`company_id = current_company() AND id = ANY (${due.map((file) => file.id)})`;
  await db.many(sql`UPDATE files SET review_at = NULL WHERE ${isDue}`);
  return db.many(sql`
    DELETE FROM files WHERE ${isDue}
      AND NOT EXISTS (SELECT FROM documents WHERE company_id = files.company_id AND storage_key = files.id)
    RETURNING stored_as`);
}
