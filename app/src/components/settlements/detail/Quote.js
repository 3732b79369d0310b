import { View } from 'react-native';
import { tw } from '../../../styles/theme';
import Text from '../../common/Text';

export default function Quote({ note, by, tone = 'grey' }) {
  return (
    <View style={tw`rounded-lg bg-${tone}-tint px-3 py-2`}>
      {Boolean(by) && (
        <Text variant="caption" color={tone}>
          {by}
        </Text>
      )}
      <Text variant="small" selectable>
        {note}
      </Text>
    </View>
  );
}
