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
import { findImportsStamp, insertImportDay } from '../../models/importModel.js';
import { insertRow } from '../../models/rowModel.js';
import { ensure } from '../../utils/guards.js';

const DELETED_PER_SLICE = 500;

async function rememberAnswers(db, { read, choices, toStore }) {
  await holderDrivers.remember(db, toStore.holders);
  await chargedKinds.remember(db, choices.charged_kinds);
  await layoutAnswers.remember(db, { [read.layout]: read.answers });
}

/** Each slice is a transaction, and other requests get the database in between. */
async function fillBatch(transaction, batchId, slices) {
  for (const [index, itemsJson] of slices.entries()) {
    await transaction(async (db) => {
      ensure(await extendBatch(db, batchId, (index + 1) / slices.length), 'unavailable');
      await insertBatchItems(db, batchId, itemsJson);
    });
  }
}

/** Deletes the hidden items of imports that were undone, overtaken or cut off by a crash. */
export async function deleteExpiredBatches(transaction) {
  while (await transaction((db) => deleteExpiredSlice(db, DELETED_PER_SLICE)));
}

/**
 * Stores the new rows out of sight, then shows them all in one short transaction. Returns `{ import }`, which is null
 * if there was nothing to charge or leave out. If another import was saved or undone since `stamp`, the preview's
 * duplicates may be wrong, so this saves nothing and returns null.
 */
export async function saveImport(transaction, record, assessment) {
  const { summary, stamp } = assessment;
  const { days, itemSlices } = assessment.toStore;
  if (days.length === 0) {
    await transaction((db) => rememberAnswers(db, assessment));
    return { import: null };
  }
  const { count: item_count, amount } = summary.to_charge;
  const totals = { first_day: days[0].date, last_day: days.at(-1).date, item_count, amount };
  const batch = await transaction((db) => openBatch(db, record.id));
  await fillBatch(transaction, batch.id, itemSlices);

  const outcome = await transaction(async (db) => {
    await lockCompany(db);
    if ((await findImportsStamp(db)) !== stamp) return abandonBatch(db, batch.id).then(() => null);
    ensure(await revealBatch(db, batch.id), 'unavailable');
    const saved = await insertRow(db, 'imports', { ...record, ...totals });
    for (const day of days) await insertImportDay(db, saved.id, day);
    await rememberAnswers(db, assessment);
    for (const { driver_id } of summary.drivers) db.publish('ledger', driver_id);
    return { import: saved };
  });
  await deleteExpiredBatches(transaction);
  return outcome;
}
