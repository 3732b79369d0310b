import { invalidFields, Refusal } from './Refusal.js';
import { firstPickup, lastDelivery } from './stops.js';
import { tripPay } from './tripPay.js';
import { dayInZone, earlier, later } from './zones.js';

// Each change takes a whole trip and returns the next one, or the same object if there was nothing to do.

export const TRIP_STATUSES = ['planned', 'in_progress', 'delivered', 'cancelled'];
export const TAP_FIELDS = { arrive: 'arrived_at', depart: 'departed_at' };
export const TAP_LABELS = { arrive: 'Arrived', depart: 'Departed' };

const CORRECTION_MARKS = { arrived_at: 'arrival_corrected', departed_at: 'departure_corrected' };

export const isOpen = (trip) => trip.status === 'planned' || trip.status === 'in_progress';

function statusOf(trip) {
  if (!isOpen(trip)) return trip.status;
  if (lastDelivery(trip).departed_at) return 'delivered';
  return trip.stops.some((stop) => stop.arrived_at) ? 'in_progress' : 'planned';
}

/** Works out everything that follows from a trip's stops and terms: status, dates and pay. */
export function deriveTrip(trip) {
  const status = statusOf(trip);
  const finalDock = trip.stops.findLast((stop) => stop.type === 'delivery' && stop.departed_at);
  return {
    ...trip,
    ...tripPay(trip),
    status,
    pickup_at: firstPickup(trip).appt_from,
    delivered_on: status === 'delivered' ? dayInZone(finalDock.departed_at, finalDock.time_zone) : null,
  };
}

function stopOf(trip, stopId) {
  const stop = trip.stops.find(({ id }) => id === stopId);
  if (!stop) throw new Refusal('not_found');
  return stop;
}

function changeStop(trip, stop, changes) {
  if (trip.settlement_id) throw new Refusal('trip_locked');
  return deriveTrip({ ...trip, stops: trip.stops.map((each) => (each === stop ? { ...stop, ...changes } : each)) });
}

export function applyTap(trip, { stop_id, action, at }, now) {
  const stop = stopOf(trip, stop_id);
  if (stop[TAP_FIELDS[action]]) return trip;
  if (trip.status === 'cancelled') throw new Refusal('trip_cancelled');
  if (!trip.driver_id) throw new Refusal('trip_unassigned');
  const time = earlier(at ?? now, now);
  if (action === 'arrive') return changeStop(trip, stop, { arrived_at: time });
  if (!stop.arrived_at) throw new Refusal('not_arrived');
  return changeStop(trip, stop, { departed_at: later(time, stop.arrived_at) });
}

/** The latest tap on a trip, as `{ stop, action, at }`, or null before the first. */
export function lastTap(trip) {
  return trip.stops
    .flatMap((stop) => Object.entries(TAP_FIELDS).map(([action, field]) => ({ stop, action, at: stop[field] })))
    .reduce((latest, tap) => (tap.at && (!latest || tap.at >= latest.at) ? tap : latest), null);
}

export function undoTap(trip, { stop_id, action }) {
  const stop = stopOf(trip, stop_id);
  const field = TAP_FIELDS[action];
  if (!stop[field]) return trip;
  if (!isOpen(trip)) throw new Refusal(`trip_${trip.status}`);
  const latest = lastTap(trip);
  if (latest.stop !== stop || latest.action !== action) throw new Refusal('not_last_tap');
  return changeStop(trip, stop, { [field]: null, [CORRECTION_MARKS[field]]: false });
}

export function correctTimes(trip, { stop_id, ...times }, now) {
  const stop = stopOf(trip, stop_id);
  const fields = Object.keys(CORRECTION_MARKS).filter((field) => times[field] && times[field] !== stop[field]);
  if (fields.length === 0) return trip;

  const changes = {};
  for (const field of fields) {
    if (!stop[field]) throw invalidFields({ [field]: 'There is no time to correct yet.' });
    if (times[field] > now) throw invalidFields({ [field]: 'This time is in the future.' });
    Object.assign(changes, { [field]: times[field], [CORRECTION_MARKS[field]]: true });
  }
  const { arrived_at, departed_at } = { ...stop, ...changes };
  if (departed_at && departed_at < arrived_at) {
    throw invalidFields({ [fields.at(-1)]: 'The departure cannot be before the arrival.' });
  }
  return changeStop(trip, stop, changes);
}

export function cancelTrip(trip) {
  if (trip.status === 'cancelled') return trip;
  if (trip.status === 'delivered') throw new Refusal('trip_delivered');
  return { ...trip, status: 'cancelled' };
}
