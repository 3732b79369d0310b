import { formatMoney } from '#rules/money';
import { earningsArithmetic } from '#rules/tripPay';
import ValueLine from '../common/ValueLine';

/** What a trip pays once it is assigned, beside what it paid before. */
export default function NewPay({ before, after }) {
  if (after.total_pay === null) return null;
  const hasChanged = before.rate !== null && after.total_pay !== before.total_pay;
  return (
    <ValueLine
      label={hasChanged ? `New pay (was ${formatMoney(before.total_pay)})` : 'Pay'}
      detail={`${earningsArithmetic(after)}${after.extras.length > 0 ? ', plus extras' : ''}`}
      value={formatMoney(after.total_pay)}
      color="action"
    />
  );
}
