import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { andAll } from './rowModel.js';
import { WHOLE_TRIP } from './tripModel.js';

const RECENT_TRIPS = 100;

/** What a phone keeps: every open trip, and the latest finished ones. */
function inWorkingSet(driverId) {
  const ofDriver = andAll([driverId && sql`driver_id = ${driverId}`]);
  return sql`id IN (
    (SELECT id FROM trips WHERE company_id = current_company() AND status IN ('planned', 'in_progress') ${ofDriver})
    UNION ALL
    (SELECT id FROM trips WHERE company_id = current_company() AND status IN ('delivered', 'cancelled') ${ofDriver}
     ORDER BY pickup_at DESC, id DESC LIMIT ${RECENT_TRIPS}))`;
}

/** Latest pickup first. */
export async function listTrips(db, { status, driver_id, unsettled, working_set, after, limit }) {
  const cursor = readCursor(after, 2);
  const filters = andAll([
    status && sql`status = ${status}`,
    driver_id && sql`driver_id = ${driver_id}`,
    unsettled && sql`status = 'delivered' AND settlement_id IS NULL`,
    working_set && inWorkingSet(driver_id),
    cursor && sql`(pickup_at, id) < (${cursor[0]}, ${cursor[1]})`,
  ]);
  const trips = await db.many(sql`
    SELECT ${WHOLE_TRIP} FROM trips WHERE company_id = current_company() ${filters}
    ORDER BY pickup_at DESC, id DESC LIMIT ${limit + 1}`);
  return pageOf(trips, limit, (trip) => [trip.pickup_at, trip.id]);
}
