import { View } from 'react-native';
import { useServerData } from '../../store/serverHooks';
import { tw } from '../../styles/theme';
import Text from '../common/Text';

const POLL_MS = 500;

// How much of the bar sending fills. Reading reports nothing until it is done; storing fills the rest.
const SENDING_SHARE = { preview: 0.8, save: 0.2 };

const percentOf = (share) => Math.round(share * 100);

function labelOf(sent, stored) {
  if (sent < 1) return `Sending the file: ${percentOf(sent)}%`;
  return stored > 0 ? `Saving the charges: ${percentOf(stored)}%` : 'Reading the rows and finding drivers…';
}

/** `sent` is the share of the file that has reached the server. `savingId` is the import's id, while it is saved. */
export default function ImportProgress({ sent, savingId }) {
  const path = savingId && sent === 1 ? `/imports/${savingId}/progress` : null;
  const stored = useServerData(path, { refetchInterval: POLL_MS, retry: false, gcTime: 0 }).data?.stored_share ?? 0;
  const sending = SENDING_SHARE[savingId ? 'save' : 'preview'];
  const percent = percentOf(sent * sending + stored * (1 - sending));
  const label = labelOf(sent, stored);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={tw`gap-1`}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View style={tw`h-2 overflow-hidden rounded-full bg-line`}>
        <View style={[tw`h-2 rounded-full bg-brand`, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}
