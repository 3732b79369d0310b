import { tripSeenBy } from '#rules/visibility';
import { insertTripEvent } from '../../models/tripEventModel.js';
import { findTrip, updateTrip } from '../../models/tripModel.js';
import { followTrip } from '../chat/tripChannels.js';
import { announceTripDocuments } from '../documents/tripDocuments.js';

/** Adds a stored change to the trip's history and announces it. Returns the trip as its author sees it. */
export async function recordTripEvent(db, member, tripId, event, formerDriverId) {
  const trip = await findTrip(db, tripId);
  await insertTripEvent(db, { ...event, trip_id: trip.id, trip_version: trip.version, member_id: member.id });
  db.publish('trip', trip.id, { formerly: [formerDriverId] });
  return tripSeenBy(member, trip);
}

export async function saveTripChange(db, member, { before, after, event }) {
  if (after === before) return tripSeenBy(member, before);
  await updateTrip(db, before, after);
  await followTrip(db, before, after);
  await announceTripDocuments(db, before, after);
  return recordTripEvent(db, member, after.id, event, before.driver_id);
}
