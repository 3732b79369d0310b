import { View } from 'react-native';
import { formatAppointment } from '#rules/stops';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import GreenBanner from '../common/GreenBanner';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { ALERT_LOOKS, STATUS_LOOKS } from '../trips/tripLooks';
import { outlookText, stopPosition } from '../trips/tripWords';
import { useStopLinks } from '../trips/useStopLinks';
import { useStopTaps } from '../trips/useStopTaps';

function QuietButton({ title, icon, disabled, ...props }) {
  return (
    <Touchable {...props} disabled={disabled} style={tw`min-h-12 flex-row items-center gap-2 px-2`}>
      <Icon name={icon} size={20} color="white" />
      <Text variant="label" color="white">
        {title}
      </Text>
    </Touchable>
  );
}

export default function ActiveTripBanner({ trip, outlook, onOpen }) {
  const { next, alert, eta, dock } = outlook;
  const { tapButton, undoButton } = useStopTaps(trip, { onDelivered: () => onOpen(trip.id) });
  const { navigateButton, shareButton } = useStopLinks(trip, next.stop);
  return (
    <GreenBanner style={tw`gap-0 pb-1`}>
      <Touchable onPress={() => onOpen(trip.id)} style={tw`pb-4`}>
        <View style={tw`flex-row flex-wrap items-center gap-2 pb-2`}>
          <Text variant="strong" color="white" numberOfLines={1} style={tw`shrink grow`}>
            {trip.reference}
          </Text>
          {alert && <Pill {...ALERT_LOOKS[alert]} />}
          <Pill {...STATUS_LOOKS[trip.status]} />
        </View>
        <Text variant="small" color="white">
          {stopPosition(trip, next.stop)}
        </Text>
        <View style={tw`flex-row items-center`}>
          <Text variant="figure" color="white" numberOfLines={2} style={tw`min-w-0 flex-1`}>
            {next.stop.address}
          </Text>
          <Icon name="chevron-right" size={28} color="white" />
        </View>
        {eta && (
          <Text variant="small" color="white">
            Due {formatAppointment(next.stop)}
          </Text>
        )}
        <Text variant={dock ? 'strong' : 'small'} color="white">
          {outlookText(outlook)}
        </Text>
      </Touchable>
      <Button isLarge variant="secondary" {...tapButton(next)} />
      <View style={tw`flex-row flex-wrap justify-between pt-1`}>
        <QuietButton {...(dock ? shareButton : navigateButton)} />
        {undoButton && <QuietButton {...undoButton} />}
      </View>
    </GreenBanner>
  );
}
