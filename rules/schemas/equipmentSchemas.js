import * as z from 'zod';
import { day, optional, optionalText, text } from './fields.js';

const pattern = (expression, message) => z.string(message).trim().toUpperCase().regex(expression, message);

export const trailerSchema = z.object({
  unit: text('Enter the unit number.', 40),
  vin: optional(pattern(/^[A-Z0-9]{17}$/, 'A VIN has 17 letters and digits.')),
  plate: optionalText(20),
  plate_state: optional(pattern(/^[A-Z]{2}$/, 'Enter the two-letter state, like TX.')),
  registration_expiry: optional(day),
});

export const truckSchema = trailerSchema.extend({ inspection_expiry: optional(day) });
