import * as z from 'zod';
import { CLAIM_LABELS, ENTERABLE_KINDS, isEscrowRefund } from '../items.js';
import { FREQUENCY_LABELS } from '../recurring.js';
import { storageKey } from './documentSchemas.js';
import {
  amount,
  baseRate,
  createFields,
  day,
  editFields,
  oneOf,
  optional,
  optionalText,
  pageFields,
  queryFlag,
  signedAmount,
  uuid,
} from './fields.js';

const notZero = (schema) => schema.refine((value) => value !== '0.00', 'Enter an amount other than zero.');

const positiveAmount = notZero(amount);
export const driverId = uuid('Choose a driver.');

const moneyFields = { kind: oneOf(ENTERABLE_KINDS), amount: notZero(signedAmount), memo: optionalText(500) };

const itemSchema = z.object({
  ...moneyFields,
  date: day,
  trip_id: optional(uuid()),
  quantity: optional(baseRate.transform((quantity) => quantity.replace(/\.?0+$/, ''))),
  rate: optional(baseRate),
  receipt_key: optional(storageKey),
});

export const newItemSchema = itemSchema.extend({ ...createFields, driver_id: driverId });
export const itemEditSchema = itemSchema.partial().extend(editFields);

/** A line typed into a settlement. Its date defaults to the period's end. */
export const typedLineSchema = itemSchema.partial({ date: true }).extend(createFields);

export const newClaimSchema = z.object({
  ...createFields,
  trip_id: uuid('Choose the trip.'),
  amount: positiveAmount,
  date: day,
  memo: optionalText(500),
  receipt_key: uuid('Add the receipt.'),
});

export const claimAnswerSchema = z.object({ ...editFields, note: optionalText(500) });

export const itemListQuery = z.object({
  ...pageFields,
  driver_id: uuid().optional(),
  trip_id: uuid().optional(),
  status: oneOf(Object.keys(CLAIM_LABELS)).optional(),
  unsettled: queryFlag,
});

const recurringLimits = { cap: optional(positiveAmount), ends_on: optional(day) };

/** Messages, by field, for what makes a whole recurring item senseless. */
export function recurringFaults(rule) {
  if (isEscrowRefund(rule)) return { amount: 'Escrow can recur only as a deduction.' };
  return rule.ends_on && rule.ends_on < rule.starts_on ? { ends_on: 'This cannot be before the first date.' } : null;
}

export const newRecurringSchema = z.object({
  ...createFields,
  ...moneyFields,
  ...recurringLimits,
  driver_id: driverId,
  every: oneOf(Object.keys(FREQUENCY_LABELS)),
  starts_on: day,
});

export const recurringEditSchema = z.object({ ...moneyFields, ...recurringLimits, ...editFields }).partial();
export const recurringListQuery = z.object({ ...pageFields, driver_id: uuid().optional() });
