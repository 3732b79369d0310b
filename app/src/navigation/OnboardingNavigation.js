import { createNativeStackNavigator } from '@react-navigation/native-stack';
import NotSentScreen from '../screens/more/NotSentScreen';
import ChoosePathScreen from '../screens/signIn/ChoosePathScreen';
import EnrolScreen from '../screens/signIn/EnrolScreen';
import { navigatorProps } from './navigatorProps';

const Stack = createNativeStackNavigator();

export default function OnboardingNavigation() {
  return (
    <Stack.Navigator {...navigatorProps}>
      <Stack.Screen name="ChoosePath" component={ChoosePathScreen} />
      <Stack.Screen name="Enrol" component={EnrolScreen} />
      <Stack.Screen name="NotSent" component={NotSentScreen} />
    </Stack.Navigator>
  );
}
