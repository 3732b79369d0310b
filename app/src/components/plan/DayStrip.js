import { useMemo } from 'react';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { planDays } from '#rules/planDays';
import { formatMinutes } from '#rules/durations';
import { formatInZone } from '#rules/zones';
import { tw } from '../../styles/theme';
import Text from '../common/Text';
import { SEGMENT_LOOKS } from './planLooks';

const HOUR_MARKS = ['0', '6', '12', '18', '24'];
const PAUSES = ['break', 'rest', 'restart'];

function Day({ day: { day, minutes, driving_minutes, parts }, zone }) {
  const share = (length) => `${(100 * length) / minutes}%`;
  const pauses = parts
    .filter(({ kind, offset }) => PAUSES.includes(kind) && offset > 0)
    .map(({ kind, start, end }) => {
      const until = kind === 'break' ? '' : ` to ${formatInZone(end, zone, 'ddd HH:mm')}`;
      return `${SEGMENT_LOOKS[kind].label} ${formatInZone(start, zone, 'HH:mm')}${until}`;
    });
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <Text variant="label">{formatDay(day, 'EEE MMM d')}</Text>
        {driving_minutes > 0 && <Text variant="caption">{`${formatMinutes(driving_minutes)} driving`}</Text>}
      </View>
      <View aria-hidden style={tw`h-6 justify-center overflow-hidden rounded bg-page`}>
        {parts.map(({ kind, offset, length }) => (
          <View
            key={offset}
            style={[tw`absolute ${SEGMENT_LOOKS[kind].bar}`, { left: share(offset), width: share(length) }]}
          />
        ))}
      </View>
      {pauses.length > 0 && <Text variant="caption">{pauses.join(' · ')}</Text>}
    </View>
  );
}

/** Each day from midnight to midnight in one zone, as a duty log draws it. */
export default function DayStrip({ segments, zone }) {
  const days = useMemo(() => planDays(segments, zone), [segments, zone]);
  const kinds = Object.keys(SEGMENT_LOOKS).filter((kind) => segments.some((segment) => segment.kind === kind));
  return (
    <View style={tw`gap-2 border-t border-line pt-3`}>
      <View aria-hidden style={tw`flex-row justify-between`}>
        {HOUR_MARKS.map((hour) => (
          <Text key={hour} variant="caption">
            {hour}
          </Text>
        ))}
      </View>
      {days.map((day) => (
        <Day key={day.day} day={day} zone={zone} />
      ))}
      <View style={tw`flex-row flex-wrap items-center gap-x-4 gap-y-1`}>
        {kinds.map((kind) => (
          <View key={kind} style={tw`flex-row items-center gap-1.5`}>
            <View style={tw`${SEGMENT_LOOKS[kind].bar} max-h-4 w-3 rounded-sm`} />
            <Text variant="caption">{SEGMENT_LOOKS[kind].label}</Text>
          </View>
        ))}
        <Text variant="caption">{`Times in ${formatInZone(segments[0].start, zone, 'z')}`}</Text>
      </View>
    </View>
  );
}
