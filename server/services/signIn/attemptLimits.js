import { ipKeyGenerator } from 'express-rate-limit';
import { countAttempt } from '../../models/signInModel.js';
import { ensure } from '../../utils/guards.js';

const WINDOW_MINUTES = 60;

// Tries an hour. A source is allowed far more than a person, because a whole office shares one.
const ALLOWANCES = {
  code_request: { person: 10, source: 500 },
  code_guess: { person: 20, source: 200 },
  invite_guess: { person: 10, source: 100 },
};

/**
 * Counts a try before it is made, in the database, so that the limit holds across processes and parallel requests.
 * Returns a function that gives the try back, for when it turns out to be right.
 */
export async function spendAttempt(database, kind, { person, ip }) {
  const names = { person, source: ipKeyGenerator(ip) };
  const count = (db, scope, step) => countAttempt(db, `${kind}:${scope}:${names[scope]}`, WINDOW_MINUTES, step);
  const isWithin = async (db, scope) => (await count(db, scope, 1)) <= ALLOWANCES[kind][scope];

  // One person's refused tries stop at their own limit, and so never use up their office's.
  const isAllowed = await database.transaction(async (db) => (await isWithin(db, 'person')) && isWithin(db, 'source'));
  ensure(isAllowed, 'too_many_requests');
  return async (db) => {
    await count(db, 'person', -1);
    await count(db, 'source', -1);
  };
}
