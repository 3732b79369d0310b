import { View } from 'react-native';
import { firstPickup, lastDelivery } from '#rules/stops';
import { formatInZone } from '#rules/zones';
import { tw } from '../../styles/theme';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import { STOP_LOOKS } from '../plan/planLooks';

export default function TripOutline({ trip }) {
  return [firstPickup(trip), lastDelivery(trip)].map((stop) => (
    <View key={stop.id} style={tw`flex-row items-center gap-3`}>
      <IconDisc {...STOP_LOOKS[stop.type]} size={32} />
      <View style={tw`flex-1`}>
        <Text variant="caption">{formatInZone(stop.appt_from, stop.time_zone)}</Text>
        <Text variant="small" numberOfLines={1}>
          {stop.address}
        </Text>
      </View>
    </View>
  ));
}
