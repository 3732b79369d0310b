import { enterSession, insertSession } from '../../models/signInModel.js';

/** The reply to any successful sign-in. */
export async function startSession(db, tokens, userId) {
  const session = await insertSession(db, userId);
  return { ...tokens.issue(session), ...(await enterSession(db, session.id)) };
}
