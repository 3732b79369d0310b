import { formatMoney, isNegative } from '#rules/money';
import Text from '../common/Text';

/** The figure at the end of a row. `isMuted` is for one that does not count, or not yet. */
export default function Amount({ amount, isMuted }) {
  const color = isNegative(amount) ? 'red' : 'action';
  return (
    <Text variant="label" color={isMuted ? 'muted' : color}>
      {formatMoney(amount)}
    </Text>
  );
}
