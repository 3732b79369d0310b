import { View } from 'react-native';
import { softShadow, tw } from '../../styles/theme';
import Text from './Text';
import Touchable from './Touchable';

/** `isFlush` drops the padding, for a card of rows. `aside` sits at the end of the title's line. */
export default function Card({ title, aside, isFlush, onPress, style, children, ...props }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      onPress={onPress}
      style={[tw.style('rounded-xl bg-white', isFlush ? 'overflow-hidden' : 'gap-3 p-4'), softShadow, style]}
      {...props}
    >
      {title && (
        <View style={tw.style('flex-row flex-wrap items-center justify-between gap-x-2', isFlush && 'px-4 pt-4 pb-1')}>
          <Text variant="heading" role="heading" style={tw`max-w-full`}>
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </Box>
  );
}
