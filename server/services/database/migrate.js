import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import sql from 'sql-template-tag';

const MIGRATIONS = `${fileURLToPath(new URL('../../migrations', import.meta.url)).replaceAll('\\', '/')}/*.sql`;
const RESTRICTED_ROLE = 'trucking_app';

/** A superuser passes through row-level security, so requests then run as a role that does not. */
async function restrictedRole(db) {
  const { bypasses } = await db.one(
    sql`SELECT rolsuper OR rolbypassrls AS bypasses FROM pg_roles WHERE rolname = current_user`,
  );
  if (!bypasses) return null;
  await db.script(`
    DO $$ BEGIN
      CREATE ROLE ${RESTRICTED_ROLE} ROLE CURRENT_USER;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$;
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${RESTRICTED_ROLE};
    GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO ${RESTRICTED_ROLE}`);
  return RESTRICTED_ROLE;
}

const migrator = (db) =>
  new Postgrator({
    driver: 'pg',
    migrationPattern: MIGRATIONS,
    newline: 'LF',
    schemaTable: 'schema_version',
    execQuery: (text) => db.script(text),
  });

/** The number of the last migration that a database has had, or 0. */
export const storedFormat = (db) => migrator(db).getDatabaseVersion();

export async function refuseNewerFormat(what, format) {
  const known = await migrator().getMaxVersion();
  if (format > known) {
    throw new Error(`The ${what} is from a newer release (format ${format}; this one reads up to ${known}). Upgrade.`);
  }
}

/** Makes processes that change the schema take turns, until the end of the transaction. */
export const lockSchema = (db) => db.one(sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);

/** Brings the schema up to a format, the latest by default. Returns the role that requests must take, if any. */
export async function migrate(db, format = 'max') {
  await lockSchema(db);
  await refuseNewerFormat('database', await storedFormat(db));
  await migrator(db).migrate(String(format));
  return restrictedRole(db);
}
