import { View } from 'react-native';
import { groupBy } from '#rules/objects';
import { FLAG_LABELS } from '#rules/settlementFlags';
import { tw } from '../../styles/theme';
import Pill from '../common/Pill';

/** One pill for each kind of flag, after any `children`. */
export default function FlagPills({ flags = [], children }) {
  if (flags.length === 0 && !children) return null;
  return (
    <View style={tw`flex-row flex-wrap gap-1 pt-1`}>
      {children}
      {[...groupBy(flags, ({ code }) => code)].map(([code, { length }]) => (
        <Pill key={code} tone="amber" icon="flag" text={FLAG_LABELS[code] + (length > 1 ? ` × ${length}` : '')} />
      ))}
    </View>
  );
}
