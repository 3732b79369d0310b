import * as z from 'zod';
import { ROLES } from '../roles.js';
import { amount, day, editFields, oneOf, optional, optionalText, text, unitRate, wholeNumber } from './fields.js';

const fullName = text('Enter your name.');

const newMemberSchema = z.object({ full_name: fullName, cdl_expiry: optional(day) });
export const newCompanySchema = newMemberSchema.extend({ name: optionalText() });
export const inviteRedemptionSchema = newMemberSchema.extend({
  code: text('Enter the 6-character code.', 40).toUpperCase(),
});
export const newInviteSchema = z.object({ role: oneOf(ROLES) });

export const profileSchema = z.object({
  full_name: fullName,
  cdl_number: optionalText(40),
  cdl_expiry: optional(day),
  medical_expiry: optional(day),
});

export const memberEditSchema = profileSchema.partial().extend({
  ...editFields,
  roles: z
    .array(oneOf(ROLES), 'Choose at least one role.')
    .min(1, 'Choose at least one role.')
    .transform((roles) => ROLES.filter((role) => roles.includes(role)))
    .optional(),
});

export const companySettingsSchema = z.object({
  name: text('Enter the company name.'),
  dot_number: optionalText(20),
  mc_number: optionalText(20),
  pay_week_starts_on: wholeNumber(0, 6),
  average_mph: wholeNumber(20, 80),
  dock_minutes: wholeNumber(0, 720),
  other_stop_minutes: wholeNumber(0, 720),
  mpg: optional(amount.refine((mpg) => mpg >= 1 && mpg <= 50, 'Enter miles per gallon from 1 to 50.')),
  fuel_price: optional(unitRate),
  other_cost_per_mile: optional(unitRate),
});

export const companyEditSchema = companySettingsSchema.partial().extend(editFields);
