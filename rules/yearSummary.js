import { isCarried, isDeduction } from './items.js';
import { sumMoney } from './money.js';
import { omit } from './objects.js';
import { chartSegments, settlementBreakdown } from './settlementBreakdown.js';
import { settlementTotals, sumItems } from './settlementTotals.js';

/** The totals of the settlements that count in a year. Carried balances are left out, so that nothing counts twice. */
export function yearSummary(settlements) {
  const lines = {
    trips: settlements.flatMap(({ trips }) => trips),
    items: settlements.flatMap(({ items }) => items).filter((item) => !isCarried(item)),
  };
  const { gross, deductions, net } = settlementTotals(lines);
  const { earned, miles } = settlementBreakdown(lines);
  return {
    gross,
    earned,
    reimbursements: sumItems(lines.items.filter((item) => item.kind === 'reimbursement' && !isDeduction(item))),
    deductions,
    net,
    paid: sumMoney(settlements.map(({ amount_due }) => amount_due)),
    trip_count: lines.trips.length,
    miles,
    by_kind: chartSegments(lines),
    settlements: settlements.map((settlement) => omit(settlement, ['trips', 'items'])),
  };
}
