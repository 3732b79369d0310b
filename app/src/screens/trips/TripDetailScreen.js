import { useDeferredValue } from 'react';
import { isOffice } from '#rules/roles';
import AfterPaint from '../../components/common/AfterPaint';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import TripDocuments from '../../components/documents/TripDocuments';
import DockClockCard from '../../components/tripDetail/DockClockCard';
import NextActionBar from '../../components/tripDetail/NextActionBar';
import TimelineStop from '../../components/tripDetail/TimelineStop';
import TripSections from '../../components/tripDetail/TripSections';
import TripStatusCard from '../../components/tripDetail/TripStatusCard';
import { withRouteTrip } from '../../components/trips/withRouteTrip';
import { useMemberName } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { useOutlooks } from '../../store/tripHooks';
import { tw } from '../../styles/theme';
import { useNow } from '../../utils/useNow';

function TripDetailScreen({ trip, navigation }) {
  const member = useMember();
  const driverName = useMemberName(trip.driver_id);
  const canEdit = isOffice(member) && trip.status !== 'cancelled';
  const outlook = useOutlooks(useNow())(trip);
  const next = outlook?.next;
  // The stops and the main button answer a tap first, and what lies under them follows.
  const deferredTrip = useDeferredValue(trip);
  // Once it is delivered, scanning the POD is all that is left to do, so the documents come first.
  const isDelivered = trip.status === 'delivered';

  const goTo = (screen) => () => navigation.navigate(screen, { id: trip.id });
  const footer = trip.driver_id ? (
    <NextActionBar trip={trip} next={next} />
  ) : (
    <Button isLarge title="Assign a driver" icon="account-plus" onPress={goTo('AssignTrip')} />
  );
  return (
    <Screen
      title={trip.reference}
      subtitle={trip.driver_id !== member.id && driverName}
      action={canEdit && { icon: 'pencil', label: 'Edit trip', onPress: goTo('TripEditor') }}
      footer={next && footer}
    >
      <Scroller canRefresh>
        <TripStatusCard trip={trip} outlook={outlook} />
        {outlook?.dock && <DockClockCard trip={trip} stop={next.stop} clock={outlook.dock} />}
        {isDelivered && <TripDocuments trip={trip} />}
        <Card style={tw`gap-0`}>
          {trip.stops.map((stop) => (
            <TimelineStop key={stop.id} trip={trip} stop={stop} isNext={stop === next?.stop} />
          ))}
        </Card>
        <AfterPaint>
          {!isDelivered && <TripDocuments trip={deferredTrip} />}
          <TripSections trip={deferredTrip} />
        </AfterPaint>
      </Scroller>
    </Screen>
  );
}

export default withRouteTrip(TripDetailScreen);
