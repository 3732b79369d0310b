import { View } from 'react-native';
import { firstPickup, lastDelivery, STOP_LABELS } from '#rules/stops';
import { useHasUnsentChanges } from '../../store/tripHooks';
import { tw } from '../../styles/theme';
import TripChatButton from '../chat/TripChatButton';
import Card from '../common/Card';
import Pill from '../common/Pill';
import StepDiscs from '../common/StepDiscs';
import Text from '../common/Text';
import { ALERT_LOOKS, STATUS_LOOKS, STOP_ICONS } from '../trips/tripLooks';
import TripPay from '../trips/TripPay';
import TripProgress from '../trips/TripProgress';
import { outlookText } from '../trips/tripWords';

// More discs than this do not fit a small phone.
const MOST_DISCS = 6;

function Steps({ trip, outlook }) {
  if (trip.stops.length > MOST_DISCS) return outlook && <TripProgress trip={trip} outlook={outlook} />;
  const steps = trip.stops.map(({ type }) => ({ label: STOP_LABELS[type], icon: STOP_ICONS[type] }));
  return (
    <>
      <StepDiscs steps={steps} current={outlook ? outlook.next.stop.seq - 1 : steps.length} />
      {outlook?.eta && (
        <Text variant="small" color="muted">
          Next stop: {outlookText(outlook)}
        </Text>
      )}
    </>
  );
}

export default function TripStatusCard({ trip, outlook }) {
  const hasUnsentChanges = useHasUnsentChanges(trip.id);
  return (
    <Card>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Pill {...STATUS_LOOKS[trip.status]} />
        {outlook?.alert && <Pill {...ALERT_LOOKS[outlook.alert]} />}
        {trip.settlement_id && <Pill text="In a settlement" icon="lock-outline" />}
        {hasUnsentChanges && <Pill text="Sending…" icon="cloud-upload-outline" />}
      </View>
      <Text variant="heading" numberOfLines={3}>
        {firstPickup(trip).address} → {lastDelivery(trip).address}
      </Text>
      {trip.status !== 'cancelled' && <Steps trip={trip} outlook={outlook} />}
      <View style={tw`-mb-3 min-h-13 flex-row flex-wrap items-center gap-x-2 border-t border-line pt-1`}>
        <TripPay trip={trip} />
        <TripChatButton trip={trip} style={tw`-mr-2`} />
      </View>
    </Card>
  );
}
