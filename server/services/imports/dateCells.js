import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { dayOf, shiftDay } from '#rules/days';
import { textOf } from './identifiers.js';

const TIME = /(?:^|[T\s])(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)?\s*(?:([AP])\.?M\.?)?.*$/i;
const TWO_WAY = /^(\d{1,2}) (\d{1,2}) (\d\d|\d{4})$/;
const SHORT_ISO = /^(\d\d)-\d\d-(\d\d)(?!\d)/;
const SERIAL = /^([3-7]\d{4})([.,]\d+)?$/;
const SERIAL_DAY_ZERO = '1899-12-30';
const MINUTES_A_DAY = 1440;

// Two-digit years fall within 50 years of this.
const CENTURY_PIVOT = new Date(2050, 0, 1);
const withYears = (patterns) => patterns.flatMap((pattern) => [`${pattern} yy`, `${pattern} yyyy`]);
const ONE_WAY_PATTERNS = ['yyyy M d', 'yyyyMMdd', ...withYears(['d MMMM', 'MMMM d'])];
const TWO_WAY_PATTERNS = { month_first: withYears(['M d']), day_first: withYears(['d M']), year_first: ['yy M d'] };

/** The day's words and numbers, without a weekday, a time or punctuation. */
const dayWords = (text) =>
  text
    .replace(TIME, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/(\d)([a-z]{3})(\d)/i, '$1 $2 $3')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();

/** In 26-11-02 the year may be at either end. It is the end that hardly changes, since a file covers a year at most. */
function surveyShortIso(texts) {
  const canBeYear = (end) => {
    const values = [...new Set(texts.map((text) => Number(SHORT_ISO.exec(text)[end])))];
    return Math.max(...values) - Math.min(...values) <= 1;
  };
  if (canBeYear(1) === canBeYear(2)) return { isYearUnclear: true, doubtful: texts[0] };
  return { shown: canBeYear(1) ? 'year_first' : 'day_first' };
}

/** The order that a file's dates show, and the first date, such as 11/02/2026, that depends on it. */
export function surveyDates(cells) {
  const shown = new Set();
  let doubtful;
  const texts = [...new Set(cells.map(textOf))].filter((text) => TWO_WAY.test(dayWords(text)));
  for (const text of texts) {
    const [, first, second] = TWO_WAY.exec(dayWords(text)).map(Number);
    if (first > 12 && second <= 12) shown.add('day_first');
    else if (second > 12 && first <= 12) shown.add('month_first');
    else if (first <= 12 && first !== second) doubtful ??= text;
  }
  const isDayFirst = shown.size === 1 && shown.has('day_first');
  if (isDayFirst && texts.every((text) => SHORT_ISO.test(text))) return surveyShortIso(texts);
  return { shown: shown.size === 1 ? [...shown][0] : undefined, isMixed: shown.size > 1, doubtful };
}

function parseDay(words, order) {
  const date = (TWO_WAY.test(words) ? TWO_WAY_PATTERNS[order] : ONE_WAY_PATTERNS)
    .map((pattern) => parse(words, pattern, CENTURY_PIVOT))
    .find((parsed) => isValid(parsed) && parsed.getFullYear() >= 2000 && parsed.getFullYear() < 2100);
  return date ? dayOf(date) : null;
}

/** Returns a function from a cell to its day as written, whatever time or zone follows it, or to null. */
export function dayReader(order = 'month_first') {
  const known = new Map();
  return (cell) => {
    const text = textOf(cell);
    const serial = SERIAL.exec(text)?.[1];
    const words = serial ?? dayWords(text);
    if (!known.has(words))
      known.set(words, serial ? shiftDay(SERIAL_DAY_ZERO, Number(serial)) : parseDay(words, order));
    return known.get(words);
  };
}

/** Minutes since midnight, or null. Midnight itself is how a workbook writes a date that has no time. */
export function readMinutes(cell) {
  if (typeof cell === 'number') return Math.floor((cell % 1) * MINUTES_A_DAY + 0.001) || null;
  const [, hours, minutes, half] = TIME.exec(textOf(cell)) ?? [];
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return hour * 60 + Number(minutes) || null;
}
