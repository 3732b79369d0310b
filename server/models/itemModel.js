import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { andAll, insertRows } from './rowModel.js';

/** The items that exist apart from any settlement. */
export const CAN_WAIT = sql`source NOT IN ('trip_extra', 'typed')`;

/**
 * Adds items that wait for a settlement, in one statement, and tells open screens. Every item has the same keys:
 * `driver_id, kind, amount, date`, and any of `id, memo, trip_id, quantity, rate, receipt_key, source, import_id`.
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
      AND status = 'accepted'
    ORDER BY date, id`);

/** Latest first. `unsettled` alone means waiting for a settlement, which a claim is not until it is accepted. */
export async function listItems(db, { driver_id, trip_id, unsettled, status = unsettled && 'accepted', after, limit }) {
  const cursor = readCursor(after, 2);
  const filters = andAll([
    driver_id && sql`driver_id = ${driver_id}`,
    trip_id && sql`trip_id = ${trip_id}`,
    status && sql`status = ${status}`,
    (unsettled || (status && status !== 'accepted')) && sql`settlement_id IS NULL`,
    cursor && sql`(date, id) < (${cursor[0]}, ${cursor[1]})`,
  ]);
  const items = await db.many(sql`
    SELECT * FROM items WHERE company_id = current_company() AND ${CAN_WAIT} ${filters}
    ORDER BY date DESC, id DESC LIMIT ${limit + 1}`);
  return pageOf(items, limit, (item) => [item.date, item.id]);
}

export const deleteItems = (db, ids) =>
  db.many(sql`DELETE FROM items WHERE company_id = current_company() AND id = ANY (${ids})`);
