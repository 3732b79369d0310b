import { sumMoney } from '#rules/money';
import { indexById } from '#rules/objects';
import { addToYear } from '#rules/settlementTotals';
import { findStandings } from '../../models/balanceModel.js';

const NOTHING_YET = { escrow: 0, gross: 0, deductions: 0 };

/** Gives each settlement the escrow balance and year to date that its driver has on a day, once it is counted in. */
export async function withStandings(db, settlements, asOf) {
  const driverIds = settlements.map(({ driver_id }) => driver_id);
  const exceptIds = settlements.map(({ id }) => id);
  const standings = indexById(await findStandings(db, driverIds, { asOf, exceptIds }));
  return settlements.map((settlement) => {
    const standing = standings[settlement.driver_id] ?? NOTHING_YET;
    return {
      ...settlement,
      escrow_balance: sumMoney([standing.escrow, settlement.escrow_change]),
      year_to_date: { year: Number(asOf.slice(0, 4)), ...addToYear(standing, settlement) },
    };
  });
}
