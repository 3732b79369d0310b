import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';

/** What a trip pays. It takes up the slack of its line. */
export default function TripPay({ trip: { rate, total_pay } }) {
  const color = rate === null ? 'muted' : 'action';
  return (
    <View style={tw`grow flex-row items-center gap-1`}>
      <Icon name="cash" size={20} color={color} />
      <Text variant="strong" color={color}>
        {rate === null ? 'No rate yet' : formatMoney(total_pay)}
      </Text>
    </View>
  );
}
