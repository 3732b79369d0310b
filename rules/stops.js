import { dayInZone } from './zones.js';

export const STOP_TYPES = ['pickup', 'delivery', 'fuel', 'other'];
export const STOP_LABELS = { pickup: 'Pickup', delivery: 'Delivery', fuel: 'Fuel', other: 'Other' };

export const isDockStop = (stop) => stop.type === 'pickup' || stop.type === 'delivery';
export const firstPickup = (trip) => trip.stops.find((stop) => stop.type === 'pickup');
export const lastDelivery = (trip) => trip.stops.findLast((stop) => stop.type === 'delivery');

/** The day on which the first pickup opens, by the clock at that stop. */
export function pickupDay(trip) {
  const { appt_from, time_zone } = firstPickup(trip);
  return dayInZone(appt_from, time_zone);
}
