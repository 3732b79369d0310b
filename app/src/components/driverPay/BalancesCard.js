import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '#rules/money';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import { KIND_ICONS } from '../items/kindIcons';

export const BALANCES = {
  escrow: { title: 'Escrow', detail: 'Held for the driver', icon: KIND_ICONS.escrow },
  carried: { title: 'Carried balance', detail: 'Owed from a negative net', icon: KIND_ICONS.carry_forward },
};

export default function BalancesCard({ balances }) {
  const navigation = useNavigation();
  const { id } = balances;
  return (
    <Card title="Balances" isFlush>
      {Object.entries(BALANCES).map(([balance, row]) => (
        <Row
          key={balance}
          {...row}
          tone="blue"
          trailing={<Text variant="label">{formatMoney(balances[balance])}</Text>}
          onPress={() => navigation.navigate('Movements', { id, balance })}
        />
      ))}
      <Row
        icon="calendar-text"
        tone="blue"
        title="Year summary"
        onPress={() => navigation.navigate('YearSummary', { id })}
        isLast
      />
    </Card>
  );
}
