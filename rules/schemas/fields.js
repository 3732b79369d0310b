import Big from 'big.js';
import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { formatCount, formatMoney, parseDecimal, roundMoney, roundRate } from '../money.js';
import { isKnownZone, toInstant } from '../zones.js';

// The building blocks of every schema. Each accepts both what a form holds and what a program sends.

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const blankToNull = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);
const inCenturyRange = (text) => text >= '1970' && text < '2200';

/** Left out means "no change"; null or a blank field means "none". */
export const optional = (schema) => z.preprocess(blankToNull, schema.nullable()).optional();

export const text = (missingMessage, maxLength = 200) =>
  z
    .string(missingMessage)
    .trim()
    .min(1, missingMessage)
    .max(maxLength, `Keep this to ${formatCount(maxLength)} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable character.');

export const optionalText = (maxLength) => optional(text('Enter text.', maxLength));

export const uuid = (message = 'This is not a valid id.') => z.guid(message).toLowerCase();

export const oneOf = (values, message = `Choose one of: ${values.join(', ')}.`) => z.enum(values, message);

export const day = z.iso.date('Choose a date (YYYY-MM-DD).').refine(inCenturyRange, 'Check the year.');

const INSTANT_HINT = 'Choose a date and time (ISO 8601 with an offset).';

export const instant = z
  .string(INSTANT_HINT)
  // ISO 8601 also allows 10:00-06:00 and -0700, which Zod does not.
  .overwrite((time) => time.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true, error: INSTANT_HINT, abort: true }))
  .refine(inCenturyRange, { error: 'Check the year.', abort: true })
  .transform(toInstant);

export const timeZone = z.string('Choose a time zone.').refine(isKnownZone, 'Choose a time zone like America/Chicago.');

/** A number, or text as people type one, read exactly. `faultOf` returns a message for a value out of range. */
function typedNumber(message, faultOf, write) {
  return z
    .union([z.string().max(40, { error: message, abort: true }), z.number()], message)
    .transform((input, context) => {
      const decimal = parseDecimal(input);
      const fault = decimal === null ? message : faultOf(Big(decimal));
      if (!fault) return write(decimal);
      context.addIssue(fault);
      return z.NEVER;
    });
}

export function wholeNumber(min, max) {
  const message = `Enter a whole number from ${formatCount(min)} to ${formatCount(max)}.`;
  return typedNumber(
    message,
    (value) => (!value.round().eq(value) || value.lt(min) || value.gt(max)) && message,
    Number,
  );
}

function decimal({ example, places, max, signed, write }) {
  const faultOf = (value) => {
    if (!value.round(places).eq(value)) return `Use at most ${places} decimals, with a comma only between thousands.`;
    if (value.lt(0) && !signed) return 'This cannot be negative.';
    return value.abs().gt(max) && `This is over the limit of ${formatMoney(max)}.`;
  };
  return typedNumber(`Enter a number like ${example}, with a point before the decimals.`, faultOf, write);
}

const CENTS = { example: '1,250.50', places: 2, max: LIMITS.amount, write: roundMoney };

export const amount = decimal(CENTS);
export const signedAmount = decimal({ ...CENTS, signed: true });
export const baseRate = decimal({ example: '2.50', places: 4, max: LIMITS.amount, write: roundRate });
export const unitRate = decimal({ example: '0.575', places: 4, max: LIMITS.unitRate, write: roundRate });

/** A create may carry its own id, which makes repeating it harmless. */
export const createFields = { id: uuid().optional() };

/** An edit may carry the version last seen, and is refused if the record has moved on. */
export const editFields = { version: wholeNumber(1, 2_000_000_000).optional() };

export const queryFlag = z.stringbool('Use true or false.').optional();

export const pageFields = {
  after: z.string().max(1000).optional(),
  limit: wholeNumber(1, LIMITS.recordsPerPage).default(50),
};

export const pageQuery = z.object(pageFields);
export const versionBody = z.object(editFields);
