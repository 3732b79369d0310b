import { useIsOffline } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import Text from '../common/Text';

/** A line in place of a flush card's rows: why the query for them has no data, or else `children`. */
export default function CardNote({ query, children }) {
  const reason = useIsOffline() ? 'Shown when you are back online.' : (query.error?.message ?? 'Loading…');
  return (
    <Text variant="small" color="muted" style={tw`px-4 pt-1 pb-4`}>
      {query.data ? children : reason}
    </Text>
  );
}
