import { isOffice, oversees } from '#rules/roles';

/** Runs a list query within what a member may see: a driver gets no records but their own. */
export function listWithinScope(member, query, list) {
  if (query.driver_id && !oversees(member, query.driver_id)) return { items: [], next: null };
  return list(isOffice(member) ? query : { ...query, driver_id: member.id });
}
