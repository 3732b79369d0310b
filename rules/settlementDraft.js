import { isCarried, isTripExtra } from './items.js';
import { LIMITS } from './limits.js';
import { indexById, pick } from './objects.js';
import { Refusal } from './Refusal.js';
import { detentionDoubt } from './settlementFlags.js';
import { settlementTotals } from './settlementTotals.js';
import { compareCodes } from './sorting.js';
import { firstPickup, lastDelivery } from './stops.js';
import { earningsArithmetic } from './tripPay.js';
import { dayInZone } from './zones.js';

const COPIED_FIELDS = ['id', 'reference', 'delivered_on', 'loaded_miles', 'empty_miles', 'rate_type', 'rate'];

export const BLANK_ITEM = { trip_id: null, memo: null, quantity: null, rate: null, receipt_key: null };

/** What a settlement keeps of a trip. The line haul is there only when it is the base of the pay. */
export function tripSnapshot(trip) {
  const pickup = firstPickup(trip);
  return {
    ...pick(trip, [...COPIED_FIELDS, 'earnings', 'total_pay', ...(trip.rate_type === 'percent' ? ['line_haul'] : [])]),
    origin: pickup.address,
    destination: lastDelivery(trip).address,
    picked_up_on: dayInZone(pickup.departed_at ?? pickup.appt_from, pickup.time_zone),
    arithmetic: earningsArithmetic(trip),
    detention_doubt: detentionDoubt(trip),
  };
}

/** A trip's extras as items. `idFor` gives the same id for the same parts, so revisions can be compared by line. */
export const extraItems = (trip, idFor) =>
  trip.extras.map((extra) => ({
    ...BLANK_ITEM,
    ...pick(extra, ['kind', 'amount', 'quantity', 'rate']),
    id: idFor(trip.id, extra.kind, extra.stop_id),
    trip_id: trip.id,
    date: trip.delivered_on,
    memo: extra.arithmetic,
    source: 'trip_extra',
  }));

/** What a new settlement starts with, of all that is waiting. */
export const dueBy = ({ trips, items }, period_end) => ({
  trips: trips.filter((trip) => trip.delivered_on <= period_end),
  items: items.filter((item) => item.date <= period_end || isCarried(item)),
});

function choose(held, waiting, ids, errorCode) {
  if (!ids) return { kept: held, added: [] };
  const wanted = new Set(ids);
  const [kept, added] = [held, waiting].map((lines) => lines.filter(({ id }) => wanted.has(id)));
  if (kept.length + added.length < wanted.size) throw new Refusal(errorCode);
  return { kept, added };
}

const inTripOrder = (left, right) =>
  compareCodes(left.delivered_on + left.picked_up_on, right.delivered_on + right.picked_up_on) ||
  compareCodes(left.reference, right.reference);

/**
 * A settlement with the chosen lines, and their totals. A list of ids that is left out means no change. Whatever the
 * lists say, extras follow their trips and carried balances are taken. `items` adds typed lines, or replaces them by id.
 */
export function chooseLines(settlement, waiting, { trip_ids, item_ids, items = [] }, { idFor, newId }) {
  const typed = items.map((line) => ({
    ...BLANK_ITEM,
    date: settlement.period_end,
    ...line,
    id: line.id ?? newId(),
    source: 'typed',
  }));
  const typedById = indexById(typed);
  const chosenTrips = choose(settlement.trips, waiting.trips, trip_ids, 'trip_not_waiting');
  const keptTrips = indexById(chosenTrips.kept);
  const newExtras = chosenTrips.added.flatMap((trip) => extraItems(trip, idFor));

  const madeHere = indexById([...newExtras, ...typed]);
  const listedIds = item_ids?.filter((id) => !madeHere[id]);
  const { kept, added } = choose(settlement.items, waiting.items, listedIds, 'item_not_waiting');
  const known = [...settlement.items, ...waiting.items];
  if (known.some((item) => typedById[item.id] && item.source !== 'typed')) throw new Refusal('already_exists');

  const lines = {
    trips: [...chosenTrips.kept, ...chosenTrips.added.map(tripSnapshot)].sort(inTripOrder),
    items: Object.values({
      ...indexById(settlement.items.filter((item) => isTripExtra(item) && keptTrips[item.trip_id])),
      ...indexById([...kept, ...added].filter((item) => !isTripExtra(item))),
      ...indexById(known.filter(isCarried)),
      ...madeHere,
    }),
  };
  if (lines.trips.length + lines.items.filter((item) => !isCarried(item)).length > LIMITS.linesPerSettlement) {
    throw new Refusal('too_many_lines', { name: settlement.driver_name });
  }
  return { ...settlement, ...lines, ...settlementTotals(lines) };
}
