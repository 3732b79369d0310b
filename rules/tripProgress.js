import { dockClock } from './detention.js';
import { planTrip } from './plan.js';
import { compareCodes } from './sorting.js';
import { lastDelivery } from './stops.js';
import { isOpen, lastTap } from './tracking.js';
import { minutesBetween } from './zones.js';

const BOARD_ORDER = ['late', 'detained', 'tight', 'in_progress', 'planned'];

/** The tap that a driver is expected to make next, as `{ stop, action }`. Null once the trip is over. */
export function nextTap(trip) {
  if (!isOpen(trip)) return null;
  const latest = lastTap(trip);
  if (latest?.action === 'arrive') return { stop: latest.stop, action: 'depart' };
  const isAhead = (stop) => !stop.departed_at;
  const stop = trip.stops.slice(latest ? trip.stops.indexOf(latest.stop) : 0).find(isAhead) ?? trip.stops.find(isAhead);
  return { stop, action: stop.arrived_at ? 'depart' : 'arrive' };
}

export const deliversTrip = (trip, { stop, action }) =>
  isOpen(trip) && action === 'depart' && stop.id === lastDelivery(trip).id;

/** The stops that departing the last delivery would leave unfinished. */
export const stopsLeftOpen = (trip) => trip.stops.filter((stop) => !stop.departed_at && stop !== lastDelivery(trip));

/** The trip that a driver is on, or else the one that they pick up next. */
export function activeTripOf(trips, driverId) {
  const rank = (trip) => `${trip.status === 'in_progress' ? 0 : 1} ${trip.pickup_at} ${trip.id}`;
  return trips
    .filter((trip) => trip.driver_id === driverId && isOpen(trip))
    .reduce((first, trip) => (first && rank(first) < rank(trip) ? first : trip), null);
}

/**
 * What the office needs to know of an open trip at a glance: its `next` tap, the `eta` there, the `dock` clock while
 * it waits at one, and an `alert` of late, detained or tight. Null once the trip is over.
 */
export function tripOutlook(trip, company, now) {
  const next = nextTap(trip);
  if (!next) return null;
  const plan = planTrip(trip, company, now);
  const dock = dockClock(trip, next.stop, now);
  // A plan assumes that the first stop is reached in time, and knows nothing without miles: the clock covers both.
  const isOverdue = next.action === 'arrive' && minutesBetween(next.stop.appt_to, now) >= 1;
  const alerts = {
    late: isOverdue || plan.verdict === 'late',
    detained: dock?.state === 'detained',
    tight: plan.verdict === 'tight',
  };
  const isOnTheWay = trip.status === 'in_progress' && next.action === 'arrive';
  return {
    next,
    dock,
    eta: isOnTheWay ? plan.stops[trip.stops.indexOf(next.stop)].eta : null,
    alert: Object.keys(alerts).find((alert) => alerts[alert]) ?? null,
  };
}

/** Trouble first, then what is moving and what is waiting, soonest pickup first; then finished trips, latest first. */
export function inBoardOrder(trips, alertOf) {
  const byPickup = (left, right) => compareCodes(left.pickup_at, right.pickup_at) || compareCodes(left.id, right.id);
  const open = trips.filter(isOpen).map((trip) => ({ trip, rank: BOARD_ORDER.indexOf(alertOf(trip) ?? trip.status) }));
  return [
    ...open.sort((left, right) => left.rank - right.rank || byPickup(left.trip, right.trip)).map(({ trip }) => trip),
    ...trips.filter((trip) => !isOpen(trip)).sort((left, right) => byPickup(right, left)),
  ];
}
