import { randomUUID } from 'node:crypto';
import { chargeStamp } from '#rules/imports/importChoices';
import { pick } from '#rules/objects';
import { isDriver } from '#rules/roles';
import { lockCompany } from '../models/companyModel.js';
import { chargedKinds } from '../models/importAnswerModel.js';
import { findStoredShare, withdrawBatch } from '../models/importBatchModel.js';
import { deleteImport, findImport, listImports } from '../models/importModel.js';
import { findRow } from '../models/rowModel.js';
import { assessImport } from '../services/imports/importAssessor.js';
import { deleteExpiredBatches, saveImport } from '../services/imports/importSaver.js';
import { ensure, found } from '../utils/guards.js';
import { JsonReply } from '../utils/JsonReply.js';

const filenameOf = (file) =>
  file.originalname
    .replace(/\p{Cc}/gu, '')
    .slice(0, 200)
    .toWellFormed();

function replyOf({ read, summary, rowsJson }, outcome) {
  const reading = pick(read, ['headers', 'reading', 'questions', 'notices']);
  return new JsonReply('rows', [rowsJson], { ...reading, ...summary, ...outcome });
}

export async function importFile(request) {
  const { transaction, member, body, file, now } = request;
  const record = { id: body.id ?? randomUUID(), filename: filenameOf(file), created_by: member.id, created_at: now };

  // A save that another one overtakes starts again, and so sees that one's charges.
  for (;;) {
    const assessment = await assessImport(request);
    if (!body.commit) return replyOf(assessment);

    const earlier = await transaction((db) => findRow(db, 'imports', record.id));
    if (earlier) return replyOf(assessment, { import: earlier });
    ensure(!body.seen || body.seen === chargeStamp(assessment.summary), 'import_changed');
    const saved = await saveImport(transaction, record, assessment);
    if (saved) return replyOf(assessment, saved);
  }
}

export const pastImports = ({ db, query }) => listImports(db, query);

export async function showProgress({ db, params }) {
  const stored_share = await findStoredShare(db, params.id);
  found(stored_share !== null);
  return { stored_share };
}

export async function undoImport({ transaction, params }) {
  await transaction(async (db) => {
    await lockCompany(db);
    const { id, can_undo } = found(await findImport(db, params.id));
    ensure(can_undo, 'import_settled');
    await deleteImport(db, id);
    for (const driverId of await withdrawBatch(db, id)) db.publish('ledger', driverId);
  });
  await deleteExpiredBatches(transaction);
}

async function findDriver(db, id) {
  const member = found(await findRow(db, 'members', id));
  return found(isDriver(member) && member);
}

export async function showChargedKinds({ db, params }) {
  const { id } = await findDriver(db, params.id);
  return { kinds: (await chargedKinds.recall(db))[id] ?? null };
}

export async function setChargedKinds({ db, params, body }) {
  const { id } = await findDriver(db, params.id);
  await chargedKinds.remember(db, { [id]: body.kinds });
  return body;
}
