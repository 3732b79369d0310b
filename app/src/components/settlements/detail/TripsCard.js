import { useNavigation } from '@react-navigation/native';
import { tw } from '../../../styles/theme';
import Touchable from '../../common/Touchable';
import ShowMore from '../ShowMore';
import TripFigures from '../TripFigures';
import SubtotalCard from './SubtotalCard';

export default function TripsCard({ breakdown: { trips, trips_total }, markOf }) {
  const navigation = useNavigation();
  if (trips.length === 0) return null;
  return (
    <SubtotalCard title="Trips" subtotal={trips_total}>
      <ShowMore records={trips}>
        {(trip, index) => (
          <Touchable
            key={trip.id}
            accessibilityHint="Opens the trip"
            onPress={() => navigation.navigate('TripDetail', { id: trip.id })}
            style={tw.style('px-4 pt-3 pb-4', index > 0 && 'border-t border-line')}
          >
            <TripFigures trip={trip} markOf={markOf} hasChevron />
          </Touchable>
        )}
      </ShowMore>
    </SubtotalCard>
  );
}
