import path from 'node:path';
import pg from 'pg';
import { openPostgresEngine } from './postgresEngine.js';

// Days and instants stay strings. Left to pg, a day becomes a local Date, a day early east of UTC.
const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (day) => day);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

export const embeddedFolder = (dataDir) => path.join(dataDir, 'database');

/**
 * The database that the settings name, as it stands. An engine has:
 *   withClient(work)                       lends a `pg` client
 *   giveWay()                              waits, briefly, until no other work is waiting for a client
 *   listen(channel, { onMessage, onGap })  `onGap` runs after an outage, in which messages may have been missed
 *   close()
 */
export async function openEngine({ databaseUrl, dataDir }, logger) {
  if (databaseUrl) return openPostgresEngine(databaseUrl, { types }, logger);
  const { openEmbeddedEngine } = await import('./embeddedEngine.js');
  return openEmbeddedEngine(embeddedFolder(dataDir), { types });
}
