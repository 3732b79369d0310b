import { isCarried, isDeduction } from './items.js';
import { isNegative, negateMoney, subtractMoney, sumMoney } from './money.js';

export const sumItems = (items) => sumMoney(items.map(({ amount }) => amount));
export const sumEarnings = (trips) => sumMoney(trips.map(({ earnings }) => earnings));

/** `trips` need `earnings`; `items` need `kind` and `amount`, and include the trips' extras. */
export function settlementTotals({ trips, items }) {
  const gross = sumMoney([sumEarnings(trips), sumItems(items.filter((item) => !isDeduction(item)))]);
  const deductions = negateMoney(sumItems(items.filter(isDeduction)));
  const net = subtractMoney(gross, deductions);
  return {
    gross,
    deductions,
    net,
    amount_due: isNegative(net) ? '0.00' : net,
    escrow_change: negateMoney(sumItems(items.filter(({ kind }) => kind === 'escrow'))),
    carried_in: negateMoney(sumItems(items.filter(isCarried))),
  };
}

/** Adds a settlement to a year's totals. Its carried balance was counted when it arose, so it is left out here. */
export function addToYear(totals, settlement) {
  const gross = sumMoney([totals.gross, settlement.gross]);
  const deductions = subtractMoney(sumMoney([totals.deductions, settlement.deductions]), settlement.carried_in);
  return { gross, deductions, net: subtractMoney(gross, deductions) };
}
