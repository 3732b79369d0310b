import { View } from 'react-native';
import { STATUS_LABELS } from '#rules/settlementStatus';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { STATUS_LOOKS } from './settlementLooks';

/** The tinted top of a settlement's card. */
export default function StatusBand({ status, aside }) {
  const { tone, icon } = STATUS_LOOKS[status];
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 bg-${tone}-tint px-4 py-2`}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} testID="settlement-status" style={tw`grow`}>
        {STATUS_LABELS[status]}
      </Text>
      <Text variant="small" color={tone} style={tw`shrink`}>
        {aside}
      </Text>
    </View>
  );
}
