import { invitableRoles, isAdmin } from '#rules/roles';
import { memberSeenBy } from '#rules/visibility';
import { lockCompany } from '../models/companyModel.js';
import { withdrawInvitesBy } from '../models/inviteModel.js';
import { hasOtherMemberInRole } from '../models/memberModel.js';
import { endRecurringOf } from '../models/recurringModel.js';
import { findRow, listRows, updateRow } from '../models/rowModel.js';
import { changedFields, ensure, ensureVersion, found } from '../utils/guards.js';
import { officeDay } from '../utils/officeDay.js';
import { mapPage } from '../utils/paging.js';

export async function listMembers({ db, member, query }) {
  return mapPage(await listRows(db, 'members', { ...query, orderBy: 'full_name' }), (each) =>
    memberSeenBy(member, each),
  );
}

async function changeAccess(db, target, rolesAfter) {
  if (isAdmin(target) && !rolesAfter.includes('admin')) {
    ensure(await hasOtherMemberInRole(db, target.id, 'admin'), 'last_admin');
  }
  await withdrawInvitesBy(db, target.id, invitableRoles({ roles: rolesAfter }));
  db.publish('access', target.id);
}

async function lockMember(db, id) {
  await lockCompany(db);
  return found(await findRow(db, 'members', id, { lock: true }));
}

function saveMember(db, id, changes) {
  db.publish('member', id);
  return updateRow(db, 'members', id, changes);
}

export async function editMember({ db, member, params, body: { version, ...changes } }) {
  const target = await lockMember(db, params.id);
  ensure(isAdmin(member) || member.id === target.id, 'forbidden');
  const changed = changedFields(target, changes);
  if (changed.length === 0) return target;
  ensureVersion(target, version);
  if (changed.includes('roles')) {
    ensure(isAdmin(member), 'forbidden');
    await changeAccess(db, target, changes.roles);
  }
  return saveMember(db, target.id, changes);
}

export async function removeMember({ db, params, now }) {
  const target = await lockMember(db, params.id);
  if (!target.active) return target;
  await changeAccess(db, target, []);
  await endRecurringOf(db, target.id, officeDay(now));
  db.publish('ledger', target.id);
  return saveMember(db, target.id, { active: false });
}

export async function setPayTerms({ db, params, body }) {
  const target = await lockMember(db, params.id);
  return (await saveMember(db, target.id, { pay_terms: body })).pay_terms;
}
