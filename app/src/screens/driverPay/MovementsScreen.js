import { formatDay } from '#rules/days';
import { formatMoney, isPositive } from '#rules/money';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import { BALANCES } from '../../components/driverPay/BalancesCard';
import MoneyRow from '../../components/items/MoneyRow';
import { useMemberName } from '../../store/recordHooks';
import { useServerList } from '../../store/serverHooks';

export default function MovementsScreen({ route, navigation }) {
  const { id, balance } = route.params;
  const { title, icon } = BALANCES[balance] ?? BALANCES.escrow;
  const movements = useServerList(`/members/${id}/movements`, { params: { balance }, topics: ['ledger'] });
  const renderMovement = ({ item }) => (
    <Card isFlush>
      <MoneyRow
        icon={isPositive(item.amount) ? 'arrow-up' : 'arrow-down'}
        tone="blue"
        title={`Settlement ${item.number}`}
        detail={`${formatDay(item.date)} · Balance ${formatMoney(item.balance)}`}
        amount={item.amount}
        color="ink"
        onPress={() => navigation.navigate('SettlementDetail', { id: item.settlement_id })}
        isLast
      />
    </Card>
  );
  const none = <BlankSlate icon={icon} title="No movements" hint="This balance moves when a settlement is approved." />;
  return (
    <Screen title={title} subtitle={useMemberName(id)}>
      <List
        data={movements.items}
        keyExtractor={({ settlement_id }) => settlement_id}
        renderItem={renderMovement}
        initialNumToRender={10}
        onEndReached={movements.loadMore}
        ListEmptyComponent={movements.items ? none : <Pending {...movements} />}
      />
    </Screen>
  );
}
