import { tw } from '../../styles/theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

/** With a `tone` the icon sits in a tinted disc, as a header's action does. */
export default function IconButton({ icon, tone, color = 'ink', onPress, style, ...props }) {
  return (
    <Touchable onPress={() => onPress()} style={[tw`h-12 w-12 items-center justify-center`, style]} {...props}>
      {tone ? <IconDisc icon={icon} tone={tone} size={40} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}
