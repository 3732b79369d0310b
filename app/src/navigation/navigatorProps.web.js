import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import CrashGuard from './CrashGuard';

function HiddenUnlessFocused({ children }) {
  return <View style={{ flex: 1, contentVisibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</View>;
}

// The stack's own `display: none` would make a covered screen's lists measure every row again on the way back.
// Under a transparent presentation the screen stays in place, and `content-visibility` hides it with its layout kept.
export const navigatorProps = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => (
    <HiddenUnlessFocused>
      <CrashGuard>{children}</CrashGuard>
    </HiddenUnlessFocused>
  ),
};
