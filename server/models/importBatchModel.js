import sql from 'sql-template-tag';

const NEXT_EXPIRY = sql`now() + interval '10 minutes'`;

export const openBatch = (db, importId) =>
  db.one(sql`INSERT INTO import_batches (import_id, expires_at) VALUES (${importId}, ${NEXT_EXPIRY}) RETURNING id`);

const updateOpenBatch = (db, id, changes) =>
  db.one(sql`
    UPDATE import_batches SET ${changes}
    WHERE company_id = current_company() AND id = ${id} AND expires_at > now() RETURNING id`);

// These three give null if the batch has expired.
export const extendBatch = (db, id, share) =>
  updateOpenBatch(db, id, sql`stored_share = ${share}, expires_at = ${NEXT_EXPIRY}`);
export const revealBatch = (db, id) => updateOpenBatch(db, id, sql`expires_at = NULL`);
export const abandonBatch = (db, id) => updateOpenBatch(db, id, sql`expires_at = now()`);

export const insertBatchItems = (db, id, itemsJson) =>
  db.many(sql`
    INSERT INTO items (batch_id, source, driver_id, kind, amount, date, memo)
    SELECT ${id}, 'import', driver_id, kind, amount, date, memo
    FROM json_to_recordset(${itemsJson}) AS (driver_id uuid, kind text, amount numeric, date date, memo text)`);

/** How much of an import's items is stored, or null if its saving has not begun. */
export async function findStoredShare(db, importId) {
  const { share } = await db.one(sql`
    SELECT max(stored_share) AS share FROM import_batches WHERE company_id = current_company() AND import_id = ${importId}`);
  return share;
}

/** Hides a saved import's items, and gives the ids of their drivers. */
export async function withdrawBatch(db, importId) {
  const { id } = await db.one(sql`
    UPDATE import_batches SET expires_at = now()
    WHERE company_id = current_company() AND import_id = ${importId} AND expires_at IS NULL RETURNING id`);
  const rows = await db.many(sql`
    SELECT DISTINCT driver_id FROM items WHERE company_id = current_company() AND batch_id = ${id}`);
  return rows.map(({ driver_id }) => driver_id);
}

/** Deletes some items of an expired batch, and the batch with the last of them. False once there is no such batch. */
export async function deleteExpiredSlice(db, size) {
  const batch = await db.one(sql`
    SELECT id FROM import_batches WHERE company_id = current_company() AND expires_at <= now()
    LIMIT 1 FOR UPDATE SKIP LOCKED`);
  if (!batch) return false;
  const deleted = await db.many(sql`
    DELETE FROM items WHERE company_id = current_company() AND id = ANY (ARRAY(
      SELECT id FROM items WHERE company_id = current_company() AND batch_id = ${batch.id} LIMIT ${size}))
    RETURNING 1`);
  if (deleted.length < size)
    await db.many(sql`DELETE FROM import_batches WHERE company_id = current_company() AND id = ${batch.id}`);
  return true;
}
