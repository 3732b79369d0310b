import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { andAll } from './rowModel.js';

const CAN_UNDO = sql`NOT EXISTS (
  SELECT FROM import_batches AS batch
  JOIN items ON items.company_id = batch.company_id AND batch_id = batch.id AND settlement_id IS NOT NULL
  WHERE batch.company_id = imports.company_id AND import_id = imports.id)`;

export const findImport = (db, id) =>
  db.one(sql`SELECT *, ${CAN_UNDO} AS can_undo FROM imports WHERE company_id = current_company() AND id = ${id}`);

/** Changes whenever an import is saved or undone. */
export async function findImportsStamp(db) {
  const { stamp } = await db.one(sql`
    SELECT md5(string_agg(id::text, '' ORDER BY id)) AS stamp FROM import_batches
    WHERE company_id = current_company() AND expires_at IS NULL`);
  return stamp;
}

export async function listImports(db, { after, limit }) {
  const cursor = readCursor(after, 2);
  const rows = await db.many(sql`
    SELECT *, ${CAN_UNDO} AS can_undo FROM imports
    WHERE company_id = current_company() ${andAll([cursor && sql`(created_at, id) < (${cursor[0]}, ${cursor[1]})`])}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return pageOf(rows, limit, ({ created_at, id }) => [created_at, id]);
}

/** Each day's `charges` are JSON text, as `insertImportDay` takes them. */
export const findImportedDays = (db, days) =>
  db.many(
    sql`SELECT date, charges::text FROM import_days WHERE company_id = current_company() AND date = ANY (${days})`,
  );

export const insertImportDay = (db, importId, { date, charges }) =>
  db.many(sql`INSERT INTO import_days (import_id, date, charges) VALUES (${importId}, ${date}, ${charges})`);

export const deleteImport = (db, id) =>
  db.many(sql`DELETE FROM imports WHERE company_id = current_company() AND id = ${id}`);

export const findDrivers = (db) =>
  db.many(
    sql`SELECT id, full_name, active FROM members WHERE company_id = current_company() AND 'driver' = ANY (roles)`,
  );

/** As JSON text, the trips with a truck and a driver that were picked up between two days, with their stops' times. */
export async function findTruckTrips(db, from, to) {
  const { trips } = await db.one(sql`
    SELECT coalesce(json_agg(trip), '[]')::text AS trips FROM (
      SELECT driver_id, status, delivered_on, unit, plate, plate_state,
        iso(least(first.arrived_at, first.appt_from)) AS starts_at, first.time_zone AS start_zone,
        iso(last.appt_to) AS due_at, last.time_zone AS due_zone
      FROM trips
      JOIN trucks ON trucks.company_id = trips.company_id AND trucks.id = truck_id,
      LATERAL (SELECT * FROM stops WHERE company_id = trips.company_id AND trip_id = trips.id ORDER BY seq LIMIT 1) AS first,
      LATERAL (SELECT * FROM stops WHERE company_id = trips.company_id AND trip_id = trips.id ORDER BY seq DESC LIMIT 1) AS last
      WHERE trips.company_id = current_company() AND pickup_at BETWEEN ${from} AND ${to}
        AND status <> 'cancelled' AND driver_id IS NOT NULL) AS trip`);
  return trips;
}
