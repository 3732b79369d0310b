export const accountErrors = {
  wrong_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  invalid_invite: [400, 'Code not valid'],
  no_company: [403, 'You are not a member of a company.'],
  already_member: [409, 'You already belong to a company.'],
  last_admin: [409, 'A company needs an admin. Make someone else an admin first.'],
  mail_failed: [503, 'The code could not be e-mailed. Try again shortly.'],
};
