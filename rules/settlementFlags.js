import { daysBetween } from './days.js';
import { formatMoney, isNegative, negateMoney } from './money.js';
import { isFinal } from './settlementStatus.js';
import { minutesBetween } from './zones.js';

const PAY_WITHIN_DAYS = 15;
const BELIEVABLE_DETENTION_HOURS = 8;

export const FLAG_LABELS = {
  missing_pod: 'No POD',
  overdue: `Over ${PAY_WITHIN_DAYS} days`,
  doubtful_detention: 'Check detention',
  negative_net: 'Negative net',
};

/** Why a trip's detention deserves a second look, or null. */
export function detentionDoubt({ extras, stops }) {
  const paidStops = stops.filter((stop) => extras.some(({ stop_id }) => stop_id === stop.id));
  if (paidStops.some((stop) => stop.arrival_corrected || stop.departure_corrected)) return 'rests on a corrected time';
  const hoursHeld = ({ arrived_at, appt_from, departed_at }) =>
    Math.min(minutesBetween(arrived_at, departed_at), minutesBetween(appt_from, departed_at)) / 60;
  const isLong = paidStops.some((stop) => hoursHeld(stop) > BELIEVABLE_DETENTION_HOURS);
  return isLong ? `runs over ${BELIEVABLE_DETENTION_HOURS} hours: was a tap forgotten?` : null;
}

/** `{ code, trip_id, message }` for each thing to check on a settlement's trip. */
export function tripFlags(trip, { hasPod, today }) {
  const daysWaiting = daysBetween(trip.delivered_on, today);
  const findings = {
    missing_pod: !hasPod && 'no proof of delivery',
    overdue: daysWaiting > PAY_WITHIN_DAYS && `delivered ${daysWaiting} days ago`,
    doubtful_detention: trip.detention_doubt && `detention ${trip.detention_doubt}`,
  };
  return Object.entries(findings)
    .filter(([, finding]) => finding)
    .map(([code, finding]) => ({ code, trip_id: trip.id, message: `${trip.reference}: ${finding}` }));
}

export function netFlags({ net }) {
  if (!isNegative(net)) return [];
  const message = `The net is negative: ${formatMoney(negateMoney(net))} will carry to the next settlement`;
  return [{ code: 'negative_net', trip_id: null, message }];
}

/** What to check before approving. `podTripIds` is a Set of the trips that have a proof of delivery. */
export function settlementFlags(settlement, { podTripIds, today }) {
  if (isFinal(settlement)) return [];
  const ofTrips = settlement.trips.flatMap((trip) => tripFlags(trip, { hasPod: podTripIds.has(trip.id), today }));
  return [...netFlags(settlement), ...ofTrips];
}
