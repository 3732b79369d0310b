import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import ValueLine from '../common/ValueLine';

/** Amounts by kind, each over a bar that shows its share of `scale`. `color` is a name from the palette. */
export default function KindTotalsCard({ title, kinds, total, scale, color }) {
  return (
    <Card title={title}>
      {kinds.map(({ kind, label, amount }) => (
        <View key={kind} style={tw`gap-1`}>
          <ValueLine label={label} value={formatMoney(amount)} />
          <View style={tw`h-1.5 rounded-full bg-line`}>
            <View style={[tw`h-1.5 min-w-1.5 rounded-full bg-${color}`, { width: `${(100 * amount) / scale}%` }]} />
          </View>
        </View>
      ))}
      <ValueLine isTotal label={`Total ${title.toLowerCase()}`} value={formatMoney(total)} />
    </Card>
  );
}
