import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { andAll } from './rowModel.js';

/** Makes a company's imports take turns, so that each sees the charges of the one before. */
export const lockImports = (db) =>
  db.one(sql`SELECT pg_advisory_xact_lock(hashtextextended('imports ' || current_company(), 0))`);

export async function listImports(db, { after, limit }) {
  const cursor = readCursor(after, 2);
  const rows = await db.many(sql`
    SELECT *, NOT EXISTS (
      SELECT FROM items WHERE company_id = imports.company_id AND import_id = imports.id AND settlement_id IS NOT NULL
    ) AS can_undo
    FROM imports
    WHERE company_id = current_company() ${andAll([cursor && sql`(created_at, id) < (${cursor[0]}, ${cursor[1]})`])}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return pageOf(rows, limit, ({ created_at, id }) => [created_at, id]);
}

export async function findImportedCharges(db, days) {
  const rows = await db.many(sql`
    SELECT date, charges FROM import_days WHERE company_id = current_company() AND date = ANY (${days})`);
  return rows.flatMap(({ date, charges }) => charges.map((charge) => ({ date, ...charge })));
}

export const insertImportedItems = (db, importId, items) =>
  db.many(sql`
    INSERT INTO items (import_id, source, driver_id, kind, amount, date, memo)
    SELECT ${importId}, 'import', driver_id, kind, amount, date, memo
    FROM json_to_recordset(${JSON.stringify(items)}) AS (driver_id uuid, kind text, amount numeric, date date, memo text)`);

export async function findImportDrivers(db, importId) {
  const rows = await db.many(sql`
    SELECT DISTINCT driver_id FROM items WHERE company_id = current_company() AND import_id = ${importId}`);
  return rows.map(({ driver_id }) => driver_id);
}

/** Whether any of the items was in a settlement, in which case the caller must roll back. */
export async function deleteImportedItems(db, importId) {
  const { settled } = await db.one(sql`
    WITH gone AS (DELETE FROM items WHERE company_id = current_company() AND import_id = ${importId} RETURNING settlement_id)
    SELECT count(settlement_id) > 0 AS settled FROM gone`);
  return settled;
}

export const deleteImport = (db, id) =>
  db.many(sql`DELETE FROM imports WHERE company_id = current_company() AND id = ${id}`);

export const findDrivers = (db) =>
  db.many(
    sql`SELECT id, full_name, active FROM members WHERE company_id = current_company() AND 'driver' = ANY (roles)`,
  );

/** The trips with a truck and a driver that were picked up between two instants, with their first and last stops' times. */
export const findTruckTrips = (db, from, to) =>
  db.many(sql`
    SELECT driver_id, status, delivered_on, unit, plate, plate_state,
      least(first.arrived_at, first.appt_from) AS starts_at, first.time_zone AS start_zone,
      last.appt_to AS due_at, last.time_zone AS due_zone
    FROM trips
    JOIN trucks ON trucks.company_id = trips.company_id AND trucks.id = truck_id,
    LATERAL (SELECT * FROM stops WHERE company_id = trips.company_id AND trip_id = trips.id ORDER BY seq LIMIT 1) AS first,
    LATERAL (SELECT * FROM stops WHERE company_id = trips.company_id AND trip_id = trips.id ORDER BY seq DESC LIMIT 1) AS last
    WHERE trips.company_id = current_company() AND pickup_at BETWEEN ${from} AND ${to}
      AND status <> 'cancelled' AND driver_id IS NOT NULL`);
