import { LIMITS } from './limits.js';
import { lastDelivery } from './stops.js';

const EARTH_RADIUS_MILES = 3958.8;
const ROAD_FACTOR = 1.17;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const isLocated = (stop) => typeof stop.lat === 'number' && typeof stop.lng === 'number';

function straightMiles(from, to) {
  if (!isLocated(from) || !isLocated(to)) return null;
  const eastWest = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, haversine(to.lat - from.lat) + eastWest)));
}

const straightLegs = (stops) => stops.slice(1).map((stop, index) => straightMiles(stops[index], stop));

/** Road miles through some places, or null if one of them is unknown. */
export function estimateMiles(stops) {
  const legs = straightLegs(stops);
  return legs.includes(null) ? null : Math.round(sum(legs) * ROAD_FACTOR);
}

/** Shares miles among the legs between stops by their straight lines. A leg to an unknown place counts as average. */
export function shareMiles(miles, stops) {
  const legs = straightLegs(stops);
  const known = legs.filter((leg) => leg !== null);
  const weights = sum(known) > 0 ? legs.map((leg) => leg ?? sum(known) / known.length) : legs.map(() => 1);
  const total = sum(weights);
  return weights.map((weight) => (miles * weight) / total);
}

/** The stop at which a trip's driver last unloads before it, among `trips`. */
function previousDelivery(trip, trips) {
  const startsAt = trip.stops[0].appt_from;
  const pickupOf = (other) => other.stops[0].appt_from;
  const previous = trips
    .filter((other) => other.driver_id && other.driver_id === trip.driver_id && other.id !== trip.id)
    .filter((other) => other.status !== 'cancelled' && (!startsAt || pickupOf(other) < startsAt))
    .reduce((latest, other) => (latest && pickupOf(latest) > pickupOf(other) ? latest : other), null);
  return previous && lastDelivery(previous);
}

/** Estimates to offer for a trip's loaded and empty miles. Each is null where there is nothing to offer. */
export function suggestMiles(trip, trips) {
  const offer = (stops) => {
    const miles = estimateMiles(stops);
    return miles > 0 && miles <= LIMITS.miles ? miles : null;
  };
  const emptyFrom = trip.stops.length > 0 ? previousDelivery(trip, trips) : null;
  return { loaded: offer(trip.stops), empty: emptyFrom && offer([emptyFrom, trip.stops[0]]), emptyFrom };
}
