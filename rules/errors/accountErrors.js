export const accountErrors = {
  wrong_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  invalid_invite: [400, 'Code not valid'],
  no_company: [403, 'You are not a member of a company.'],
  already_member: [409, 'You already belong to a company.'],
  last_admin: [409, 'A company needs an admin. Make someone else an admin first.'],
  mail_failed: [503, 'The code could not be e-mailed. Try again shortly.'],
  passkey_not_accepted: [400, 'That passkey could not be checked. Try again, or use a code.'],
  passkey_unknown: [400, 'That passkey has been removed, or is for another e-mail address. Use a code instead.'],
  too_many_passkeys: [409, ({ limit }) => `You have the limit of ${limit} passkeys. Remove one first.`],

  // The app raises these itself, when the device gives no passkey.
  passkey_not_used: [400, 'No passkey was used. Try again, or sign in with a code.'],
  passkey_exists: [409, 'This device already has a passkey for your account.'],
  passkey_unavailable: [400, 'Passkeys are not set up for this server address. Codes still work.'],
};
