import { counted } from '#rules/counted';
import { formatMoney } from '#rules/money';
import { totalDue } from '#rules/settlementList';
import { askToConfirm } from '../../utils/askToConfirm';
import { STATUS_LOOKS } from './settlementLooks';

const STEPS = {
  issue: { verb: 'Issue', icon: STATUS_LOOKS.issued.icon, effect: 'Drivers can see and dispute what is issued.' },
  approve: { verb: 'Approve', icon: STATUS_LOOKS.approved.icon, effect: 'Nothing can be changed after approval.' },
};

/** Asks before issuing or approving, and names the money and the flags at stake. */
export function confirmStep(action, settlements) {
  const { verb, icon, effect } = STEPS[action];
  const [first] = settlements;
  const isOne = settlements.length === 1;
  const flagCount = settlements.flatMap(({ flags }) => flags).length;
  const money = isOne
    ? `${first.driver_name}, net ${formatMoney(first.net)}.`
    : `${formatMoney(totalDue(settlements))} is due in all.`;
  return askToConfirm({
    title: `${verb} ${isOne ? `settlement ${first.number}` : counted(settlements.length, 'settlement')}?`,
    message: [money, flagCount > 0 && `${counted(flagCount, 'flag')} still open.`, effect].filter(Boolean).join('\n'),
    confirmLabel: verb,
    icon,
  });
}
