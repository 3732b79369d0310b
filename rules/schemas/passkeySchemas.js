import * as z from 'zod';
import { optionalText } from './fields.js';
import { codeRequestSchema } from './signInSchemas.js';

const HINT = 'Send the credential as the device returned it.';

const credential = z.looseObject(
  {
    id: z.base64url(HINT).max(1400, HINT),
    response: z.looseObject({ clientDataJSON: z.string(HINT) }, HINT),
  },
  HINT,
);

export const newPasskeySchema = z.object({ credential, name: optionalText(80) });

export const passkeySignInSchema = z.object({ credential, email: codeRequestSchema.shape.email.optional() });
