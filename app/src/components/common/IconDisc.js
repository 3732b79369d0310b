import { memo } from 'react';
import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Icon from './Icon';

/** A tone is green, amber, red, blue or grey. */
function IconDisc({ icon, tone = 'green', size = 36, isSolid, style }) {
  const fill = isSolid ? (tone === 'green' ? 'action' : tone) : `${tone}-tint`;
  return (
    <View style={[tw`items-center justify-center rounded-full bg-${fill}`, { width: size, height: size }, style]}>
      <Icon name={icon} size={Math.round(size * 0.6)} color={isSolid ? 'white' : tone} />
    </View>
  );
}

export default memo(IconDisc);
