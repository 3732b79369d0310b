// The check digit of 49 CFR 565.15. A character's value is its position here, modulo 10; I, O and Q are never used.
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

/** Whether a 17-character VIN looks mistyped. It is only a warning: equipment built abroad may have no check digit. */
export function hasWrongCheckDigit(vin) {
  if (vin.length !== WEIGHTS.length) return false;
  if (/[^A-HJ-NPR-Z0-9]/.test(vin)) return true;
  const sum = WEIGHTS.reduce((total, weight, index) => total + weight * (VALUES.indexOf(vin[index]) % 10), 0);
  return '0123456789X'[sum % 11] !== vin[8];
}
