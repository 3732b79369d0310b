import { useState } from 'react';
import { DOCUMENT_LABELS } from '#rules/documents';
import { pick } from '#rules/objects';
import { isDriver } from '#rules/roles';
import PendingScreen from '../../components/common/PendingScreen';
import DocumentForm from '../../components/documents/DocumentForm';
import { client } from '../../store/client';
import { useRecord } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { useNewId } from '../../utils/useNewId';

const detailsOf = (document) => ({
  ...pick(document, ['doc_type', 'owner_type', 'owner_id', 'expiry']),
  storage_keys: [document.storage_key],
});

function firstGuess(member, trip) {
  if (!trip)
    return { doc_type: null, owner_type: 'driver', owner_id: isDriver(member) ? member.id : null, expiry: null };
  const hasReachedDelivery = trip.stops.some((stop) => stop.type === 'delivery' && stop.arrived_at);
  return {
    doc_type: hasReachedDelivery ? 'pod' : 'bol',
    owner_type: trip.driver_id ? 'driver' : 'company',
    owner_id: trip.driver_id,
  };
}

/** Files `pages` as a new document, on the trip `tripId` if given, or edits the document `id`, whose pages they replace. */
export default function DocumentEditorScreen({ route }) {
  const { id, tripId, pages } = route.params ?? {};
  const member = useMember();
  const newId = useNewId();
  const { data, ...loading } = useRecord(id ? 'documents' : 'trips', id ?? tripId);
  // Kept once seen: if the trip is taken away meanwhile, the pages must still reach the outbox.
  const [subject, setSubject] = useState(data);
  if (data && !subject) setSubject(data);

  const title = id ? `${pages ? 'Replace' : 'Edit'} document` : 'New document';
  if ((id || tripId) && !subject) return <PendingScreen title={title} {...loading} />;

  const reference = id ? subject.trip_reference : subject?.reference;
  function save(values) {
    const label = [DOCUMENT_LABELS[values.doc_type], reference].filter(Boolean).join(', trip ');
    if (id) return client.workspace.enqueue('document.replace', { id, ...values }, label);
    const known = { id: newId, trip_id: tripId, trip_reference: reference, uploaded_by: member.id };
    return client.workspace.enqueue('document.add', { ...known, ...values }, label);
  }

  return (
    <DocumentForm
      title={title}
      subtitle={reference && `Trip ${reference}`}
      pages={pages}
      isForTrip={Boolean(reference)}
      onSave={save}
      details={id ? detailsOf(subject) : firstGuess(member, subject)}
    />
  );
}
