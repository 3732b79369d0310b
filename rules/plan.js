import { DutyClock } from './DutyClock.js';
import { estimateMiles, shareMiles } from './miles.js';
import { isDockStop } from './stops.js';
import { MINUTE_MS, minutesBetween, toInstant } from './zones.js';

const DEFAULT_PACE = { average_mph: 55, dock_minutes: 60, other_stop_minutes: 20 };
const TIGHT_MINUTES = 30;
const WORST_FIRST = ['late', 'tight', 'on_time'];

export const VERDICT_LABELS = { on_time: 'On time', tight: 'Tight', late: 'Late' };

function timing(stop, eta = null, leave_at = null) {
  if (!eta || !stop.appt_to) return { stop_id: stop.id, eta, leave_at, spare_minutes: null, verdict: null };
  // Times count to the minute, as they are shown: 08:00:40 is not late for 08:00.
  const spare_minutes = Math.ceil(minutesBetween(eta, stop.appt_to)) || 0;
  const verdict = spare_minutes < 0 ? 'late' : spare_minutes <= TIGHT_MINUTES ? 'tight' : 'on_time';
  return { stop_id: stop.id, eta, leave_at, spare_minutes, verdict };
}

/** A clock that has driven the empty miles so as to reach the first stop at `arrival`. */
function clockAtFirstStop(arrival, emptyDrive, hoursLeft) {
  const rehearsal = new DutyClock(0, hoursLeft);
  rehearsal.drive(emptyDrive);
  const clock = new DutyClock(arrival - rehearsal.time, hoursLeft);
  clock.drive(emptyDrive);
  return clock;
}

/** Spends the time at a stop: the wait for its window, then the work, cut short or drawn out by what was recorded. */
function stayAt(clock, stop, pace, { notBefore, notAfter }) {
  if (stop.appt_from) clock.waitUntil(Math.min(Date.parse(stop.appt_from), notAfter));
  const minutes = isDockStop(stop) ? pace.dock_minutes : pace.other_stop_minutes;
  clock.workUntil(Math.min(clock.time + minutes * MINUTE_MS, notAfter));
  clock.holdUntil(notBefore);
}

/** Runs the trip from its start. Recorded times are replayed too, for the hours that they used up. */
function runTrip(trip, miles, pace, now) {
  const { stops } = trip;
  const driveTime = (distance) => Math.round((distance / pace.average_mph) * 60) * MINUTE_MS;
  const legs = shareMiles(miles, stops);
  const reached = stops.findLastIndex((stop) => stop.arrived_at);
  const start = stops.find((stop) => stop.arrived_at) ?? stops[0];
  const first = stops.indexOf(start);
  const present = reached < 0 ? -Infinity : Date.parse(now);

  const approach = legs.slice(0, first).reduce((total, leg) => total + leg, trip.empty_miles ?? 0);
  const clock = clockAtFirstStop(Date.parse(start.arrived_at ?? start.appt_from), driveTime(approach), trip.hours_left);
  const nextArrival = (index) =>
    index > reached ? Infinity : Date.parse(stops.slice(index).find((stop) => stop.arrived_at).arrived_at);

  const timings = stops.map((stop, index) => {
    if (index > first) clock.drive(driveTime(legs[index - 1]), nextArrival(index));
    if (index < reached && !stop.arrived_at) return timing(stop);

    clock.waitUntil(stop.arrived_at ? Date.parse(stop.arrived_at) : present);
    const eta = stop.arrived_at ?? toInstant(clock.time);
    const departure = stop.departed_at && Date.parse(stop.departed_at);
    stayAt(clock, stop, pace, {
      notBefore: departure || (index === reached ? present : -Infinity),
      notAfter: departure || nextArrival(index + 1),
    });
    return timing(stop, eta, stop.departed_at ?? toInstant(clock.time));
  });

  // What lies before the latest tap was only assumed, so it is not reported.
  const from = reached < 0 ? -Infinity : Date.parse(stops[reached].departed_at ?? stops[reached].arrived_at);
  const segments = clock.log
    .filter(({ end }) => end > from)
    .map(({ kind, start, end }) => ({ kind, start: toInstant(Math.max(start, from)), end: toInstant(end) }));
  return { stops: timings, segments };
}

const recordedOnly = (trip) => ({
  stops: trip.stops.map((stop) => timing(stop, stop.arrived_at, stop.departed_at)),
  segments: [],
});

/**
 * An estimate of a trip within legal hours. `now` matters only once the trip is moving.
 * Stops after the first may lack a window, as they do while a trip is being typed.
 *   stops     for each: eta (the arrival, once recorded), leave_at, spare_minutes and verdict. All are null for a stop
 *             that was skipped, and for those ahead on a trip that is over or has no miles to go by.
 *   verdict   the worst of the stops still ahead, or null
 *   leave_at  when to set out for the first stop, until the trip starts
 *   segments  { kind, start, end }, where kind is drive, dock, wait, break, rest or restart
 */
export function planTrip(trip, company, now) {
  const estimated_miles = estimateMiles(trip.stops);
  const miles = trip.loaded_miles || estimated_miles;
  const canPlan = miles !== null && trip.status !== 'delivered' && trip.status !== 'cancelled';
  const { stops, segments } = canPlan ? runTrip(trip, miles, { ...DEFAULT_PACE, ...company }, now) : recordedOnly(trip);

  // The plan is built to reach the first stop as it opens, so that stop says nothing about the trip.
  const ahead = stops.filter((_, index) => index > 0 && !trip.stops[index].arrived_at);
  const verdict = WORST_FIRST.find((worst) => ahead.some((stop) => stop.verdict === worst)) ?? null;
  const isWaiting = canPlan && !trip.stops.some((stop) => stop.arrived_at);
  const setOut = segments.find(({ kind, start }) => kind === 'drive' && start < stops[0].eta);
  return { estimated_miles, verdict, leave_at: isWaiting ? (setOut?.start ?? stops[0].eta) : null, stops, segments };
}
