import { randomInt } from 'node:crypto';
import { invitableRoles } from '#rules/roles';
import { companySeenBy } from '#rules/visibility';
import { findCompany } from '../models/companyModel.js';
import { findInviteByCode, insertInvite, useInvite } from '../models/inviteModel.js';
import { enrolMember } from '../models/memberModel.js';
import { spendAttempt } from '../services/signIn/attemptLimits.js';
import { ensure } from '../utils/guards.js';

const VALID_HOURS = 72;
// No 0, O, 1, I or L, which people confuse when a code is read out.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const randomCode = () => Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export async function createInvite({ db, member, body: { role } }) {
  ensure(invitableRoles(member).includes(role), 'forbidden');
  let invite = null;
  while (!invite)
    invite = await insertInvite(db, { code: randomCode(), role, created_by: member.id, hours: VALID_HOURS });
  return invite;
}

async function joinCompany(db, user, invite, profile) {
  await db.enterCompany(invite.company_id);
  const member = await enrolMember(db, { ...profile, user_id: user.id, roles: [invite.role] });
  ensure(await useInvite(db, invite.code, member.id), 'invalid_invite');
  db.publish('member', member.id);
  return member;
}

export async function redeemInvite({ transaction, user, ip, services, body: { code, ...profile } }) {
  const refund = await spendAttempt(services.database, 'invite_guess', { person: user.id, ip });
  return transaction(async (db, caller) => {
    const invite = await findInviteByCode(db, code);
    ensure(invite, 'invalid_invite');
    ensure(!caller.member || caller.member.id === invite.used_by, 'already_member');
    const member = caller.member ?? (await joinCompany(db, user, invite, profile));
    await refund(db);
    return { member, company: companySeenBy(member, await findCompany(db)) };
  });
}
