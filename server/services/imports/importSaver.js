import { groupBy, pick } from '#rules/objects';
import { lockCompany } from '../../models/companyModel.js';
import { chargedKinds, holderDrivers, layoutAnswers } from '../../models/importAnswerModel.js';
import {
  abandonBatch,
  deleteExpiredSlice,
  extendBatch,
  insertBatchItems,
  openBatch,
  revealBatch,
} from '../../models/importBatchModel.js';
import { findImportsStamp, insertImportDays } from '../../models/importModel.js';
import { insertRow } from '../../models/rowModel.js';
import { ensure } from '../../utils/guards.js';
import { slicesOf } from '../../utils/slicesOf.js';

// Each slice is a transaction, and other requests get the database in between.
const ITEMS_PER_SLICE = 500;
const ITEM_FIELDS = ['driver_id', 'kind', 'amount', 'date', 'memo'];

/** Giving the unmatched rows to one driver assigns their cards as surely as naming each. */
async function rememberAnswers(db, { layout, answers }, { rows }, choices) {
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

/** What later imports must know of the rows that were charged or left out, as `{ date, charges }` in date order. */
function decidedDays(entries, rows) {
  const decided = [...rows.keys()].filter((at) => rows[at].state === 'new' || rows[at].left_out === 'by_office');
  const byDay = groupBy(decided, (at) => rows[at].date);
  const markOf = (at) => ({ amount: rows[at].amount, traits: entries[at].traits, left_out: rows[at].left_out });
  return [...byDay.keys()].sort().map((date) => ({ date, charges: byDay.get(date).map(markOf) }));
}

async function fillBatch(transaction, batchId, rows) {
  const slices = slicesOf(
    rows.filter(({ state }) => state === 'new'),
    ITEMS_PER_SLICE,
  );
  for (const [index, slice] of slices.entries()) {
    await transaction(async (db) => {
      ensure(await extendBatch(db, batchId, (index + 1) / slices.length), 'unavailable');
      await insertBatchItems(
        db,
        batchId,
        slice.map((row) => pick(row, ITEM_FIELDS)),
      );
    });
  }
}

/** Deletes the hidden items of imports that were undone, overtaken or cut off by a crash. */
export async function deleteExpiredBatches(transaction) {
  while (await transaction((db) => deleteExpiredSlice(db, ITEMS_PER_SLICE)));
}

/**
 * Stores the new rows out of sight, then shows them all in one short transaction. Returns `{ import }`, which is null
 * if there was nothing to charge or leave out. If another import was saved or undone since `stamp`, the preview's
 * duplicates may be wrong, so this saves nothing and returns null.
 */
export async function saveImport(transaction, record, { read, choices, preview, stamp }) {
  const days = decidedDays(read.charges, preview.rows);
  if (days.length === 0) {
    await transaction((db) => rememberAnswers(db, read, preview, choices));
    return { import: null };
  }
  const { count: item_count, amount } = preview.to_charge;
  const totals = { first_day: days[0].date, last_day: days.at(-1).date, item_count, amount };
  const batch = await transaction((db) => openBatch(db, record.id));
  await fillBatch(transaction, batch.id, preview.rows);

  const outcome = await transaction(async (db) => {
    await lockCompany(db);
    if ((await findImportsStamp(db)) !== stamp) return abandonBatch(db, batch.id).then(() => null);
    ensure(await revealBatch(db, batch.id), 'unavailable');
    const saved = await insertRow(db, 'imports', { ...record, ...totals });
    await insertImportDays(db, saved.id, days);
    await rememberAnswers(db, read, preview, choices);
    for (const { driver_id } of preview.drivers) db.publish('ledger', driver_id);
    return { import: saved };
  });
  await deleteExpiredBatches(transaction);
  return outcome;
}
