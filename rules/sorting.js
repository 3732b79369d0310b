// Not `localeCompare`: on Android, Hermes builds a new collator for every call to it.

/** For days, instants and ids, whose characters are in order already. */
export const compareCodes = (left, right) => Number(left > right) - Number(left < right);

let collator;

/** For names and unit numbers, as people expect them: "Truck 9" before "Truck 10". */
export const compareNames = (left, right) =>
  (collator ??= new Intl.Collator('en', { numeric: true })).compare(left, right);
