import { chargesOf } from './chargesOf.js';
import { textOf } from './identifiers.js';
import { readTable } from './readTable.js';
import { layoutKey, recogniseLayout } from './recogniseLayout.js';
import { rowReader } from './rowReader.js';

const EXAMPLE_ROWS = 20;

/** The file's columns with a value from each, for someone who has to choose among them. */
const describeColumns = ({ columns, rows }) =>
  columns
    .map(({ label }, index) => ({
      name: label,
      example:
        rows
          .slice(0, EXAMPLE_ROWS)
          .map(({ cells }) => textOf(cells[index]))
          .find(Boolean) ?? '',
    }))
    .filter(({ name }) => name);

/** Reads a provider's file. `answers` about how to read it go over those `remembered` for each layout. */
export async function readCharges({ bytes, answers: given, remembered }) {
  const table = await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  const layout = layoutKey(table.columns);
  const earlier = remembered[layout];
  const answers = { ...earlier, ...given, columns: { ...earlier?.columns, ...given.columns } };
  const { at, reading, questions, notices } = recogniseLayout(table, answers);
  const rows = questions.length > 0 ? [] : table.rows.map(rowReader(table, { at, reading }));
  const charges = chargesOf(rows, reading.usual_kind);
  return { layout, answers, headers: describeColumns(table), reading, questions, notices, charges };
}
