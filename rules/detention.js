import { multiplyMoney } from './money.js';
import { isDockStop } from './stops.js';
import { addMinutes, later, minutesBetween } from './zones.js';

export const DEFAULT_FREE_MINUTES = 120;
const LATE_GRACE_MINUTES = 15;
const BILLING_STEP_MINUTES = 15;

export const toWholeMinute = (instant) => `${instant.slice(0, 16)}:00.000Z`;

/** When free time at a stop runs out, or null if the stop earns no detention. */
function freeTimeEnd(trip, stop) {
  if (!isDockStop(stop) || !stop.arrived_at) return null;
  if (minutesBetween(stop.appt_to, toWholeMinute(stop.arrived_at)) > LATE_GRACE_MINUTES) return null;
  return addMinutes(later(stop.arrived_at, stop.appt_from), trip.detention_free_minutes ?? DEFAULT_FREE_MINUTES);
}

/** Billable hours at a stop up to an instant, in quarter hours. Times count to the minute, as they are shown. */
export function detentionHours(trip, stop, until = stop.departed_at) {
  const start = freeTimeEnd(trip, stop);
  if (!start || !until) return 0;
  const minutes = minutesBetween(toWholeMinute(start), toWholeMinute(until));
  return (Math.max(0, Math.ceil(minutes / BILLING_STEP_MINUTES)) * BILLING_STEP_MINUTES) / 60;
}

/**
 * Where a visit to a dock stands, or null if there is none: `free` with the `minutes` left, `detained` with the
 * `minutes` over and what they earn, or `forfeited` by a late arrival. It stops at the departure.
 */
export function dockClock(trip, stop, now) {
  if (!isDockStop(stop) || !stop.arrived_at) return null;
  const free_until = freeTimeEnd(trip, stop);
  if (!free_until) return { state: 'forfeited' };
  const until = stop.departed_at ?? later(now, stop.arrived_at);
  const over = minutesBetween(toWholeMinute(free_until), toWholeMinute(until));
  if (over <= 0) return { state: 'free', free_until, minutes: Math.abs(over) };
  const hours = detentionHours(trip, stop, until);
  const amount = trip.detention_rate ? multiplyMoney(trip.detention_rate, hours) : null;
  return { state: 'detained', free_until, minutes: over, hours, amount };
}
