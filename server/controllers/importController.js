import { randomUUID } from 'node:crypto';
import { chargeStamp } from '#rules/imports/importChoices';
import { pick } from '#rules/objects';
import { Refusal } from '#rules/Refusal';
import { isDriver } from '#rules/roles';
import { READING_FIELDS } from '#rules/schemas/importSchemas';
import { lockCompany } from '../models/companyModel.js';
import { chargedKinds, layoutAnswers } from '../models/importAnswerModel.js';
import { findStoredShare, withdrawBatch } from '../models/importBatchModel.js';
import { deleteImport, findImport, findImportsStamp, listImports } from '../models/importModel.js';
import { findRow } from '../models/rowModel.js';
import { previewImport } from '../services/imports/importPreview.js';
import { deleteExpiredBatches, saveImport } from '../services/imports/importSaver.js';
import { runInWorker } from '../services/workers/runInWorker.js';
import { ensure, found } from '../utils/guards.js';

const READER = new URL('../services/imports/readCharges.js', import.meta.url);

const asRefusal = (questions) =>
  new Refusal('import_needs_answer', {
    message: questions.map(({ message }) => message).join(' '),
    fields: Object.fromEntries(questions.map(({ field, message }) => [field, message])),
  });

const filenameOf = (file) =>
  file.originalname
    .replace(/\p{Cc}/gu, '')
    .slice(0, 200)
    .toWellFormed();

export async function importFile({ transaction, member, body, file, now }) {
  const read = await runInWorker(READER, 'readCharges', {
    bytes: file.buffer,
    answers: pick(body, Object.keys(READING_FIELDS)),
    remembered: await transaction(layoutAnswers.recall),
  });
  if (read.questions.length > 0 && (body.commit || !body.ask)) throw asRefusal(read.questions);
  const choices = { ...body.choices, driver_id: body.driver_id };
  const record = { id: body.id ?? randomUUID(), filename: filenameOf(file), created_by: member.id, created_at: now };

  // A save that another one overtakes starts again, and so sees that one's charges.
  for (;;) {
    const stamp = await transaction(findImportsStamp);
    const preview = await previewImport(transaction, read.charges, { choices, member, now });
    const reply = { ...pick(read, ['headers', 'reading', 'questions', 'notices']), ...preview };
    if (!body.commit) return reply;

    const earlier = await transaction((db) => findRow(db, 'imports', record.id));
    if (earlier) return { ...reply, import: earlier };
    ensure(!body.seen || body.seen === chargeStamp(preview), 'import_changed');
    const saved = await saveImport(transaction, record, { read, choices, preview, stamp });
    if (saved) return { ...reply, ...saved };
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
