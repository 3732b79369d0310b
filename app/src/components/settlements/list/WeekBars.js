import { useState } from 'react';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { formatMoney } from '#rules/money';
import { tw } from '../../../styles/theme';
import Text from '../../common/Text';

const HEIGHT = 72;
const LEAST_BAR = 2;

function fillOf(net, isChosen) {
  if (net === 0) return isChosen ? 'bg-muted' : 'bg-line';
  if (net < 0) return isChosen ? 'bg-red' : 'bg-red/50';
  return isChosen ? 'bg-action' : 'bg-brand/60';
}

/** A bar for each week, above or below a zero line. Touching or sliding over them chooses one. */
export default function WeekBars({ weeks, chosenIndex, onChoose }) {
  const [width, setWidth] = useState(1);
  const nets = weeks.map(({ net }) => Number(net));
  const [highest, lowest] = [Math.max(0, ...nets), Math.min(0, ...nets)];
  const scale = HEIGHT / (highest - lowest || 1);
  const endOf = (week) => formatDay(week.period_end, 'MMM d');

  function chooseAt({ nativeEvent }) {
    const index = Math.floor((nativeEvent.locationX / width) * weeks.length);
    if (weeks[index]) onChoose(index);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={weeks.map((week) => `Week to ${endOf(week)}: ${formatMoney(week.net)}`).join('. ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={chooseAt}
      onResponderMove={chooseAt}
    >
      <View style={{ pointerEvents: 'none' }}>
        <View style={[tw`flex-row gap-1.5`, { height: HEIGHT + LEAST_BAR }]}>
          {nets.map((net, index) => (
            <View
              key={weeks[index].period_end}
              style={[
                tw.style('flex-1', net < 0 ? 'rounded-b' : 'rounded-t', fillOf(net, index === chosenIndex)),
                { height: Math.abs(net) * scale + LEAST_BAR, marginTop: (highest - Math.max(net, 0)) * scale },
              ]}
            />
          ))}
        </View>
        <View style={tw`flex-row justify-between pt-1`}>
          <Text variant="caption">{endOf(weeks[0])}</Text>
          <Text variant="caption">{endOf(weeks.at(-1))}</Text>
        </View>
      </View>
    </View>
  );
}
