import { useNavigation } from '@react-navigation/native';
import { isOffice } from '#rules/roles';
import { useFirstItems } from '../../store/ledgerHooks';
import { useMember } from '../../store/sessionHooks';
import Card from '../common/Card';
import Row from '../common/Row';
import CardNote from './CardNote';
import ItemRows from './ItemRows';
import UnsentClaims from './UnsentClaims';

const TITLE = 'Advances and expenses';

export default function TripItems({ trip }) {
  const navigation = useNavigation();
  const canAdd = isOffice(useMember());
  const filters = { trip_id: trip.id };
  const query = useFirstItems(filters);
  if (!trip.driver_id && !query.data?.items.length) return null;

  const [screen, row] = canAdd
    ? ['ItemEditor', { title: 'Add an item', detail: 'Advance, fuel, layover or other pay' }]
    : ['ClaimEditor', { title: 'Claim an expense', detail: 'Lumper, scale or toll, with its receipt' }];
  return (
    <Card title={TITLE} isFlush>
      <UnsentClaims tripId={trip.id} />
      {query.data ? (
        <ItemRows page={query.data} title={TITLE} filters={filters} />
      ) : (
        query.error && <CardNote query={query} />
      )}
      {trip.driver_id && (
        <Row
          {...row}
          icon="plus"
          onPress={() => navigation.navigate(screen, { driverId: trip.driver_id, tripId: trip.id })}
          isLast
        />
      )}
    </Card>
  );
}
