import pg from 'pg';
import sql from 'sql-template-tag';

const SESSION_END = sql`now() + interval '90 days'`;

/** Records how this database signs people in, the first time, and returns what is on record. */
export async function claimSignInMode(db, standIn) {
  await db.one(sql`INSERT INTO installation (sign_in_stand_in) VALUES (${standIn}) ON CONFLICT DO NOTHING`);
  return (await db.one(sql`SELECT sign_in_stand_in FROM installation`)).sign_in_stand_in;
}

export const storeSignInCode = (db, email, codeHash, minutes) =>
  db.one(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    VALUES (${email}, ${codeHash}, now() + make_interval(mins => ${minutes}))
    ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);

/** Spends one try, and the code itself if the try is right. */
export async function trySignInCode(db, email, codeHash, maxTries) {
  const code = await db.one(sql`
    UPDATE sign_in_codes SET tries = CASE WHEN code_hash = ${codeHash} THEN ${maxTries} ELSE tries + 1 END
    WHERE email = ${email} AND tries < ${maxTries} AND expires_at > now()
    RETURNING code_hash = ${codeHash} AS is_right`);
  return code?.is_right ?? false;
}

export const findOrCreateUser = (db, email) =>
  db.one(sql`
    INSERT INTO users (email) VALUES (${email}) ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING id, email`);

export const insertSession = (db, userId) =>
  db.one(sql`INSERT INTO sessions (user_id, expires_at) VALUES (${userId}, ${SESSION_END}) RETURNING *`);

/** The newest refresh token moves the session on. The one before it gets the same answer again. */
export const advanceSession = (db, id, generation) =>
  db.one(sql`
    UPDATE sessions SET generation = ${generation + 1}, expires_at = ${SESSION_END}
    WHERE id = ${id} AND generation IN (${generation}, ${generation + 1}) AND expires_at > now()
    RETURNING *`);

export const deleteSession = (db, id) => db.one(sql`DELETE FROM sessions WHERE id = ${id}`);

/** The user and membership behind a session. It also opens row-level security to that member's company. */
export async function enterSession(db, sessionId) {
  // Sent as text, so that it shares a round trip with BEGIN.
  const [{ caller }] = (await db.script(`SELECT enter_session(${pg.escapeLiteral(sessionId)}) AS caller`)).rows;
  db.companyId = caller?.member?.company_id ?? null;
  return caller;
}

export async function countAttempt(db, key, minutes, step) {
  const { count } = await db.one(sql`
    INSERT INTO attempt_counts AS stored VALUES (${key}, ${step}, now() + make_interval(mins => ${minutes}))
    ON CONFLICT (key) DO UPDATE SET
      count = CASE WHEN stored.expires_at > now() THEN stored.count + excluded.count ELSE excluded.count END,
      expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING count`);
  return count;
}

export const deleteExpiredRows = (db) =>
  db.script(`
    DELETE FROM sign_in_codes WHERE expires_at < now();
    DELETE FROM sessions WHERE expires_at < now();
    DELETE FROM attempt_counts WHERE expires_at < now()`);
