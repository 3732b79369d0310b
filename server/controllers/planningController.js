import { loadGazetteer } from '#rules/places/loadGazetteer';
import { planTrip } from '#rules/plan';
import { oversees } from '#rules/roles';
import { findCompany } from '../models/companyModel.js';
import { findTrip } from '../models/tripModel.js';
import { ensure } from '../utils/guards.js';

export async function searchPlaces({ query }) {
  return { items: (await loadGazetteer()).search(query.q, query.limit), next: null };
}

export async function showPlan({ db, member, params, now }) {
  const trip = await findTrip(db, params.id);
  ensure(trip && oversees(member, trip.driver_id), 'not_found');
  return planTrip(trip, await findCompany(db), now);
}
