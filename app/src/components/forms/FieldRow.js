import { Children, createContext, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { tw } from '../../styles/theme';

const NARROWEST_FIELD = 110;
const WRAPPED_FROM = 30;

/** Within a FieldRow: the `height` of its tallest label, and `measure(id, height)` for each label to report its own. */
export const RowLabels = createContext(null);

/** Fields two to a line, or one with large text. Their boxes stay level when one's label wraps. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const [heights, setHeights] = useState({});
  const measure = useCallback(
    (id, measured) => {
      // A label of one line needs no room made for it, which spares most rows a second drawing.
      const height = measured > WRAPPED_FROM * fontScale ? measured : 0;
      setHeights((before) => ((before[id] ?? 0) === height ? before : { ...before, [id]: height }));
    },
    [fontScale],
  );
  const height = Math.max(0, ...Object.values(heights));
  const labels = useMemo(() => ({ height, measure }), [height, measure]);
  return (
    <RowLabels value={labels}>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {Children.toArray(children).map((field) => (
          <View key={field.key} style={[tw`grow basis-2/5`, { minWidth: NARROWEST_FIELD * fontScale }]}>
            {field}
          </View>
        ))}
      </View>
    </RowLabels>
  );
}
