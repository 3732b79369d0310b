import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';

/** A row that is one large checkbox, with an optional `{ icon, label, onPress }` button after it. */
export default function TickRow({ label, isTicked, isLocked, onToggle, action, style, children }) {
  const box = isTicked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <View style={[tw`flex-row items-start border-t border-line`, style]}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isTicked}
        aria-disabled={isLocked}
        onPress={() => isLocked || onToggle()}
        style={tw.style('min-h-12 flex-1 flex-row items-start gap-3 py-3 pl-4', !action && 'pr-4')}
      >
        <Icon name={isLocked ? 'lock-outline' : box} size={24} color={isTicked && !isLocked ? 'action' : 'muted'} />
        <View style={tw`flex-1`}>{children}</View>
      </Touchable>
      {action && <IconButton color="muted" {...action} />}
    </View>
  );
}
