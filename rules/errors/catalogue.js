import { accountErrors } from './accountErrors.js';
import { chatErrors } from './chatErrors.js';
import { documentErrors } from './documentErrors.js';
import { generalErrors } from './generalErrors.js';
import { importErrors } from './importErrors.js';
import { settlementErrors } from './settlementErrors.js';
import { tripErrors } from './tripErrors.js';

/** Every error the product raises: `code: [HTTP status, message]`. A message may be a function of the error's details. */
export const ERROR_CATALOGUE = {
  ...generalErrors,
  ...accountErrors,
  ...tripErrors,
  ...settlementErrors,
  ...importErrors,
  ...documentErrors,
  ...chatErrors,
};
