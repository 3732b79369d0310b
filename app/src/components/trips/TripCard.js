import { memo } from 'react';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { formatCount, formatMoney } from '#rules/money';
import { firstPickup, lastDelivery, pickupDay } from '#rules/stops';
import { isUnassigned } from '#rules/tripSearch';
import { useMemberName } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Pill from '../common/Pill';
import Text from '../common/Text';
import { ALERT_LOOKS, STATUS_LOOKS } from './tripLooks';
import TripProgress from './TripProgress';

function Place({ caption, stop, tone }) {
  return (
    <View style={tw`min-w-56 flex-1 flex-row items-center gap-2`}>
      <IconDisc icon="map-marker" tone={tone} size={28} />
      <View style={tw`flex-1`}>
        <Text variant="caption">{caption}</Text>
        <Text variant="small" numberOfLines={2}>
          {stop.address}
        </Text>
      </View>
    </View>
  );
}

function TripCard({ trip, outlook, onOpen }) {
  const isOwn = useMember().id === trip.driver_id;
  const driverName = useMemberName(trip.driver_id);
  const moreStops = trip.stops.length - 2;
  return (
    <Card onPress={() => onOpen(trip.id)}>
      <View style={tw`flex-row gap-3 border-b border-line pb-2`}>
        <View style={tw`flex-1`}>
          <Text variant="strong" numberOfLines={1}>
            {trip.reference}
          </Text>
          {Boolean(driverName) && !isOwn && (
            <Text variant="caption" numberOfLines={1}>
              {driverName}
            </Text>
          )}
        </View>
        <Text variant="small" color="muted" style={tw`pt-0.5`}>
          {formatCount(trip.loaded_miles + trip.empty_miles)} mi · {formatDay(pickupDay(trip))}
        </Text>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Place caption="From" stop={firstPickup(trip)} tone="green" />
        <Place
          caption={moreStops > 0 ? `To, with ${moreStops} more ${moreStops === 1 ? 'stop' : 'stops'}` : 'To'}
          stop={lastDelivery(trip)}
          tone="red"
        />
      </View>
      {trip.status === 'in_progress' && <TripProgress trip={trip} outlook={outlook} />}
      <View style={tw`flex-row flex-wrap items-center gap-2 border-t border-line pt-3`}>
        <Text variant="strong" color={trip.rate === null ? 'muted' : 'action'} style={tw`grow`}>
          {trip.rate === null ? 'No rate yet' : formatMoney(trip.total_pay)}
        </Text>
        {outlook?.alert && <Pill {...ALERT_LOOKS[outlook.alert]} />}
        {isUnassigned(trip) && <Pill text="Unassigned" tone="amber" />}
        <Pill {...STATUS_LOOKS[trip.status]} />
      </View>
    </Card>
  );
}

export default memo(TripCard);
