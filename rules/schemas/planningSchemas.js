import * as z from 'zod';
import { FRESH_HOURS } from '../DutyClock.js';
import { parseDecimal } from '../money.js';
import { optional, wholeNumber } from './fields.js';

function readHours(input) {
  const [, whole, minutes] = /^\s*(\d{1,2}):([0-5]\d)\s*$/.exec(input) ?? [];
  return whole ? Number(whole) + minutes / 60 : Number(parseDecimal(input) ?? NaN);
}

/** Hours as a number, or as a logging device shows them: "7:30". */
function hoursUpTo(max) {
  const message = `Enter hours from 0 to ${max}, like 6.5 or 6:30.`;
  return z
    .union([z.string().max(40, message), z.number()], message)
    .transform((input) => Math.round(readHours(input) * 100) / 100)
    .refine((hours) => hours >= 0 && hours <= max, message);
}

/** What is left on each of a driver's clocks when the trip starts. A clock left out is fresh. */
export const hoursLeftSchema = z
  .object(
    Object.fromEntries(Object.entries(FRESH_HOURS).map(([clock, max]) => [clock, optional(hoursUpTo(max))])),
    'Send the hours left as drive, shift, cycle and until_break.',
  )
  .transform((clocks) => {
    const entered = Object.entries(clocks).filter(([, hours]) => typeof hours === 'number');
    return entered.length > 0 ? Object.fromEntries(entered) : null;
  });

export const placeQuery = z.object({
  q: z.string('Send a city or ZIP code as q.').max(300, 'Keep this to 300 characters.'),
  limit: wholeNumber(1, 50).default(8),
});
