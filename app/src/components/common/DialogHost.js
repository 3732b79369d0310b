import { Modal, Platform, ScrollView, View } from 'react-native';
import { View as AnimatedView } from 'react-native-animatable';
import { FullWindowOverlay } from 'react-native-screens';
import { tw } from '../../styles/theme';
import { useQuestion } from '../../utils/askToConfirm';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

const SCALE_IN = { from: { opacity: 0, scale: 0.9 }, to: { opacity: 1, scale: 1 } };
const ANSWER = tw`min-w-[48%] max-w-full grow px-2`;

/** Shows the question that `askToConfirm` is waiting on. */
export default function DialogHost() {
  const question = useQuestion((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, answer } = question;
  const icon = question.icon ?? (isDestructive ? 'alert-outline' : 'help');

  const dialog = (
    <View
      aria-modal={Platform.OS === 'ios' || undefined}
      style={tw`flex-1 items-center justify-center bg-black/50 py-10`}
    >
      <AnimatedView
        animation={SCALE_IN}
        duration={200}
        useNativeDriver={Platform.OS !== 'web'}
        style={tw`w-4/5 min-w-72 max-w-sm shrink overflow-hidden rounded-2xl bg-white`}
      >
        <View style={tw.style('items-center gap-2 p-4', isDestructive ? 'bg-red' : 'bg-action')}>
          <IconDisc icon={icon} tone={isDestructive ? 'red' : 'green'} size={56} style={tw`bg-white`} />
          <Text variant="title" role="heading" color="white" style={tw`text-center`}>
            {title}
          </Text>
        </View>
        <ScrollView contentContainerStyle={tw`gap-4 p-4`}>
          <Text color="muted" style={tw`text-center`}>
            {message}
          </Text>
          <View style={tw`flex-row flex-wrap gap-2`}>
            <Button title={cancelLabel} variant="neutral" onPress={() => answer(false)} style={ANSWER} />
            <Button
              title={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
              style={ANSWER}
            />
          </View>
        </ScrollView>
      </AnimatedView>
    </View>
  );

  // iOS shows one Modal at a time, and a question may be asked over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
}
