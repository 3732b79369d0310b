import { randomUUID } from 'node:crypto';
import { chargeStamp } from '#rules/imports/importChoices';
import { pick } from '#rules/objects';
import { Refusal } from '#rules/Refusal';
import { isDriver } from '#rules/roles';
import { READING_FIELDS } from '#rules/schemas/importSchemas';
import { lockCompany } from '../models/companyModel.js';
import { chargedKinds, layoutAnswers } from '../models/importAnswerModel.js';
import {
  deleteImport,
  deleteImportedItems,
  findImportDrivers,
  listImports,
  lockImports,
} from '../models/importModel.js';
import { findRow } from '../models/rowModel.js';
import { previewImport } from '../services/imports/importPreview.js';
import { rememberAnswers, saveImport } from '../services/imports/importSaver.js';
import { runInWorker } from '../services/workers/runInWorker.js';
import { ensure, found } from '../utils/guards.js';

const READER = new URL('../services/imports/readCharges.js', import.meta.url);

const asRefusal = (questions) =>
  new Refusal('import_needs_answer', {
    message: questions.map(({ message }) => message).join(' '),
    fields: Object.fromEntries(questions.map(({ field, message }) => [field, message])),
  });

export async function importFile({ transaction, member, body, file, now }) {
  const read = await runInWorker(READER, 'readCharges', {
    bytes: file.buffer,
    answers: pick(body, Object.keys(READING_FIELDS)),
    remembered: await transaction(layoutAnswers.recall),
  });
  if (read.questions.length > 0 && (body.commit || !body.ask)) throw asRefusal(read.questions);
  const choices = { ...body.choices, driver_id: body.driver_id };

  return transaction(async (db) => {
    if (body.commit) await lockImports(db);
    const preview = await previewImport(db, read.charges, { choices, member, now });
    const reply = { ...pick(read, ['headers', 'reading', 'questions', 'notices']), ...preview };
    if (!body.commit) return reply;

    const earlier = body.id && (await findRow(db, 'imports', body.id));
    if (earlier) return { ...reply, import: earlier };
    ensure(!body.seen || body.seen === chargeStamp(preview), 'import_changed');
    await rememberAnswers(db, read, preview, choices);
    const filename = file.originalname
      .replace(/\p{Cc}/gu, '')
      .slice(0, 200)
      .toWellFormed();
    const record = { id: body.id ?? randomUUID(), filename, created_by: member.id, created_at: now };
    return { ...reply, import: await saveImport(db, record, read.charges, preview) };
  });
}

export const pastImports = ({ db, query }) => listImports(db, query);

export async function undoImport({ db, params }) {
  await lockImports(db);
  await lockCompany(db);
  const { id } = found(await findRow(db, 'imports', params.id));
  const driverIds = await findImportDrivers(db, id);
  ensure(!(await deleteImportedItems(db, id)), 'import_settled');
  await deleteImport(db, id);
  for (const driverId of driverIds) db.publish('ledger', driverId);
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
