import { useWindowDimensions } from 'react-native';

/** Whether there is room for a table, or for two cards side by side. */
export const useIsWide = () => useWindowDimensions().width >= 720;
