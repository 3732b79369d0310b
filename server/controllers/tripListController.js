import { tripSeenBy } from '#rules/visibility';
import { listTripEvents } from '../models/tripEventModel.js';
import { listTripVersions } from '../models/tripListModel.js';
import { findTrip } from '../models/tripModel.js';
import { tripPageReply } from '../services/trips/tripPageReply.js';
import { found } from '../utils/guards.js';
import { listWithinScope } from '../utils/listWithinScope.js';

export async function showTrips({ db, member, query }) {
  return tripPageReply(db, member, await listWithinScope(member, query, (scoped) => listTripVersions(db, scoped)));
}

export async function showTrip({ db, member, params }) {
  return found(tripSeenBy(member, found(await findTrip(db, params.id))));
}

export async function showTripHistory(request) {
  const trip = await showTrip(request);
  return { items: await listTripEvents(request.db, trip.id), next: null };
}
