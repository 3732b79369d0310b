import { useState } from 'react';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { formatMoney } from '#rules/money';
import { formatPeriod } from '#rules/payWeek';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import ValueLine from '../../components/common/ValueLine';
import YearTotals from '../../components/statements/YearTotals';
import { useMemberName } from '../../store/recordHooks';
import { useServerData } from '../../store/serverHooks';
import { readableColumn, tw } from '../../styles/theme';
import { useNow } from '../../utils/useNow';

export default function YearSummaryScreen({ navigation, route }) {
  const { id } = route.params;
  const thisYear = new Date(useNow()).getFullYear();
  const [year, setYear] = useState(Number(route.params.year) || thisYear);
  const { data, error, refetch } = useServerData(`/members/${id}/year-summary`, {
    params: { year },
    topics: ['settlement'],
  });
  const hint = 'Settlements appear here once they are marked paid. Use the arrows for another year.';

  return (
    <Screen title="Year summary" subtitle={useMemberName(id)}>
      <View style={[readableColumn, tw`flex-row items-center justify-center gap-4`]}>
        <IconButton icon="chevron-left" label="Previous year" onPress={() => setYear(year - 1)} />
        <Text variant="heading">{year}</Text>
        <IconButton
          icon="chevron-right"
          label="Next year"
          disabled={year >= thisYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <List
        data={data?.settlements}
        contentContainerStyle={tw`pt-1`}
        ListHeaderComponent={data?.settlements.length > 0 ? <YearTotals summary={data} /> : null}
        ListEmptyComponent={
          data ? (
            <BlankSlate icon="calendar-blank-outline" title={`Nothing paid in ${year}`} hint={hint} />
          ) : (
            <Pending error={error} refetch={refetch} />
          )
        }
        renderItem={({ item }) => (
          <Card onPress={() => navigation.navigate('SettlementDetail', { id: item.id })}>
            <ValueLine
              label={`No. ${item.number} · ${formatPeriod(item)}`}
              detail={item.paid_on ? `Paid ${formatDay(item.paid_on)}` : 'Nothing was due'}
              value={formatMoney(item.amount_due)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
