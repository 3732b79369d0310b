import { dockReport } from '#rules/dockReport';
import { openInMapApp } from '../../services/mapApp';
import { platform } from '../../services/platform';
import { shareText } from '../../services/shareText';
import { showDone } from '../../utils/toasts';
import { useAction } from '../../utils/useAction';

/** Props for the buttons that hand a stop to another app. */
export function useStopLinks(trip, stop) {
  const [navigate] = useAction(() =>
    openInMapApp(stop.address).catch((cause) => {
      throw new Error('No map app could be opened. Install one and try again.', { cause });
    }),
  );
  const [share] = useAction(async () => {
    const { wasCopied } = await shareText(dockReport(trip, stop, platform.clock.now()));
    if (wasCopied) showDone('In and out times copied.');
  });
  return {
    navigateButton: {
      title: 'Navigate',
      label: `Navigate to ${stop.address}`,
      icon: 'navigation-variant',
      onPress: navigate,
    },
    shareButton: {
      title: 'Share times',
      label: `Share times at ${stop.address}`,
      icon: 'share-variant',
      onPress: share,
    },
  };
}
