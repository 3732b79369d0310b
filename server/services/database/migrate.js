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

/** Brings the schema up to date, one process at a time. Returns the role that requests must take, if any. */
export async function migrate(db) {
  await db.one(sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
  const postgrator = new Postgrator({
    driver: 'pg',
    migrationPattern: MIGRATIONS,
    newline: 'LF',
    schemaTable: 'schema_version',
    execQuery: (text) => db.script(text),
  });
  const [stored, known] = [await postgrator.getDatabaseVersion(), await postgrator.getMaxVersion()];
  if (stored > known) {
    throw new Error(`The database is from a newer release (format ${stored}; this one reads up to ${known}). Upgrade.`);
  }
  await postgrator.migrate();
  return restrictedRole(db);
}
