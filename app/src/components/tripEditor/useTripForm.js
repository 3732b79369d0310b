import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import * as z from 'zod';
import { loadGazetteer } from '#rules/places/loadGazetteer';
import { readTripValues } from '#rules/tripForm/readTripValues';
import { differingFields } from '#rules/tripForm/tripValues';
import { client } from '../../store/client';
import { createRecord } from '../../store/createRecord';
import { useSchemaForm } from '../../utils/useSchemaForm';
import { saveTripEdit } from './saveTripEdit';
import { useLiveBase } from './useLiveBase';

const schema = z.any().transform(async (values, context) => {
  // Without the table a place is unknown, and the form asks for its zone.
  const { body, issues = [] } = readTripValues(values, await loadGazetteer().catch(() => null));
  issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
  return body;
});

/** Whether the editor opened on a stored draft. */
export const isRestored = (start) => start.values !== start.base;

const saveTrip = (request) => client.workspace.save('trips', request);

/**
 * The editor's form. `start` is `{ id, base, values }`: the trip's id, the values before any editing, and those to
 * show. `unsavedDraft()` gives the same for the form as it stands. `trip` is the stored trip, unless this is a new one.
 */
export function useTripForm({ trip, start, draft }) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const baseRef = useRef(start.base);
  const { id } = start;

  // A restored draft may have been sent before the app was closed.
  const mayBeStored = isRestored(start);
  const saveNew = (body) =>
    saveTrip((api) => createRecord(api, '/trips', { ...body, id }, (path) => api.patch(path, body), { mayBeStored }));

  const form = useSchemaForm({
    schema,
    defaultValues: start.values,
    async onSubmit(body, leave) {
      const saved = await (trip ? saveTripEdit(trip, body, form.getValues(), baseRef.current) : saveNew(body));
      if (!saved) return;
      isSaved.current = true;
      await draft.drop();
      leave(() => (trip ? navigation.popTo : navigation.replace)('TripDetail', { id }));
    },
  });

  useLiveBase(form, trip, baseRef);

  function unsavedDraft() {
    const values = form.getValues();
    const isChanged = !isSaved.current && differingFields(values, baseRef.current).length > 0;
    return isChanged ? { id, base: baseRef.current, values } : null;
  }

  return { ...form, unsavedDraft };
}
