import { isOffice, oversees } from '#rules/roles';
import { tripSeenBy } from '#rules/visibility';
import { listTripEvents } from '../models/tripEventModel.js';
import { listTripVersions } from '../models/tripListModel.js';
import { findTrip } from '../models/tripModel.js';
import { tripPageReply } from '../services/trips/tripPageReply.js';
import { found } from '../utils/guards.js';

export async function showTrips({ db, member, query }) {
  if (query.driver_id && !oversees(member, query.driver_id)) return { items: [], next: null };
  const page = await listTripVersions(db, isOffice(member) ? query : { ...query, driver_id: member.id });
  return tripPageReply(db, member, page);
}

export async function showTrip({ db, member, params }) {
  return found(tripSeenBy(member, found(await findTrip(db, params.id))));
}

export async function showTripHistory(request) {
  const trip = await showTrip(request);
  return { items: await listTripEvents(request.db, trip.id), next: null };
}
