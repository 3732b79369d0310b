import { findRow } from '../../models/rowModel.js';

/** Takes the document as it was before the change. Its trip's settlement is told too, since that flags a missing POD. */
export async function announceDocument(db, { id, owner_id, uploaded_by, trip_id }) {
  const trip = trip_id && (await findRow(db, 'trips', trip_id));
  db.publish('document', id, { formerly: [owner_id, uploaded_by, trip?.driver_id] });
  if (trip?.settlement_id) db.publish('settlement', trip.settlement_id);
}
