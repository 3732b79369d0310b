import { ActivityIndicator } from 'react-native';
import { palette, tw } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-action', color: 'white' },
  secondary: { box: 'bg-white border border-action', color: 'action' },
  neutral: { box: 'bg-grey-tint', color: 'ink' },
  danger: { box: 'bg-red', color: 'white' },
  link: { box: 'px-2', color: 'action' },
  dangerLink: { box: 'px-2', color: 'red' },
};

export default function Button({
  title,
  icon,
  variant = 'primary',
  isLarge,
  isBusy,
  label = title,
  onPress,
  style,
  ...props
}) {
  const { box, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-lg px-4 py-1',
          isLarge ? 'min-h-14' : 'min-h-12',
          box,
        ),
        style,
      ]}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={palette[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={isLarge ? 'heading' : 'strong'} color={color} style={tw`shrink text-center`}>
        {title}
      </Text>
    </Touchable>
  );
}
