import Card from '../../components/common/Card';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import TripEventRow from '../../components/tripDetail/TripEventRow';
import { withRouteTrip } from '../../components/trips/withRouteTrip';
import { useServerData } from '../../store/serverHooks';

function TripHistoryScreen({ trip }) {
  const { data, error, refetch } = useServerData(`/trips/${trip.id}/history`, { topics: ['trip'] });
  return (
    <Screen title="History" subtitle={trip.reference}>
      {data ? (
        <Scroller canRefresh>
          <Card isFlush>
            {data.items.map((event) => (
              <TripEventRow key={event.id} event={event} trip={trip} isLast={event === data.items.at(-1)} />
            ))}
          </Card>
        </Scroller>
      ) : (
        <Pending error={error} refetch={refetch} />
      )}
    </Screen>
  );
}

export default withRouteTrip(TripHistoryScreen);
