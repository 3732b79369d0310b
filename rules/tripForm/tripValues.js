import { FRESH_HOURS } from '../DutyClock.js';
import { pick } from '../objects.js';
import { BASE_RATE_FIELDS, PAY_TERM_FIELDS } from '../payTerms.js';
import { BLANK_TRIP } from '../tripEditing.js';
import { blankStopValues, knownPlace, stopValuesOf } from './stopValues.js';

const typed = (value) => String(value ?? '');
export const typedFields = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, typed(record?.[field])]));

export const hoursValuesOf = (hoursLeft) => typedFields(hoursLeft, Object.keys(FRESH_HOURS));
export const loadValuesOf = (load) => typedFields(load, ['commodity', 'weight_lb', 'pieces', 'broker_ref']);

/** A trip as the editor holds it. Pay fields that came from the driver's terms are blank, and so stay the terms'. */
export function tripValuesOf(trip) {
  const entered = pick(trip, trip.entered_terms);
  return {
    ...pick(trip, ['driver_id', 'truck_id', 'trailer_id']),
    ...typedFields(trip, ['reference', 'line_haul']),
    ...typedFields(entered, PAY_TERM_FIELDS),
    loaded_miles: typed(trip.loaded_miles || null),
    empty_miles: typed(trip.empty_miles || null),
    hours_left: hoursValuesOf(trip.hours_left),
    stops: trip.stops.map(stopValuesOf),
    loads: trip.loads.map(loadValuesOf),
  };
}

export const newTripValues = (assignment, today) => ({
  ...tripValuesOf({ ...BLANK_TRIP, ...assignment }),
  stops: [blankStopValues('pickup', today), blankStopValues('delivery', today)],
});

/** The same lane again. What belonged to that one load is left out: references, times, empty miles and hours. */
export const copiedTripValues = (trip, today) => ({
  ...tripValuesOf({
    ...trip,
    reference: '',
    empty_miles: 0,
    hours_left: null,
    loads: trip.loads.map((load) => ({ ...load, broker_ref: null })),
  }),
  stops: trip.stops.map((stop) => ({
    ...blankStopValues(stop.type, today),
    address: stop.address,
    known: knownPlace(stop),
    notes: typed(stop.notes),
  })),
});

/** The fields in which two sets of values differ. */
export const differingFields = (left, right) =>
  Object.keys(left).filter((field) => JSON.stringify(left[field]) !== JSON.stringify(right[field]));

/** The fields that an edit has touched. A rate and its type are one figure, so neither changes without the other. */
export function touchedFields(values, base) {
  const fields = differingFields(values, base);
  return fields.some((field) => BASE_RATE_FIELDS.includes(field)) ? [...fields, ...BASE_RATE_FIELDS] : fields;
}
