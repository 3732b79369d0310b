import Papa from 'papaparse';
import { itemDetail } from '#rules/items';
import { settlementBreakdown } from '#rules/settlementBreakdown';

// Without a byte-order mark, Excel reads the file as Windows-1252 and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would run as a formula. A negative amount is left to be a number.
const FORMULA = /^(?!-\d+\.\d\d$)(\s*[=+\-@＝＋－＠]|[\t\r])/;

const SETTLEMENT_COLUMNS = ['Settlement', 'Status', 'Driver', 'Period start', 'Period end'];
const LINE_COLUMNS = ['Date', 'Kind', 'Trip', 'Description', 'Amount'];
const TOTAL_COLUMNS = { gross: 'Gross', deductions: 'Deductions', net: 'Net', amount_due: 'Amount due' };

const csvOf = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
const naming = ({ number, status, driver_name, period_start, period_end }) => [
  number,
  status,
  driver_name,
  period_start,
  period_end,
];

function lineRows(settlement) {
  const { trips, sections } = settlementBreakdown(settlement);
  const references = new Map(trips.map(({ id, reference }) => [id, reference]));
  const itemRow = (item) => [item.date, item.kind, references.get(item.trip_id), itemDetail(item), item.amount];
  const tripRows = ({ delivered_on, reference, origin, destination, arithmetic, earnings, extras }) => [
    [delivered_on, 'trip', reference, `${origin} to ${destination} · ${arithmetic}`, earnings],
    ...extras.map(itemRow),
  ];
  const items = sections.flatMap(({ groups }) => groups).flatMap((group) => group.items);
  return [...trips.flatMap(tripRows), ...items.map(itemRow)].map((row) => [...naming(settlement), ...row]);
}

/** One settlement's lines. Its totals follow in a column of their own, so that Amount still adds up to the net. */
export function statementCsv(settlement) {
  const totals = Object.entries(TOTAL_COLUMNS).map(([field, label]) => [
    ...naming(settlement),
    ...['', 'total', '', label, ''],
    settlement[field],
  ]);
  const lines = lineRows(settlement).map((row) => [...row, '']);
  return BYTE_ORDER_MARK + csvOf([[...SETTLEMENT_COLUMNS, ...LINE_COLUMNS, 'Total'], ...lines, ...totals]);
}

const PERIOD_LAYOUTS = {
  line: { columns: LINE_COLUMNS, rowsOf: lineRows },
  settlement: {
    columns: [...Object.values(TOTAL_COLUMNS), 'Paid on', 'Payment reference'],
    rowsOf: (settlement) => [
      [
        ...naming(settlement),
        ...[...Object.keys(TOTAL_COLUMNS), 'paid_on', 'reference'].map((field) => settlement[field]),
      ],
    ],
  },
};

/** A row for each `settlement` or each `line`, from pages of settlements that arrive one at a time. */
export async function periodCsv(pages, by) {
  const { columns, rowsOf } = PERIOD_LAYOUTS[by];
  const parts = [BYTE_ORDER_MARK, csvOf([[...SETTLEMENT_COLUMNS, ...columns]])];
  for await (const settlements of pages) {
    const rows = settlements.flatMap(rowsOf);
    if (rows.length > 0) parts.push(csvOf(rows));
  }
  return parts.join('');
}
