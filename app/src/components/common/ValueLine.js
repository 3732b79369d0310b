import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Text from './Text';

/** A label, with an optional detail under it, and its value at the right: one line of a breakdown. */
export default function ValueLine({ label, detail, value, color, isTotal }) {
  const variant = isTotal ? 'strong' : 'small';
  return (
    <View style={tw.style('flex-row items-start gap-4', isTotal && 'border-t border-line pt-3')}>
      <View style={tw`flex-1`}>
        <Text variant={variant}>{label}</Text>
        {Boolean(detail) && <Text variant="caption">{detail}</Text>}
      </View>
      <Text variant={isTotal ? 'strong' : 'label'} color={color} style={tw`max-w-3/5 text-right`}>
        {value}
      </Text>
    </View>
  );
}
