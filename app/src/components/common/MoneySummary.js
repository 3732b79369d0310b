import { View } from 'react-native';
import { formatMoney, isNegative } from '#rules/money';
import { tw } from '../../styles/theme';
import Text from './Text';

export default function MoneySummary({ label, amount, detail }) {
  return (
    <View style={tw`items-center rounded-xl bg-page p-4`}>
      <Text variant="small" color="muted" style={tw`text-center`}>
        {label}
      </Text>
      <Text variant="hero" color={isNegative(amount) ? 'red' : 'action'}>
        {formatMoney(amount)}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" style={tw`text-center`}>
          {detail}
        </Text>
      )}
    </View>
  );
}
