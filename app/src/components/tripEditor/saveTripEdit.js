import { pick } from '#rules/objects';
import { differingFields, touchedFields, tripValuesOf } from '#rules/tripForm/tripValues';
import { client } from '../../store/client';
import { askToConfirm } from '../../utils/askToConfirm';

const OVERWRITE = {
  title: 'Someone else changed this trip',
  message: 'They edited the same part as you. Saving replaces their change with yours.',
  confirmLabel: 'Save mine',
  cancelLabel: 'Not yet',
};

/**
 * Saves the part of `body` in which a form's `values` differ from those it opened with, so that a driver's tap or a
 * colleague's edit of another field is no conflict. Resolves to the trip, or to null if the user thinks better of it.
 */
export async function saveTripEdit(trip, body, values, base) {
  const fields = touchedFields(values, base);
  const latest = tripValuesOf(trip);
  const contested = differingFields(pick(latest, fields), base);
  const disagrees = differingFields(pick(latest, contested), values).length > 0;
  if (disagrees && !(await askToConfirm(OVERWRITE))) return null;
  // The server clears a former driver's hours, unless the new driver's come with them.
  if (fields.includes('driver_id')) fields.push('hours_left');
  const changes = { ...pick(body, fields), version: trip.version };
  return client.workspace.save('trips', (api) => api.patch(`/trips/${trip.id}`, changes));
}
