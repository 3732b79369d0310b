import Big from 'big.js';

// Amounts and rates are decimal strings everywhere, so no figure passes through a float.

/** Rounds to cents, half away from zero. */
export function roundMoney(value) {
  const cents = Big(value).round(2, Big.roundHalfUp);
  return cents.eq(0) ? '0.00' : cents.toFixed(2);
}

/** Writes a rate with two to four decimals: 2.50, 0.575. */
export const roundRate = (value) =>
  Big(value)
    .toFixed(4)
    .replace(/0{1,2}$/, '');

export const multiplyMoney = (rate, quantity) => roundMoney(Big(rate).times(quantity));
export const divideMoney = (amount, quantity) => roundMoney(Big(amount).div(quantity));
export const percentOf = (percent, amount) => roundMoney(Big(amount).times(percent).div(100));
export const sumMoney = (amounts) => roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), Big(0)));
export const subtractMoney = (amount, less) => roundMoney(Big(amount).minus(less));
export const negateMoney = (amount) => roundMoney(Big(amount).neg());
export const absoluteMoney = (amount) => roundMoney(Big(amount).abs());
export const compareMoney = (left, right) => Big(left).cmp(right);
export const isNegative = (amount) => Big(amount).lt(0);
export const isPositive = (amount) => Big(amount).gt(0);

const groupThousands = (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ',');

function asDollars(decimal) {
  const [whole, fraction] = decimal.replace('-', '').split('.');
  return `${decimal.startsWith('-') ? '−' : ''}$${groupThousands(whole)}.${fraction}`;
}

export const formatMoney = (amount) => asDollars(roundMoney(amount));
export const formatRate = (rate) => asDollars(roundRate(rate));
export const formatPercent = (rate) => `${Big(rate).toString()}%`;
export const formatCount = (count) => groupThousands(String(count));

const TYPED_DECIMAL = /^([-−+]?)\s*\$?\s*([-−]?)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

/** Reads a US-style number as people type it ("$1,250.5"). Null if it is not one, or could be read two ways ("2,50"). */
export function parseDecimal(text) {
  const [, sign, signAfterDollar, whole, fraction = ''] = TYPED_DECIMAL.exec(String(text).trim()) ?? [];
  if ((!whole && !fraction) || (sign && signAfterDollar)) return null;
  const minus = /[-−]/.test(sign + signAfterDollar) ? '-' : '';
  return Big(`${minus}${whole.replaceAll(',', '') || 0}.${fraction || 0}`).toFixed();
}
