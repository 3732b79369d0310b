import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readableColumn, tw } from '../../styles/theme';
import AfterPaint from './AfterPaint';
import ScreenHeader from './ScreenHeader';
import SyncBanner from './SyncBanner';

/**
 * Every screen's frame: a header (`title`, `subtitle` and an `{ icon, label, onPress }` action, or a whole `header`),
 * the body, which is usually a Scroller or a List, and a `footer` bar for the main action.
 */
export default function Screen({ header, footer, children, ...headerProps }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const sides = { paddingLeft: left, paddingRight: right };
  const paddingBottom = isTab ? 0 : bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-page`}>
      <View style={[tw`border-b border-line bg-white`, sides, { paddingTop: top }]}>
        {header ?? <ScreenHeader hasBack={!isTab} {...headerProps} />}
      </View>
      <SyncBanner />
      <View style={[tw`flex-1`, sides, !footer && { paddingBottom }]}>
        <AfterPaint>{children}</AfterPaint>
      </View>
      {footer && (
        <View style={[tw`border-t border-line bg-white`, sides, { paddingBottom }]}>
          <View style={[readableColumn, tw`gap-2 px-4 py-3`]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
