import * as z from 'zod';
import { COLUMN_LABELS, DATE_ORDERS, DECIMAL_MARKS, IMPORT_KINDS } from '../imports/importTerms.js';
import { LIMITS } from '../limits.js';
import { createFields, oneOf, optional, optionalText, queryFlag, text, uuid, wholeNumber } from './fields.js';

/** A multipart form carries an object as JSON text. */
const jsonField = (schema) =>
  z
    .string()
    .transform((json, context) => {
      try {
        return JSON.parse(json);
      } catch {
        context.addIssue('This is not valid JSON.');
        return z.NEVER;
      }
    })
    .pipe(schema)
    .prefault('{}');

const kinds = z.array(oneOf(IMPORT_KINDS)).transform((chosen) => IMPORT_KINDS.filter((kind) => chosen.includes(kind)));

const choicesSchema = z.strictObject({
  assignments: z.record(text('Give the holder of a row.', 500), uuid()).default({}),
  charged_kinds: z.record(uuid(), kinds).default({}),
  left_out_lines: z.array(wholeNumber(1, 2_000_000_000)).max(LIMITS.importRows).default([]),
  left_out_kinds: kinds.default([]),
  left_out_drivers: z.array(uuid()).max(1000).default([]),
});

const columnsSchema = z.strictObject(
  Object.fromEntries(Object.keys(COLUMN_LABELS).map((role) => [role, optionalText()])),
);

export const READING_FIELDS = {
  columns: jsonField(columnsSchema),
  date_order: oneOf(Object.keys(DATE_ORDERS)).optional(),
  decimal_mark: oneOf(Object.keys(DECIMAL_MARKS)).optional(),
  usual_kind: oneOf(IMPORT_KINDS).optional(),
  pass_on_rebates: queryFlag,
};

export const importSchema = z.object({
  ...createFields,
  ...READING_FIELDS,
  commit: queryFlag,
  ask: queryFlag,
  driver_id: optional(uuid()),
  choices: jsonField(choicesSchema),
  seen: z.string().max(100).optional(),
});

export const chargedKindsSchema = z.object({ kinds });
