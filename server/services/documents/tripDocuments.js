import { touchTripDocuments } from '../../models/documentModel.js';

/** A trip's documents follow it to a new driver, and show its new reference. */
export async function announceTripDocuments(db, before, after) {
  if (before.driver_id === after.driver_id && before.reference === after.reference) return;
  for (const { id } of await touchTripDocuments(db, after.id))
    db.publish('document', id, { formerly: [before.driver_id] });
}
