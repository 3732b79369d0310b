import { isEscrowRefund } from './items.js';
import { formatMoney, compareMoney } from './money.js';
import { indexById } from './objects.js';
import { netFlags } from './settlementFlags.js';
import { settlementTotals, sumItems } from './settlementTotals.js';

const idsOf = (lines) => lines.map(({ id }) => id);
const tickedOf = (lines) => lines.filter(({ isTicked }) => isTicked);

function escrowFault(items, refundable) {
  const refunds = sumItems(items.filter((item) => item.source === 'typed' && isEscrowRefund(item)));
  return compareMoney(refunds, refundable) > 0 ? `Only ${formatMoney(refundable)} of escrow can be refunded.` : null;
}

/**
 * What the editor shows and sends, from the server's candidates and the clerk's choices: `ticks` by id, and `typed`
 * lines, which are new or replace a held one. Where there is no choice, a new settlement takes everything and a stored
 * one keeps what it holds.
 */
export function settlementSheet(candidates, { ticks, typed, isNew }) {
  const typedById = indexById(typed.map((line) => ({ ...line, source: 'typed' })));
  const withTick = (line) => {
    const isTicked = line.required || (ticks[line.id] ?? Boolean(isNew || line.held || typedById[line.id]));
    return { ...line, isTicked };
  };
  const trips = candidates.trips.map(withTick);
  const items = Object.values({ ...indexById(candidates.items), ...typedById }).map(withTick);
  const [takenTrips, takenItems] = [tickedOf(trips), tickedOf(items)];
  const totals = settlementTotals({
    trips: takenTrips,
    items: [...takenTrips.flatMap(({ extras }) => extras), ...takenItems],
  });
  return {
    trips,
    items,
    totals,
    flags: [...netFlags(totals), ...takenTrips.flatMap(({ flags }) => flags)],
    fault: escrowFault(takenItems, candidates.escrow_refundable),
    lines: {
      trip_ids: idsOf(takenTrips),
      item_ids: idsOf(takenItems.filter(({ id }) => !typedById[id])),
      items: typed.filter(({ id }) => ticks[id] !== false),
    },
  };
}
