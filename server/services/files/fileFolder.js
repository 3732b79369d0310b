import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { flushToDisk } from '../../utils/flushToDisk.js';

// A file is written once and never changed. Its thumbnail lies beside it.

export function pathOf(dataDir, storedAs, { thumbnail = false } = {}) {
  return path.join(dataDir, 'files', storedAs.slice(0, 2), thumbnail ? `${storedAs}.thumbnail` : storedAs);
}

// Windows cannot open a folder for flushing.
const flushFolder = (folder) => process.platform === 'win32' || flushToDisk(folder);

export const eraseFromDisk = (dataDir, storedAs) =>
  Promise.all([false, true].map((thumbnail) => rm(pathOf(dataDir, storedAs, { thumbnail }), { force: true })));

/** Resolves to the file's name once it would survive a power cut, which takes its folders' entries too. */
export async function writeToDisk(dataDir, { bytes, thumbnail }) {
  const storedAs = randomUUID();
  const file = pathOf(dataDir, storedAs);
  const folder = path.dirname(file);
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(file, bytes, { mode: 0o600, flush: true });
    await writeFile(pathOf(dataDir, storedAs, { thumbnail: true }), thumbnail, { mode: 0o600, flush: true });
    await Promise.all([folder, path.dirname(folder), dataDir].map(flushFolder));
    return storedAs;
  } catch (error) {
    await eraseFromDisk(dataDir, storedAs);
    throw error;
  }
}
