import { LIMITS } from '../limits.js';
import { formatCount } from '../money.js';

export const importErrors = {
  import_empty: [400, 'This file has no rows of charges. Export it again from your provider.'],
  import_unreadable: [400, 'This is not a CSV or XLSX file that can be read. Save it as one of those and try again.'],
  import_no_header: [400, 'This file has no row of column names. Export it with headers, or add them.'],
  import_bad_quotes: [400, ({ line }) => `Row ${line} has a quotation mark (") out of place. Mend it and try again.`],
  import_needs_answer: [400, 'Say how this file should be read.'],
  import_changed: [409, 'The charges have changed since this preview. Check them again before saving.'],
  import_settled: [409, 'Some of these charges are in a settlement. Take them out of it to undo this import.'],
  import_too_long: [
    413,
    `This file is over the limit of ${formatCount(LIMITS.importRows)} rows. Export a shorter period.`,
  ],
  import_too_wide: [
    413,
    ({ cells }) =>
      `This workbook spreads over the limit of ${formatCount(cells)} cells. Delete any stray cells far from the table.`,
  ],
  import_unpacks_hugely: [
    413,
    ({ megabytes }) => `This workbook unpacks to over the limit of ${megabytes} MB. Save it as CSV.`,
  ],
};
