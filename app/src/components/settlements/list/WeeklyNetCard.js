import { useState } from 'react';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { formatMoney } from '#rules/money';
import { CHARTED_WEEKS, netByWeek } from '#rules/payWeek';
import { isOffice } from '#rules/roles';
import { useCollection } from '../../../store/recordHooks';
import { useServerData } from '../../../store/serverHooks';
import { useCompany, useMember } from '../../../store/sessionHooks';
import { tw } from '../../../styles/theme';
import Card from '../../common/Card';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';
import { netColor } from '../settlementLooks';
import WeekBars from './WeekBars';

/** A driver's device holds all of their recent weeks. The office's may hold only part of one, so it asks the server. */
function useWeeks(driverId) {
  const isAsking = isOffice(useMember());
  const cached = useCollection('settlements');
  const { pay_week_starts_on } = useCompany();
  const { data } = useServerData(isAsking ? '/settlements/weekly-net' : null, {
    params: { driver_id: driverId },
    topics: ['settlement'],
  });
  return isAsking ? (data?.items ?? []) : netByWeek(cached, pay_week_starts_on);
}

export default function WeeklyNetCard({ driverId }) {
  const weeks = useWeeks(driverId);
  const [index, setIndex] = useState(CHARTED_WEEKS - 1);
  const week = weeks[index];
  if (!week) return null;
  const step = (by, icon, label) => (
    <IconButton icon={icon} label={label} disabled={!weeks[index + by]} onPress={() => setIndex(index + by)} />
  );
  return (
    <Card style={tw`gap-2 py-3`}>
      <View style={tw`-mr-3 flex-row flex-wrap items-center justify-end`}>
        <View aria-live="polite" style={tw`max-w-full grow`}>
          <Text variant="caption">Net, week to {formatDay(week.period_end, 'MMM d')}</Text>
          <Text variant="figure" color={netColor(week.net)}>
            {formatMoney(week.net)}
          </Text>
        </View>
        <View style={tw`flex-row`}>
          {step(-1, 'chevron-left', 'Earlier week')}
          {step(1, 'chevron-right', 'Later week')}
        </View>
      </View>
      <WeekBars weeks={weeks} chosenIndex={index} onChoose={setIndex} />
    </Card>
  );
}
