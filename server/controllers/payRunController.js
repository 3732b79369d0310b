import { isCarried } from '#rules/items';
import { dueBy } from '#rules/settlementDraft';
import { findPayees } from '../models/balanceModel.js';
import { findSettlementsOfPeriod } from '../models/settlementModel.js';
import { createDrafts } from '../services/settlements/drafting.js';
import { loadSettlements } from '../services/settlements/settlementReader.js';
import { takingTurns } from '../services/settlements/takingTurns.js';
import { collectWaiting } from '../services/settlements/waitingLines.js';

/** A debt that a driver left behind would otherwise get a settlement of its own every week, for ever. */
function hasAnythingDue({ driver, waiting, choice }) {
  const { trips, items } = dueBy(waiting, choice.period_end);
  return (
    trips.length > 0 || items.some((item) => item.date <= choice.period_end && (driver.active || !isCarried(item)))
  );
}

/** Drivers who have a settlement for the period are passed over, so what a clerk took out of it stays out. */
export const runPay = takingTurns(async (request) => {
  const { db, body: period } = request;
  const existing = await findSettlementsOfPeriod(db, period);
  const settledIds = new Set(existing.map(({ driver_id }) => driver_id));
  const drivers = (await findPayees(db)).filter(({ id }) => !settledIds.has(id));
  const waitingFor = await collectWaiting(db, drivers, { until: period.period_end });
  const orders = drivers.map((driver) => ({ driver, waiting: waitingFor(driver.id), choice: period }));
  const ids = await createDrafts(request, orders.filter(hasAnythingDue));
  return { items: await loadSettlements(db, ids), next: null, existing };
});
