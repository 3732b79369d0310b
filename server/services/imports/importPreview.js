import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { shiftDay } from '#rules/days';
import { applyChoices, importTotals } from '#rules/imports/importChoices';
import { indexById } from '#rules/objects';
import { invalidFields } from '#rules/Refusal';
import { isAdmin } from '#rules/roles';
import { dayInZone, later } from '#rules/zones';
import { chargedKinds, holderDrivers } from '../../models/importAnswerModel.js';
import { findDrivers, findImportedCharges, findTruckTrips } from '../../models/importModel.js';
import { ensure } from '../../utils/guards.js';
import { driverMatcher } from './driverMatcher.js';
import { findDuplicates } from './duplicateFinder.js';

const LONGEST_TRIP_DAYS = 30;

const daysOf = (charges) => [...new Set(charges.map(({ date }) => date))].sort();

/** Who had which truck on which days, around these charges. A trip under way keeps its truck until it is delivered. */
async function findSpells(transaction, charges, now) {
  const days = daysOf(charges);
  if (days.length === 0) return [];
  const trips = await transaction((db) =>
    findTruckTrips(db, shiftDay(days[0], -LONGEST_TRIP_DAYS), shiftDay(days.at(-1), LONGEST_TRIP_DAYS)),
  );
  return trips.map((trip) => ({
    ...trip,
    from: dayInZone(trip.starts_at, trip.start_zone),
    to:
      trip.delivered_on ?? dayInZone(trip.status === 'planned' ? trip.due_at : later(trip.due_at, now), trip.due_zone),
  }));
}

/** Trips are read only for the charges that a card or a name does not settle. */
async function matcherFor(transaction, charges, drivers, now) {
  const known = { drivers, remembered: await transaction(holderDrivers.recall) };
  const withoutTrips = driverMatcher({ ...known, spells: [] });
  const doubtful = charges.filter((charge) => charge.holder.startsWith('unit:') || !withoutTrips(charge).driver_id);
  return driverMatcher({ ...known, spells: await findSpells(transaction, doubtful, now) });
}

function checkChoices({ assignments, charged_kinds, driver_id }, { drivers, member, storedKinds }) {
  const driverById = indexById(drivers);
  const isStranger = (id) => !driverById[id];
  if (driver_id && isStranger(driver_id)) throw invalidFields({ driver_id: 'Choose one of your drivers.' });
  if ([...Object.values(assignments), ...Object.keys(charged_kinds)].some(isStranger))
    throw invalidFields({ choices: 'Choose only your own drivers.' });
  // A dispatcher may give a driver's first answer. From then on it is a pay term, which only an admin changes.
  const isChanged = ([id, kinds]) => storedKinds[id] && !isDeepStrictEqual(storedKinds[id], kinds);
  ensure(isAdmin(member) || !Object.entries(charged_kinds).some(isChanged), 'forbidden');
}

const asDuplicate = (twin) => ({
  state: 'duplicate',
  reason: twin.left_out ? 'Left out of an earlier import.' : 'Imported before.',
});

/** The fate of each of a file's entries, in their order, and the totals. Other requests get a turn between steps. */
export async function previewImport(transaction, entries, { choices, member, now }) {
  const [drivers, storedKinds] = await transaction(async (db) => [
    await findDrivers(db),
    await chargedKinds.recall(db),
  ]);
  checkChoices(choices, { drivers, member, storedKinds });
  const charges = entries.filter((entry) => !entry.state);
  const earlier = await transaction((db) => findImportedCharges(db, daysOf(charges)));
  await nextTurn();
  const twins = findDuplicates(charges, earlier);
  const matchDriver = await matcherFor(transaction, charges, drivers, now);
  await nextTurn();

  const holders = {};
  const matched = entries.map((entry) => {
    if (entry.state) return { kind: null, amount: null, driver_id: null, ...entry };
    const { line, date, kind, amount, memo, holder, label } = entry;
    holders[holder] ??= label;
    const row = Object.assign({ line, date, kind, amount, memo, holder }, matchDriver(entry));
    return twins.has(entry) ? Object.assign(row, asDuplicate(twins.get(entry))) : row;
  });
  await nextTurn();
  const charged_kinds = { ...storedKinds, ...choices.charged_kinds };
  const rows = applyChoices(matched, { ...choices, charged_kinds });
  return { ...importTotals(rows), charged_kinds, holders, rows };
}
