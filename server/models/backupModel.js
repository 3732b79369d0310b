import pg from 'pg';
import sql, { raw } from 'sql-template-tag';

// Everything here is driven by the catalogue, so a new table or column needs no code.
// A row travels as a JSON array of PostgreSQL's own text for each value, which keeps every type exact.

const ROWS_PER_FETCH = 2000;

const quoted = pg.escapeIdentifier;

/** Each table's `name`, the `columns` that can be written, and `company_filter` if it holds companies' records. */
export const describeTables = (db) =>
  db.many(sql`
    SELECT relname AS name, qual AS company_filter,
      (SELECT json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) ORDER BY attnum)
       FROM pg_attribute WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = '') AS columns
    FROM pg_class LEFT JOIN pg_policies ON schemaname = 'public' AND tablename = relname AND policyname = 'own_company'
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'schema_version'
    ORDER BY relname`);

/** Yields a table's rows in batches. Of a table with a `company_filter`, it yields the current company's. */
export async function* readTable(db, { name, columns, company_filter }) {
  const values = columns.map((column) => `${quoted(column.name)}::text`);
  await db.script(`
    DECLARE backup NO SCROLL CURSOR FOR
    SELECT to_json(ARRAY[${values}])::text AS line FROM ${quoted(name)} WHERE ${company_filter ?? true}`);
  for (;;) {
    const { rows } = await db.script(`FETCH ${ROWS_PER_FETCH} FROM backup`);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await db.script('CLOSE backup');
}

export const writeTable = (db, { name, columns }, lines) =>
  db.many(sql`
    INSERT INTO ${raw(quoted(name))} (${raw(columns.map((column) => quoted(column.name)).join())})
    SELECT ${raw(columns.map(({ type }, index) => `(line ->> ${index})::${type}`).join())}
    FROM jsonb_array_elements(${`[${lines}]`}) AS line`);

/** Lets `work` fill tables in any order and for any company. The foreign keys are checked when they are put back. */
export async function withGuardsLifted(db, work) {
  const guards = await db.many(sql`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS lift,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS replace,
      1 AS turn
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype = 'f'
    UNION ALL
    SELECT format('ALTER TABLE %s NO FORCE ROW LEVEL SECURITY, DISABLE TRIGGER USER', oid::regclass),
      format('ALTER TABLE %s FORCE ROW LEVEL SECURITY, ENABLE TRIGGER USER', oid::regclass), 2
    FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relforcerowsecurity
    ORDER BY turn`);
  for (const { lift } of guards) await db.script(lift);
  await work();
  for (const { replace } of guards) await db.script(replace);
}

export const analyseTable = (db, { name }) => db.script(`ANALYZE ${quoted(name)}`);
