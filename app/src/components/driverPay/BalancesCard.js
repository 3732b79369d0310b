import { useNavigation } from '@react-navigation/native';
import Card from '../common/Card';
import Row from '../common/Row';
import { KIND_ICONS } from '../items/kindIcons';
import MoneyRow from '../items/MoneyRow';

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
        <MoneyRow
          key={balance}
          {...row}
          tone="blue"
          amount={balances[balance]}
          color="ink"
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
