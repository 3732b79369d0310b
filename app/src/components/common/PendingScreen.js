import Pending from './Pending';
import Screen from './Screen';

/** A whole screen whose record is loading, or could not be loaded. */
export default function PendingScreen({ title, error, refetch }) {
  return (
    <Screen title={title}>
      <Pending error={error} refetch={refetch} />
    </Screen>
  );
}
