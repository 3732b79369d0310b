import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Text from './Text';

/** A label, with an optional detail under it, and its value at the right: one line of a breakdown. */
export default function ValueLine({ label, detail, value, color, isTotal }) {
  const variant = isTotal ? 'strong' : 'small';
  return (
    <View style={isTotal && tw`border-t border-line pt-3`}>
      <View style={tw`flex-row flex-wrap items-start gap-x-4`}>
        <Text variant={variant} style={tw`grow basis-2/5`}>
          {label}
        </Text>
        <Text variant={isTotal ? 'strong' : 'label'} color={color} style={tw`ml-auto max-w-full text-right`}>
          {value}
        </Text>
      </View>
      {Boolean(detail) && <Text variant="caption">{detail}</Text>}
    </View>
  );
}
