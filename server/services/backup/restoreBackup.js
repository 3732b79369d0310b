import { createReadStream } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import * as tar from 'tar';
import { analyseTable, describeTables, withGuardsLifted, writeTable } from '../../models/backupModel.js';
import { flushToDisk, flushTreeToDisk } from '../../utils/flushToDisk.js';
import { lockSchema, migrate, refuseNewerFormat, storedFormat } from '../database/migrate.js';
import { openEngine } from '../database/openEngine.js';
import { runTransaction } from '../database/transaction.js';
import { BACKUP_FORMAT, manifestPath, tablePath, withScratchFolder } from './backupLayout.js';
import { linkFiles } from './linkFiles.js';

const CHARACTERS_PER_INSERT = 1_000_000;

/** gzip's checksum catches a backup that was cut short or damaged. */
async function unpack(file, folder) {
  const filter = (_name, { type }) => type === 'File' || type === 'Directory';
  try {
    const entries = tar.extract({ cwd: folder, strict: true, preserveOwner: false, filter });
    await pipeline(createReadStream(file), createGunzip(), entries);
    return JSON.parse(await readFile(manifestPath(folder)));
  } catch (cause) {
    throw new Error(`${file} could not be unpacked as a backup. Nothing was restored.`, { cause });
  }
}

async function loadTable(db, table, file) {
  let rows = 0;
  let batch = [];
  let characters = 0;
  for await (const line of createInterface({ input: createReadStream(file) })) {
    rows += 1;
    batch.push(line);
    characters += line.length;
    if (characters < CHARACTERS_PER_INSERT) continue;
    await writeTable(db, table, batch);
    [batch, characters] = [[], 0];
  }
  await writeTable(db, table, batch);
  await analyseTable(db, table);
  return rows;
}

/** The schema is built as it was at the time of the backup. The server's next start brings it up to date. */
async function loadDatabase(db, manifest, folder) {
  await lockSchema(db);
  if ((await storedFormat(db)) > 0) {
    throw new Error('The database is in use already. Restore into a new DATA_DIR, or a new DATABASE_URL.');
  }
  await migrate(db, manifest.database_format);
  await withGuardsLifted(db, async () => {
    for (const table of await describeTables(db)) {
      const saved = manifest.tables.find(({ name }) => name === table.name);
      const hasSameColumns = saved?.columns.join() === table.columns.map(({ name }) => name).join();
      if (!hasSameColumns || (await loadTable(db, table, tablePath(folder, table))) !== saved.rows) {
        throw new Error(`The backup's ${table.name} table is not as expected. Nothing was restored.`);
      }
    }
  });
}

async function loadFiles(folder, dataDir) {
  await linkFiles(path.join(folder, 'files'), path.join(dataDir, 'files'));
  await flushTreeToDisk(path.join(dataDir, 'files'));
  await flushToDisk(path.join(folder, 'secret'));
  await rename(path.join(folder, 'secret'), path.join(dataDir, 'secret'));
  await flushToDisk(dataDir);
}

/** Fills an empty database of either kind, in one transaction that commits once the files are in place. */
export async function restoreBackup(settings, logger, file) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  return withScratchFolder(settings.dataDir, async (folder) => {
    const manifest = await unpack(file, folder);
    if (manifest.backup_format > BACKUP_FORMAT) throw new Error('The backup is from a newer release. Upgrade.');
    await refuseNewerFormat('backup', manifest.database_format);

    const engine = await openEngine(settings, logger);
    await runTransaction(engine, 'BEGIN', async (db) => {
      await loadDatabase(db, manifest, folder);
      await loadFiles(folder, settings.dataDir);
    }).finally(engine.close);
    return manifest;
  });
}
