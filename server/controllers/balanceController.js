import { isDeduction } from '#rules/items';
import { subtractMoney, sumMoney } from '#rules/money';
import { groupBy, pick } from '#rules/objects';
import { oversees } from '#rules/roles';
import { sumItems } from '#rules/settlementTotals';
import { yearSummary } from '#rules/yearSummary';
import { findSettlementsOfYear, listBalances, listMovements } from '../models/balanceModel.js';
import { findRow } from '../models/rowModel.js';
import { previewRecurring } from '../services/settlements/waitingLines.js';
import { found } from '../utils/guards.js';
import { officeDay } from '../utils/officeDay.js';

function presentBalances(row, recurringDue = []) {
  const credits = sumMoney([row.credits, sumItems(recurringDue.filter((item) => !isDeduction(item)))]);
  const charges = subtractMoney(row.charges, sumItems(recurringDue.filter(isDeduction)));
  const total = subtractMoney(sumMoney([row.trips, credits, row.in_settlements]), charges);
  return {
    ...pick(row, ['id', 'full_name', 'active', 'escrow', 'carried', 'open_claims']),
    unpaid: { ...pick(row, ['trip_count', 'trips', 'in_settlements']), credits, charges, total },
  };
}

export async function showAllBalances({ db, query, now }) {
  const { items, next } = await listBalances(db, query);
  const recurring = await previewRecurring(db, items, officeDay(now), Infinity);
  const due = groupBy(recurring.items, ({ driver_id }) => driver_id);
  return { items: items.map((row) => presentBalances(row, due.get(row.id))), next };
}

async function overseenMember({ db, member, params }) {
  return found(oversees(member, params.id) && (await findRow(db, 'members', params.id)));
}

export async function showBalances(request) {
  const { id } = await overseenMember(request);
  return (await showAllBalances({ ...request, query: { id, limit: 1 } })).items[0];
}

export async function showMovements(request) {
  const { id } = await overseenMember(request);
  return listMovements(request.db, id, request.query);
}

export async function showYearSummary(request) {
  const { id, full_name } = await overseenMember(request);
  const year = request.query.year ?? Number(officeDay(request.now).slice(0, 4));
  return {
    year,
    driver_id: id,
    driver_name: full_name,
    ...yearSummary(await findSettlementsOfYear(request.db, id, year)),
  };
}
