import { useEffect } from 'react';
import { pick } from '#rules/objects';
import { differingFields, touchedFields, tripValuesOf } from '#rules/tripForm/tripValues';

/** Keeps the fields that the user has not touched level with the stored trip, in both the form and `baseRef`. */
export function useLiveBase({ getValues, setValue }, trip, baseRef) {
  useEffect(() => {
    if (!trip) return;
    const latest = tripValuesOf(trip);
    const touched = touchedFields(getValues(), baseRef.current);
    const outdated = differingFields(baseRef.current, latest).filter((field) => !touched.includes(field));
    baseRef.current = { ...baseRef.current, ...pick(latest, outdated) };
    outdated.forEach((field) => setValue(field, latest[field]));
  }, [trip, getValues, setValue, baseRef]);
}
