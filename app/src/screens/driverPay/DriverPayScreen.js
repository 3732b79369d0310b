import { isAdmin, isOffice } from '#rules/roles';
import Button from '../../components/common/Button';
import PendingScreen from '../../components/common/PendingScreen';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import BalancesCard from '../../components/driverPay/BalancesCard';
import ClaimsCard from '../../components/driverPay/ClaimsCard';
import PayTermsCard from '../../components/driverPay/PayTermsCard';
import RecurringCard from '../../components/driverPay/RecurringCard';
import UnpaidCard from '../../components/driverPay/UnpaidCard';
import WaitingCard from '../../components/driverPay/WaitingCard';
import { BALANCE_TOPICS } from '../../store/ledgerHooks';
import { useCachedRecord } from '../../store/recordHooks';
import { useServerData } from '../../store/serverHooks';
import { useMember } from '../../store/sessionHooks';

export default function DriverPayScreen({ route, navigation }) {
  const driverId = route.params.id;
  const member = useMember();
  const driver = useCachedRecord('members', driverId);
  const { data: balances, error, refetch } = useServerData(`/members/${driverId}/balances`, { topics: BALANCE_TOPICS });
  const title = member.id === driverId ? 'My pay' : (driver?.full_name ?? 'Pay');
  if (!balances) return <PendingScreen title={title} error={error} refetch={refetch} />;

  const build = () => navigation.navigate('SettlementEditor', { driverId });
  return (
    <Screen
      title={title}
      subtitle={balances.active ? undefined : 'Removed from the company'}
      footer={isOffice(member) && <Button isLarge title="Build a settlement" onPress={build} />}
    >
      <Scroller canRefresh>
        <UnpaidCard unpaid={balances.unpaid} />
        <ClaimsCard driverId={driverId} />
        <WaitingCard driverId={driverId} canAdd={isOffice(member)} />
        <RecurringCard driverId={driverId} canEdit={isAdmin(member)} canAdd={isAdmin(member) && balances.active} />
        <BalancesCard balances={balances} />
        <PayTermsCard driverId={driverId} terms={driver?.pay_terms} canEdit={isAdmin(member)} />
      </Scroller>
    </Screen>
  );
}
