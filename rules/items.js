import { absoluteMoney, formatRate, isNegative, isPositive, multiplyMoney } from './money.js';
import { EXTRA_LABELS } from './tripPay.js';

/** In the order that a breakdown lists them. */
export const KIND_LABELS = {
  ...EXTRA_LABELS,
  layover: 'Layover',
  cancellation: 'Cancelled trip',
  bonus: 'Bonus',
  reimbursement: 'Reimbursement',
  fuel: 'Fuel',
  advance: 'Advance',
  insurance: 'Insurance',
  escrow: 'Escrow',
  toll: 'Tolls',
  adjustment: 'Adjustment',
  other: 'Other',
  carry_forward: 'Carried balance',
};

export const ITEM_KINDS = Object.keys(KIND_LABELS);
export const ENTERABLE_KINDS = ITEM_KINDS.filter((kind) => kind !== 'carry_forward');

/** The kinds for which a form starts on "Deduct". */
export const USUALLY_DEDUCTED = ['fuel', 'advance', 'insurance', 'escrow', 'toll', 'other'];

export const CLAIM_LABELS = { claimed: 'Open claim', accepted: 'Accepted claim', rejected: 'Rejected claim' };

export const isDeduction = (item) => isNegative(item.amount);
export const isCarried = (item) => item.kind === 'carry_forward';
export const isEscrowRefund = (item) => item.kind === 'escrow' && isPositive(item.amount);
export const isTripExtra = (item) => item.source === 'trip_extra';

/** A trip's extras and lines typed into a settlement exist only inside it. Every other item can wait for one. */
export const canWait = (item) => !isTripExtra(item) && item.source !== 'typed';

export const itemLabel = (item) => (isEscrowRefund(item) ? 'Escrow refund' : KIND_LABELS[item.kind]);

function measure({ kind, quantity, rate, amount }) {
  if (!quantity) return null;
  const count = kind === 'fuel' ? `${quantity} gal` : quantity;
  if (!rate) return count;
  // A billed amount may include fees, and then it is not the product.
  return `${count} ${multiplyMoney(rate, quantity) === absoluteMoney(amount) ? '×' : 'at'} ${formatRate(rate)}`;
}

/** What explains an item's amount: its memo, and its quantity and rate. An extra's memo is its arithmetic. */
export const itemDetail = (item) => [item.memo, !isTripExtra(item) && measure(item)].filter(Boolean).join(' · ');
