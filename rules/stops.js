import { dayInZone, formatInZone } from './zones.js';

export const STOP_LABELS = { pickup: 'Pickup', delivery: 'Delivery', fuel: 'Fuel', other: 'Other' };
export const STOP_TYPES = Object.keys(STOP_LABELS);

export const isDockStop = (stop) => stop.type === 'pickup' || stop.type === 'delivery';
export const firstPickup = (trip) => trip.stops.find((stop) => stop.type === 'pickup');
export const lastDelivery = (trip) => trip.stops.findLast((stop) => stop.type === 'delivery');

/** The day on which the first pickup opens, by the clock at that stop. */
export function pickupDay(trip) {
  const { appt_from, time_zone } = firstPickup(trip);
  return dayInZone(appt_from, time_zone);
}

/** "Mon Mar 1, 08:00 CST", or "Mon Mar 1, 08:00 – 10:00 CST" for a window. */
export function formatAppointment({ appt_from, appt_to, time_zone }) {
  if (appt_to === appt_from) return formatInZone(appt_from, time_zone);
  const isOneDay = dayInZone(appt_from, time_zone) === dayInZone(appt_to, time_zone);
  const closes = formatInZone(appt_to, time_zone, isOneDay ? 'HH:mm z' : undefined);
  const isOneOffset = formatInZone(appt_from, time_zone, 'z') === formatInZone(appt_to, time_zone, 'z');
  return `${formatInZone(appt_from, time_zone, isOneOffset ? 'ddd MMM D, HH:mm' : undefined)} – ${closes}`;
}
