import sql from 'sql-template-tag';

// Autovacuum's own thresholds, a freeze long before transaction ids could wrap around, and a checkpoint that bounds
// the write-ahead log, and with it the time that a start after a crash takes.
const DUE_STATEMENTS = `
  SELECT 'VACUUM (PROCESS_TOAST false) ' || relid::regclass AS statement
  FROM pg_stat_all_tables JOIN pg_class ON oid = relid
  WHERE n_dead_tup > 50 + 0.2 * reltuples OR n_ins_since_vacuum > 1000 + 0.2 * reltuples
    OR (relfrozenxid <> 0 AND age(relfrozenxid) > current_setting('vacuum_freeze_table_age')::int)
  UNION ALL
  SELECT 'ANALYZE ' || relid::regclass FROM pg_stat_user_tables JOIN pg_class ON oid = relid
  WHERE n_mod_since_analyze > 50 + 0.1 * reltuples
  UNION ALL
  SELECT 'CHECKPOINT' FROM pg_control_checkpoint() WHERE pg_current_wal_lsn() - redo_lsn > pg_size_bytes('32MB')`;

/** The VACUUM, ANALYZE and CHECKPOINT statements that the embedded database is due, each for one table at most. */
export async function listDueUpkeep(database) {
  await database.administer('SELECT pg_stat_force_next_flush()');
  return (await database.administer(DUE_STATEMENTS)).map(({ statement }) => statement);
}

/** For work that visits each company in turn. No request calls it. */
export async function listCompanyIds(db) {
  await db.script('SET LOCAL app.upkeep = on');
  return (await db.many(sql`SELECT id FROM companies ORDER BY id`)).map(({ id }) => id);
}
