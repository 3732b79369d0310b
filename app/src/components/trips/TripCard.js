import { memo } from 'react';
import { View } from 'react-native';
import { counted } from '#rules/counted';
import { formatDay } from '#rules/days';
import { firstPickup, lastDelivery, pickupDay } from '#rules/stops';
import { isUnassigned } from '#rules/tripSearch';
import { useMemberName } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import { useIsWide } from '../../utils/useIsWide';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconDisc from '../common/IconDisc';
import Pill from '../common/Pill';
import Text from '../common/Text';
import { ALERT_LOOKS, STATUS_LOOKS } from './tripLooks';
import TripPay from './TripPay';
import TripProgress from './TripProgress';
import { totalMiles } from './tripWords';

function Heading({ trip, style }) {
  const isOwn = useMember().id === trip.driver_id;
  const driverName = useMemberName(trip.driver_id);
  return (
    <View style={style}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text variant="strong" numberOfLines={1} style={tw`max-w-full`}>
          {trip.reference}
        </Text>
        <Text variant="small" color="muted">
          <Icon name="map-marker-distance" size={16} color="action" /> {totalMiles(trip)} · {formatDay(pickupDay(trip))}
        </Text>
      </View>
      {Boolean(driverName) && !isOwn && (
        <Text variant="caption" numberOfLines={1}>
          {driverName}
        </Text>
      )}
    </View>
  );
}

function Place({ caption, stop, tone, style }) {
  return (
    <View style={[tw`flex-row items-center gap-2`, style]}>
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

function Places({ trip, isWide }) {
  const moreStops = trip.stops.length - 2;
  const cell = isWide && tw`flex-1`;
  return (
    <View style={tw.style('gap-2', isWide && 'flex-row')}>
      <Place caption="From" stop={firstPickup(trip)} tone="green" style={cell} />
      <Place
        caption={moreStops > 0 ? `To, with ${counted(moreStops, 'more stop')}` : 'To'}
        stop={lastDelivery(trip)}
        tone="red"
        style={cell}
      />
    </View>
  );
}

function PayAndStatus({ trip, outlook, style }) {
  return (
    <View style={[tw`flex-row flex-wrap items-center justify-end gap-2`, style]}>
      <TripPay trip={trip} />
      {outlook?.alert && <Pill {...ALERT_LOOKS[outlook.alert]} />}
      {isUnassigned(trip) && <Pill text="Unassigned" tone="amber" />}
      <Pill {...STATUS_LOOKS[trip.status]} />
    </View>
  );
}

/** On a wide screen its parts stand in two columns, so that an office sees more of its fleet at once. */
function TripCard({ trip, outlook, onOpen }) {
  const isWide = useIsWide();
  const places = <Places trip={trip} isWide={isWide} />;
  const progress = trip.status === 'in_progress' && <TripProgress trip={trip} outlook={outlook} />;
  if (isWide) {
    return (
      <Card onPress={() => onOpen(trip.id)} style={tw`flex-row gap-4 py-3`}>
        <View style={tw`w-[45%] justify-between gap-1 border-r border-line pr-4`}>
          <Heading trip={trip} />
          <PayAndStatus trip={trip} outlook={outlook} />
        </View>
        <View style={tw`flex-1 justify-center gap-2`}>
          {places}
          {progress}
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={() => onOpen(trip.id)}>
      <Heading trip={trip} style={tw`border-b border-line pb-2`} />
      {places}
      {progress}
      <PayAndStatus trip={trip} outlook={outlook} style={tw`border-t border-line pt-3`} />
    </Card>
  );
}

export default memo(TripCard);
