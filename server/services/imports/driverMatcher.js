import { groupBy, indexById } from '#rules/objects';
import { identifierOf, nameKey } from './identifiers.js';

const idsOf = (records = []) => [...new Set(records.map((record) => record.driver_id))];
const matched = (driver_id, matched_by) => ({ driver_id, matched_by, state: 'new' });
const unmatched = (reason) => ({ driver_id: null, state: 'unmatched', reason });

/** Providers write O'Brien as OBRIEN or O BRIEN, and Smith-Jones as one word or two. */
const spellingsOf = (name) => [name, name.replace(/['’]/g, ' '), name.replaceAll('-', '')].map(nameKey);

const indexBy = (records, keysOf) =>
  groupBy(
    records.flatMap((record) =>
      keysOf(record)
        .filter(Boolean)
        .map((key) => ({ ...record, key })),
    ),
    ({ key }) => key,
  );

/**
 * Returns a function that finds a charge's driver, or says why it cannot.
 * `remembered` maps holders to driver ids; `spells` say who had which truck `from` one day `to` another.
 */
export function driverMatcher({ drivers, remembered, spells }) {
  const driverById = indexById(drivers);
  const byName = indexBy(
    drivers.map(({ id, full_name }) => ({ driver_id: id, full_name })),
    ({ full_name }) => spellingsOf(full_name),
  );
  const byUnit = indexBy(spells, ({ unit }) => [identifierOf(unit)]);
  const byPlate = indexBy(spells, ({ plate, plate_state }) =>
    plate ? [plate, plate_state + plate].map(identifierOf) : [],
  );
  const namesOf = (ids) => ids.map((id) => driverById[id].full_name).join(' and ');

  // A card that was a removed driver's has probably been handed on.
  const recall = (holder) => (driverById[remembered[holder]]?.active ? remembered[holder] : null);

  function inTruck({ unit, card, date }) {
    const ofTruck = byUnit.get(unit) ?? byPlate.get(card) ?? [];
    return idsOf(ofTruck.filter(({ driver_id, from, to }) => from <= date && date <= to && driverById[driver_id]));
  }

  return (charge) => {
    const named = idsOf(byName.get(charge.name));
    const known = recall(charge.holder);
    if (known && !charge.holder.startsWith('unit:')) {
      const isDisputed = named.length === 1 && named[0] !== known;
      const warning = isDisputed
        ? `Remembered as ${namesOf([known])}'s, but the file names ${namesOf(named)}.`
        : undefined;
      return { ...matched(known, 'memory'), warning };
    }
    if (named.length === 1) return matched(named[0], 'name');

    const driving = inTruck(charge).filter((id) => named.length === 0 || named.includes(id));
    if (driving.length === 1) return matched(driving[0], 'unit');
    if (named.length > 1) return unmatched('More than one driver has this name.');
    if (driving.length > 1) return unmatched(`${namesOf(driving)} each had this truck that day.`);
    return known ? matched(known, 'memory') : unmatched('No driver is known by this card, name or truck.');
  };
}
