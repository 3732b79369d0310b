import { insertRows } from './rowModel.js';

/**
 * Adds items that wait for a settlement, in one statement, and tells open screens. Every item has the same keys:
 * `driver_id, kind, amount, date`, and any of `id, memo, trip_id, quantity, rate, receipt_key, source, import_id`.
 */
export async function insertWaitingItems(db, items) {
  const inserted = await insertRows(db, 'items', items);
  for (const driverId of new Set(items.map(({ driver_id }) => driver_id))) db.publish('ledger', driverId);
  return inserted;
}
