import { counted } from '#rules/counted';
import { formatMoney, isNegative, negateMoney } from '#rules/money';
import Card from '../common/Card';
import MoneySummary from '../common/MoneySummary';
import ValueLine from '../common/ValueLine';

export default function UnpaidCard({ unpaid: { total, trip_count, trips, credits, charges, in_settlements } }) {
  const lines = [
    { label: counted(trip_count, 'delivered trip'), amount: trips },
    { label: 'Other pay and reimbursements', amount: credits },
    { label: 'Deductions', detail: 'Waiting, and recurring up to today', amount: negateMoney(charges) },
    { label: 'In issued settlements', amount: in_settlements },
  ];
  return (
    <Card>
      <MoneySummary label={isNegative(total) ? 'Behind so far' : 'Earned, not yet paid'} amount={total} />
      {lines
        .filter(({ amount }) => amount !== '0.00')
        .map(({ amount, ...line }) => (
          <ValueLine
            key={line.label}
            {...line}
            value={formatMoney(amount)}
            color={isNegative(amount) ? 'red' : 'ink'}
          />
        ))}
    </Card>
  );
}
