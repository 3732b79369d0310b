import { settlementFlags } from '#rules/settlementFlags';
import { isFinal, settlementSeenBy } from '#rules/settlementStatus';
import { findPodTripIds } from '../../models/settlementLineModel.js';
import { findSettlement, findSettlements } from '../../models/settlementModel.js';
import { found } from '../../utils/guards.js';
import { officeDay } from '../../utils/officeDay.js';

/** Flags are worked out on each read: a proof of delivery may arrive, and days pass, with no change to the record. */
export async function withFlags(db, settlements) {
  const openTrips = settlements.flatMap((settlement) => (isFinal(settlement) ? [] : settlement.trips));
  const facts = { podTripIds: await findPodTripIds(db, openTrips), today: officeDay(new Date().toISOString()) };
  return settlements.map((settlement) => ({ ...settlement, flags: settlementFlags(settlement, facts) }));
}

export const loadSettlements = async (db, ids) => withFlags(db, await findSettlements(db, ids));

/** A whole settlement as a member sees it, or a 404. */
export async function readSettlement(db, member, id) {
  const [settlement] = await loadSettlements(db, [id]);
  return found(settlement && settlementSeenBy(member, settlement));
}

/** The stored settlement, for a change to start from, or a 404. */
export async function settlementToChange(db, member, id) {
  const settlement = found(await findSettlement(db, id));
  found(settlementSeenBy(member, settlement));
  return settlement;
}
