import { oversees } from '#rules/roles';
import { lockConversation } from '../../models/conversationModel.js';
import { findRow, insertRow, updateRow } from '../../models/rowModel.js';
import { changedFields, ensure } from '../../utils/guards.js';

const takenFromTrip = (trip) => ({ trip_reference: trip.reference, first_member_id: trip.driver_id });

/** Stores a trip's channel if nobody has yet, and locks it. The trip is locked first, so that no reassignment is missed. */
export async function openTripChannel(db, member, tripId) {
  const trip = await findRow(db, 'trips', tripId, { lock: true });
  ensure(trip && oversees(member, trip.driver_id), 'not_found');
  const channel = { id: trip.id, kind: 'trip', trip_id: trip.id, ...takenFromTrip(trip) };
  if (await insertRow(db, 'conversations', channel)) db.publish('conversation', trip.id);
  return lockConversation(db, trip.id);
}

/** Hands a changed trip's channel, history included, to its new driver, and takes it from the former one. */
export async function followTrip(db, before, after) {
  if (changedFields(takenFromTrip(before), takenFromTrip(after)).length === 0) return;
  const channel = await updateRow(db, 'conversations', after.id, takenFromTrip(after));
  if (channel) db.publish('conversation', channel.id, { formerly: [before.driver_id] });
}
