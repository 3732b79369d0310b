import { GestureHandlerRootView, Swipeable } from 'react-native-gesture-handler';

export default function SwipeableRow(props) {
  return (
    <GestureHandlerRootView testID="swipeable" style={{ flexGrow: 0 }}>
      <Swipeable {...props} />
    </GestureHandlerRootView>
  );
}
