import { LIMITS } from '#rules/limits';
import { groupBy, pick } from '#rules/objects';
import { dueInstallments } from '#rules/recurring';
import { BLANK_ITEM } from '#rules/settlementDraft';
import { findWaitingItems, insertWaitingItems } from '../../models/itemModel.js';
import { findRecurringOf, saveYields } from '../../models/recurringModel.js';
import { findWaitingTrips } from '../../models/settlementLineModel.js';
import { derivedId } from '../../utils/derivedId.js';
import { ensure } from '../../utils/guards.js';

const idsOf = (records) => records.map(({ id }) => id);

/** What these drivers' recurring items would yield up to a day. An installment's id is known before it is stored. */
export async function previewRecurring(db, drivers, until) {
  const due = { items: [], rules: [] };
  for (const stored of await findRecurringOf(db, idsOf(drivers))) {
    const { installments, rule } = dueInstallments(stored, until);
    if (installments.length === 0) continue;
    const name = drivers.find(({ id }) => id === rule.driver_id).full_name;
    ensure(installments.length <= LIMITS.linesPerSettlement, 'too_many_lines', { name });
    const shared = { ...BLANK_ITEM, ...pick(rule, ['driver_id', 'kind', 'memo']), recurring_id: rule.id };
    due.items.push(
      ...installments.map((each) => ({ ...shared, ...each, id: derivedId(rule.id, each.date), source: 'recurring' })),
    );
    due.rules.push(rule);
  }
  return due;
}

async function yieldRecurring(db, drivers, until) {
  const { items, rules } = await previewRecurring(db, drivers, until);
  if (items.length === 0) return;
  await insertWaitingItems(db, items);
  await saveYields(db, rules);
}

/**
 * Gives a function from a driver's id to the `{ trips, items }` that wait for them, once their recurring items have
 * yielded up to `until`. The trips are those delivered by then, or else `tripIds`, and are locked.
 */
export async function collectWaiting(db, drivers, { until, tripIds }) {
  await yieldRecurring(db, drivers, until);
  const byDriver = (lines) => groupBy(lines, ({ driver_id }) => driver_id);
  const trips = byDriver(await findWaitingTrips(db, idsOf(drivers), { until, ids: tripIds, lock: true }));
  const items = byDriver(await findWaitingItems(db, idsOf(drivers)));
  return (driverId) => ({ trips: trips.get(driverId) ?? [], items: items.get(driverId) ?? [] });
}
