/**
 * Every row of every table as text, and every constraint and row-security flag, for comparing two databases.
 * `query` runs SQL text as a superuser.
 */
export async function everyRecord(query) {
  const records = {};
  const tables = await query(`
    SELECT relname, relrowsecurity AND relforcerowsecurity AS is_guarded,
      ARRAY(SELECT conname::text FROM pg_constraint WHERE conrelid = pg_class.oid AND contype <> 'n' ORDER BY 1) AS constraints
    FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'schema_version'`);
  for (const { relname, ...schema } of tables) {
    const rows = await query(`SELECT whole::text FROM ${relname} AS whole`);
    records[relname] = { ...schema, rows: rows.map(({ whole }) => whole).sort() };
  }
  return records;
}
