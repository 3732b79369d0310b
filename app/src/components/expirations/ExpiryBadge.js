import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { expiryStatus } from '#rules/expirations';
import { tw } from '../../styles/theme';
import Pill from '../common/Pill';
import Text from '../common/Text';

export default function ExpiryBadge({ due, today }) {
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
      <Pill {...expiryStatus(due, today)} />
      <Text variant="caption">{formatDay(due)}</Text>
    </View>
  );
}
