import ButtonBar from '../common/ButtonBar';
import Text from '../common/Text';
import { stopPosition } from '../trips/tripWords';
import { useStopTaps } from '../trips/useStopTaps';

export default function NextActionBar({ trip, next }) {
  const { tapButton, undoButton } = useStopTaps(trip);
  const buttons = [{ action: 'tap', ...tapButton(next) }];
  if (undoButton) buttons.push({ action: 'undo', variant: 'neutral', ...undoButton });
  return (
    <>
      <Text variant="small" color="muted" numberOfLines={1}>
        {stopPosition(trip, next.stop)} · {next.stop.address}
      </Text>
      <ButtonBar buttons={buttons} />
    </>
  );
}
