import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/web-worker';
import { LIMITS } from '#rules/limits';
import { Refusal } from '#rules/Refusal';
import { ensure } from '../../utils/guards.js';
import { findHeaderRow, ROWS_ABOVE_HEADER, withBestHeader } from './headerRow.js';
import { textOf } from './identifiers.js';
import { repackWorkbook } from './repackWorkbook.js';

const MOST_COLUMNS = 500;
const SEPARATORS = [',', ';', '\t', '|'];

const isFilled = (cells) => cells.some((cell) => textOf(cell) !== '');

/** Stops after `limit` filled rows. `line` counts as a spreadsheet numbers its rows. */
function splitText(text, delimiter, limit) {
  const table = { rows: [], delimiter };
  let line = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      line += 1;
      if (errors.length > 0) table.badLine ??= line;
      if (isFilled(data)) table.rows.push({ line, cells: data.slice(0, MOST_COLUMNS) });
      if (table.rows.length >= limit) parser.abort();
    },
  });
  return table;
}

function readText(bytes) {
  const text = iconv
    .decode(bytes, chardet.detect(bytes))
    .replace(/\r\n?/g, '\n')
    .replace(/([,;\t|]) +"/g, '$1"');
  const start = text.slice(0, 100_000);
  const { delimiter } = withBestHeader(SEPARATORS.map((separator) => splitText(start, separator, ROWS_ABOVE_HEADER)));
  const table = splitText(text, delimiter, LIMITS.importRows + ROWS_ABOVE_HEADER + 1);
  // A stray quotation mark swallows the rows after it.
  ensure(!table.badLine, 'import_bad_quotes', { line: table.badLine });
  return table;
}

async function readSheets(bytes) {
  const sheets = (await readWorkbook(repackWorkbook(bytes))).map(({ sheet, data }) => ({
    sheet,
    rows: data
      .map((cells, index) => ({ line: index + 1, cells: cells.slice(0, MOST_COLUMNS) }))
      .filter(({ cells }) => isFilled(cells)),
  }));
  const chosen = withBestHeader(sheets);
  const unreadSheets = sheets.filter((other) => other !== chosen && other.rows.length > 0).map(({ sheet }) => sheet);
  return { ...chosen, unreadSheets };
}

async function readAnyRows(bytes) {
  const type = await fileTypeFromBuffer(bytes);
  // UTF-16's byte-order mark is also how an MP3 frame starts, so only documents and pictures are turned away by type.
  if (!type || type.mime.startsWith('audio/')) return readText(bytes);
  ensure(['xlsx', 'xlsm', 'zip'].includes(type.ext), 'import_unreadable');
  return readSheets(bytes);
}

/** Repeated names are numbered, so that each column can be told apart. */
function labelColumns(cells) {
  const seen = new Map();
  return cells.map(textOf).map((name) => {
    const count = (seen.get(name) ?? 0) + 1;
    seen.set(name, count);
    return { name, label: name && count > 1 ? `${name} (${count})` : name };
  });
}

/** A CSV or XLSX file's `columns` and the filled `rows` below them. A cell is text, or in a workbook a number or Date. */
export async function readTable(bytes) {
  const {
    rows,
    delimiter,
    sheet,
    unreadSheets = [],
  } = await readAnyRows(bytes).catch((error) => {
    throw error instanceof Refusal ? error : new Refusal('import_unreadable');
  });
  ensure(rows.length > 0, 'import_empty');
  const header = findHeaderRow(rows);
  const columns = labelColumns(rows[header.index].cells);
  ensure(header.values < 2 && columns.length > 1, 'import_no_header');
  const body = rows.slice(header.index + 1);
  ensure(body.length > 0, 'import_empty');
  ensure(body.length <= LIMITS.importRows, 'import_too_long');
  return { columns, rows: body, delimiter, sheet, unreadSheets };
}
