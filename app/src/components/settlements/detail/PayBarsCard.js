import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { chartSegments } from '#rules/settlementBreakdown';
import { CHART_COLORS } from '../../../styles/chartColors';
import { tw } from '../../../styles/theme';
import Card from '../../common/Card';
import Text from '../../common/Text';

function DividedBar({ label, total, longest, segments, colors }) {
  const fillOf = (index) => ({ backgroundColor: colors[index % colors.length] });
  const value = formatMoney(total);
  return (
    <View style={tw`gap-1`}>
      <View accessible role="img" aria-label={`${label} ${value}`} style={tw`gap-1`}>
        <View style={tw`flex-row justify-between gap-3`}>
          <Text variant="strong">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
        <View style={tw`h-6 flex-row gap-px overflow-hidden rounded-md bg-page`}>
          {segments.map(({ kind, amount }, index) => (
            <View key={kind} style={[tw`min-w-0.5 shrink`, fillOf(index), { width: `${(amount / longest) * 100}%` }]} />
          ))}
        </View>
      </View>
      {segments.map(({ kind, label: kindLabel, amount }, index) => (
        <View key={kind} style={tw`flex-row items-center gap-2`}>
          <View style={[tw`h-2.5 w-2.5 rounded-full`, fillOf(index)]} />
          <Text variant="small" color="muted" style={tw`flex-1`}>
            {kindLabel}
          </Text>
          <Text variant="small" color="muted">
            {formatMoney(amount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Gross against deductions on one scale, each bar divided by kind. */
export default function PayBarsCard({ settlement, style }) {
  const segments = chartSegments(settlement);
  const longest = Math.max(settlement.gross, settlement.deductions);
  const bar = (side, label) => (
    <DividedBar
      label={label}
      total={settlement[side]}
      longest={longest}
      segments={segments[side]}
      colors={CHART_COLORS[side]}
    />
  );
  return (
    <Card style={[tw`justify-center gap-4`, style]}>
      {bar('gross', 'Gross')}
      {bar('deductions', 'Deductions')}
    </Card>
  );
}
