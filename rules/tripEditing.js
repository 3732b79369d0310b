import { isLocated } from './miles.js';
import { pick } from './objects.js';
import { PAY_TERM_FIELDS, payFaults, resolvePayTerms } from './payTerms.js';
import { invalidFields, Refusal } from './Refusal.js';
import { deriveTrip } from './tracking.js';
import { tripPay } from './tripPay.js';

const PAID_ON_FIELDS = [...PAY_TERM_FIELDS, 'line_haul', 'loaded_miles', 'empty_miles', 'driver_id'];
const PAID_ON_STOP_FIELDS = ['id', 'type', 'address', 'time_zone', 'appt_from', 'appt_to'];

const nulls = (fields) => Object.fromEntries(fields.map((field) => [field, null]));

const BLANK_STOP = {
  ...nulls(['notes', 'arrived_at', 'departed_at']),
  arrival_corrected: false,
  departure_corrected: false,
};

/** Creating a trip is editing this one. */
export const BLANK_TRIP = {
  ...nulls([...PAY_TERM_FIELDS, 'driver_id', 'truck_id', 'trailer_id', 'line_haul', 'hours_left', 'settlement_id']),
  status: 'planned',
  entered_terms: [],
  loaded_miles: 0,
  empty_miles: 0,
  stops: [],
  loads: [],
};

/** The stored stop that each edited one stands for: by id, else by type and address, else by position. */
function matchStops(stored, edited) {
  const unclaimed = new Set(stored);
  const matches = edited.map(() => null);
  const claim = (isMatch) =>
    edited.forEach((stop, index) => {
      matches[index] ??= [...unclaimed].find((candidate) => isMatch(candidate, stop, index));
      unclaimed.delete(matches[index]);
    });
  claim((candidate, stop) => candidate.id === stop.id);
  claim((candidate, stop) => !stop.id && candidate.type === stop.type && candidate.address === stop.address);
  claim((candidate, stop, index) => !stop.id && !candidate.arrived_at && candidate === stored[index]);
  if ([...unclaimed].some((stop) => stop.arrived_at)) throw new Refusal('stop_visited');
  return matches;
}

/** A stop's coordinates and zone: those sent, else those it had at this address, else those of the place it names. */
function placeOf(stop, match, gazetteer) {
  const hasMoved = match?.address !== stop.address;
  const known = (hasMoved ? gazetteer.resolve(stop.address) : match) ?? {};
  // A program that sends back a whole stop with a new address did not mean the old place's figures.
  const isEcho = hasMoved && match && isLocated(stop) && stop.lat === match.lat && stop.lng === match.lng;
  const { lat = null, lng = null } = isLocated(stop) && !isEcho ? stop : known;
  const isZoneEcho = isEcho && stop.time_zone === match.time_zone;
  return { lat, lng, time_zone: (!isZoneEcho && stop.time_zone) || (known.time_zone ?? null) };
}

function mergeStops(stored, edited, { newId, gazetteer }) {
  const matches = matchStops(stored, edited);
  return edited.map((stop, index) => {
    const match = matches[index];
    const place = placeOf(stop, match, gazetteer);
    // A new stop never takes the sender's id: a duplicated trip would claim the original's stops.
    return { ...BLANK_STOP, ...match, ...stop, ...place, id: match?.id ?? newId(), seq: index + 1 };
  });
}

const payBasis = (trip) =>
  JSON.stringify([pick(trip, PAID_ON_FIELDS), trip.stops.map((stop) => pick(stop, PAID_ON_STOP_FIELDS))]);

function checkEdit(before, after, changes) {
  if (before.settlement_id && payBasis(before) !== payBasis(after)) throw new Refusal('trip_locked');
  if (before.status === 'delivered') {
    const isStillDelivered = after.stops.some((stop) => stop.type === 'delivery' && stop.departed_at);
    if (after.driver_id !== before.driver_id || !isStillDelivered) throw new Refusal('trip_delivered');
  }
  if (before.status === 'in_progress' && !after.driver_id) throw new Refusal('trip_needs_driver');
  const faults = payFaults(after, changes);
  if (faults) throw invalidFields(faults);
}

function withChanges(trip, changes, driverTerms) {
  const isReassigned = trip.driver_id && changes.driver_id !== undefined && changes.driver_id !== trip.driver_id;
  return {
    ...trip,
    // Hours left are one driver's own.
    hours_left: isReassigned ? null : trip.hours_left,
    ...changes,
    ...resolvePayTerms(trip, changes, driverTerms),
  };
}

/** The trip as an unsaved edit would leave it. While `faults` stand in the way of its pay, `total_pay` is null. */
export function previewEdit(trip, changes, driverTerms) {
  const edited = withChanges(trip, changes, driverTerms);
  const faults = payFaults(edited, changes);
  return { faults, trip: { ...edited, ...(faults || edited.rate === null ? { total_pay: null } : tripPay(edited)) } };
}

/** The trip after validated changes. `driverTerms` are those of the driver it will then have; `gazetteer` places its stops. */
export function editTrip(trip, changes, { driverTerms, newId, gazetteer }) {
  const edited = {
    ...withChanges(trip, changes, driverTerms),
    stops: changes.stops ? mergeStops(trip.stops, changes.stops, { newId, gazetteer }) : trip.stops,
    loads: (changes.loads ?? trip.loads).map((load, index) => ({
      ...nulls(['pieces', 'broker_ref']),
      ...load,
      id: trip.loads[index]?.id ?? newId(),
    })),
  };
  checkEdit(trip, edited, changes);
  return deriveTrip(edited);
}
