import * as z from 'zod';
import { TAP_FIELDS, TRIP_STATUSES } from '../tracking.js';
import { day, instant, oneOf, optionalText, pageFields, queryFlag, uuid } from './fields.js';

// `client_id` lets the server tell a repeat from a new tap, even after the first was undone.
const queuedFields = { client_id: uuid().optional() };

export const tapSchema = z.object({ ...queuedFields, at: instant.optional() });
export const undoSchema = z.object({ ...queuedFields, action: oneOf(Object.keys(TAP_FIELDS)) });
export const correctionSchema = z.object({
  ...queuedFields,
  arrived_at: instant.optional(),
  departed_at: instant.optional(),
});

const wallTime = z.iso.datetime({ local: true, precision: -1, error: 'Choose a date and time.' }).optional();

/** A correction as its form holds it, by the clock at the stop. */
export const wallTimesSchema = z.object({ arrived_at: wallTime, departed_at: wallTime });

export const tripListQuery = z
  .object({
    ...pageFields,
    q: optionalText(300),
    status: oneOf(TRIP_STATUSES).optional(),
    driver_id: uuid().optional(),
    unassigned: queryFlag,
    from: day.optional(),
    to: day.optional(),
    unsettled: queryFlag,
    working_set: queryFlag,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  });
