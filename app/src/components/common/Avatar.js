import { memo } from 'react';
import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Text from './Text';

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

function Avatar({ name = '', size = 40, isRinged }) {
  return (
    <View
      aria-hidden
      style={[
        tw.style('items-center justify-center rounded-full bg-green-tint', isRinged && 'border-2 border-brand'),
        { width: size, height: size },
      ]}
    >
      <Text variant={size > 56 ? 'figure' : 'label'} color="green" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

export default memo(Avatar);
