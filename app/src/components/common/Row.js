import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

/** A line of a menu or list: a disc (or `leading`), a title over a detail, `trailing`, and a chevron if it opens. */
export default function Row({ icon, tone, leading, title, detail, trailing, onPress, isLast, ...props }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      onPress={onPress && (() => onPress())}
      style={tw.style('min-h-16 flex-row items-center gap-3 px-4 py-3', !isLast && 'border-b border-line')}
      {...props}
    >
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <View style={tw`flex-1`}>
        <Text numberOfLines={2}>{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-right" size={20} />}
    </Box>
  );
}
