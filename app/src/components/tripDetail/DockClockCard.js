import { View } from 'react-native';
import { formatMinutes } from '#rules/durations';
import { formatMoney, formatRate } from '#rules/money';
import { formatInZone } from '#rules/zones';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';

function wording(trip, stop, { state, free_until, minutes, hours, amount }) {
  if (state === 'forfeited') {
    return {
      tone: 'grey',
      label: 'Detention',
      figure: 'None at this stop',
      detail: 'The arrival was over 15 minutes after the window closed.',
    };
  }
  const freeUntil = formatInZone(free_until, stop.time_zone, 'ddd HH:mm z');
  if (state === 'free') {
    return {
      tone: 'green',
      label: 'Free time left',
      figure: formatMinutes(minutes),
      detail: `Detention starts ${freeUntil}`,
    };
  }
  if (!amount) {
    const detail = `Since ${freeUntil}. This trip has no detention rate.`;
    return { tone: 'amber', label: 'In detention', figure: formatMinutes(minutes), detail };
  }
  const detail = `${hours} h × ${formatRate(trip.detention_rate)}, since ${freeUntil}`;
  return { tone: 'amber', label: 'Detention so far', figure: formatMoney(amount), detail };
}

export default function DockClockCard({ trip, stop, clock }) {
  const { tone, label, figure, detail } = wording(trip, stop, clock);
  return (
    <Card style={tw`flex-row items-center gap-4`}>
      <IconDisc icon="timer-sand" tone={tone} size={48} />
      <View style={tw`flex-1`}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant={clock.state === 'forfeited' ? 'strong' : 'figure'} color={tone}>
          {figure}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </Card>
  );
}
