import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Text from '../common/Text';

/** `sent` is the share of the file that has reached the server. */
export default function ImportProgress({ sent, isSaving }) {
  const percent = Math.round(sent * 100);
  const work = isSaving ? 'Saving the charges…' : 'Reading the rows and finding drivers…';
  const label = percent < 100 ? `Sending the file: ${percent}%` : work;
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={tw`gap-1`}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View style={tw`h-2 overflow-hidden rounded-full bg-line`}>
        {/* The last fifth stands for the server's work, which reports nothing until it is done. */}
        <View style={[tw`h-2 rounded-full bg-brand`, { width: `${percent * 0.8}%` }]} />
      </View>
    </View>
  );
}
