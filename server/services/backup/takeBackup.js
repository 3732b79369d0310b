import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, constants, copyFile, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import * as tar from 'tar';
import { describeTables, readTable } from '../../models/backupModel.js';
import { listCompanyIds } from '../../models/upkeepModel.js';
import { flushToDisk } from '../../utils/flushToDisk.js';
import { storedFormat } from '../database/migrate.js';
import { embeddedFolder, openEngine } from '../database/openEngine.js';
import { runTransaction } from '../database/transaction.js';
import { BACKUP_ENTRIES, BACKUP_FORMAT, manifestPath, tablePath, withScratchFolder } from './backupLayout.js';
import { copyEmbeddedDatabase } from './copyEmbeddedDatabase.js';
import { linkFiles, listFiles } from './linkFiles.js';

const SNAPSHOT = 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY';

// JSON allows these two unescaped, and newer versions of Node end a line at them.
const escapeSeparators = (json) => json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

/** Row-level security binds the database's owner too, so companies are read one at a time. */
async function saveTable(db, table, companyIds, folder, signal) {
  let rows = 0;
  async function* text() {
    for (const companyId of table.company_filter ? companyIds : ['']) {
      await db.enterCompany(companyId);
      for await (const lines of readTable(db, table)) {
        rows += lines.length;
        yield `${escapeSeparators(lines.join('\n'))}\n`;
      }
    }
  }
  await writeFile(tablePath(folder, table), text(), { signal });
  return { name: table.name, columns: table.columns.map(({ name }) => name), rows };
}

async function saveTables(db, folder, signal) {
  const database_format = await storedFormat(db);
  if (database_format === 0) throw new Error('The database is empty. Check DATABASE_URL.');
  await mkdir(path.join(folder, 'tables'));
  const companyIds = await listCompanyIds(db);
  const tables = [];
  for (const table of await describeTables(db)) tables.push(await saveTable(db, table, companyIds, folder, signal));
  return { database_format, tables };
}

async function saveDatabase({ databaseUrl, dataDir }, logger, folder, signal) {
  signal.throwIfAborted();
  if (!databaseUrl) await copyEmbeddedDatabase(embeddedFolder(dataDir), embeddedFolder(folder));
  const engine = await openEngine({ databaseUrl, dataDir: folder }, logger);
  return runTransaction(engine, SNAPSHOT, (db) => saveTables(db, folder, signal)).finally(engine.close);
}

function refuseTakenName(file) {
  if (existsSync(file)) throw new Error(`${file} exists already. Give the backup a new name.`);
}

/** A file with the backup's name is always a whole backup. */
async function pack(folder, file, signal) {
  const partial = `${file}.${randomUUID()}.partial`;
  const output = await open(partial, 'wx', 0o600);
  try {
    const entries = tar.create({ cwd: folder, portable: true, strict: true }, BACKUP_ENTRIES);
    await pipeline(entries, createGzip({ level: 1 }), output.createWriteStream({ flush: true }), { signal });
    refuseTakenName(file);
    await rename(partial, file);
    await flushToDisk(path.dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}

/** Saves the database as of one instant, with every file that it refers to. Returns the manifest. */
export async function takeBackup(settings, logger, file, signal) {
  const { dataDir, databaseUrl } = settings;
  const secret = path.join(dataDir, 'secret');
  refuseTakenName(file);
  await access(`${path.dirname(file)}/`, constants.W_OK).catch((cause) => {
    throw new Error(`${path.dirname(file)} is not a folder that can be written to.`, { cause });
  });
  if (!existsSync(secret) || !(databaseUrl || existsSync(embeddedFolder(dataDir)))) {
    throw new Error(`There is nothing to back up in ${dataDir}. Use the server's DATA_DIR and DATABASE_URL.`);
  }

  return withScratchFolder(dataDir, async (folder) => {
    // Before, for the files that are deleted while the tables are read. After, for those that have just arrived.
    const holdFiles = () => linkFiles(path.join(dataDir, 'files'), path.join(folder, 'files'));
    await holdFiles();
    const taken_at = new Date().toISOString();
    const database = await saveDatabase(settings, logger, folder, signal);
    await holdFiles();

    const files = (await listFiles(path.join(folder, 'files'))).length;
    const manifest = { backup_format: BACKUP_FORMAT, taken_at, files, ...database };
    await writeFile(manifestPath(folder), JSON.stringify(manifest, null, 2));
    await copyFile(secret, path.join(folder, 'secret'));
    await pack(folder, file, signal);
    return manifest;
  });
}
