import sql from 'sql-template-tag';

// Autovacuum's own thresholds, and a freeze long before transaction ids could wrap around.
const DUE_STATEMENTS = `
  SELECT 'VACUUM (PROCESS_TOAST false) ' || relid::regclass AS statement
  FROM pg_stat_all_tables JOIN pg_class ON oid = relid
  WHERE n_dead_tup > 50 + 0.2 * reltuples OR n_ins_since_vacuum > 1000 + 0.2 * reltuples
    OR (relfrozenxid <> 0 AND age(relfrozenxid) > current_setting('vacuum_freeze_table_age')::int)
  UNION ALL
  SELECT 'ANALYZE ' || relid::regclass FROM pg_stat_user_tables JOIN pg_class ON oid = relid
  WHERE n_mod_since_analyze > 50 + 0.1 * reltuples`;

const CHECKPOINT_LOG_BYTES = 32 * 1024 * 1024;

/** One table at a time, so that requests get the connection in between. */
export async function vacuumBusyTables(database) {
  await database.administer('SELECT pg_stat_force_next_flush()');
  for (const { statement } of await database.administer(DUE_STATEMENTS)) await database.administer(statement);
}

/** Bounds the write-ahead log, and with it the time that a start after a crash takes. */
export async function checkpointIfDue(database) {
  const [{ is_due }] = await database.administer(
    `SELECT pg_current_wal_lsn() - redo_lsn > ${CHECKPOINT_LOG_BYTES} AS is_due FROM pg_control_checkpoint()`,
  );
  if (is_due) await database.administer('CHECKPOINT');
}

/** For work that visits each company in turn. No request calls it. */
export async function listCompanyIds(db) {
  await db.script('SET LOCAL app.upkeep = on');
  return (await db.many(sql`SELECT id FROM companies ORDER BY id`)).map(({ id }) => id);
}
