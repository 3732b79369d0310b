import Big from 'big.js';
import { textOf } from './identifiers.js';

const BLANK = /^\$?\s*[-–—]*$/;
const MONEY = /^(\()?([-+]?)(\()?(\d[\d.,]*|[.,]\d+)(E[-+]?\d\d?)?\)?(-|CR|DR)?$/;
const SPACED_THOUSANDS = /(?<![\d.,])\d{1,3}([ '’]\d{3})+(?!\d)/;
const FOREIGN = /[€£¥₱]|(?<![A-Z])(CAD|CDN|CAN|MXN|MXP|EUR|GBP|AUD)(?![A-Z])|\b(C|CA|MX|A)\$/i;
const WRITTEN_WITH = {
  point: /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/,
  comma: /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
};

export const foreignCurrencyIn = (text) => FOREIGN.exec(text)?.[0];

function partsOf(text) {
  const joined = text.replace(SPACED_THOUSANDS, (digits) => digits.replace(/\D/g, ''));
  if (/\d +\d/.test(joined)) return null;
  const bare = joined
    .toUpperCase()
    .replace(/USD|US\$|[$\s]/g, '')
    .replace(/[−–]/, '-');
  const [, bracket, sign, innerBracket, digits, exponent = '', suffix] = MONEY.exec(bare) ?? [];
  if (!digits || bare.includes('(') !== bare.includes(')')) return null;
  const marks = Object.keys(WRITTEN_WITH).filter((mark) => WRITTEN_WITH[mark].test(digits));
  return { digits, exponent, marks, isNegative: Boolean(bracket || innerBracket) || [sign, suffix].includes('-') };
}

/** The decimal mark that a file's amounts show, and the first amount, such as 1,054, that depends on it. */
export function surveyAmounts(cells) {
  const shown = new Set();
  let doubtful;
  for (const cell of new Set(cells)) {
    const parts = typeof cell === 'string' && partsOf(textOf(cell));
    if (parts?.marks?.length === 1) shown.add(parts.marks[0]);
    else if (parts?.marks?.length === 2 && /[.,]/.test(parts.digits)) doubtful ??= textOf(cell);
  }
  return { shown: shown.size === 1 ? [...shown][0] : undefined, doubtful };
}

/** A Big, null for a blank cell, or undefined for one that is not an amount. */
export function readAmount(cell, decimalMark = 'point') {
  if (typeof cell === 'number') return Number.isFinite(cell) ? Big(cell.toPrecision(15)) : undefined;
  const text = textOf(cell);
  if (BLANK.test(text)) return null;
  const parts = partsOf(text);
  if (!parts?.marks.length) return undefined;
  const mark = parts.marks.length === 1 ? parts.marks[0] : decimalMark;
  const plain =
    mark === 'point' ? parts.digits.replaceAll(',', '') : parts.digits.replaceAll('.', '').replace(',', '.');
  return Big(`${parts.isNegative ? '-' : ''}${plain}${parts.exponent}`);
}
