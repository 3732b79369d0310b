import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Text from '../common/Text';
import { netColor } from './settlementLooks';

function Figure({ label, amount, isNet }) {
  const value = formatMoney(amount);
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={tw.style('grow', isNet && 'items-end')}>
      <Text variant="caption">{label}</Text>
      <Text variant={isNet ? 'title' : 'body'} color={isNet ? netColor(amount) : 'ink'} style={tw`leading-7`}>
        {value}
      </Text>
    </View>
  );
}

/** Gross, deductions and net, side by side. */
export default function TotalsLine({ totals, style }) {
  return (
    <View style={[tw`flex-row flex-wrap gap-x-3`, style]}>
      <Figure label="Gross" amount={totals.gross} />
      <Figure label="Deductions" amount={totals.deductions} />
      <Figure label="Net" amount={totals.net} isNet />
    </View>
  );
}
