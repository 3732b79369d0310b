import { useNavigation } from '@react-navigation/native';
import { formatCount, formatMoney, isPositive } from '#rules/money';
import Card from '../../common/Card';
import StatTiles from '../../common/StatTiles';
import Text from '../../common/Text';
import ValueLine from '../../common/ValueLine';
import { netColor } from '../settlementLooks';

/** The bottom line, and where it leaves the driver. */
export default function StandingCard({ settlement, breakdown }) {
  const { navigate } = useNavigation();
  const { driver_id: id, gross, deductions, net, escrow_balance, year_to_date } = settlement;
  const { miles, empty_miles, pay_per_mile, earned, repaid } = breakdown;
  const tiles = [
    {
      label: 'Miles',
      icon: 'road-variant',
      value: (
        <>
          {formatCount(miles)}
          {empty_miles > 0 && <Text variant="caption"> ({formatCount(empty_miles)} empty)</Text>}
        </>
      ),
    },
    { label: 'Pay per mile', icon: 'speedometer', value: pay_per_mile ? formatMoney(pay_per_mile) : '—' },
    {
      label: 'Escrow balance',
      icon: 'safe',
      tone: 'blue',
      value: formatMoney(escrow_balance),
      onPress: () => navigate('DriverPay', { id }),
    },
    {
      label: `Net in ${year_to_date.year}`,
      icon: 'calendar-check',
      tone: 'blue',
      value: formatMoney(year_to_date.net),
      onPress: () => navigate('YearSummary', { id, year: year_to_date.year }),
    },
  ];
  return (
    <Card title="Summary">
      <ValueLine
        label="Gross"
        detail={isPositive(repaid) && `${formatMoney(earned)} earned, ${formatMoney(repaid)} paid back`}
        value={formatMoney(gross)}
      />
      <ValueLine label="Deductions" value={formatMoney(deductions)} />
      <ValueLine isTotal label="Net" value={formatMoney(net)} color={netColor(net)} />
      <StatTiles tiles={tiles} />
    </Card>
  );
}
