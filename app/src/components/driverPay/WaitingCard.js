import { useNavigation } from '@react-navigation/native';
import { formatDay } from '#rules/days';
import { useFirstItems } from '../../store/ledgerHooks';
import { useServerList } from '../../store/serverHooks';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import CardNote from '../items/CardNote';
import ItemRows from '../items/ItemRows';
import MoneyRow from '../items/MoneyRow';

const TRIPS_PER_PAGE = 8;

export default function WaitingCard({ driverId, canAdd }) {
  const navigation = useNavigation();
  const filters = { driver_id: driverId, unsettled: true };
  const trips = useServerList('/trips', { params: { ...filters, limit: TRIPS_PER_PAGE }, topics: ['trip'] });
  const items = useFirstItems(filters);
  return (
    <Card title="Waiting for a settlement" isFlush>
      {trips.items?.map((trip) => (
        <MoneyRow
          key={trip.id}
          icon="truck"
          title={trip.reference}
          detail={`Delivered ${formatDay(trip.delivered_on, 'MMM d')}`}
          amount={trip.total_pay}
          onPress={() => navigation.navigate('TripDetail', { id: trip.id })}
        />
      ))}
      {trips.hasNextPage && <Button variant="link" title="More trips" onPress={trips.loadMore} />}
      {items.data && <ItemRows page={items.data} title="Waiting items" filters={filters} />}
      {!trips.items?.length && !items.data?.items.length && (
        <CardNote query={items}>
          Nothing. Delivered trips, advances and fuel show here until a settlement takes them.
        </CardNote>
      )}
      {canAdd && (
        <Row icon="plus" title="Add an item" onPress={() => navigation.navigate('ItemEditor', { driverId })} isLast />
      )}
    </Card>
  );
}
