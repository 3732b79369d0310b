import { documentSeenBy, mayChangeDocument, OWNER_TABLES } from '#rules/documents';
import { invalidFields } from '#rules/Refusal';
import { isOffice, oversees } from '#rules/roles';
import { deleteDocumentRow, findDocument, listDocuments, lockDocument } from '../models/documentModel.js';
import { findRow, insertRow, updateRow } from '../models/rowModel.js';
import { announceDocument } from '../services/documents/documentAnnouncer.js';
import { attachableFile } from '../services/files/fileAccess.js';
import { joinFiles, sweepFiles } from '../services/files/fileStorage.js';
import { changedFields, ensure, ensureVersion, found } from '../utils/guards.js';

const visible = (member, document) => found(document && documentSeenBy(member, document));

async function lockToChange(db, member, id) {
  const document = visible(member, await lockDocument(db, id));
  ensure(mayChangeDocument(member, document), 'forbidden');
  return document;
}

/** The company is the owner of its own type, and a driver's document is the caller's unless it says otherwise. */
async function checkedOwner(db, member, { owner_type, owner_id }) {
  const id = owner_id ?? { company: member.company_id, driver: member.id }[owner_type];
  const table = OWNER_TABLES[owner_type];
  const exists = table ? id && (await findRow(db, table, id)) : id === member.company_id;
  if (!exists) throw invalidFields({ owner_id: `Choose the ${owner_type} that this document belongs to.` });
  ensure(owner_type !== 'driver' || oversees(member, id), 'forbidden');
  return { owner_type, owner_id: id };
}

/** A cancelled trip still takes paperwork: it may be what a claim for the wasted trip rests on. */
async function checkTrip(db, member, tripId) {
  ensure(oversees(member, found(await findRow(db, 'trips', tripId)).driver_id), 'trip_not_yours');
}

/** Joins the pages outside any transaction, and returns the columns that describe the result. */
async function contentOf(context, keys) {
  const pages = await context.transaction(async (db) => {
    const files = [];
    for (const key of keys) files.push(await attachableFile(db, context.member, key, 'storage_keys'));
    return files;
  });
  const { id, mime, pages: pageCount } = await joinFiles(context, pages);
  return { storage_key: id, mime, pages: pageCount };
}

export const showDocuments = ({ db, member, query }) =>
  listDocuments(db, { ...query, member_id: isOffice(member) ? null : member.id });

export const showDocument = async ({ db, member, params }) => visible(member, await findDocument(db, params.id));

export async function createDocument(context) {
  const { transaction, member, body } = context;
  const { storage_keys, ...details } = body;
  const { repeated, owner } = await transaction(async (db) => {
    const repeated = body.id && (await findDocument(db, body.id));
    if (repeated) return { repeated };
    if (body.trip_id) await checkTrip(db, member, body.trip_id);
    return { owner: await checkedOwner(db, member, body) };
  });
  if (repeated) return visible(member, repeated);

  const content = await contentOf(context, storage_keys);
  return transaction(async (db) => {
    await attachableFile(db, member, content.storage_key, 'storage_keys');
    const row = await insertRow(db, 'documents', { ...details, ...owner, ...content, uploaded_by: member.id });
    if (row) await announceDocument(db, row);
    return visible(member, await findDocument(db, row?.id ?? body.id));
  });
}

export async function changeDocument(context) {
  const { transaction, member, params } = context;
  const { version, storage_keys, owner_type, owner_id, ...details } = context.body;
  if (storage_keys) await transaction((db) => lockToChange(db, member, params.id));
  const content = storage_keys && (await contentOf(context, storage_keys));

  const changed = await transaction(async (db) => {
    const document = await lockToChange(db, member, params.id);
    const isMoved = changedFields(document, { owner_type, owner_id }).length > 0;
    const owner =
      isMoved && (await checkedOwner(db, member, { owner_type: owner_type ?? document.owner_type, owner_id }));
    const changes = { ...details, ...owner, ...content };
    if (changedFields(document, changes).length === 0) return document;
    ensureVersion(document, version);
    if (content) await attachableFile(db, member, content.storage_key, 'storage_keys');
    await announceDocument(db, document);
    return { ...document, ...(await updateRow(db, 'documents', document.id, changes)) };
  });
  await sweepFiles(context);
  return changed;
}

export async function deleteDocument(context) {
  await context.transaction(async (db) => {
    const document = await lockToChange(db, context.member, context.params.id);
    await deleteDocumentRow(db, document.id);
    await announceDocument(db, document);
  });
  await sweepFiles(context);
}
