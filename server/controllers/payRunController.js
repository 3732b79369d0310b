import { isCarried } from '#rules/items';
import { dueBy } from '#rules/settlementDraft';
import { findPayees } from '../models/balanceModel.js';
import { findSettlementsOfPeriod } from '../models/settlementModel.js';
import { createDrafts } from '../services/settlements/drafting.js';
import { loadSettlements } from '../services/settlements/settlementReader.js';
import { inTurns } from '../services/settlements/takingTurns.js';
import { collectWaiting, previewRecurring } from '../services/settlements/waitingLines.js';

/** A debt that a driver left behind would otherwise get a settlement of its own every week, for ever. */
function hasAnythingDue({ driver, waiting, choice }) {
  const { trips, items } = dueBy(waiting, choice.period_end);
  return (
    trips.length > 0 || items.some((item) => item.date <= choice.period_end && (driver.active || !isCarried(item)))
  );
}

/** Drivers who have a settlement for the period are passed over, so what a clerk took out of it stays out. */
async function withoutSettlement(db, drivers, period) {
  const existing = await findSettlementsOfPeriod(db, period);
  const settledIds = new Set(existing.map(({ driver_id }) => driver_id));
  return { existing, drivers: drivers.filter(({ id }) => !settledIds.has(id)) };
}

async function draftPeriod(request, payees) {
  const { db, body: period } = request;
  const { drivers } = await withoutSettlement(db, payees, period);
  const waitingFor = await collectWaiting(db, drivers, { until: period.period_end });
  const orders = drivers.map((driver) => ({ driver, waiting: waitingFor(driver.id), choice: period }));
  return loadSettlements(db, await createDrafts(request, orders.filter(hasAnythingDue)));
}

/** Each draft is whole, so a run that was cut off is finished by running it again. */
export async function runPay(request) {
  const period = request.body;
  const { existing, drivers } = await request.transaction(async (db) => {
    const payees = await withoutSettlement(db, await findPayees(db), period);
    // Refuses a mistyped year before anyone has a draft for it.
    await previewRecurring(db, payees.drivers, period.period_end);
    return payees;
  });
  return { items: (await inTurns(request, drivers, draftPeriod)).flat(), next: null, existing };
}
