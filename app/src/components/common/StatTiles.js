import { useWindowDimensions, View } from 'react-native';
import { softShadow, tw } from '../../styles/theme';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

const NARROWEST_TILE = 130;

/** `{ label, value, icon?, tone?, onPress? }` tiles, two to a line: grey inside a card, white when `isRaised`. */
export default function StatTiles({ tiles, isRaised }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {tiles.map(({ label, value, icon, tone, onPress }) => {
        const Box = onPress ? Touchable : View;
        return (
          <Box
            key={label}
            onPress={onPress}
            style={[
              tw`max-w-full grow basis-2/5 gap-1 rounded-xl p-3`,
              { minWidth: NARROWEST_TILE * fontScale },
              isRaised ? [tw`bg-white`, softShadow] : tw`bg-page`,
            ]}
          >
            <View style={tw`flex-row items-center gap-2`}>
              {icon && <IconDisc icon={icon} tone={tone} size={28} />}
              <Text variant="caption" style={tw`shrink`}>
                {label}
              </Text>
            </View>
            <Text variant="heading">{value}</Text>
          </Box>
        );
      })}
    </View>
  );
}
