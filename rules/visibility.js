import { omit, pick } from './objects.js';
import { isOffice, oversees } from './roles.js';

// Each returns a record as a member may see it, or null if they may not.

export function tripSeenBy(member, trip) {
  if (!oversees(member, trip.driver_id)) return null;
  return isOffice(member) || trip.rate_type === 'percent' ? trip : omit(trip, ['line_haul']);
}

export function memberSeenBy(viewer, member) {
  return oversees(viewer, member.id)
    ? member
    : pick(member, ['id', 'company_id', 'full_name', 'roles', 'active', 'version']);
}

export function companySeenBy(member, company) {
  return isOffice(member) ? company : omit(company, ['mpg', 'fuel_price', 'other_cost_per_mile']);
}
