import { isUsualName } from './columnNames.js';
import { textOf } from './identifiers.js';

/** How far down a title and export details may push the column names. */
export const ROWS_ABOVE_HEADER = 50;

const VALUE = /^[^\p{L}]*\d[^\p{L}]*$/u;

function headerScore(cells) {
  const texts = cells.map(textOf).filter(Boolean);
  const values = texts.filter((text) => VALUE.test(text)).length;
  return { values, score: texts.length + 3 * texts.filter(isUsualName).length - 3 * values };
}

/** The row that looks most like column names: its index, its score and how many of its cells are values. */
export const findHeaderRow = (rows) =>
  rows
    .slice(0, ROWS_ABOVE_HEADER)
    .map(({ cells }, index) => ({ index, ...headerScore(cells) }))
    .reduce((best, row) => (row.score > best.score ? row : best), { score: -Infinity });

/** Of several readings of a file (its sheets, or its possible separators), the one with the best header. */
export const withBestHeader = (tables) =>
  tables
    .map((table) => ({ table, score: findHeaderRow(table.rows).score }))
    .reduce((best, next) => (next.score > best.score ? next : best)).table;
