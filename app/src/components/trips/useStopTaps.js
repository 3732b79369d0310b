import { useEffect, useState } from 'react';
import { STOP_LABELS } from '#rules/stops';
import { isOpen, lastTap, TAP_LABELS } from '#rules/tracking';
import { deliversTrip, stopsLeftOpen } from '#rules/tripProgress';
import { hasPod, queueTap, queueUndo } from '../../store/tripActions';
import { askToConfirm } from '../../utils/askToConfirm';
import { showDone } from '../../utils/toasts';
import { useAction } from '../../utils/useAction';

// Departed takes the place of Arrived at once, where the second half of a double tap would land on it.
const DOUBLE_TAP_MS = 700;

function deliveryQuestion(trip) {
  const open = stopsLeftOpen(trip).map((stop) => `${STOP_LABELS[stop.type].toLowerCase()} at ${stop.address}`);
  return {
    title: 'Mark as delivered?',
    message: `${open.length > 0 ? `Still open: ${open.join('; ')}. ` : ''}This ends the trip and cannot be undone.`,
    confirmLabel: 'Delivered',
    cancelLabel: 'Not yet',
    icon: 'flag-checkered',
  };
}

/** Props for the buttons that tap a trip's stops: `tapButton({ stop, action })`, and `undoButton` if there is one. */
export function useStopTaps(trip, { onDelivered } = {}) {
  const [isResting, setIsResting] = useState(false);
  useEffect(() => {
    const timer = isResting && setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  const [tap] = useAction(async (next) => {
    const isDelivery = deliversTrip(trip, next);
    if (isDelivery && !(await askToConfirm(deliveryQuestion(trip)))) return;
    setIsResting(true);
    await queueTap(trip, next);
    if (!isDelivery) return;
    showDone(hasPod(trip) ? 'Delivered.' : 'Delivered. Scan the POD if you have it.');
    onDelivered?.();
  });

  const latest = isOpen(trip) && lastTap(trip);
  const [undo] = useAction(() => {
    setIsResting(true);
    return queueUndo(trip, latest);
  });

  return {
    tapButton: (next) => ({
      title: TAP_LABELS[next.action],
      icon: next.action === 'arrive' ? 'map-marker-check' : 'truck-fast',
      disabled: isResting,
      onPress: () => tap(next),
    }),
    undoButton: latest && {
      title: 'Undo',
      label: `Undo ${TAP_LABELS[latest.action]} at ${latest.stop.address}`,
      icon: 'undo',
      disabled: isResting,
      onPress: undo,
    },
  };
}
