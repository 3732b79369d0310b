import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Text from '../common/Text';
import { stopPosition } from '../trips/tripWords';
import { useStopTaps } from '../trips/useStopTaps';

export default function NextActionBar({ trip, next }) {
  const { tapButton, undoButton } = useStopTaps(trip);
  return (
    <>
      <Text variant="small" color="muted" numberOfLines={1}>
        {stopPosition(trip, next.stop)} · {next.stop.address}
      </Text>
      <View style={tw`flex-row gap-2`}>
        {undoButton && <Button variant="neutral" {...undoButton} />}
        <Button isLarge {...tapButton(next)} style={tw`flex-1`} />
      </View>
    </>
  );
}
