import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { softShadow, tw } from '../../styles/theme';
import Notice from './Notice';

const style = [tw`w-11/12 max-w-md`, softShadow];

const TOASTS = {
  done: ({ text1, isVisible }) => isVisible && <Notice tone="green" text={text1} style={style} />,
  error: ({ text1, isVisible }) => isVisible && <Notice tone="red" text={text1} style={style} />,
};

export default function ToastHost() {
  return <Toast config={TOASTS} type="done" topOffset={useSafeAreaInsets().top + 64} />;
}
