import sql from 'sql-template-tag';

const SHOWN = sql`id, name, created_at, last_used_at`;

export const listPasskeys = (db, userId) =>
  db.many(sql`SELECT ${SHOWN}, credential_id FROM passkeys WHERE user_id = ${userId} ORDER BY created_at, id`);

export const insertPasskey = (db, { user_id, credential_id, public_key, counter, name }) =>
  db.one(sql`
    INSERT INTO passkeys (user_id, credential_id, public_key, counter, name)
    VALUES (${user_id}, ${credential_id}, ${public_key}, ${counter}, ${name})
    RETURNING ${SHOWN}, credential_id`);

export const lockPasskey = (db, credentialId) =>
  db.one(sql`
    SELECT passkeys.*, email FROM passkeys JOIN users ON users.id = user_id
    WHERE credential_id = ${credentialId} FOR UPDATE OF passkeys`);

export const recordPasskeyUse = (db, id, counter) =>
  db.one(sql`UPDATE passkeys SET counter = ${counter}, last_used_at = now() WHERE id = ${id}`);

export const deletePasskey = (db, userId, id) =>
  db.one(sql`DELETE FROM passkeys WHERE user_id = ${userId} AND id = ${id}`);

/** False if the challenge was spent already. It is remembered well past its expiry, as two clocks may differ. */
export async function spendChallenge(db, id) {
  await db.many(sql`DELETE FROM spent_challenges WHERE expires_at < now()`);
  const spent = await db.one(sql`
    INSERT INTO spent_challenges VALUES (${id}, now() + interval '1 day') ON CONFLICT DO NOTHING RETURNING id`);
  return spent !== null;
}
