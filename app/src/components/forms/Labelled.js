import { useContext, useId } from 'react';
import { Platform, View } from 'react-native';
import { palette, tw } from '../../styles/theme';
import Text from '../common/Text';
import { RowLabels } from './FieldRow';

// A browser scrolls a faulty field into view, and its error and the bottom bar's notice then appear beneath it.
const ROOM_FOR_ERROR = Platform.select({ web: { scrollMarginBottom: 120 } });

export const inputBox = (error) => [
  tw.style('min-h-12 rounded-lg border-2 bg-white px-3', error ? 'border-red' : 'border-outline'),
  { outlineColor: error ? palette.red : palette.action },
  ROOM_FOR_ERROR,
];

function Label({ children }) {
  const row = useContext(RowLabels);
  const id = useId();
  const onLayout = row ? ({ nativeEvent }) => row.measure(id, nativeEvent.layout.height) : undefined;
  const text = (
    <Text variant="small" color="muted" onLayout={onLayout}>
      {children}
    </Text>
  );
  return row ? <View style={[tw`justify-end`, { minHeight: row.height }]}>{text}</View> : text;
}

/** A label above an input, and its error or hint below. */
export default function Labelled({ label, error, hint, style, children }) {
  return (
    <View style={[tw`gap-1`, style]}>
      <Label>{label}</Label>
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
