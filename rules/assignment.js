import { formatDay } from './days.js';
import { DOCUMENT_LABELS } from './documents.js';
import { DATED_FIELDS } from './expirations.js';
import { planTrip } from './plan.js';
import { isOpen } from './tracking.js';
import { dayInZone, earlier, formatInZone, later } from './zones.js';

const PAPERS = { driver_id: DATED_FIELDS.driver, truck_id: DATED_FIELDS.truck, trailer_id: DATED_FIELDS.trailer };

/** The truck and trailer of a driver's latest trip, where they are still in service. */
export function usualEquipment(driverId, trips, units) {
  const latest = trips
    .filter((trip) => driverId && trip.driver_id === driverId)
    .reduce((last, trip) => (last?.pickup_at > trip.pickup_at ? last : trip), null);
  const inService = (id) => units.find((unit) => unit.id === id)?.id ?? null;
  return { truck_id: inService(latest?.truck_id), trailer_id: inService(latest?.trailer_id) };
}

/** From setting out until leaving the last stop, or until its window closes if there is no plan. */
function bookingOf(trip, company, now) {
  const plan = planTrip(trip, company, now);
  const [first, last] = [trip.stops[0], trip.stops.at(-1)];
  const from = plan.leave_at ?? earlier(first.arrived_at ?? first.appt_from, first.appt_from);
  const until = plan.stops.at(-1).leave_at ?? last.appt_to;
  return { trip, from, until: later(from, until), zone: last.time_zone };
}

function lapses(record, papers, deliveryDay, today) {
  return Object.entries(papers)
    .filter(([field]) => record[field] && record[field] < deliveryDay)
    .map(([field, paper]) => ({
      kind: 'lapse',
      message:
        record[field] < today
          ? `${DOCUMENT_LABELS[paper]} expired ${formatDay(record[field])}`
          : `${DOCUMENT_LABELS[paper]} expires ${formatDay(record[field])}, before delivery`,
    }));
}

/**
 * Returns `warningsFor(field, record)`: what speaks against giving `trip` to a driver (`driver_id`), truck or trailer.
 * Each is `{ kind: 'booked' | 'lapse', message }`. They inform the dispatcher and forbid nothing.
 */
export function assignmentChecker(trip, trips, company, now) {
  const own = bookingOf(trip, company, now);
  const clashes = trips
    .filter((other) => other.id !== trip.id && isOpen(other))
    .map((other) => bookingOf(other, company, now))
    .filter(({ from, until }) => from < own.until && own.from < until);
  const deliveryDay = dayInZone(later(own.until, trip.stops.at(-1).appt_to), own.zone);

  return (field, record) => [
    ...clashes
      .filter((clash) => clash.trip[field] === record.id)
      .map((clash) => ({
        kind: 'booked',
        message: `On ${clash.trip.reference} until ${formatInZone(clash.until, clash.zone)}`,
      })),
    ...lapses(record, PAPERS[field], deliveryDay, dayInZone(now, own.zone)),
  ];
}
