import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { analyseTable, describeTables, withGuardsLifted, writeTable } from '../../models/backupModel.js';
import { flushToDisk, flushTreeToDisk } from '../../utils/flushToDisk.js';
import { lockSchema, migrate, storedFormat } from '../database/migrate.js';
import { openEngine } from '../database/openEngine.js';
import { runTransaction } from '../database/transaction.js';
import { tablePath, withScratchFolder } from './backupLayout.js';
import { linkFiles } from './linkFiles.js';
import { unpackBackup } from './unpackBackup.js';

const CHARACTERS_PER_INSERT = 1_000_000;

/** Replacing another server's secret would sign its users out, and mix two servers' files. */
async function refuseForeignFolder(dataDir, folder) {
  if (!existsSync(path.join(dataDir, 'secret'))) return;
  const [present, saved] = await Promise.all([dataDir, folder].map((each) => readFile(path.join(each, 'secret'))));
  if (!present.equals(saved)) throw new Error(`${dataDir} belongs to another server. Restore into a new DATA_DIR.`);
}

async function loadTable(db, table, file, signal) {
  let rows = 0;
  let batch = [];
  let characters = 0;
  for await (const line of createInterface({ input: createReadStream(file) })) {
    signal.throwIfAborted();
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
async function loadDatabase(db, manifest, folder, signal) {
  await lockSchema(db);
  if ((await storedFormat(db)) > 0) {
    throw new Error('The database is in use already. Restore into a new DATA_DIR, or a new DATABASE_URL.');
  }
  await migrate(db, manifest.database_format);
  await withGuardsLifted(db, async () => {
    for (const table of await describeTables(db)) {
      const saved = manifest.tables.find(({ name }) => name === table.name);
      const hasSameColumns = saved?.columns.join() === table.columns.map(({ name }) => name).join();
      if (!hasSameColumns || (await loadTable(db, table, tablePath(folder, table), signal)) !== saved.rows) {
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
export async function restoreBackup(settings, logger, file, signal) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  return withScratchFolder(settings.dataDir, async (folder) => {
    const manifest = await unpackBackup(file, folder, signal);
    await refuseForeignFolder(settings.dataDir, folder);

    const engine = await openEngine(settings, logger);
    await runTransaction(engine, 'BEGIN', async (db) => {
      await loadDatabase(db, manifest, folder, signal);
      signal.throwIfAborted();
      await loadFiles(folder, settings.dataDir);
    }).finally(engine.close);
    return manifest;
  });
}
