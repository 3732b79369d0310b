import { View } from 'react-native';
import { tw } from '../../styles/theme';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';

export default function Wordmark() {
  return (
    <View style={tw`items-center gap-1 pb-6`}>
      <IconDisc icon="truck" size={96} style={tw`mb-3`} />
      <Text variant="hero" role="heading" color="action" style={tw`text-center`}>
        Trucking{'\n'}Management
      </Text>
      <Text color="muted" style={tw`text-center`}>
        Plan it. Haul it.{'\n'}Get paid to the cent.
      </Text>
    </View>
  );
}
