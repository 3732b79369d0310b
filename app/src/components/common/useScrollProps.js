import { RefreshControl } from 'react-native';
import { client } from '../../store/client';
import { palette, readableColumn, tw } from '../../styles/theme';
import { useAction } from '../../utils/useAction';

/** What Scroller and List share: gutters, a readable width, taps through the keyboard and pull to refresh. */
export function useScrollProps({ canRefresh, hasFloatingButton, contentContainerStyle, ...props }) {
  const [refresh, isRefreshing] = useAction(() => client.workspace.sync());
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      readableColumn,
      tw.style('grow gap-3 p-4', hasFloatingButton && 'pb-24'),
      contentContainerStyle,
    ],
    refreshControl: canRefresh ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        colors={[palette.brand]}
        tintColor={palette.brand}
      />
    ) : undefined,
    ...props,
  };
}
