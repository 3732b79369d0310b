import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = { green: 'check-circle-outline', amber: 'alert-outline', red: 'alert-circle-outline' };

/** A tinted message, with an optional `{ title, onPress }` action. */
export default function Notice({ text, tone = 'blue', icon = ICONS[tone] ?? 'information-outline', action, style }) {
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[tw`flex-row items-center gap-2 rounded-lg bg-${tone}-tint px-3`, style]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Text variant="small" color={tone} style={tw`min-w-0 flex-1 py-2.5`}>
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.title}
          onPress={() => action.onPress()}
          style={tw`min-h-12 min-w-12 justify-center pl-2`}
        >
          <Text variant="label" color={tone} style={tw`text-right underline`}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
