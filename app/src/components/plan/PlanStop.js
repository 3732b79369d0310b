import { View } from 'react-native';
import { formatMinutes } from '#rules/durations';
import { formatInZone } from '#rules/zones';
import { tw } from '../../styles/theme';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import { STOP_LOOKS, VERDICT_TONES } from './planLooks';

const marginOf = (minutes) =>
  minutes < 0 ? `Late by ${formatMinutes(-minutes)}` : `${formatMinutes(minutes)} to spare`;

export default function PlanStop({ stop, timing: { eta, leave_at, verdict, spare_minutes }, isStart }) {
  const inZone = (instant, pattern) => formatInZone(instant, stop.time_zone, pattern);
  const isAhead = !isStart && !stop.arrived_at;
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconDisc {...STOP_LOOKS[stop.type]} size={32} />
      <View style={tw`flex-1`}>
        <Text variant="caption" numberOfLines={1}>
          {stop.address}
        </Text>
        <Text variant="small">{isAhead ? `ETA ${inZone(eta)}` : `Leave ${inZone(leave_at)}`}</Text>
        {isAhead && verdict && (
          <Text variant="caption" color={VERDICT_TONES[verdict]}>
            {`${verdict === 'tight' ? 'Tight: ' : ''}${marginOf(spare_minutes)}`}
          </Text>
        )}
      </View>
    </View>
  );
}
