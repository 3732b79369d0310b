import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const MARKS = { radio: [null, 'check-circle'], checkbox: ['checkbox-blank-outline', 'checkbox-marked'], button: [] };

/** A grey choice that gains tint, border and check when chosen. `role` is radio, checkbox, or button for an action. */
export default function OptionRow({
  label,
  detail,
  icon,
  trailing,
  isChosen = false,
  role = 'radio',
  onPress,
  children,
  ...props
}) {
  const mark = MARKS[role][Number(isChosen)];
  const color = isChosen ? 'action' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      onPress={() => onPress()}
      style={tw.style(
        'min-h-14 flex-row items-center gap-3 rounded-xl border px-4 py-2',
        isChosen ? 'border-brand bg-green-tint' : 'border-line bg-page',
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={24} color={color} />}
      <View style={tw`flex-1`}>
        <Text numberOfLines={3}>{label}</Text>
        {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        {children}
      </View>
      {trailing}
      {mark && <Icon name={mark} size={24} color={color} />}
    </Touchable>
  );
}
