import { useState } from 'react';
import { View } from 'react-native';
import { isOffice } from '#rules/roles';
import BlankSlate from '../../components/common/BlankSlate';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import OpenClaimsNotice from '../../components/items/OpenClaimsNotice';
import OfficeShortcuts from '../../components/settlements/list/OfficeShortcuts';
import SettlementFilters from '../../components/settlements/list/SettlementFilters';
import SettlementRow from '../../components/settlements/list/SettlementRow';
import UnpaidBanner from '../../components/settlements/list/UnpaidBanner';
import WeeklyNetCard from '../../components/settlements/list/WeeklyNetCard';
import { useSoleDriverId } from '../../components/tripEditor/useSoleDriverId';
import { useMember } from '../../store/sessionHooks';
import { useSettlements } from '../../store/settlementHooks';
import { tw } from '../../styles/theme';
import { useIsWide } from '../../utils/useIsWide';

function NoSettlements({ isFiltered, onClear, isForOffice }) {
  if (isFiltered) {
    const action = { title: 'Show all', variant: 'secondary', onPress: onClear };
    return <BlankSlate icon="filter-off-outline" title="No settlements match" action={action} />;
  }
  const hint = isForOffice
    ? 'A settlement adds up delivered trips and takes off fuel and other costs.'
    : 'When the office issues your pay, you can check every line of it here.';
  return <BlankSlate icon="wallet-outline" title="No settlements yet" hint={hint} />;
}

export default function SettlementsScreen({ navigation }) {
  const member = useMember();
  const isWide = useIsWide();
  const [filters, setFilters] = useState({});
  const { settlements, hasMore, isKnown, loadMore, error, refetch } = useSettlements(filters);
  const isForOffice = isOffice(member);
  const isFiltered = Boolean(filters.status || filters.driver_id);
  const hasHistory = isFiltered || settlements.length > 0;
  const soleDriverId = useSoleDriverId();
  const payeeId = isForOffice ? (filters.driver_id ?? soleDriverId) : member.id;

  const header = (
    <View style={tw`gap-3`}>
      {isForOffice && <OfficeShortcuts />}
      {isForOffice && <OpenClaimsNotice />}
      {payeeId && <UnpaidBanner driverId={payeeId} isOnlyIfOwed={isKnown && !hasHistory} />}
      <WeeklyNetCard driverId={filters.driver_id} />
      {hasHistory && <SettlementFilters filters={filters} onChange={setFilters} isForOffice={isForOffice} />}
    </View>
  );
  const empty = isKnown ? (
    <NoSettlements isFiltered={isFiltered} onClear={() => setFilters({})} isForOffice={isForOffice} />
  ) : (
    <Pending error={error} refetch={refetch} />
  );

  return (
    <Screen title="Settlements">
      <List
        data={settlements}
        renderItem={({ item }) => (
          <SettlementRow settlement={item} hasDriver={isForOffice && item.driver_id !== soleDriverId} isWide={isWide} />
        )}
        onEndReached={loadMore}
        hasFloatingButton={isForOffice}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={hasMore ? <Pending /> : null}
      />
      {isForOffice && (
        <FloatingButton
          icon="plus"
          title="New settlement"
          onPress={() => navigation.navigate('SettlementEditor', { driverId: filters.driver_id })}
        />
      )}
    </Screen>
  );
}
