import { useNavigation } from '@react-navigation/native';
import { isOffice } from '#rules/roles';
import { isOpen } from '#rules/tracking';
import { useCachedRecord, useMemberName } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { requestCancellation } from '../../store/tripActions';
import { askToConfirm } from '../../utils/askToConfirm';
import { useAction } from '../../utils/useAction';
import Card from '../common/Card';
import Row from '../common/Row';

const CANCEL_QUESTION = {
  title: 'Cancel this trip?',
  message: 'It keeps its times and documents, but cannot be started again.',
  confirmLabel: 'Cancel trip',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

function useCrewRow(trip) {
  const driverName = useMemberName(trip.driver_id);
  const truck = useCachedRecord('trucks', trip.truck_id);
  const trailer = useCachedRecord('trailers', trip.trailer_id);
  const units = [truck && `Truck ${truck.unit}`, trailer && `Trailer ${trailer.unit}`].filter(Boolean);
  return { icon: 'steering', title: driverName ?? 'No driver yet', detail: units.join(' · ') };
}

export default function TripMenu({ trip }) {
  const navigation = useNavigation();
  const inOffice = isOffice(useMember());
  const canChange = inOffice && isOpen(trip);
  const crew = useCrewRow(trip);
  const goTo = (screen, params) => () => navigation.navigate(screen, params);
  const [cancel] = useAction(async () => (await askToConfirm(CANCEL_QUESTION)) && requestCancellation(trip));

  const assignment = {
    detail: [crew.detail, trip.driver_id ? 'Reassign' : 'Assign'].filter(Boolean).join(' · '),
    onPress: goTo('AssignTrip', { id: trip.id }),
  };
  const rows = [
    { ...crew, ...(canChange && assignment) },
    { icon: 'history', title: 'History', onPress: goTo('TripHistory', { id: trip.id }) },
    inOffice && { icon: 'content-copy', title: 'Duplicate trip', onPress: goTo('TripEditor', { copyOf: trip.id }) },
    canChange && { icon: 'cancel', tone: 'red', title: 'Cancel trip', onPress: cancel },
  ].filter(Boolean);
  return (
    <Card isFlush>
      {rows.map((row) => (
        <Row key={row.icon} {...row} isLast={row === rows.at(-1)} />
      ))}
    </Card>
  );
}
