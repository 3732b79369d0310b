import { groupBy, pick } from '#rules/objects';
import { chargedKinds, holderDrivers, layoutAnswers } from '../../models/importAnswerModel.js';
import { insertImportedItems } from '../../models/importModel.js';
import { insertRow, insertRows } from '../../models/rowModel.js';

// Between batches, the server can answer whatever needs no database, or has a connection of its own.
const ITEMS_PER_INSERT = 1000;
const ITEM_FIELDS = ['driver_id', 'kind', 'amount', 'date', 'memo'];

/** Giving the unmatched rows to one driver assigns their cards as surely as naming each. */
export async function rememberAnswers(db, { layout, answers }, { rows }, choices) {
  const assigned = rows
    .filter(({ matched_by }) => matched_by === 'default')
    .map(({ holder, driver_id }) => [holder, driver_id]);
  const holders = [...assigned, ...Object.entries(choices.assignments)].filter(([holder]) =>
    /^(card|name|unit):/.test(holder),
  );
  await holderDrivers.remember(db, Object.fromEntries(holders));
  await chargedKinds.remember(db, choices.charged_kinds);
  await layoutAnswers.remember(db, { [layout]: answers });
}

/** Stores the new rows as waiting items, and returns the import: null if the file had nothing to charge or leave out. */
export async function saveImport(db, record, entries, { rows, to_charge, drivers }) {
  const decided = entries
    .map(({ date, amount, traits }, index) => ({ date, amount, traits, row: rows[index] }))
    .filter(({ row }) => row.state === 'new' || row.left_out === 'by_office');
  const byDay = groupBy(decided, ({ date }) => date);
  const days = [...byDay.keys()].sort();
  if (days.length === 0) return null;

  const totals = { first_day: days[0], last_day: days.at(-1), item_count: to_charge.count, amount: to_charge.amount };
  const saved = await insertRow(db, 'imports', { ...record, ...totals });
  const markOf = ({ amount, traits, row }) => ({ amount, traits, left_out: row.left_out });
  const dayRows = days.map((date) => ({ import_id: saved.id, date, charges: byDay.get(date).map(markOf) }));
  await insertRows(db, 'import_days', dayRows);

  const items = rows.filter(({ state }) => state === 'new').map((row) => pick(row, ITEM_FIELDS));
  for (let start = 0; start < items.length; start += ITEMS_PER_INSERT)
    await insertImportedItems(db, saved.id, items.slice(start, start + ITEMS_PER_INSERT));
  for (const { driver_id } of drivers) db.publish('ledger', driver_id);
  return saved;
}
