import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Text from '../common/Text';
import { netColor } from './settlementLooks';

function Figure({ label, amount, isNet, style }) {
  const value = formatMoney(amount);
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={[style, isNet && tw`items-end`]}>
      <Text variant="caption">{label}</Text>
      <Text variant={isNet ? 'title' : 'body'} color={isNet ? netColor(amount) : 'ink'} style={tw`leading-7`}>
        {value}
      </Text>
    </View>
  );
}

/** Gross, deductions and net, side by side. With `isInColumns` they line up from one row to the next. */
export default function TotalsLine({ totals, isInColumns, style }) {
  const cell = isInColumns ? tw`min-w-26 items-end` : tw`grow`;
  return (
    <View style={[tw`flex-row flex-wrap gap-x-3`, style]}>
      <Figure label="Gross" amount={totals.gross} style={cell} />
      <Figure label="Deductions" amount={totals.deductions} style={cell} />
      <Figure label="Net" amount={totals.net} style={cell} isNet />
    </View>
  );
}
