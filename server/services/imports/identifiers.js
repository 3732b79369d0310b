import { plainLetters } from '#rules/plainLetters';

const SECOND_MS = 1000;
const MOST_CHARACTERS = 200;
const PLAIN = /^[ -~]*$/;

/** A cell as one line of text. A workbook's dates are in UTC, and fall a hair short of the second that they mean. */
export function textOf(cell) {
  if (cell instanceof Date) return new Date(Math.round(cell / SECOND_MS) * SECOND_MS).toJSON() ?? '';
  const text = String(cell ?? '').slice(0, MOST_CHARACTERS);
  const tidy = PLAIN.test(text)
    ? text
    : text
        .toWellFormed()
        .normalize('NFKC')
        .replace(/[\s\p{Cc}]+/gu, ' ');
  // Providers write ="00123" to keep a spreadsheet from changing a value.
  return tidy.trim().replace(/^="(.*)"$/, '$1');
}

// A spreadsheet keeps 15 digits of a number, and may save as few as 6.
const MANGLED = /^\d([.,]\d+)?E\+\d\d$|^\d{15}00+$/i;

/**
 * A card, tag, unit or invoice number, spelled the same before and after a spreadsheet has dropped its leading zeros or
 * dressed it as a number. Blank if there is none, and null if digits were lost.
 */
export function identifierOf(cell) {
  const text = textOf(cell);
  if (MANGLED.test(text) || (typeof cell === 'number' && cell >= 1e15)) return null;
  if (/^(n\/a|none|null|unknown)$/i.test(text)) return '';
  return text
    .toUpperCase()
    .replace(/^(\d[\d,]*)[.,]00?$/, '$1')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^0+/, '');
}

/** A name in any order, case or accents, without the driver number that card providers append. */
export const nameKey = (name) =>
  plainLetters(name)
    .match(/\p{L}+/gu)
    ?.sort()
    .join(' ') ?? '';
