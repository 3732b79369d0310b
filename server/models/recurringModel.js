import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { andAll } from './rowModel.js';

export const findRecurringOf = (db, driverIds) =>
  db.many(sql`SELECT * FROM recurring_items WHERE company_id = current_company() AND driver_id = ANY (${driverIds})`);

export async function listRecurring(db, { driver_id, after, limit }) {
  const cursor = readCursor(after, 2);
  const filters = andAll([
    driver_id && sql`driver_id = ${driver_id}`,
    cursor && sql`(starts_on, id) > (${cursor[0]}, ${cursor[1]})`,
  ]);
  const rules = await db.many(sql`
    SELECT * FROM recurring_items WHERE company_id = current_company() ${filters}
    ORDER BY starts_on, id LIMIT ${limit + 1}`);
  return pageOf(rules, limit, (rule) => [rule.starts_on, rule.id]);
}

export const saveYields = (db, rules) =>
  db.many(sql`
    UPDATE recurring_items AS stored
    SET yielded_count = given.yielded_count, yielded_total = given.yielded_total, version = stored.version + 1
    FROM jsonb_populate_recordset(NULL::recurring_items, ${JSON.stringify(rules)}) AS given
    WHERE stored.company_id = current_company() AND stored.id = given.id`);

export const endRecurringOf = (db, driverId, day) =>
  db.many(sql`
    UPDATE recurring_items SET ends_on = ${day}, version = version + 1
    WHERE company_id = current_company() AND driver_id = ${driverId} AND (ends_on IS NULL OR ends_on > ${day})`);

/** A draft for a later period may have made a rule yield ahead of its time. */
export const deleteInstallmentsAfter = (db, rule, day) =>
  db.many(sql`
    DELETE FROM items
    WHERE company_id = current_company() AND driver_id = ${rule.driver_id} AND settlement_id IS NULL
      AND recurring_id = ${rule.id} AND date > least(${day}::date, ${rule.ends_on}::date)`);

export const deleteRecurring = (db, id) =>
  db.many(sql`DELETE FROM recurring_items WHERE company_id = current_company() AND id = ${id}`);
