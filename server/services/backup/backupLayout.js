import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

// A backup is a gzipped tar of `manifest.json`, `tables/<name>.jsonl`, and the data folder's `secret` and `files/`.

/** Raised when the layout changes. The tables' own format is the manifest's `database_format`. */
export const BACKUP_FORMAT = 1;

export const BACKUP_ENTRIES = ['manifest.json', 'secret', 'tables', 'files'];

export const manifestPath = (folder) => path.join(folder, 'manifest.json');
export const tablePath = (folder, { name }) => path.join(folder, 'tables', `${name}.jsonl`);

/** The folder is inside the data folder, so that it is as private, and files reach it by a link rather than a copy. */
export async function withScratchFolder(dataDir, work) {
  const folder = await mkdtemp(path.join(dataDir, 'scratch-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
}
