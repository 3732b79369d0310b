import { View } from 'react-native';
import { formatMoney, isNegative } from '#rules/money';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** A Row whose amount shares the title's line, so that the detail has the full width on a narrow phone. */
export default function MoneyRow({ icon, tone, leading, title, detail, amount, color, onPress, isLast }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      onPress={onPress}
      style={tw.style('min-h-16 flex-row items-center gap-3 px-4 py-3', !isLast && 'border-b border-line')}
    >
      {leading ?? <IconDisc icon={icon} tone={tone} />}
      <View style={tw`min-w-0 flex-1`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <Text numberOfLines={2} style={tw`min-w-20 flex-1`}>
            {title}
          </Text>
          <Text variant="label" color={color ?? (isNegative(amount) ? 'red' : 'action')}>
            {formatMoney(amount)}
          </Text>
        </View>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={20} style={tw`-ml-2`} />}
    </Box>
  );
}
