import { useEffect, useRef } from 'react';
import { useMember } from '../../../store/sessionHooks';
import { usePayWeeks } from '../../../utils/usePayWeeks';

/**
 * An owner-operator settles a trip once it is delivered, not when the week closes. If their new settlement opens on a
 * last week with no trips while later ones wait, it moves to this week, once.
 */
export function useOwnLatestWeek(form, candidates, isNew) {
  const { id } = useMember();
  const { lastWeek, thisWeek } = usePayWeeks();
  const mayMove = useRef(isNew);

  useEffect(() => {
    if (!candidates || !mayMove.current) return;
    mayMove.current = false;
    const { driver_id, period_end } = form.getValues();
    const areAllLater =
      candidates.trips.length === 0 && candidates.not_offered.some(({ reason }) => reason === 'after_period');
    if (driver_id !== id || period_end !== lastWeek.period_end || !areAllLater) return;
    form.reset({ ...form.getValues(), ...thisWeek });
  });
}
