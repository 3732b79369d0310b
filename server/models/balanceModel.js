import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { CAN_WAIT, IS_IN_FORCE } from './itemModel.js';
import { andAll } from './rowModel.js';

const FINAL = sql`status IN ('approved', 'paid')`;
const CARRIED_CHANGE = sql`greatest(-net, 0) - carried_in`;
const OF_MEMBER = sql`company_id = members.company_id AND driver_id = members.id`;

const total = (amounts) => sql`coalesce(${amounts}, 0)::money_amount`;

// Someone who has left, or has moved to the office, may still be owed.
const IS_PAYEE = sql`(
  'driver' = ANY (roles) OR EXISTS (SELECT FROM trips WHERE ${OF_MEMBER}) OR EXISTS (SELECT FROM items WHERE ${OF_MEMBER}))`;

/** The members who can be paid, by name; with `id`, only that one. */
export const findPayees = (db, id) =>
  db.many(sql`
    SELECT id, full_name, active FROM members
    WHERE company_id = current_company() AND ${IS_PAYEE} ${andAll([id && sql`id = ${id}`])}
    ORDER BY full_name, id`);

/** For each driver, their escrow and their year's totals up to a day, leaving out some settlements. */
export function findStandings(db, driverIds, { asOf, exceptIds }) {
  const inYear = sql`FILTER (WHERE counted_on BETWEEN ${`${asOf.slice(0, 4)}-01-01`} AND ${asOf})`;
  return db.many(sql`
    SELECT driver_id AS id, sum(escrow_change) AS escrow, ${total(sql`sum(gross) ${inYear}`)} AS gross,
      ${total(sql`sum(deductions - carried_in) ${inYear}`)} AS deductions
    FROM settlements
    WHERE company_id = current_company() AND driver_id = ANY (${driverIds}) AND ${FINAL} AND id <> ALL (${exceptIds})
    GROUP BY driver_id`);
}

/** What a driver has in escrow, and the refunds of it that are entered but not yet approved. */
export const findEscrow = (db, driverId) =>
  db.one(sql`
    WITH own AS (
      SELECT id, status, escrow_change FROM settlements WHERE company_id = current_company() AND driver_id = ${driverId})
    SELECT (SELECT ${total(sql`sum(escrow_change)`)} FROM own WHERE ${FINAL}) AS balance,
      (SELECT ${total(sql`sum(amount)`)} FROM items
       WHERE company_id = current_company() AND driver_id = ${driverId} AND kind = 'escrow' AND amount > 0
         AND (settlement_id IS NULL OR settlement_id IN (SELECT id FROM own WHERE NOT ${FINAL}))) AS promised`);

/** What is in a draft counts as waiting, and lines typed into one not at all, since drivers do not see drafts. */
export async function listBalances(db, { id, after, limit }) {
  const cursor = readCursor(after, 2);
  const unissued = (table, columns, condition) => sql`(
    SELECT ${columns} FROM ${table} WHERE ${OF_MEMBER} AND settlement_id IS NULL AND ${condition}
    UNION ALL
    SELECT ${columns} FROM ${table} WHERE company_id = members.company_id AND settlement_id = ANY (settled.draft_ids)
  ) AS unissued`;
  const rows = await db.many(sql`
    SELECT members.id, full_name, active, escrow, carried, in_settlements, hauled.*, entered.*
    FROM (
      SELECT * FROM members WHERE company_id = current_company()
        ${andAll([id ? sql`id = ${id}` : IS_PAYEE, cursor && sql`(full_name, id) > (${cursor[0]}, ${cursor[1]})`])}
      ORDER BY full_name, id LIMIT ${limit + 1}) AS members,
    LATERAL (
      SELECT ${total(sql`sum(escrow_change) FILTER (WHERE ${FINAL})`)} AS escrow,
        ${total(sql`sum(${CARRIED_CHANGE}) FILTER (WHERE ${FINAL})`)} AS carried,
        ${total(sql`sum(CASE status WHEN 'approved' THEN amount_due ELSE net END) FILTER (WHERE status NOT IN ('draft', 'paid'))`)}
          AS in_settlements,
        array_agg(id) FILTER (WHERE status = 'draft') AS draft_ids
      FROM settlements WHERE ${OF_MEMBER}) AS settled,
    LATERAL (
      SELECT count(*) AS trip_count, ${total(sql`sum(total_pay)`)} AS trips
      FROM ${unissued(sql`trips`, sql`total_pay`, sql`status = 'delivered'`)}) AS hauled,
    LATERAL (
      SELECT count(*) FILTER (WHERE status = 'claimed') AS open_claims,
        ${total(sql`sum(amount) FILTER (WHERE status = 'accepted' AND amount > 0)`)} AS credits,
        ${total(sql`-sum(amount) FILTER (WHERE status = 'accepted' AND amount < 0)`)} AS charges
      FROM ${unissued(sql`items`, sql`amount, status, source`, sql`status <> 'rejected' AND ${IS_IN_FORCE}`)} WHERE ${CAN_WAIT}) AS entered
    ORDER BY full_name, members.id`);
  return pageOf(rows, limit, (row) => [row.full_name, row.id]);
}

/** The approved and paid settlements that moved a balance, latest first, each with the balance after it. */
export async function listMovements(db, driverId, { balance, after, limit }) {
  const cursor = readCursor(after, 2);
  const change = balance === 'escrow' ? sql`escrow_change` : CARRIED_CHANGE;
  const rows = await db.many(sql`
    SELECT * FROM (
      SELECT id AS settlement_id, number, period_end AS date, ${change} AS amount,
        sum(${change}) OVER (ORDER BY period_end, number) AS balance
      FROM settlements WHERE company_id = current_company() AND driver_id = ${driverId} AND ${FINAL}) AS movement
    WHERE amount <> 0 ${andAll([cursor && sql`(date, number) < (${cursor[0]}, ${cursor[1]})`])}
    ORDER BY date DESC, number DESC LIMIT ${limit + 1}`);
  return pageOf(rows, limit, (row) => [row.date, row.number]);
}

/** The settlements that count in a year, with only what its totals need. */
export const findSettlementsOfYear = (db, driverId, year) =>
  db.many(sql`
    SELECT id, number, period_start, period_end, paid_on, gross, deductions, net, amount_due, trips,
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT trip_id, kind, amount::text, source FROM items
        WHERE company_id = settlements.company_id AND settlement_id = settlements.id) AS item) AS items
    FROM settlements
    WHERE company_id = current_company() AND driver_id = ${driverId}
      AND counted_on BETWEEN ${`${year}-01-01`} AND ${`${year}-12-31`}
    ORDER BY counted_on, number`);
