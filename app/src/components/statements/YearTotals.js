import { View } from 'react-native';
import { formatCount, formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import MoneySummary from '../common/MoneySummary';
import StatTiles from '../common/StatTiles';
import Text from '../common/Text';
import KindTotalsCard from './KindTotalsCard';

export default function YearTotals({ summary }) {
  const { year, paid, gross, earned, reimbursements, deductions, trip_count, miles, by_kind } = summary;
  const scale = Math.max(gross, deductions);
  const tiles = [
    { label: 'Earned', value: formatMoney(earned) },
    { label: 'Reimbursed', value: formatMoney(reimbursements) },
    { label: 'Trips', value: formatCount(trip_count) },
    { label: 'Miles', value: formatCount(miles) },
  ];
  return (
    <View style={tw`gap-3`}>
      <Card>
        <MoneySummary label={`Paid in ${year}`} amount={paid} />
        <StatTiles tiles={tiles} />
        <Text variant="caption">
          A settlement counts in the year that it was paid. This is a record of pay, not a tax form or tax advice.
        </Text>
      </Card>
      <KindTotalsCard title="Gross" kinds={by_kind.gross} total={gross} scale={scale} color="brand" />
      <KindTotalsCard title="Deductions" kinds={by_kind.deductions} total={deductions} scale={scale} color="steel" />
      <Text variant="heading" role="heading">
        Settlements
      </Text>
    </View>
  );
}
