import { omit } from '../objects.js';
import { newTripSchema } from '../schemas/tripSchemas.js';
import { readStop, stopFaults } from './stopValues.js';

const withMiles = (values) => ({
  ...values,
  loaded_miles: values.loaded_miles.trim() || 0,
  empty_miles: values.empty_miles.trim() || 0,
});

/** The editor's values as `{ body }` for the API, or as `{ issues }`, each with the `path` of its field. */
export function readTripValues(values, gazetteer) {
  const stops = values.stops.map((stop) => readStop(stop, gazetteer));
  const ownIssues = values.stops.flatMap((stop, index) =>
    Object.entries(stopFaults(stop, stops[index]))
      .filter(([, message]) => message)
      .map(([field, message]) => ({ path: ['stops', index, field], message })),
  );
  const sent = stops.map((stop) => omit(stop, ['lat', 'lng']));
  const { data, error } = newTripSchema.safeParse({ ...withMiles(values), stops: sent });
  const isUnreadTime = ({ path: [list, index, field] }) => list === 'stops' && stops[index]?.[field] === null;
  const issues = [...ownIssues, ...(error?.issues ?? []).filter((issue) => !isUnreadTime(issue))];
  return issues.length > 0 ? { issues } : { body: data };
}

/** The changes that half-typed values make to a trip. A field that cannot be read yet is left out. */
export function readTypedSoFar(values) {
  const readable = Object.entries(values).flatMap(([field, value]) => {
    const { success, data } = newTripSchema.shape[field].safeParse(value);
    return success ? [[field, data]] : [];
  });
  return Object.fromEntries(readable);
}

/** The editor's stops and changes, for a live plan and pay. Stops keep the times recorded on `trip`. */
export function readDraft({ stops: typedStops, ...values }, trip, gazetteer) {
  const stops = typedStops.map((typed) => {
    const stop = readStop(typed, gazetteer);
    return { ...trip.stops.find(({ id }) => id === stop.id), ...stop };
  });
  return { ...readTypedSoFar(withMiles(values)), stops };
}
