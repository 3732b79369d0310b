import { Pressable } from 'react-native';
import { tw } from '../../styles/theme';

export default function Touchable({ style, label, role = 'button', disabled, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && tw`opacity-70`, disabled && tw`opacity-50`]}
      {...props}
    />
  );
}
