import { isNegative } from '#rules/money';
import { invalidFields } from '#rules/Refusal';
import { settlementLines } from '#rules/settlementChanges';
import { actionFault, isOwnBusiness, withEvent } from '#rules/settlementStatus';
import { insertWaitingItems } from '../../models/itemModel.js';
import { findRow } from '../../models/rowModel.js';
import { ensure, ensureVersion } from '../../utils/guards.js';
import { officeDay } from '../../utils/officeDay.js';
import { carryIntoNext, namesOf, saveOpenSettlement } from './drafting.js';
import { storeChange } from './settlementStore.js';
import { withStandings } from './standings.js';

// Each step stores a settlement in its next status, and refuses, if at all, before it has stored anything.

async function issue(context, before) {
  const { db, member, now, company } = context;
  const names = namesOf(company, await findRow(db, 'members', before.driver_id));
  const issued = { ...before, ...names, status: 'issued', self_issued: isOwnBusiness(member, before) };
  return saveOpenSettlement(context, before, withEvent(issued, member, now, 'issue'));
}

async function dispute({ db, member, now }, before, { note, line_ids = [] }) {
  const lines = settlementLines(before).filter(({ id }) => line_ids.includes(id));
  if (lines.length < new Set(line_ids).size) throw invalidFields({ line_ids: 'Choose lines of this settlement.' });
  const disputed = { ...before, status: 'disputed', dispute_note: note, disputed_line_ids: lines.map(({ id }) => id) };
  return storeChange(db, before, withEvent(disputed, member, now, 'dispute', { note, lines }));
}

async function approve(context, before) {
  const { db, member, now } = context;
  const { driver_id, net, number, period_end, amount_due } = before;
  const approved = withEvent({ ...before, status: 'approved' }, member, now, 'approve');
  const [counted] = await withStandings(db, [approved], amount_due === '0.00' ? period_end : officeDay(now));
  await storeChange(db, before, counted);
  if (isNegative(net)) {
    const memo = `From settlement ${number}`;
    await insertWaitingItems(db, [
      { driver_id, kind: 'carry_forward', source: 'carried', amount: net, date: period_end, memo },
    ]);
    await carryIntoNext(context, driver_id);
  }
  return counted;
}

async function pay({ db, member, now }, before, payment) {
  const paid_on = payment.paid_on ?? officeDay(now);
  const [{ year_to_date }] = await withStandings(db, [before], paid_on);
  const paid = { ...before, status: 'paid', paid_on, reference: payment.reference ?? null, year_to_date };
  return storeChange(db, before, withEvent(paid, member, now, 'pay'));
}

async function paySelf(context, before, payment) {
  const issued = before.status === 'draft' ? await issue(context, before) : before;
  const approved = issued.status === 'issued' ? await approve(context, issued) : issued;
  return pay(context, approved, payment);
}

const isSamePayment = (settlement, { paid_on, reference }) =>
  (paid_on ?? settlement.paid_on) === settlement.paid_on &&
  (reference ?? settlement.reference) === settlement.reference;

const TRANSITIONS = {
  issue: { step: issue, to: 'issued' },
  dispute: { step: dispute, to: 'disputed', isRepeat: (settlement, { note }) => note === settlement.dispute_note },
  approve: { step: approve, to: 'approved' },
  pay: { step: pay, to: 'paid', isRepeat: isSamePayment },
  pay_self: { step: paySelf, to: 'paid', isRepeat: isSamePayment },
};

/** Moves a settlement on. Repeating a move that has happened succeeds, at any version. */
export async function takeAction(context, settlement, action, { version, ...input }) {
  const { step, to, isRepeat = () => true } = TRANSITIONS[action];
  const fault = actionFault(context.member, settlement, action);
  if (fault === `settlement_${to}` && isRepeat(settlement, input)) return;
  ensure(!fault, fault);
  ensureVersion(settlement, version);
  await step(context, settlement, input);
}
