import pLimit from 'p-limit';
import { isOwnDocument } from '#rules/documents';
import { isDriver } from '#rules/roles';
import { compareCodes } from '#rules/sorting';
import { fileKeysOf, localCopyOf, thumbnailOf } from '../services/files/fileTransfer';
import { localFiles } from '../services/files/localFiles';
import { EMPTY_OUTBOX } from '../services/outbox';

const KEPT_DOCUMENTS = 100;
const VIEWED_FILE_MS = 7 * 24 * 60 * 60 * 1000;

const inTurn = pLimit(1);

/** The papers that an inspector asks for come before the trips' paperwork. */
export const standingThenNewest = (left, right) =>
  Boolean(left.trip_id) - Boolean(right.trip_id) || compareCodes(right.created_at, left.created_at);

function wantedKeys({ cache, identity }) {
  const { member } = identity();
  if (!member || !isDriver(member)) return [];
  return Object.values(cache.get('documents'))
    .filter((document) => isOwnDocument(member, document))
    .sort(standingThenNewest)
    .slice(0, KEPT_DOCUMENTS)
    .map((document) => document.storage_key);
}

async function fetchCopies(workspace) {
  for (const key of wantedKeys(workspace)) {
    try {
      await localCopyOf(workspace, key);
      await thumbnailOf(workspace, key);
    } catch (error) {
      if (error.status !== 404) throw error;
    }
  }
}

/** Fetches a driver's own documents in the background, so that they open with no signal. The next sync makes up a failure. */
export function keepDocumentsOffline(workspace) {
  if (inTurn.pendingCount === 0) inTurn(fetchCopies, workspace).catch(() => {});
}

/** Drops each file for which `isUnwanted(key, savedAtMs)` holds, unless work that is unsent in any browser tab needs it. */
export async function dropFiles({ prefix, platform }, isUnwanted) {
  const { waiting, notSent } = (await platform.storage.read(`${prefix}outbox`)) ?? EMPTY_OUTBOX;
  const needed = [...waiting, ...notSent].flatMap(fileKeysOf);
  await localFiles.removeWhere(prefix, (name, savedAt) => {
    const [key] = name.split('.');
    return !needed.includes(key) && isUnwanted(key, savedAt);
  });
}

export async function dropOldFiles(workspace) {
  const wanted = wantedKeys(workspace);
  const oldest = Date.parse(workspace.platform.clock.now()) - VIEWED_FILE_MS;
  await dropFiles(workspace, (key, savedAt) => savedAt < oldest && !wanted.includes(key));
}
