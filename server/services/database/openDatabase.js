import path from 'node:path';
import pg from 'pg';
import { migrate } from './migrate.js';
import { openPostgresEngine } from './postgresEngine.js';
import { CHANGES_CHANNEL, runTransaction } from './transaction.js';

// Days and instants stay strings. Left to pg, a day becomes a local Date, a day early east of UTC.
const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (day) => day);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

async function openEngine({ databaseUrl, dataDir }, logger) {
  if (databaseUrl) return openPostgresEngine(databaseUrl, { types }, logger);
  const { openEmbeddedEngine } = await import('./embeddedEngine.js');
  return openEmbeddedEngine(path.join(dataDir, 'database'), { types });
}

export async function openDatabase(settings, logger) {
  const { pool, listen, close } = await openEngine(settings, logger);
  const role = await runTransaction(pool, 'BEGIN', migrate).catch(async (error) => {
    await close();
    throw error;
  });
  const begin = role ? `BEGIN; SET LOCAL ROLE ${role}` : 'BEGIN';
  const transaction = (work) => runTransaction(pool, begin, work);

  return {
    transaction,
    inCompany: (companyId, work) =>
      transaction(async (db) => {
        await db.enterCompany(companyId);
        return work(db);
      }),
    watchChanges: ({ onChanges, onGap }) =>
      listen(CHANGES_CHANNEL, { onMessage: (payload) => onChanges(JSON.parse(payload)), onGap }),
    close,
  };
}
