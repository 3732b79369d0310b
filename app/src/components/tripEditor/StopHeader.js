import { memo } from 'react';
import { Platform, View } from 'react-native';
import { STOP_LABELS } from '#rules/stops';
import { tw } from '../../styles/theme';
import { Swipeable } from '../common/gestures';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { STOP_LOOKS } from '../plan/planLooks';

const removalPanel = () => (
  <View aria-hidden style={tw`flex-1 items-end justify-center bg-red px-4`}>
    <Text variant="strong" color="white">
      Remove
    </Text>
  </View>
);

/** A stop's title bar: tap to fold the stop, swipe left to remove it. */
function StopHeader({ type, summary, number, isOpen, isVisited, onOpenChange, onMoveUp, onMoveDown, onRemove }) {
  const title = `${number}. ${STOP_LABELS[type]}`;
  return (
    <Swipeable
      useNativeAnimations={Platform.OS !== 'web'}
      enabled={!isVisited}
      rightThreshold={120}
      renderRightActions={removalPanel}
      onSwipeableOpen={onRemove}
    >
      <View style={tw`flex-row items-center bg-white py-1 pr-1`}>
        <Touchable
          aria-expanded={isOpen}
          onPress={() => onOpenChange(!isOpen)}
          style={tw`min-h-12 flex-1 flex-row items-center gap-2 pl-4`}
        >
          <IconDisc {...STOP_LOOKS[type]} size={32} />
          <View style={tw`flex-1`}>
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={3}>
              {summary}
            </Text>
          </View>
        </Touchable>
        {onMoveUp && <IconButton icon="arrow-up" color="muted" label={`Move stop ${number} up`} onPress={onMoveUp} />}
        {onMoveDown && (
          <IconButton icon="arrow-down" color="muted" label={`Move stop ${number} down`} onPress={onMoveDown} />
        )}
        {!isVisited && (
          <IconButton icon="trash-can-outline" color="muted" label={`Remove stop ${number}`} onPress={onRemove} />
        )}
      </View>
    </Swipeable>
  );
}

export default memo(StopHeader);
