import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { formatCount } from '../money.js';
import { SETTLEMENT_STATUSES } from '../settlementStatus.js';
import {
  createFields,
  day,
  editFields,
  oneOf,
  optional,
  optionalText,
  pageFields,
  queryFlag,
  text,
  uuid,
  wholeNumber,
} from './fields.js';
import { driverId, typedLineSchema } from './itemSchemas.js';

const NOTE_LENGTH = 2000;
const SELECTION_SIZE = 500;

export const PERIOD_ORDER_MESSAGE = 'The period cannot end before it starts.';

const periodFields = { period_start: day, period_end: day };

const withOrderedPeriod = (fields) =>
  z.object({ ...periodFields, ...fields }).refine(({ period_start, period_end }) => period_end >= period_start, {
    path: ['period_end'],
    error: PERIOD_ORDER_MESSAGE,
  });

const lines = (schema) =>
  z
    .array(schema)
    .max(LIMITS.linesPerSettlement, `A settlement can have at most ${formatCount(LIMITS.linesPerSettlement)} lines.`)
    .optional();

const lineFields = { trip_ids: lines(uuid()), item_ids: lines(uuid()), items: lines(typedLineSchema) };

export const periodSchema = withOrderedPeriod({});
export const newSettlementSchema = withOrderedPeriod({ ...createFields, driver_id: driverId, ...lineFields });

export const settlementEditSchema = z
  .object({ ...editFields, ...periodFields, ...lineFields, driver_id: driverId, note: optionalText(NOTE_LENGTH) })
  .partial();

export const replySchema = z.object({ ...editFields, note: text('Write your reply.', NOTE_LENGTH) });

export const disputeSchema = z.object({
  ...editFields,
  note: text('Say what is wrong, so that the office can check it.', NOTE_LENGTH),
  line_ids: lines(uuid()),
});

const paymentFields = { paid_on: optional(day), reference: optionalText(100) };

export const paymentSchema = z.object({ ...editFields, ...paymentFields });

export const selectionSchema = z.object({
  settlements: z
    .array(z.object({ id: uuid(), ...editFields }), 'Choose at least one settlement.')
    .min(1, 'Choose at least one settlement.')
    .max(SELECTION_SIZE, `Choose at most ${SELECTION_SIZE} settlements at a time.`),
});

export const selectionPaymentSchema = selectionSchema.extend(paymentFields);

export const driverQuery = z.object({ driver_id: uuid().optional() });
export const candidatesQuery = withOrderedPeriod({ driver_id: driverId, settlement_id: uuid().optional() });
export const yearQuery = z.object({ year: wholeNumber(1970, 2199).optional() });

export const settlementListQuery = driverQuery.extend({
  ...pageFields,
  status: oneOf(SETTLEMENT_STATUSES).optional(),
  from: day.optional(),
  to: day.optional(),
  working_set: queryFlag,
});

export const movementsQuery = z.object({ ...pageFields, balance: oneOf(['escrow', 'carried']) });
