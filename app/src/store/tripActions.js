import { parseOrRefuse } from '#rules/Refusal';
import { correctionSchema } from '#rules/schemas/trackingSchemas';
import { correctTimes, TAP_FIELDS, TAP_LABELS } from '#rules/tracking';
import { formatInZone } from '#rules/zones';
import { client } from './client';

const now = () => client.workspace.platform.clock.now();

const describeTap = (stop, action, at) => `${TAP_LABELS[action]} ${formatInZone(at, stop.time_zone)}`;

/** The label keeps the place and the time, for a driver whose trip was taken away before the change was sent. */
function queue(kind, trip, stop, change, summary) {
  const { cache, enqueue } = client.workspace;
  // Waiting work shows only on cached trips, and this one may have been opened from a search or a link.
  if (!cache.get('trips')[trip.id]) cache.put('trips', [trip]);
  const label = `${summary} · ${stop.address} · trip ${trip.reference}`;
  return enqueue(kind, { trip_id: trip.id, stop_id: stop.id, ...change }, label);
}

export const queueTap = (trip, { stop, action }) =>
  queue('stop.tap', trip, stop, { action }, describeTap(stop, action, now()));

export const queueUndo = (trip, { stop, action, at }) =>
  queue('stop.undo', trip, stop, { action }, `Undo of ${describeTap(stop, action, at)}`);

/** Refuses here what the server would refuse, while the form is still open. */
export function queueCorrection(trip, stop, times) {
  correctTimes(trip, { stop_id: stop.id, ...parseOrRefuse(correctionSchema, times) }, now());
  const corrected = Object.entries(TAP_FIELDS).filter(([, field]) => times[field]);
  const summary = corrected.map(([action, field]) => describeTap(stop, action, times[field])).join(', ');
  return queue('stop.correct', trip, stop, times, `Corrected to ${summary}`);
}

export const hasPod = (trip) =>
  Object.values(client.stores.records.getState().documents).some(
    ({ trip_id, doc_type }) => trip_id === trip.id && doc_type === 'pod',
  );

export const requestCancellation = ({ id, version }) =>
  client.workspace.save('trips', (api) => api.post(`/trips/${id}/cancel`, { version }));
