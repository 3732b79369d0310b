import { View } from 'react-native';
import { palette, tw } from '../../styles/theme';
import Text from '../common/Text';

export const inputBox = (error) => [
  tw.style('min-h-12 rounded-lg border-2 bg-white px-3', error ? 'border-red' : 'border-outline'),
  { outlineColor: error ? palette.red : palette.action },
];

/** A label above an input, and its error or hint below. */
export default function Labelled({ label, error, hint, style, children }) {
  return (
    <View style={[tw`gap-1`, style]}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" color="red" role="alert">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
