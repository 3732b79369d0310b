import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** A Row with its badges under the words, where they leave a narrow phone room for a name. */
export default function PaperRow({ leading, title, detail, onPress, isLast = true, children }) {
  return (
    <Touchable
      onPress={onPress}
      style={tw.style('flex-row items-center gap-3 px-4 py-3', !isLast && 'border-b border-line')}
    >
      {leading}
      <View style={tw`flex-1 items-start gap-0.5`}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted" numberOfLines={1} style={tw`max-w-full`}>
          {detail}
        </Text>
        {children}
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}
