import { counted } from '#rules/counted';
import { LIMITS } from '#rules/limits';
import { formatMoney, isPositive } from '#rules/money';
import Avatar from '../../components/common/Avatar';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import MoneyRow from '../../components/items/MoneyRow';
import { BALANCE_TOPICS } from '../../store/ledgerHooks';
import { useServerList } from '../../store/serverHooks';

function describeStanding({ active, open_claims, escrow, carried, unpaid: { trip_count } }) {
  const facts = [
    !active && 'Removed',
    open_claims > 0 && `${counted(open_claims, 'claim')} to answer`,
    trip_count > 0 && `${counted(trip_count, 'trip')} waiting`,
    isPositive(escrow) && `${formatMoney(escrow)} in escrow`,
    isPositive(carried) && `${formatMoney(carried)} carried`,
  ];
  return facts.filter(Boolean).join(' · ') || 'No trips waiting';
}

export default function DriversScreen({ navigation }) {
  const drivers = useServerList('/balances', { params: { limit: LIMITS.recordsPerPage }, topics: BALANCE_TOPICS });
  const renderDriver = ({ item }) => (
    <Card isFlush>
      <MoneyRow
        leading={<Avatar name={item.full_name} />}
        title={item.full_name}
        detail={describeStanding(item)}
        amount={item.unpaid.total}
        onPress={() => navigation.navigate('DriverPay', { id: item.id })}
        isLast
      />
    </Card>
  );
  const invite = { title: 'Go to Members', onPress: () => navigation.navigate('Members') };
  const nobody = (
    <BlankSlate icon="account-group" title="No drivers yet" hint="Invite one with a code." action={invite} />
  );
  return (
    <Screen title="Drivers" subtitle="Earned, not yet paid">
      <List
        data={drivers.items}
        renderItem={renderDriver}
        initialNumToRender={10}
        onEndReached={drivers.loadMore}
        ListEmptyComponent={drivers.items ? nobody : <Pending {...drivers} />}
      />
    </Screen>
  );
}
