import sql from 'sql-template-tag';

/** Someone who comes back to a company gets their old record, and so their history. */
export const enrolMember = (db, { user_id, full_name, cdl_expiry = null, roles }) =>
  db.one(sql`
    INSERT INTO members (user_id, full_name, cdl_expiry, roles) VALUES (${user_id}, ${full_name}, ${cdl_expiry}, ${roles})
    ON CONFLICT (company_id, user_id) DO UPDATE SET
      active = true, full_name = excluded.full_name, roles = excluded.roles,
      cdl_expiry = coalesce(excluded.cdl_expiry, members.cdl_expiry), version = members.version + 1
    RETURNING *`);

export async function hasOtherMemberInRole(db, memberId, role) {
  const other = await db.one(sql`
    SELECT FROM members WHERE company_id = current_company() AND active AND id <> ${memberId} AND ${role} = ANY (roles)
    LIMIT 1`);
  return other !== null;
}
