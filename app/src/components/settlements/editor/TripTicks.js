import { useNavigation } from '@react-navigation/native';
import { tw } from '../../../styles/theme';
import Card from '../../common/Card';
import Text from '../../common/Text';
import ShowMore from '../ShowMore';
import TickRow from '../TickRow';
import TripFigures from '../TripFigures';
import LinePills from './LinePills';
import TickAll from './TickAll';

export default function TripTicks({ trips, disputedIds, onTick }) {
  const navigation = useNavigation();
  return (
    <Card isFlush title="Trips" aside={<TickAll noun="trips" lines={trips} onTick={onTick} />}>
      <ShowMore records={trips}>
        {(trip) => (
          <TickRow
            key={trip.id}
            isTicked={trip.isTicked}
            onToggle={() => onTick([trip], !trip.isTicked)}
            action={{
              icon: 'chevron-right',
              label: `Open trip ${trip.reference}`,
              onPress: () => navigation.navigate('TripDetail', { id: trip.id }),
            }}
          >
            <TripFigures trip={trip} isLeftOut={!trip.isTicked} />
            <LinePills line={trip} disputedIds={disputedIds} />
          </TickRow>
        )}
      </ShowMore>
      {trips.length === 0 && (
        <Text variant="small" color="muted" style={tw`px-4 pb-4`}>
          No delivered trip is waiting up to the end of this period.
        </Text>
      )}
    </Card>
  );
}
