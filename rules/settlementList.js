import { sumMoney } from './money.js';
import { indexById } from './objects.js';
import { compareCodes } from './sorting.js';

/** What must be paid out. One driver's negative net takes nothing from another's pay. */
export const totalDue = (settlements) => sumMoney(settlements.map(({ amount_due }) => amount_due));

export const latestFirst = (left, right) =>
  compareCodes(right.period_end, left.period_end) || right.number - left.number;

const matches = (settlement, { driver_id, status, from, to }) =>
  (!driver_id || settlement.driver_id === driver_id) &&
  (!status || settlement.status === status) &&
  (!from || settlement.period_end >= from) &&
  (!to || settlement.period_end <= to);

/**
 * One list from a device's settlements and the pages fetched so far. While more pages are to come, it ends where they
 * end, so that no row later appears between two that are already on the screen.
 */
export function mergeSettlements({ cached, fetched, hasMore }, filters) {
  const byId = indexById(fetched);
  for (const settlement of cached) {
    if (!(byId[settlement.id]?.version > settlement.version)) byId[settlement.id] = settlement;
  }
  const isReached = (settlement) => !hasMore || latestFirst(settlement, fetched.at(-1)) <= 0;
  return Object.values(byId)
    .filter((settlement) => matches(settlement, filters) && isReached(settlement))
    .sort(latestFirst);
}
