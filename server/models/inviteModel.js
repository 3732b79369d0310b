import sql from 'sql-template-tag';

/** Null if the code is taken. */
export const insertInvite = (db, { code, role, created_by, hours }) =>
  db.one(sql`
    INSERT INTO invites (code, role, created_by, expires_at)
    VALUES (${code}, ${role}, ${created_by}, now() + make_interval(hours => ${hours}))
    ON CONFLICT DO NOTHING RETURNING *`);

/** Knowing a code is what shows its row to someone outside the company. */
export async function findInviteByCode(db, code) {
  await db.one(sql`SELECT set_config('app.invite_code', ${code}, true)`);
  return db.one(sql`SELECT * FROM invites WHERE code = ${code}`);
}

/** Null if the invite is used or has expired. */
export const useInvite = (db, code, memberId) =>
  db.one(sql`
    UPDATE invites SET used_by = ${memberId}
    WHERE company_id = current_company() AND code = ${code} AND used_by IS NULL AND expires_at > now()
    RETURNING *`);

export const withdrawInvitesBy = (db, memberId, keptRoles) =>
  db.many(sql`
    DELETE FROM invites
    WHERE company_id = current_company() AND created_by = ${memberId} AND used_by IS NULL AND role <> ALL (${keptRoles})`);
