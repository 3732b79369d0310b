import { formatMinutes } from '#rules/durations';
import { formatCount, formatMoney } from '#rules/money';
import { formatAppointment, STOP_LABELS } from '#rules/stops';
import { formatInZone } from '#rules/zones';

export const formatMiles = (count) => `${formatCount(count)} mi`;

export const totalMiles = (trip) => formatMiles(trip.loaded_miles + trip.empty_miles);

export const stopPosition = (trip, stop) => `Stop ${stop.seq} of ${trip.stops.length} · ${STOP_LABELS[stop.type]}`;

export function dockClockText({ state, minutes, amount }) {
  if (state === 'forfeited') return 'Arrived late, so no detention';
  if (state === 'free') return `${formatMinutes(minutes)} of free time left`;
  return `Detained ${formatMinutes(minutes)}${amount ? ` · ${formatMoney(amount)} earned` : ''}`;
}

/** The one time that matters at the next stop: the dock clock, the arrival, the ETA or the appointment. */
export function outlookText({ next: { stop }, dock, eta }) {
  if (dock && dock.state !== 'forfeited') return dockClockText(dock);
  if (stop.arrived_at) return `Arrived ${formatInZone(stop.arrived_at, stop.time_zone)}`;
  return eta ? `ETA ${formatInZone(eta, stop.time_zone)}` : `Due ${formatAppointment(stop)}`;
}
