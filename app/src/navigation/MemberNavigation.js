import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import NotSentScreen from '../screens/more/NotSentScreen';
import { useMember } from '../store/sessionHooks';
import { useWarmUp } from '../utils/useWarmUp';
import { navigatorProps } from './navigatorProps';
import { INNER_SCREENS, TAB_SCREENS } from './screenTable';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function TabNavigation() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} {...navigatorProps}>
      {TAB_SCREENS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

/** A screen that a role change takes away closes at once. */
export default function MemberNavigation() {
  const member = useMember();
  useWarmUp();
  return (
    <Stack.Navigator {...navigatorProps}>
      <Stack.Screen name="Tabs" component={TabNavigation} />
      <Stack.Screen name="NotSent" component={NotSentScreen} />
      {INNER_SCREENS.filter(({ isFor }) => isFor?.(member) ?? true).map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
