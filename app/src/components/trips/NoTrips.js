import { useNavigation } from '@react-navigation/native';
import { isOffice } from '#rules/roles';
import { useHasSynced, useIsOffline, useMember } from '../../store/sessionHooks';
import BlankSlate from '../common/BlankSlate';
import Pending from '../common/Pending';

/** What stands in for the trips before there are any, or before the first of them have loaded. */
export default function NoTrips() {
  const navigation = useNavigation();
  const member = useMember();
  const hasSynced = useHasSynced();
  const isOffline = useIsOffline();

  if (!hasSynced && !isOffline) return <Pending />;
  if (!hasSynced) {
    return (
      <BlankSlate icon="cloud-off-outline" title="Trips have not loaded" hint="They load once you have a signal." />
    );
  }
  if (!isOffice(member)) {
    const hint = 'A trip appears here as soon as your dispatcher gives it to you.';
    return <BlankSlate icon="truck-outline" title="No trips assigned yet" hint={hint} />;
  }
  return (
    <BlankSlate
      icon="truck-outline"
      title="No trips yet"
      hint="Enter the stops and the rate to see whether a load fits legal hours, and what it pays."
      action={{ title: 'Create your first trip', icon: 'plus', onPress: () => navigation.navigate('TripEditor') }}
    />
  );
}
