import { LIMITS } from '../limits.js';
import { formatCount, formatMoney } from '../money.js';

export const settlementErrors = {
  settlement_draft: [409, 'This settlement is still a draft. Issue it first.'],
  settlement_issued: [409, 'This settlement is issued and not yet approved, so that cannot be done.'],
  settlement_disputed: [409, 'This settlement is disputed. It needs a reply or an edit first.'],
  settlement_approved: [409, 'This settlement is approved. Put a correction on the next one as an adjustment.'],
  settlement_paid: [409, 'This settlement is paid. Put a correction on the next one as an adjustment.'],
  self_issued: [409, 'You issued this settlement to yourself. Edit it instead of disputing it.'],
  trip_not_waiting: [409, 'A chosen trip is not delivered, is not this driver’s, or is in another settlement.'],
  item_not_waiting: [409, 'A chosen item is no longer waiting for this driver. Check the list and try again.'],
  item_settled: [409, 'This item is in a settlement. Take it out of the settlement first.'],
  item_carried: [409, 'A carried balance cannot be changed. To forgive it, add an adjustment.'],
  claim_decided: [409, 'The office has already answered this claim.'],
  escrow_exceeded: [409, ({ balance }) => `Refunds cannot come to more than the ${formatMoney(balance)} in escrow.`],
  too_many_lines: [
    400,
    ({ name }) =>
      `The settlement for ${name} would be over the limit of ${formatCount(LIMITS.linesPerSettlement)} lines. ` +
      'Settle an earlier period first.',
  ],
};
