import { applyChoices, importTotals } from '#rules/imports/importChoices';
import { dayInZone, later } from '#rules/zones';
import { driverMatcher } from './driverMatcher.js';
import { findDuplicates } from './duplicateFinder.js';

const isCharge = (entry) => !entry.state;
const daysOf = (charges) => [...new Set(charges.map(({ date }) => date))].sort();

/** The days with charges, and those of them on which a card or a name does not settle whose a charge is. */
export function daysToLookUp(entries, known) {
  const charges = entries.filter(isCharge);
  const withoutTrips = driverMatcher({ ...known, spells: [] });
  const doubtful = charges.filter((charge) => charge.holder.startsWith('unit:') || !withoutTrips(charge).driver_id);
  return { days: daysOf(charges), doubtfulDays: daysOf(doubtful) };
}

/** Who had which truck on which days. A trip under way keeps its truck until it is delivered. */
const spellOf = (trip, now) => ({
  ...trip,
  from: dayInZone(trip.starts_at, trip.start_zone),
  to: trip.delivered_on ?? dayInZone(trip.status === 'planned' ? trip.due_at : later(trip.due_at, now), trip.due_zone),
});

const asDuplicate = (twin) => ({
  state: 'duplicate',
  reason: twin.left_out ? 'Left out of an earlier import.' : 'Imported before.',
});

/** The fate of each of a file's entries, in their order, and the totals. */
export function previewImport(entries, { known, earlier, trips, choices, now }) {
  const twins = findDuplicates(entries.filter(isCharge), earlier);
  const matchDriver = driverMatcher({ ...known, spells: trips.map((trip) => spellOf(trip, now)) });
  const holders = {};
  const matched = entries.map((entry) => {
    if (!isCharge(entry)) return { kind: null, amount: null, driver_id: null, ...entry };
    const { line, date, kind, amount, memo, holder, label } = entry;
    holders[holder] ??= label;
    const row = Object.assign({ line, date, kind, amount, memo, holder }, matchDriver(entry));
    return twins.has(entry) ? Object.assign(row, asDuplicate(twins.get(entry))) : row;
  });
  const charged_kinds = { ...known.storedKinds, ...choices.charged_kinds };
  const rows = applyChoices(matched, { ...choices, charged_kinds });
  return { ...importTotals(rows), charged_kinds, holders, rows };
}
