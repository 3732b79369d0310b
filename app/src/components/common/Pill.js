import { memo } from 'react';
import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';

function Pill({ text, tone = 'grey', icon }) {
  return (
    <View style={tw`shrink flex-row items-center gap-1 rounded-full bg-${tone}-tint px-2.5 py-1`}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone} style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}

export default memo(Pill);
