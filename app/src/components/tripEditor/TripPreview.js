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
import { usePicked } from './usePicked';

const PreviewContext = createContext(null);

/**
 * The `trip` as the editor's values stand, the part of it that is its `route`, and that route's `plan`, which is null
 * until the first stop has a time.
 */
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

  const { trip } = useMemo(
    () => previewEdit(saved, readDraft(values, saved, gazetteer), terms),
    [saved, values, gazetteer, terms],
  );
  const route = usePicked(trip, ['status', 'stops', 'loaded_miles', 'empty_miles', 'hours_left']);
  const plan = useMemo(
    () => (route.stops.length > 1 && route.stops[0].appt_from ? planTrip(route, company, now) : null),
    [route, company, now],
  );
  const preview = useMemo(() => ({ trip, route, plan }), [trip, route, plan]);

  return <PreviewContext value={preview}>{children}</PreviewContext>;
}
