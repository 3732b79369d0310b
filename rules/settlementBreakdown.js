import { isDeduction, isEscrowRefund, isTripExtra, ITEM_KINDS, itemLabel } from './items.js';
import { absoluteMoney, divideMoney, isPositive, sumMoney } from './money.js';
import { groupBy } from './objects.js';
import { sumEarnings, sumItems } from './settlementTotals.js';

export const TRIP_PAY_LABEL = 'Trip pay';

const SECTION_LABELS = { pay: 'Other pay', repaid: 'Reimbursements and refunds', deductions: 'Deductions' };

function sectionOf(item) {
  if (isDeduction(item)) return 'deductions';
  return item.kind === 'reimbursement' || isEscrowRefund(item) ? 'repaid' : 'pay';
}

function groupByKind(items) {
  const byKind = groupBy(items, ({ kind }) => kind);
  return ITEM_KINDS.filter((kind) => byKind.has(kind)).map((kind) => {
    const ofKind = byKind.get(kind);
    return { kind, label: itemLabel(ofKind[0]), items: ofKind, subtotal: sumItems(ofKind) };
  });
}

const sumMiles = (trips, field) => trips.reduce((miles, trip) => miles + trip[field], 0);

/**
 * A settlement as it is read: each trip with its extras, then the other items in sections, grouped by kind.
 * `trips_total` and the sections' signed subtotals add up to the net. `earned` is gross less what was only `repaid`.
 */
export function settlementBreakdown({ trips, items }) {
  const extrasByTrip = groupBy(items.filter(isTripExtra), ({ trip_id }) => trip_id);
  const tripLines = trips.map((trip) => {
    const extras = extrasByTrip.get(trip.id) ?? [];
    return { ...trip, extras, subtotal: sumMoney([trip.earnings, sumItems(extras)]) };
  });
  const otherItems = items.filter((item) => !isTripExtra(item));
  const bySection = groupBy(otherItems, sectionOf);
  const totalOf = (key) => sumItems(bySection.get(key) ?? []);

  const trips_total = sumMoney(tripLines.map(({ subtotal }) => subtotal));
  const earned = sumMoney([trips_total, totalOf('pay')]);
  const [loaded_miles, empty_miles] = [sumMiles(trips, 'loaded_miles'), sumMiles(trips, 'empty_miles')];
  const miles = loaded_miles + empty_miles;
  return {
    trips: tripLines,
    trips_total,
    sections: Object.entries(SECTION_LABELS)
      .filter(([key]) => bySection.has(key))
      .map(([key, label]) => ({ key, label, groups: groupByKind(bySection.get(key)), subtotal: totalOf(key) })),
    earned,
    repaid: totalOf('repaid'),
    loaded_miles,
    empty_miles,
    miles,
    pay_per_mile: miles === 0 ? null : divideMoney(earned, miles),
  };
}

/** The two bars of the chart, each as `{ kind, label, amount }` segments with positive amounts. */
export function chartSegments({ trips, items }) {
  const segmentsOf = (lines) =>
    groupByKind(lines).map(({ kind, label, subtotal }) => ({ kind, label, amount: absoluteMoney(subtotal) }));
  const tripPay = { kind: 'trips', label: TRIP_PAY_LABEL, amount: sumEarnings(trips) };
  const paid = segmentsOf(items.filter((item) => !isDeduction(item)));
  return {
    gross: [tripPay, ...paid].filter(({ amount }) => isPositive(amount)),
    deductions: segmentsOf(items.filter(isDeduction)),
  };
}
