import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { View as AnimatedView } from 'react-native-animatable';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../styles/theme';
import IconButton from './IconButton';
import Text from './Text';

const SLIDE_IN = { from: { translateY: 400 }, to: { translateY: 0 } };
const SLIDE_OUT = { from: { translateY: 0 }, to: { translateY: 800 } };

/**
 * `onClosed` runs once the sheet is gone, which iOS needs before it will show a system picker.
 * With `isScrolling={false}` the children bring their own list.
 */
export default function Sheet({ visible, title, onClose, onClosed, footer, isScrolling = true, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(null);
  if (visible && !isShown) setIsShown(true);
  // Most sheets are never opened. One that has been stays mounted, to hear of its dismissal.
  if (isShown === null) return null;

  function finishClosing() {
    if (visible) return;
    setIsShown(false);
    if (Platform.OS !== 'ios') onClosed?.();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isShown}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <KeyboardAvoidingView behavior="padding" style={[tw`flex-1 justify-end bg-black/50`, { paddingTop: top + 24 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={tw`absolute inset-0`} />
        <AnimatedView
          animation={visible ? SLIDE_IN : SLIDE_OUT}
          duration={visible ? 300 : 200}
          easing="ease-out"
          useNativeDriver={Platform.OS !== 'web'}
          onAnimationEnd={finishClosing}
          style={[tw`w-full max-w-xl shrink self-center rounded-t-3xl bg-white`, { paddingBottom: bottom }]}
        >
          <View style={tw`flex-row items-center pt-3 pr-2 pl-4`}>
            <Text variant="title" role="heading" numberOfLines={2} style={tw`flex-1`}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {isScrolling ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-2 px-4 pt-2 pb-4`}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={tw`gap-2 border-t border-line px-4 py-3`}>{footer}</View>}
        </AnimatedView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
