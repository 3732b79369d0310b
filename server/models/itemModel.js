import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { andAll, insertRows } from './rowModel.js';

/** The items that exist apart from any settlement. */
export const CAN_WAIT = sql`source NOT IN ('trip_extra', 'typed')`;

/**
 * Leaves out the items of an import that is not saved, and waiting installments that lie past their rule's end. A draft
 * for a later period may have yielded those, and they count again if the end is lifted.
 */
export const IS_IN_FORCE = sql`(settlement_id IS NOT NULL OR (
  (batch_id IS NULL OR batch_id NOT IN (
    SELECT id FROM import_batches WHERE company_id = current_company() AND expires_at IS NOT NULL))
  AND (recurring_id IS NULL OR NOT EXISTS (
    SELECT FROM recurring_items WHERE company_id = items.company_id AND id = items.recurring_id AND ends_on < items.date))))`;

/**
 * Adds items that wait for a settlement, in one statement, and tells open screens. Every item has the same keys:
 * `driver_id, kind, amount, date`, and any of `id, memo, trip_id, quantity, rate, receipt_key, source, recurring_id`.
 */
export async function insertWaitingItems(db, items) {
  const inserted = await insertRows(db, 'items', items);
  for (const driverId of new Set(items.map(({ driver_id }) => driver_id))) db.publish('ledger', driverId);
  return inserted;
}

export const findWaitingItems = (db, driverIds) =>
  db.many(sql`
    SELECT * FROM items
    WHERE company_id = current_company() AND driver_id = ANY (${driverIds}) AND settlement_id IS NULL
      AND status = 'accepted' AND ${IS_IN_FORCE}
    ORDER BY date, id`);

/** Latest first. `unsettled` alone means waiting for a settlement, which a claim is not until it is accepted. */
export async function listItems(db, { driver_id, trip_id, unsettled, status = unsettled && 'accepted', after, limit }) {
  const cursor = readCursor(after, 2);
  const filters = andAll([
    driver_id && sql`driver_id = ${driver_id}`,
    trip_id && sql`trip_id = ${trip_id}`,
    status && sql`status = ${status}`,
    // Spelled out, since a partial index cannot be matched against a parameter.
    status && status !== 'accepted' && sql`status <> 'accepted'`,
    unsettled && sql`settlement_id IS NULL`,
    cursor && sql`(date, id) < (${cursor[0]}, ${cursor[1]})`,
  ]);
  const items = await db.many(sql`
    SELECT * FROM items WHERE company_id = current_company() AND ${CAN_WAIT} AND ${IS_IN_FORCE} ${filters}
    ORDER BY date DESC, id DESC LIMIT ${limit + 1}`);
  return pageOf(items, limit, (item) => [item.date, item.id]);
}

export const deleteItems = (db, ids) =>
  db.many(sql`DELETE FROM items WHERE company_id = current_company() AND id = ANY (${ids})`);
