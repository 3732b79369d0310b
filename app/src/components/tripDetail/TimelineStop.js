import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { dockClock } from '#rules/detention';
import { formatAppointment, isDockStop, STOP_LABELS } from '#rules/stops';
import { isOpen } from '#rules/tracking';
import { formatInZone } from '#rules/zones';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import { STOP_ICONS } from '../trips/tripLooks';
import { dockClockText } from '../trips/tripWords';
import { useStopLinks } from '../trips/useStopLinks';
import { useStopTaps } from '../trips/useStopTaps';

function RecordedTime({ label, at, zone, isCorrected }) {
  return (
    <Text variant="small">
      {label} {formatInZone(at, zone)}
      {isCorrected && <Text variant="caption"> (corrected)</Text>}
    </Text>
  );
}

/** The expected tap is the screen's main button. Any other stop can be tapped here, for a driver who goes out of order. */
function useStopButtons(trip, stop, isNext) {
  const navigation = useNavigation();
  const { navigateButton, shareButton } = useStopLinks(trip, stop);
  const { tapButton } = useStopTaps(trip);
  const canRecord = trip.driver_id && trip.status !== 'cancelled' && !trip.settlement_id;
  const tap = tapButton({ stop, action: stop.arrived_at ? 'depart' : 'arrive' });
  const tapTitle = `Mark ${tap.title.toLowerCase()}`;
  return [
    isOpen(trip) && !stop.arrived_at && navigateButton,
    canRecord &&
      !isNext &&
      !stop.departed_at && { ...tap, icon: null, title: tapTitle, label: `${tapTitle}, stop ${stop.seq}` },
    stop.arrived_at && isDockStop(stop) && shareButton,
    stop.arrived_at &&
      !trip.settlement_id && {
        title: 'Correct',
        label: `Correct times at ${stop.address}`,
        icon: 'clock-edit-outline',
        onPress: () => navigation.navigate('StopTimes', { id: trip.id, stopId: stop.id }),
      },
  ].filter(Boolean);
}

export default function TimelineStop({ trip, stop, isNext }) {
  const buttons = useStopButtons(trip, stop, isNext);
  const { arrived_at, departed_at, time_zone: zone } = stop;
  const finalClock = departed_at && dockClock(trip, stop);
  const isLast = stop.seq === trip.stops.length;
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`items-center`}>
        <IconDisc
          icon={departed_at ? 'check' : STOP_ICONS[stop.type]}
          tone={arrived_at || isNext ? 'green' : 'grey'}
          isSolid={Boolean(arrived_at)}
          size={32}
        />
        {!isLast && <View style={tw.style('my-1 w-0.5 flex-1', departed_at ? 'bg-brand' : 'bg-line')} />}
      </View>
      <View style={tw.style('flex-1', !isLast && 'pb-3')}>
        <Text variant="caption">
          {stop.seq}. {STOP_LABELS[stop.type]}
        </Text>
        <Text variant="strong" selectable>
          {stop.address}
        </Text>
        <Text variant="small" color="muted">
          {formatAppointment(stop)}
        </Text>
        {Boolean(stop.notes) && (
          <Text variant="small" selectable style={tw`my-1 rounded-lg border-l-4 border-brand bg-page px-3 py-2`}>
            {stop.notes}
          </Text>
        )}
        {arrived_at && <RecordedTime label="In" at={arrived_at} zone={zone} isCorrected={stop.arrival_corrected} />}
        {departed_at && (
          <RecordedTime label="Out" at={departed_at} zone={zone} isCorrected={stop.departure_corrected} />
        )}
        {finalClock?.state === 'detained' && (
          <Text variant="small" color="amber">
            {dockClockText(finalClock)}
          </Text>
        )}
        <View style={tw`-ml-2 flex-row flex-wrap`}>
          {buttons.map((button) => (
            <Button key={button.title} variant="link" {...button} />
          ))}
        </View>
      </View>
    </View>
  );
}
