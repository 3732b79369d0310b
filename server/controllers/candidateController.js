import { formatDay } from '#rules/days';
import { isCarried, isEscrowRefund, isTripExtra } from '#rules/items';
import { subtractMoney, sumMoney } from '#rules/money';
import { groupBy, pick } from '#rules/objects';
import { dueBy, extraItems, tripSnapshot } from '#rules/settlementDraft';
import { tripFlags } from '#rules/settlementFlags';
import { sumItems } from '#rules/settlementTotals';
import { compareCodes } from '#rules/sorting';
import { findEscrow } from '../models/balanceModel.js';
import { findWaitingItems } from '../models/itemModel.js';
import { findPodTripIds, findTripsNotOffered, findWaitingTrips } from '../models/settlementLineModel.js';
import { findSettlement } from '../models/settlementModel.js';
import { payeeOf } from '../services/settlements/itemChecks.js';
import { previewRecurring } from '../services/settlements/waitingLines.js';
import { derivedId } from '../utils/derivedId.js';
import { found } from '../utils/guards.js';
import { officeDay } from '../utils/officeDay.js';

function whyNotOffered({ status, delivered_on, settlement_number }) {
  if (settlement_number) return { reason: 'settled', message: `Already in settlement ${settlement_number}` };
  if (status !== 'delivered') return { reason: 'not_delivered', message: 'Not delivered yet' };
  return { reason: 'after_period', message: `Delivered ${formatDay(delivered_on)}, after the period` };
}

async function heldLines(db, { settlement_id, driver_id }) {
  if (!settlement_id) return { trips: [], items: [] };
  const settlement = found(await findSettlement(db, settlement_id));
  found(settlement.driver_id === driver_id);
  const extras = groupBy(settlement.items.filter(isTripExtra), ({ trip_id }) => trip_id);
  return {
    trips: settlement.trips.map((trip) => ({ ...trip, extras: extras.get(trip.id) ?? [], held: true })),
    items: settlement.items.filter((item) => !isTripExtra(item)).map((item) => ({ ...item, held: true })),
  };
}

async function dueLines(db, driver, until) {
  const trips = await findWaitingTrips(db, [driver.id], { until });
  const recurring = await previewRecurring(db, [driver], until);
  const due = dueBy({ trips, items: [...(await findWaitingItems(db, [driver.id])), ...recurring.items] }, until);
  return {
    trips: due.trips.map((trip) => ({ ...tripSnapshot(trip), extras: extraItems(trip, derivedId), held: false })),
    items: due.items.map((item) => ({ ...item, held: false })),
  };
}

const by = (field) => (left, right) => compareCodes(left[field], right[field]);

/** All that the editor offers for a driver and a period. It stores nothing. */
export async function showCandidates({ db, query, now }) {
  const driver = await payeeOf(db, query.driver_id);
  const held = await heldLines(db, query);
  const due = await dueLines(db, driver, query.period_end);
  const trips = [...held.trips, ...due.trips].sort(by('delivered_on'));
  const podTripIds = await findPodTripIds(db, trips);
  const escrow = await findEscrow(db, driver.id);
  const items = [...held.items, ...due.items].sort(by('date'));
  const typedRefunds = sumItems(items.filter((item) => item.source === 'typed' && isEscrowRefund(item)));
  return {
    trips: trips.map((trip) => ({
      ...trip,
      older: trip.delivered_on < query.period_start,
      flags: tripFlags(trip, { hasPod: podTripIds.has(trip.id), today: officeDay(now) }),
    })),
    items: items.map((item) => ({ ...item, older: item.date < query.period_start, required: isCarried(item) })),
    not_offered: (await findTripsNotOffered(db, query)).map((trip) => ({
      ...pick(trip, ['id', 'reference']),
      ...whyNotOffered(trip),
    })),
    escrow_refundable: sumMoney([subtractMoney(escrow.balance, escrow.promised), typedRefunds]),
  };
}
