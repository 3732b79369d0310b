import sql from 'sql-template-tag';
import { omit } from '#rules/objects';
import { pickupDay } from '#rules/stops';
import { searchText } from '#rules/tripSearch';
import { idAmong } from './idAmong.js';
import { insertRow, insertRows, updateRow } from './rowModel.js';
import { insertTripTerms, replaceTripTerms } from './tripTermModel.js';

/** The select list of a whole trip, with its stops and loads, from `trips`. */
const WHOLE_TRIP = sql`
  trips.company_id, trips.id, reference, trips.driver_id, truck_id, trailer_id, trips.status, rate_type, trips.rate,
  line_haul, empty_rate, surcharge_rate, stop_rate, detention_rate, detention_free_minutes, entered_terms, hours_left,
  loaded_miles, empty_miles, earnings, extras, total_pay, trips.pickup_at, delivered_on, trips.settlement_id,
  trips.version, trips.updated_at,
  (SELECT json_agg(stop ORDER BY seq) FROM (
    SELECT id, trip_id, seq, type, address, lat, lng, time_zone, iso(appt_from) AS appt_from, iso(appt_to) AS appt_to,
      iso(arrived_at) AS arrived_at, iso(departed_at) AS departed_at, arrival_corrected, departure_corrected, notes
    FROM stops WHERE company_id = trips.company_id AND trip_id = trips.id) AS stop) AS stops,
  (SELECT coalesce(json_agg(load ORDER BY seq), '[]') FROM (
    SELECT id, trip_id, seq, commodity, weight_lb, pieces, broker_ref
    FROM loads WHERE company_id = trips.company_id AND trip_id = trips.id) AS load) AS loads`;

export const findTrips = (db, ids) =>
  db.many(sql`SELECT ${WHOLE_TRIP} FROM trips WHERE company_id = current_company() AND ${idAmong(ids)}`);

export const findTrip = async (db, id) => (await findTrips(db, [id]))[0] ?? null;

/** Reads after it has the lock, so that the stops are as fresh as the trip's own row. */
export async function lockTrip(db, id) {
  const locked = await db.one(
    sql`SELECT id FROM trips WHERE company_id = current_company() AND id = ${id} FOR NO KEY UPDATE`,
  );
  return locked && findTrip(db, locked.id);
}

export const lockTripOfStop = (db, stopId) =>
  lockTrip(db, sql`(SELECT trip_id FROM stops WHERE company_id = current_company() AND id = ${stopId})`);

const ownColumns = (trip) => ({
  ...omit(trip, ['stops', 'loads', 'version']),
  pickup_on: pickupDay(trip),
  search_text: searchText(trip),
  updated_at: 'now',
});

const insertParts = (db, table, trip) =>
  insertRows(
    db,
    table,
    trip[table].map((part, index) => ({ ...part, trip_id: trip.id, seq: index + 1 })),
  );

/** False if a trip with this id exists already. */
export async function insertTrip(db, trip) {
  if (!(await insertRow(db, 'trips', ownColumns(trip)))) return false;
  await insertParts(db, 'stops', trip);
  await insertParts(db, 'loads', trip);
  await insertTripTerms(db, trip);
  return true;
}

export async function updateTrip(db, before, after) {
  await updateRow(db, 'trips', after.id, ownColumns(after));
  await replaceTripTerms(db, before, after);
  if (after.stops !== before.stops) {
    await db.many(sql`DELETE FROM stops WHERE company_id = current_company() AND trip_id = ${after.id}`);
    await insertParts(db, 'stops', after);
  }
  if (after.loads !== before.loads) {
    await db.many(sql`DELETE FROM loads WHERE company_id = current_company() AND trip_id = ${after.id}`);
    await insertParts(db, 'loads', after);
  }
}
