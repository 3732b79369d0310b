import { formatDay } from './days.js';
import { itemDetail, itemLabel } from './items.js';
import { formatPeriod } from './payWeek.js';

/** Every line that a dispute can point at, as `{ id, label, detail, amount }`. */
export function settlementLines({ trips, items }) {
  const references = new Map(trips.map(({ id, reference }) => [id, reference]));
  return [
    ...trips.map(({ id, reference, arithmetic, earnings }) => ({
      id,
      label: `Trip ${reference}`,
      detail: arithmetic,
      amount: earnings,
    })),
    ...items.map((item) => ({
      id: item.id,
      label: `${itemLabel(item)}, ${references.get(item.trip_id) ?? formatDay(item.date, 'MMM d')}`,
      detail: itemDetail(item),
      amount: item.amount,
    })),
  ];
}

const differs = ({ before, after }) => ['label', 'detail', 'amount'].some((part) => before?.[part] !== after?.[part]);

function comparableLines(settlement) {
  const period = { id: 'period', label: 'Period', detail: formatPeriod(settlement), amount: null };
  return new Map([period, ...settlementLines(settlement)].map(({ id, ...line }) => [id, line]));
}

/** What differs between two states, as `{ id, before, after }`. A side is `{ label, detail, amount }`, or null. */
export function revisionChanges(before, after) {
  const [was, is] = [comparableLines(before), comparableLines(after)];
  return [...new Set([...was.keys(), ...is.keys()])]
    .map((id) => ({ id, before: was.get(id) ?? null, after: is.get(id) ?? null }))
    .filter(differs);
}

/**
 * What the revisions since the driver's last dispute (or since the issue) come to, or null if there were none.
 * A trip that was taken out and put back corrected shows as one changed line.
 */
export function latestChanges({ history, net }) {
  const start = history.findLastIndex(({ action }) => action === 'issue' || action === 'dispute');
  const revisions = start < 0 ? [] : history.slice(start).filter(({ changes }) => changes);
  if (revisions.length === 0) return null;
  const merged = new Map();
  for (const change of revisions.flatMap(({ changes }) => changes)) {
    merged.set(change.id, { ...change, before: (merged.get(change.id) ?? change).before });
  }
  const { revision: since_revision, net: net_before } = history[start];
  return { since_revision, net_before, net_after: net, changes: [...merged.values()].filter(differs) };
}
