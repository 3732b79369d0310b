import { isAdmin, isOffice, isOwnerOperator } from './roles.js';

export const STATUS_LABELS = {
  draft: 'Draft',
  issued: 'Issued',
  disputed: 'Disputed',
  approved: 'Approved',
  paid: 'Paid',
};

export const SETTLEMENT_STATUSES = Object.keys(STATUS_LABELS);

export const HISTORY_LABELS = {
  create: 'Drafted',
  edit: 'Edited',
  reply: 'Replied',
  carry: 'Carried balance added',
  issue: 'Issued',
  dispute: 'Disputed',
  approve: 'Approved',
  pay: 'Marked paid',
};

export const isFinal = ({ status }) => status === 'approved' || status === 'paid';

const isTheDriver = (member, settlement) => member.id === settlement.driver_id;
const isAuthor = (member, settlement) => isAdmin(member) || (isOffice(member) && member.id === settlement.created_by);

export const isOwnBusiness = (member, settlement) => isOwnerOperator(member) && isTheDriver(member, settlement);

/** Who may do each thing, and in which statuses. `pay_self` is an owner-operator's issue, approve and pay in one. */
const ACTIONS = {
  edit: { may: isAuthor, from: ['draft', 'issued', 'disputed'] },
  reply: { may: isAuthor, from: ['disputed'] },
  delete: { may: isAuthor, from: ['draft'] },
  issue: { may: isAuthor, from: ['draft'] },
  dispute: { may: isTheDriver, from: ['issued'] },
  approve: { may: isAdmin, from: ['issued'] },
  pay: { may: isAdmin, from: ['approved'] },
  pay_self: { may: isOwnBusiness, from: ['draft', 'issued', 'approved'] },
};

/** The code of the error that stops a member from taking an action, or null if they can. */
export function actionFault(member, settlement, action) {
  const { may, from } = ACTIONS[action];
  if (!may(member, settlement)) return 'forbidden';
  if (!from.includes(settlement.status)) return `settlement_${settlement.status}`;
  return action === 'dispute' && settlement.self_issued ? 'self_issued' : null;
}

export const allowedActions = (member, settlement) =>
  Object.keys(ACTIONS).filter((action) => !actionFault(member, settlement, action));

/** Drivers see no drafts, and neither the office's flags nor how a draft was worked on. */
export function settlementSeenBy(member, settlement) {
  if (isOffice(member)) return settlement;
  if (!isTheDriver(member, settlement) || settlement.status === 'draft') return null;
  const history = settlement.history.slice(settlement.history.findIndex(({ action }) => action === 'issue'));
  return { ...settlement, history, flags: [] };
}

/** Adds to a settlement's history, with its revision and net as they now stand. */
export function withEvent(settlement, member, at, action, details) {
  const { revision, net, history } = settlement;
  const event = { action, at, member_id: member.id, member_name: member.full_name, revision, net, ...details };
  return { ...settlement, history: [...history, event] };
}
