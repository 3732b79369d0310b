import { useRecord } from '../../store/recordHooks';
import PendingScreen from '../common/PendingScreen';

/** Hands a screen the `trip` that its route's `id` names, and stands in for it while there is none to show. */
export const withRouteTrip = (TripScreen) =>
  function RouteTrip(props) {
    const { data: trip, error, refetch } = useRecord('trips', props.route.params.id);
    if (trip) return <TripScreen key={trip.id} trip={trip} {...props} />;
    return <PendingScreen title="Trip" error={error} refetch={refetch} />;
  };
