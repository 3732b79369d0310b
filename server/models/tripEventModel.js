import sql from 'sql-template-tag';
import { insertRows } from './rowModel.js';

export const insertTripEvent = (db, event) => insertRows(db, 'trip_events', [event]);

export async function hasTripEvent(db, tripId, id, memberId) {
  const event = await db.one(sql`
    SELECT FROM trip_events
    WHERE company_id = current_company() AND trip_id = ${tripId} AND id = ${id} AND member_id = ${memberId}`);
  return event !== null;
}

export const listTripEvents = (db, tripId) =>
  db.many(sql`
    SELECT id, member_id, action, details, recorded_at FROM trip_events
    WHERE company_id = current_company() AND trip_id = ${tripId} ORDER BY trip_version`);
