export { GestureHandlerRootView as GestureRoot, Swipeable } from 'react-native-gesture-handler';
