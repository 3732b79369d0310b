import { dockClock } from './detention.js';
import { formatAppointment, STOP_LABELS } from './stops.js';
import { formatInZone } from './zones.js';

/** In and out times as a message for a broker or a dock. It leaves out the pay, which is not their business. */
export function dockReport(trip, stop, now) {
  const time = (instant) => formatInZone(instant, stop.time_zone);
  const recorded = (instant, isCorrected) => `${time(instant)}${isCorrected ? ' (corrected)' : ''}`;
  const brokerRefs = [...new Set(trip.loads.map((load) => load.broker_ref).filter(Boolean))];
  const clock = dockClock(trip, stop, now);
  return [
    `Trip ${trip.reference}${brokerRefs.length > 0 ? ` (broker ref ${brokerRefs.join(', ')})` : ''}`,
    `${STOP_LABELS[stop.type]}: ${stop.address}`,
    `Appointment: ${formatAppointment(stop)}`,
    `In: ${recorded(stop.arrived_at, stop.arrival_corrected)}`,
    stop.departed_at ? `Out: ${recorded(stop.departed_at, stop.departure_corrected)}` : `Still here at ${time(now)}`,
    ...(clock?.state === 'detained' ? [`Detention: ${clock.hours} h from ${time(clock.free_until)}`] : []),
  ].join('\n');
}
