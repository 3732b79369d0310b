import { groupBy } from '#rules/objects';

// A charge is known by its date, its amount and its `traits`: card or tag, reference and, without one, the time.
// A trait is null where a file has lost it, as when a spreadsheet turns a card number into 7.08305E+18.

const knownTraits = ({ traits }) => traits.reduce((mask, trait, at) => (trait === null ? mask : mask | (1 << at)), 0);
const keyOf = ({ date, amount, traits }, mask) =>
  `${date}|${amount}|${traits.filter((_, at) => mask & (1 << at)).join('|')}`;

/**
 * Maps each charge that was seen before to the earlier one. An earlier charge answers for one row only, so look-alikes
 * are counted. Rows that agree in every trait pair off first, then those that agree in the traits that both still have.
 */
export function findDuplicates(charges, earlier) {
  const earlierByMask = groupBy(earlier, knownTraits);
  const indexes = new Map();
  const taken = new Set();
  const twins = new Map();

  function pairOff(charge, theirMask) {
    const shared = knownTraits(charge) & theirMask;
    const name = `${theirMask}/${shared}`;
    if (!indexes.has(name))
      indexes.set(
        name,
        groupBy(earlierByMask.get(theirMask) ?? [], (mark) => keyOf(mark, shared)),
      );
    const candidates = indexes.get(name).get(keyOf(charge, shared)) ?? [];
    while (candidates.length > 0 && !twins.has(charge)) {
      const candidate = candidates.pop();
      if (!taken.has(candidate)) twins.set(charge, candidate);
      taken.add(candidate);
    }
  }

  for (const charge of charges) pairOff(charge, knownTraits(charge));
  for (const mask of earlierByMask.keys()) for (const charge of charges) if (!twins.has(charge)) pairOff(charge, mask);
  return twins;
}
