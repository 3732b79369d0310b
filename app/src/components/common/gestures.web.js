import { lazy, Suspense } from 'react';
import { View } from 'react-native';

// The gesture library is 50 KB, and a browser needs it only once a row can be swiped. If it fails to load, rows stay put.
const LoadedSwipeable = lazy(() => import('./SwipeableRow').catch(() => ({ default: ({ children }) => children })));

export const GestureRoot = View;

export function Swipeable(props) {
  return (
    <Suspense fallback={props.children}>
      <LoadedSwipeable {...props} />
    </Suspense>
  );
}
