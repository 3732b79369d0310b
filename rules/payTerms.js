import { LIMITS } from './limits.js';
import { compareMoney, formatMoney, roundMoney } from './money.js';

export const RATE_TYPE_LABELS = { flat: 'Flat', per_mile: 'Per mile', percent: 'Percent' };
export const RATE_TYPES = Object.keys(RATE_TYPE_LABELS);

export const PAY_TERM_FIELDS = [
  'rate_type',
  'rate',
  'empty_rate',
  'surcharge_rate',
  'stop_rate',
  'detention_rate',
  'detention_free_minutes',
];

export const BASE_RATE_FIELDS = ['rate_type', 'rate'];

export function baseRateFault({ rate_type, rate }) {
  if (rate_type === 'percent' && compareMoney(rate, 100) > 0) return 'A percentage cannot be over 100.';
  if (rate_type === 'per_mile' && compareMoney(rate, LIMITS.unitRate) > 0) {
    return `A rate per mile cannot be over ${formatMoney(LIMITS.unitRate)}.`;
  }
  if (rate_type === 'flat' && compareMoney(rate, roundMoney(rate)) !== 0) return 'A flat rate has at most 2 decimals.';
  return null;
}

/**
 * The pay fields of a trip after an edit. What somebody entered on the trip stays, and is listed in `entered_terms`;
 * the driver's terms fill the rest, when the driver changes or an entry is cleared with null.
 */
export function resolvePayTerms(trip, changes, driverTerms) {
  const entered = new Set(trip.entered_terms);
  for (const field of PAY_TERM_FIELDS.filter((name) => changes[name] !== undefined)) {
    if (changes[field] === null) entered.delete(field);
    else entered.add(field);
  }
  // A rate means nothing without its type, so the two are entered together and never mixed with the terms'.
  for (const field of BASE_RATE_FIELDS) {
    if (entered.has('rate')) entered.add(field);
    else entered.delete(field);
  }

  const reassigned = changes.driver_id !== undefined && changes.driver_id !== trip.driver_id;
  const valueOf = (field) => {
    if (entered.has(field)) {
      const fallback = field === 'rate_type' ? driverTerms?.rate_type : null;
      return changes[field] ?? trip[field] ?? fallback ?? null;
    }
    const wasCleared = trip.entered_terms.includes(field);
    return (reassigned || wasCleared ? driverTerms?.[field] : trip[field]) ?? null;
  };
  return {
    ...Object.fromEntries(PAY_TERM_FIELDS.map((field) => [field, valueOf(field)])),
    entered_terms: PAY_TERM_FIELDS.filter((field) => entered.has(field)),
  };
}

/** Messages, by field, for what stops a trip's pay from being worked out. An unassigned trip may wait for its rate. */
export function payFaults(trip, changes) {
  if (trip.rate === null) return trip.driver_id ? { rate: 'Enter a rate: this driver has no pay terms.' } : null;
  if (changes.rate_type && changes.rate_type !== trip.rate_type) return { rate: 'Enter the rate for this rate type.' };
  if (trip.rate_type === null) return { rate_type: 'Choose flat, per mile or percent.' };
  if (trip.rate_type === 'percent' && trip.line_haul === null) {
    return { line_haul: 'Enter the line haul that the percentage applies to.' };
  }
  const rate = baseRateFault(trip);
  return rate && { rate };
}
