import { open, readdir } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';

/** Waits until a file's content, or a folder's list of names, would survive a power cut. */
export async function flushToDisk(location) {
  const handle = await open(location);
  await handle.sync().finally(() => handle.close());
}

export async function flushTreeToDisk(folder) {
  const names = await readdir(folder, { recursive: true });
  await pLimit(8).map(['.', ...names], (name) => flushToDisk(path.join(folder, name)));
}
