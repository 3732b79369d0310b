import { createHmac } from 'node:crypto';
import { JOINED_DOCUMENT_BYTES } from '#rules/files';
import { LIMITS } from '#rules/limits';
import { deleteDiscardedFiles, discardUnusedFiles } from '../../models/fileModel.js';
import { findRow, insertRow } from '../../models/rowModel.js';
import { derivedId } from '../../utils/derivedId.js';
import { ensure } from '../../utils/guards.js';
import { runInWorker } from '../workers/runInWorker.js';
import { eraseFromDisk, pathOf, writeToDisk } from './fileFolder.js';

// `context` is that of a controller with its own transactions: `{ transaction, member, services }`.

const runFileTask = (name, input) => runInWorker(new URL('./fileTasks.js', import.meta.url), name, input);

/** Stores what `prepare` makes under `key`, unless that has been done. The bytes reach the disk before the row. */
async function storeOnce({ transaction, member, services }, key, prepare) {
  const { dataDir } = services.settings;
  let file = await transaction((db) => findRow(db, 'files', key));
  if (!file) {
    const { mime, pages, ...content } = await prepare();
    const stored_as = await writeToDisk(dataDir, content);
    const row = { id: key, stored_as, mime, pages, bytes: content.bytes.length, uploaded_by: member.id };
    file = await transaction(async (db) => (await insertRow(db, 'files', row)) ?? findRow(db, 'files', key));
    if (file.stored_as !== stored_as) await eraseFromDisk(dataDir, stored_as);
  }
  ensure(file.uploaded_by === member.id, 'already_exists');
  return file;
}

export const storeUpload = (context, key, bytes) => storeOnce(context, key, () => runFileTask('prepareUpload', bytes));

/** The same pages always get the same key, so a repeated request finds the PDF that the first one made. */
function joinedKey({ member, services }, files) {
  const names = [member.id, ...files.map((file) => file.stored_as)];
  return derivedId(createHmac('sha256', services.secret).update(`pages ${names}`).digest('hex'));
}

/** The one file that holds all of `files`: itself if there is only one, else a new PDF. */
export async function joinFiles(context, files) {
  if (files.length === 1) return files[0];
  const total = (field) => files.reduce((sum, file) => sum + file[field], 0);
  ensure(total('pages') <= LIMITS.pagesPerDocument, 'too_many_pages');
  ensure(total('bytes') <= JOINED_DOCUMENT_BYTES, 'document_too_large');
  const parts = files.map(({ mime, stored_as }) => ({
    mime,
    path: pathOf(context.services.settings.dataDir, stored_as),
  }));
  return storeOnce(context, joinedKey(context, files), () => runFileTask('joinPages', parts));
}

/** Clears away one company's deleted documents, and its old uploads that were never attached to anything. */
export async function sweepFiles({ transaction, services }) {
  const erasable = await transaction(async (db) => {
    await discardUnusedFiles(db);
    return deleteDiscardedFiles(db);
  });
  await Promise.all(erasable.map((file) => eraseFromDisk(services.settings.dataDir, file.stored_as)));
}
