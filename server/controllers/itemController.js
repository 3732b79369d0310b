import { canWait, isCarried, isEscrowRefund } from '#rules/items';
import { isPositive } from '#rules/money';
import { invalidFields } from '#rules/Refusal';
import { isOffice, oversees } from '#rules/roles';
import { deleteItems, insertWaitingItems, listItems } from '../models/itemModel.js';
import { findRow, updateRow } from '../models/rowModel.js';
import { checkTripAndReceipt, ensureEscrowCovers, payeeOf } from '../services/settlements/itemChecks.js';
import { takingTurns } from '../services/settlements/takingTurns.js';
import { changedFields, ensure, ensureVersion, found } from '../utils/guards.js';
import { listWithinScope } from '../utils/listWithinScope.js';

export const showItems = ({ db, member, query }) => listWithinScope(member, query, (scoped) => listItems(db, scoped));

async function visibleItem(db, member, id) {
  const item = await findRow(db, 'items', id);
  return item && oversees(member, item.driver_id) && (canWait(item) || isOffice(member)) ? item : null;
}

export const showItem = async ({ db, member, params }) => found(await visibleItem(db, member, params.id));

async function addItem(db, member, fields) {
  const repeated = fields.id && (await visibleItem(db, member, fields.id));
  if (repeated) return repeated;
  await checkTripAndReceipt(db, member, fields);
  const [item] = await insertWaitingItems(db, [fields]);
  if (isEscrowRefund(item)) await ensureEscrowCovers(db, item.driver_id);
  return item;
}

export const createItem = takingTurns(async ({ db, member, body }) => {
  await payeeOf(db, body.driver_id);
  return addItem(db, member, body);
});

export const createClaim = takingTurns(async ({ db, member, body }) => {
  const trip = await findRow(db, 'trips', body.trip_id);
  // A claim that was stored is confirmed again, even if the trip has gone to another driver since.
  const repeated = body.id && (await findRow(db, 'items', body.id));
  ensure((repeated ?? trip)?.driver_id === member.id, 'trip_not_yours');
  const claim = { ...body, driver_id: member.id, kind: 'reimbursement', source: 'claim', status: 'claimed' };
  return addItem(db, member, claim);
});

function saveItem(db, item, changes) {
  db.publish('ledger', item.driver_id);
  return updateRow(db, 'items', item.id, changes);
}

function ensureChangeable(item) {
  ensure(!isCarried(item), 'item_carried');
  ensure(!item.settlement_id, 'item_settled');
}

export const changeItem = takingTurns(async (request) => {
  const { db, member } = request;
  const { version, ...changes } = request.body;
  const before = await showItem(request);
  if (changedFields(before, changes).length === 0) return before;
  ensureChangeable(before);
  ensureVersion(before, version);
  const { kind, amount } = { ...before, ...changes };
  if (before.source === 'claim' && !(kind === 'reimbursement' && isPositive(amount))) {
    throw invalidFields({ amount: 'A claim can only be a reimbursement to the driver.' });
  }
  await checkTripAndReceipt(db, member, changes);
  // An installment that the office has moved to another day no longer ends with its rule.
  const isMoved = changes.date && changes.date !== before.date;
  const item = await saveItem(db, before, isMoved ? { ...changes, recurring_id: null } : changes);
  if (isEscrowRefund(item)) await ensureEscrowCovers(db, item.driver_id);
  return item;
});

/** A driver can take back a claim that has not been accepted. */
export const removeItem = takingTurns(async (request) => {
  const { db, member } = request;
  const item = await showItem(request);
  ensure(isOffice(member) || item.status !== 'accepted', item.source === 'claim' ? 'claim_decided' : 'forbidden');
  ensureChangeable(item);
  await deleteItems(db, [item.id]);
  db.publish('ledger', item.driver_id);
});

/** The office may change its answer until the claim is in a settlement. */
export const answerClaim = (status) =>
  takingTurns(async (request) => {
    const { db, body } = request;
    const claim = await showItem(request);
    found(claim.source === 'claim');
    if (claim.status === status) return claim;
    ensureChangeable(claim);
    ensureVersion(claim, body.version);
    return saveItem(db, claim, { status, rejection_note: status === 'rejected' ? body.note : null });
  });
