import sql from 'sql-template-tag';
import { CHARTED_WEEKS } from '#rules/payWeek';
import { pageOf, readCursor } from '../utils/paging.js';
import { andAll } from './rowModel.js';

const KEPT_UNPAID = 200;
const KEPT_PAID = 60;

const WHOLE_SETTLEMENT = sql`
  settlements.*,
  (SELECT coalesce(json_agg(item ORDER BY date, kind, memo, id), '[]') FROM (
    SELECT id, settlement_id, trip_id, kind, amount::text, date, memo, quantity::text, rate::text, receipt_key, source
    FROM items WHERE company_id = settlements.company_id AND settlement_id = settlements.id) AS item) AS items`;

const LATEST_FIRST = sql`ORDER BY period_end DESC, number DESC`;

/** In the order of their numbers. */
export const findSettlements = (db, ids) =>
  db.many(sql`
    SELECT ${WHOLE_SETTLEMENT} FROM settlements WHERE company_id = current_company() AND id = ANY (${ids})
    ORDER BY number`);

export const findSettlement = async (db, id) => (await findSettlements(db, [id]))[0] ?? null;

/** A driver's earliest settlement that is a draft, or is not yet approved and ends on `day` or later. */
export const findNextOpen = (db, driverId, day) =>
  db.one(sql`
    SELECT ${WHOLE_SETTLEMENT} FROM settlements
    WHERE company_id = current_company() AND driver_id = ${driverId}
      AND (status = 'draft' OR (status IN ('issued', 'disputed') AND period_end >= ${day}))
    ORDER BY period_end, number LIMIT 1`);

export const findSettlementsOfPeriod = (db, { period_start, period_end }) =>
  db.many(sql`
    SELECT id, number, driver_id FROM settlements
    WHERE company_id = current_company() AND period_start = ${period_start} AND period_end = ${period_end}`);

export async function lastSettlementNumber(db) {
  const last = await db.one(sql`
    SELECT number FROM settlements WHERE company_id = current_company() ORDER BY number DESC LIMIT 1`);
  return last?.number ?? 0;
}

/** What a phone keeps: the latest settlements that are not yet paid, and the latest that are. */
function inWorkingSet(scope) {
  const latest = (statuses, count) => sql`
    SELECT id FROM settlements WHERE company_id = current_company() AND status = ANY (${statuses}) ${scope}
    ${LATEST_FIRST} LIMIT ${count}`;
  const unpaid = latest(['draft', 'issued', 'disputed', 'approved'], KEPT_UNPAID);
  return sql`id IN ((${unpaid}) UNION ALL (${latest(['paid'], KEPT_PAID)}))`;
}

export async function listSettlements(db, { driver_id, withDrafts, status, from, to, working_set, after, limit }) {
  const cursor = readCursor(after, 2);
  const scope = andAll([driver_id && sql`driver_id = ${driver_id}`, !withDrafts && sql`status <> 'draft'`]);
  const filters = andAll([
    status && sql`status = ${status}`,
    from && sql`period_end >= ${from}`,
    to && sql`period_end <= ${to}`,
    working_set && inWorkingSet(scope),
    cursor && sql`(period_end, number) < (${cursor[0]}, ${cursor[1]})`,
  ]);
  const settlements = await db.many(sql`
    SELECT ${WHOLE_SETTLEMENT} FROM settlements WHERE company_id = current_company() ${scope} ${filters}
    ${LATEST_FIRST} LIMIT ${limit + 1}`);
  return pageOf(settlements, limit, (settlement) => [settlement.period_end, settlement.number]);
}

/** The net of issued settlements for each period's end, far enough back to fill the chart. */
export function recentNets(db, driverId) {
  const issued = sql`
    FROM settlements WHERE company_id = current_company() AND status <> 'draft'
    ${andAll([driverId && sql`driver_id = ${driverId}`])}`;
  return db.many(sql`
    SELECT period_end, sum(net) AS net ${issued}
      AND period_end > (SELECT max(period_end) ${issued}) - ${CHARTED_WEEKS * 7}::int
    GROUP BY period_end`);
}

export const deleteSettlement = (db, id) =>
  db.many(sql`DELETE FROM settlements WHERE company_id = current_company() AND id = ${id}`);
