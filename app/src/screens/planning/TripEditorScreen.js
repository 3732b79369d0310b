import { useState } from 'react';
import { usualEquipment } from '#rules/assignment';
import { dayOf } from '#rules/days';
import { copiedTripValues, newTripValues, tripValuesOf } from '#rules/tripForm/tripValues';
import PendingScreen from '../../components/common/PendingScreen';
import TripForm from '../../components/tripEditor/TripForm';
import { useSoleDriverId } from '../../components/tripEditor/useSoleDriverId';
import { isRestored } from '../../components/tripEditor/useTripForm';
import { platform } from '../../services/platform';
import { client } from '../../store/client';
import { useCollection, useEquipment, useMembers, useRecord } from '../../store/recordHooks';
import { askToDiscard } from '../../utils/useLeaveGuard';

function Editor({ trip, original, draftName }) {
  const [draft] = useState(() => client.workspace.formDrafts.named(draftName));
  const trips = useCollection('trips');
  const units = [...useEquipment('trucks'), ...useEquipment('trailers')];
  const driver_id = useSoleDriverId();

  function freshStart() {
    const today = dayOf(new Date());
    const blank = () => newTripValues({ driver_id, ...usualEquipment(driver_id, trips, units) }, today);
    const base = trip ? tripValuesOf(trip) : original ? copiedTripValues(original, today) : blank();
    return { id: trip?.id ?? platform.newId(), base, values: base };
  }

  // A new trip's draft is stale if its save arrived although the reply did not.
  const isDraftUseful = draft.stored && (trip || !trips.some(({ id }) => id === draft.stored.id));
  const [start, setStart] = useState(() => (isDraftUseful ? draft.stored : freshStart()));

  async function startOver() {
    if (!(await askToDiscard({ title: 'Discard this draft?' }))) return;
    draft.drop();
    setStart(freshStart());
  }

  return <TripForm key={String(isRestored(start))} trip={trip} start={start} draft={draft} onStartOver={startOver} />;
}

/** Creates a trip, edits the one with `id`, or starts a new one from `copyOf`. */
export default function TripEditorScreen({ route }) {
  const { id, copyOf } = route.params ?? {};
  const { data: source, error, refetch } = useRecord('trips', id ?? copyOf);
  const name = `trip ${id ?? `new ${copyOf ?? ''}`}`;
  const hasMembers = useMembers().length > 0;

  if (!hasMembers || ((id || copyOf) && !source)) {
    return <PendingScreen title={id ? 'Edit trip' : 'New trip'} error={error} refetch={refetch} />;
  }
  return <Editor key={name} trip={id ? source : undefined} original={source} draftName={name} />;
}
