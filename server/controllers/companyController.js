import { randomUUID } from 'node:crypto';
import { isOwnerOperator } from '#rules/roles';
import { companySeenBy } from '#rules/visibility';
import { findCompany, insertCompany, lockCompany, updateCompany } from '../models/companyModel.js';
import { enrolMember } from '../models/memberModel.js';
import { changedFields, ensure, ensureVersion } from '../utils/guards.js';

export async function showMe({ db, user, member }) {
  return { user, member, company: member && companySeenBy(member, await findCompany(db)) };
}

export async function createCompany({ db, user, member, body: { name, ...profile } }) {
  if (member) {
    ensure(isOwnerOperator(member) && member.full_name === profile.full_name, 'already_member');
    return { member, company: await findCompany(db) };
  }
  await db.enterCompany(randomUUID());
  const company = await insertCompany(db, name ?? profile.full_name);
  return { company, member: await enrolMember(db, { ...profile, user_id: user.id, roles: ['driver', 'admin'] }) };
}

export async function editCompany({ db, body: { version, ...changes } }) {
  const company = await lockCompany(db);
  if (changedFields(company, changes).length === 0) return company;
  ensureVersion(company, version);
  db.publish('company', company.id);
  return updateCompany(db, { ...company, ...changes });
}
