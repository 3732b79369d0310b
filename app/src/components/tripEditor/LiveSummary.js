import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { formatInZone } from '#rules/zones';
import { tw } from '../../styles/theme';
import Text from '../common/Text';
import VerdictPill from '../plan/VerdictPill';
import { useTripPreview } from './TripPreview';

/** The two answers, kept in sight above the save button: when it arrives, and what it pays. */
export default function LiveSummary() {
  const { trip, plan } = useTripPreview();
  const eta = plan?.stops.at(-1).eta;
  if (!eta && trip.total_pay === null) return null;
  return (
    <View role="group" aria-label="Estimate" style={tw`flex-row flex-wrap items-center gap-x-2`}>
      <VerdictPill verdict={plan?.verdict} />
      <Text variant="small" color="muted" style={tw`grow`}>
        {eta && `ETA ${formatInZone(eta, trip.stops.at(-1).time_zone, 'ddd HH:mm z')}`}
      </Text>
      {trip.total_pay !== null && (
        <Text variant="heading" color="action">
          {formatMoney(trip.total_pay)}
        </Text>
      )}
    </View>
  );
}
