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
const byDriver = (lines) => groupBy(lines, ({ driver_id }) => driver_id);

/** An installment's id is known before it is stored, so that the editor can offer it. */
function dueItems(stored, until) {
  const { installments, rule } = dueInstallments(stored, until);
  const shared = {
    ...BLANK_ITEM,
    ...pick(rule, ['driver_id', 'kind', 'memo']),
    recurring_id: rule.id,
    source: 'recurring',
  };
  return { rule, items: installments.map((each) => ({ ...shared, ...each, id: derivedId(rule.id, each.date) })) };
}

/** What these drivers' recurring items would yield up to a day. It stops at the first driver with more than `limit`. */
export async function previewRecurring(db, drivers, until, limit = LIMITS.linesPerSettlement) {
  const rulesByDriver = byDriver(await findRecurringOf(db, idsOf(drivers)));
  const due = drivers.flatMap(({ id, full_name: name }) => {
    const own = (rulesByDriver.get(id) ?? []).map((rule) => dueItems(rule, until));
    ensure(own.flatMap(({ items }) => items).length <= limit, 'too_many_lines', { name });
    return own.filter(({ items }) => items.length > 0);
  });
  return { items: due.flatMap(({ items }) => items), rules: due.map(({ rule }) => rule) };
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
  const trips = byDriver(await findWaitingTrips(db, idsOf(drivers), { until, ids: tripIds, lock: true }));
  const items = byDriver(await findWaitingItems(db, idsOf(drivers)));
  return (driverId) => ({ trips: trips.get(driverId) ?? [], items: items.get(driverId) ?? [] });
}
