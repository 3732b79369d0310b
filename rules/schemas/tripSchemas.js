import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { RATE_TYPES } from '../payTerms.js';
import { STOP_TYPES } from '../stops.js';
import { TRIP_STATUSES } from '../tracking.js';
import {
  amount,
  baseRate,
  createFields,
  editFields,
  instant,
  oneOf,
  optional,
  optionalText,
  text,
  timeZone,
  uuid,
  wholeNumber,
} from './fields.js';
import { extraTermFields } from './payTermsSchemas.js';
import { hoursLeftSchema } from './planningSchemas.js';

const miles = wholeNumber(0, LIMITS.miles);

const stopSchema = z
  .object({
    ...createFields,
    type: oneOf(STOP_TYPES),
    address: text('Enter a city, ZIP or address.', 300),
    lat: optional(z.number().min(-90).max(90)),
    lng: optional(z.number().min(-180).max(180)),
    time_zone: optional(timeZone),
    appt_from: instant,
    appt_to: instant,
    notes: optionalText(2000),
  })
  .refine((stop) => stop.appt_to >= stop.appt_from, {
    path: ['appt_to'],
    error: 'The window cannot close before it opens.',
  });

/** Checked even while the stops have faults of their own, so that a form names everything at once. */
const hasStop = (type) =>
  z.refine((stops) => stops.some((stop) => stop?.type === type), {
    error: `Add a ${type} stop: a trip needs at least one.`,
    when: ({ value }) => Array.isArray(value),
  });

const stopsSchema = z
  .array(stopSchema, 'Add a pickup and a delivery.')
  .max(LIMITS.stopsPerTrip, `A trip can have at most ${LIMITS.stopsPerTrip} stops.`)
  .check(hasStop('pickup'), hasStop('delivery'));

const loadSchema = z.object({
  commodity: text('Enter the commodity.'),
  weight_lb: wholeNumber(0, 500_000),
  pieces: optional(wholeNumber(0, 1_000_000)),
  broker_ref: optionalText(100),
});

const tripSchema = z.object({
  reference: text('Enter a reference, such as the load number.'),
  driver_id: optional(uuid()),
  truck_id: optional(uuid()),
  trailer_id: optional(uuid()),
  rate_type: optional(oneOf(RATE_TYPES)),
  rate: optional(baseRate),
  line_haul: optional(amount),
  ...extraTermFields,
  loaded_miles: miles.optional(),
  empty_miles: miles.optional(),
  hours_left: optional(hoursLeftSchema),
  stops: stopsSchema,
  loads: z
    .array(loadSchema)
    .max(LIMITS.loadsPerTrip, `A trip can have at most ${LIMITS.loadsPerTrip} loads.`)
    .optional(),
});

export const newTripSchema = tripSchema.extend(createFields);
export const tripEditSchema = tripSchema.partial().extend({ ...editFields, status: oneOf(TRIP_STATUSES).optional() });
