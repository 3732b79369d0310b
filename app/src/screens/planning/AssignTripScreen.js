import AssignmentForm from '../../components/assignment/AssignmentForm';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import { useRecord } from '../../store/recordHooks';

export default function AssignTripScreen({ route }) {
  const { data: trip, error, refetch } = useRecord('trips', route.params.id);
  if (trip) return <AssignmentForm trip={trip} />;
  return (
    <Screen title="Assign trip">
      <Pending error={error} refetch={refetch} />
    </Screen>
  );
}
