import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import * as tar from 'tar';
import * as z from 'zod';
import { refuseNewerFormat } from '../database/migrate.js';
import { BACKUP_FORMAT, manifestPath, tablePath } from './backupLayout.js';
import { listFiles } from './linkFiles.js';

const manifestSchema = z.looseObject({
  backup_format: z.literal(BACKUP_FORMAT),
  database_format: z.int().min(1),
  files: z.int(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
});

/** gzip's checksum catches a backup that was cut short or damaged. */
async function extract(file, folder, signal) {
  const filter = (_name, { type }) => type === 'File' || type === 'Directory';
  try {
    const entries = tar.extract({ cwd: folder, strict: true, preserveOwner: false, filter });
    await pipeline(createReadStream(file), createGunzip(), entries, { signal });
    return JSON.parse(await readFile(manifestPath(folder)));
  } catch (cause) {
    throw new Error(`${file} could not be unpacked as a backup. Nothing was restored.`, { cause });
  }
}

/** Unpacks a backup into a folder and returns its manifest, provided that it is whole and this release can read it. */
export async function unpackBackup(file, folder, signal) {
  const written = await extract(file, folder, signal);
  if (written?.backup_format > BACKUP_FORMAT) throw new Error('The backup is from a newer release. Upgrade.');
  const { data: manifest } = manifestSchema.safeParse(written);
  if (!manifest) throw new Error(`${file} is not a backup of Trucking Management. Nothing was restored.`);
  await refuseNewerFormat('backup', manifest.database_format);

  const parts = [path.join(folder, 'secret'), ...manifest.tables.map((table) => tablePath(folder, table))];
  if (!parts.every(existsSync) || (await listFiles(path.join(folder, 'files'))).length < manifest.files) {
    throw new Error(`${file} lacks some of what was backed up. Nothing was restored.`);
  }
  return manifest;
}
