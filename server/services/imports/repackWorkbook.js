import { unzipSync, zipSync } from 'fflate';
import { LIMITS } from '#rules/limits';
import { ensure } from '../../utils/guards.js';
import { ROWS_ABOVE_HEADER } from './headerRow.js';

const UNPACKED_MEGABYTES = 150;
const MOST_CELLS = 10_000_000;

const CELL_WITH_CONTENT = /<(?:\w+:)?c\s(?=[^<>]*[^/<>]>)[^<>]*?\br=["']([A-Z]+)(\d+)/g;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;

const columnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many rows have content, and how many cells lie in the rectangle from A1 that holds it all. */
function measureSheet(xml) {
  const [columns, rows] = [new Set(), new Set()];
  for (const [, letters, row] of xml.matchAll(CELL_WITH_CONTENT)) {
    columns.add(letters);
    rows.add(row);
  }
  const largest = (values, numberOf) => [...values].reduce((most, value) => Math.max(most, numberOf(value)), 0);
  return { rowCount: rows.size, area: largest(columns, columnNumber) * largest(rows, Number) };
}

/** Each part is inflated into a buffer of its declared size, so the declared sizes bound the whole. */
function unpackXml(bytes) {
  let unpacked = 0;
  function filter({ name, originalSize }) {
    unpacked += originalSize;
    ensure(unpacked <= UNPACKED_MEGABYTES * 2 ** 20, 'import_unpacks_hugely', { megabytes: UNPACKED_MEGABYTES });
    return /\.(xml|rels)$/.test(name);
  }
  return unzipSync(bytes, { filter });
}

/**
 * Readies a workbook for read-excel-file, which would fill in every cell between A1 and the farthest one, and read a
 * formula's error as a blank. This refuses a workbook past the limits, and turns errors such as #REF! into text.
 */
export function repackWorkbook(bytes) {
  const parts = unpackXml(bytes);
  let cells = 0;
  for (const [name, content] of Object.entries(parts)) {
    // Latin-1 gives back any bytes unchanged.
    const xml = Buffer.from(content).toString('latin1');
    if (!xml.includes('sheetData')) continue;
    const { rowCount, area } = measureSheet(xml);
    cells += area;
    ensure(rowCount <= LIMITS.importRows + ROWS_ABOVE_HEADER, 'import_too_long');
    ensure(cells <= MOST_CELLS, 'import_too_wide', { cells: MOST_CELLS });
    parts[name] = Buffer.from(xml.replace(ERROR_TYPE, '$1str'), 'latin1');
  }
  return zipSync(parts, { level: 0 }).buffer;
}
