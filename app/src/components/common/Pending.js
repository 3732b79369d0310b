import { ActivityIndicator, View } from 'react-native';
import { palette, tw } from '../../styles/theme';
import BlankSlate from './BlankSlate';

/** Stands in for data that is not here: a spinner, or the `error` with a way to `refetch`. */
export default function Pending({ error, refetch }) {
  if (error?.status === 404) {
    return <BlankSlate icon="file-hidden" title="Not available" hint="It was removed, or it is not yours to see." />;
  }
  if (error) {
    const action = refetch && { title: 'Retry', onPress: refetch };
    return <BlankSlate icon="cloud-off-outline" title="Could not load this" hint={error.message} action={action} />;
  }
  return (
    <View style={tw`grow items-center justify-center p-10`}>
      <ActivityIndicator aria-label="Loading" size="large" color={palette.brand} />
    </View>
  );
}
