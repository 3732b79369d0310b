import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { readableColumn, tw } from '../styles/theme';
import { TAB_SCREENS } from './screenTable';

const useNoBadge = () => 0;

const Tab = memo(function Tab({ name, icon, useBadge = useNoBadge, isCurrent, navigation }) {
  const badge = useBadge();
  const color = isCurrent ? 'action' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      label={badge ? `${name}, ${badge} unread` : name}
      onPress={() => navigation.navigate(name)}
      style={tw`min-h-15 min-w-12 shrink grow items-center justify-center`}
    >
      <View>
        <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} color={color} />
        {badge > 0 && (
          <View style={tw`absolute -top-1 left-4 min-w-4.5 items-center rounded-full bg-red px-1`}>
            <Text variant="caption" color="white" allowFontScaling={false}>
              {badge > 99 ? '99+' : badge}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {name}
      </Text>
    </Touchable>
  );
});

export default function TabBar({ state, navigation, insets }) {
  return (
    <View style={[tw`border-t border-line bg-white`, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[readableColumn, tw`flex-row`]}>
        {TAB_SCREENS.map(({ name, tab }, index) => (
          <Tab key={name} name={name} {...tab} isCurrent={state.index === index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}
