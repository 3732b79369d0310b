import * as z from 'zod';

const EMAIL_HINT = 'Enter an e-mail address like name@example.com.';
const CODE_HINT = 'Enter the 6 digits from the e-mail.';

const email = z.string(EMAIL_HINT).trim().toLowerCase().max(254, EMAIL_HINT).check(z.email(EMAIL_HINT));

export const codeRequestSchema = z.object({ email });

export const codeVerifySchema = z.object({
  email,
  code: z
    .string(CODE_HINT)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_HINT),
});

export const refreshSchema = z.object({ refresh_token: z.string('Send the refresh token.').max(1000) });
