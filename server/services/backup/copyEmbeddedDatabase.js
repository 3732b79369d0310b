import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

const MAX_TRIES = 10;

const readControl = (folder) => readFile(path.join(folder, 'global', 'pg_control'));

/**
 * Copies the embedded database without its server's help, as PostgreSQL's base backups do: the data first and the
 * write-ahead log last. Opening the copy replays the log from the last checkpoint, which mends every page that changed
 * during the copy. A new checkpoint may discard that log, so a copy that overlaps one is taken again.
 */
export async function copyEmbeddedDatabase(source, target) {
  const log = path.join(source, 'pg_wal');
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const control = await readControl(source);
    try {
      await cp(source, target, { recursive: true, filter: (entry) => entry !== log });
      await cp(log, path.join(target, 'pg_wal'), { recursive: true });
      if (control.equals(await readControl(source))) return;
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
    }
    await rm(target, { recursive: true, force: true });
  }
  throw new Error('The database was too busy to copy. Try again at a quieter time.');
}
