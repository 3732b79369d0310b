import * as z from 'zod';
import { baseRateFault, RATE_TYPES } from '../payTerms.js';
import { baseRate, oneOf, optional, unitRate, wholeNumber } from './fields.js';

export const extraTermFields = {
  empty_rate: optional(unitRate),
  surcharge_rate: optional(unitRate),
  stop_rate: optional(unitRate),
  detention_rate: optional(unitRate),
  detention_free_minutes: optional(wholeNumber(0, 1440)),
};

export const payTermsSchema = z
  .object({ rate_type: oneOf(RATE_TYPES), rate: baseRate, ...extraTermFields })
  .superRefine((terms, context) => {
    const message = baseRateFault(terms);
    if (message) context.addIssue({ code: 'custom', path: ['rate'], message });
  });
