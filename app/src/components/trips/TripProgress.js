import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Text from '../common/Text';
import { outlookText, stopPosition } from './tripWords';

/** A bar with a piece for each stop, half filled while the truck is there, over what happens next. */
export default function TripProgress({ trip, outlook }) {
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row gap-0.5`}>
        {trip.stops.map(({ id, arrived_at, departed_at }) => (
          <View key={id} style={tw`h-1.5 flex-1 overflow-hidden rounded-full bg-line`}>
            {arrived_at && <View style={tw.style('h-full bg-brand', departed_at ? 'w-full' : 'w-1/2')} />}
          </View>
        ))}
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="caption">{stopPosition(trip, outlook.next.stop)}</Text>
        <Text variant="caption" color="ink">
          {outlookText(outlook)}
        </Text>
      </View>
    </View>
  );
}
