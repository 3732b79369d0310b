import { createContext, useContext, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { omit } from '#rules/objects';
import { planTrip } from '#rules/plan';
import { previewEdit } from '#rules/tripEditing';
import { readDraft } from '#rules/tripForm/readTripValues';
import { useCachedRecord } from '../../store/recordHooks';
import { useCompany } from '../../store/sessionHooks';
import { useNow } from '../../utils/useNow';
import { useGazetteer } from './useGazetteer';

const PreviewContext = createContext(null);

/** `{ trip, faults, plan }` as the editor's values stand. `plan` is null until the first stop has a time. */
export const useTripPreview = () => useContext(PreviewContext);

// Copies, since the form changes its values in place. What is left out can be typed without redrawing the preview.
const plannedValues = (values) => ({
  ...omit(values, ['reference', 'loads']),
  hours_left: { ...values.hours_left },
  stops: values.stops.map((stop) => omit(stop, ['notes'])),
});

/** Works out the plan and pay once for all that shows them. `saved` is the trip being edited, or the blank one. */
export default function TripPreview({ form, saved, children }) {
  const values = useDeferredValue(useWatch({ control: form.control, compute: plannedValues }));
  const terms = useCachedRecord('members', values.driver_id)?.pay_terms;
  const gazetteer = useGazetteer();
  const company = useCompany();
  const now = useNow();

  const preview = useMemo(() => {
    const { trip, faults } = previewEdit(saved, readDraft(values, saved, gazetteer), terms);
    const canPlan = trip.stops.length > 1 && trip.stops[0].appt_from;
    return { trip, faults, plan: canPlan ? planTrip(trip, company, now) : null };
  }, [saved, values, gazetteer, terms, company, now]);

  return <PreviewContext value={preview}>{children}</PreviewContext>;
}
