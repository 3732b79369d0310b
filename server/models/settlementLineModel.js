import sql, { empty } from 'sql-template-tag';
import { findTrips } from './tripModel.js';

const NOT_OFFERED_SHOWN = 50;
const LONGEST_TRIP_DAYS = 60;

/**
 * Whole delivered trips that are in no settlement: those delivered by `until`, or those with the given `ids`.
 * With `lock`, their pay cannot change between this read and the end of the transaction.
 */
export async function findWaitingTrips(db, driverIds, { until, ids, lock }) {
  const waiting = await db.many(sql`
    SELECT id FROM trips
    WHERE company_id = current_company() AND driver_id = ANY (${driverIds})
      AND status = 'delivered' AND settlement_id IS NULL
      AND ${ids ? sql`id = ANY (${ids})` : sql`delivered_on <= ${until}`}
    ${lock ? sql`FOR NO KEY UPDATE` : empty}`);
  return findTrips(
    db,
    waiting.map(({ id }) => id),
  );
}

/** A driver's trips that a clerk might expect in a period's settlement, but that it cannot start with. */
export function findTripsNotOffered(db, { driver_id, period_start, period_end, settlement_id = null }) {
  const earliest = (condition) => sql`(
    SELECT id, reference, status, delivered_on, pickup_at,
      (SELECT number FROM settlements WHERE company_id = trips.company_id AND id = trips.settlement_id) AS settlement_number
    FROM trips WHERE company_id = current_company() AND driver_id = ${driver_id} AND ${condition}
    ORDER BY pickup_at LIMIT ${NOT_OFFERED_SHOWN})`;
  return db.many(sql`
    ${earliest(sql`status IN ('planned', 'in_progress')`)}
    UNION ALL ${earliest(sql`status = 'delivered' AND settlement_id IS NULL AND delivered_on > ${period_end}`)}
    UNION ALL ${earliest(sql`
      settlement_id IS NOT NULL AND settlement_id IS DISTINCT FROM ${settlement_id}
      AND delivered_on BETWEEN ${period_start} AND ${period_end}
      AND pickup_at > (${period_start}::date - ${LONGEST_TRIP_DAYS}::int)::timestamptz`)}
    ORDER BY pickup_at, id`);
}

/** Of these trips, the ids of those with a proof of delivery. */
export async function findPodTripIds(db, trips) {
  if (trips.length === 0) return new Set();
  const pods = await db.many(sql`
    SELECT trip_id FROM documents
    WHERE company_id = current_company() AND trip_id = ANY (${trips.map(({ id }) => id)}) AND doc_type = 'pod'`);
  return new Set(pods.map(({ trip_id }) => trip_id));
}

/** Moves trips or items into settlements, or out of them with a null: `moves` are `{ id, settlement_id }`. */
const moveRows = (table, alsoSet) => (db, moves) =>
  moves.length > 0 &&
  db.many(sql`
    UPDATE ${table} AS stored SET settlement_id = move.settlement_id, version = stored.version + 1 ${alsoSet}
    FROM jsonb_to_recordset(${JSON.stringify(moves)}) AS move (id uuid, settlement_id uuid)
    WHERE stored.company_id = current_company() AND stored.id = move.id`);

export const moveTrips = moveRows(sql`trips`, sql`, updated_at = now()`);
export const moveItems = moveRows(sql`items`, empty);
