import pLimit from 'p-limit';
import { isOwnDocument } from '#rules/documents';
import { isDriver } from '#rules/roles';
import { localCopyOf, thumbnailOf } from '../services/files/fileTransfer';
import { localFiles } from '../services/files/localFiles';
import { EMPTY_OUTBOX } from '../services/outbox';

const KEPT_DOCUMENTS = 100;
const VIEWED_FILE_MS = 7 * 24 * 60 * 60 * 1000;

const inTurn = pLimit(1);

/** The papers that an inspector asks for come before the trips' paperwork. */
export const standingThenNewest = (left, right) =>
  Boolean(left.trip_id) - Boolean(right.trip_id) || (left.created_at < right.created_at ? 1 : -1);

function wantedKeys({ cache, identity }) {
  const { member } = identity();
  if (!isDriver(member)) return [];
  return Object.values(cache.get('documents'))
    .filter((document) => isOwnDocument(member, document))
    .sort(standingThenNewest)
    .slice(0, KEPT_DOCUMENTS)
    .map((document) => document.storage_key);
}

/** While any work is unsent, a file here may be its only copy, so nothing is dropped. */
async function dropOldFiles({ prefix, platform }, keys) {
  const { waiting, notSent } = (await platform.storage.read(`${prefix}outbox`)) ?? EMPTY_OUTBOX;
  if (waiting.length + notSent.length > 0) return;
  const oldest = Date.parse(platform.clock.now()) - VIEWED_FILE_MS;
  await localFiles.removeWhere(prefix, (name, savedAt) => savedAt < oldest && !keys.includes(name.split('.')[0]));
}

async function fetchCopies(workspace, keys) {
  for (const key of keys) {
    try {
      await localCopyOf(workspace, key);
      await thumbnailOf(workspace, key);
    } catch (error) {
      if (error.status !== 404) throw error;
    }
  }
}

function inBackground(workspace, work) {
  // What fails now is tried again after the next sync.
  inTurn(() => work(workspace, wantedKeys(workspace))).catch(() => {});
}

/** Fetches a driver's own documents, so that they open with no signal. */
export function keepDocumentsOffline(workspace) {
  if (inTurn.pendingCount === 0) inBackground(workspace, fetchCopies);
}

export function tidyLocalFiles(workspace) {
  inBackground(workspace, dropOldFiles);
}
