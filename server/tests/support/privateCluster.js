import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

// PostgreSQL refuses to run as root.
const NOBODY = 65_534;
const account = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

export async function queryOnce(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/**
 * A PostgreSQL that a test may stop, made with the programs of the one at TEST_DATABASE_URL.
 * `newDatabase()` gives the URL of an empty database whose owner is an ordinary user.
 */
export async function privateCluster() {
  const [{ setting: programs }] = await queryOnce(
    process.env.TEST_DATABASE_URL,
    "SELECT setting FROM pg_config WHERE name = 'BINDIR'",
  );
  const folder = await mkdtemp(path.join(tmpdir(), 'cluster-'));
  if (account.uid) await chown(folder, NOBODY, NOBODY);
  const run = (program, ...words) =>
    promisify(execFile)(path.join(programs, program), ['-D', 'data', ...words], { cwd: folder, ...account });
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', `-k ${folder} -h '' -F`);
  const stop = () => run('pg_ctl', 'stop', '-m', 'immediate');
  const urlOf = (user, database) => `postgres://${user}@localhost/${database}?host=${folder}`;

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  await queryOnce(urlOf('postgres', 'postgres'), 'CREATE ROLE fleet LOGIN');
  let databases = 0;
  return {
    start,
    stop,
    async newDatabase() {
      const name = `fleet_${(databases += 1)}`;
      await queryOnce(urlOf('postgres', 'postgres'), `CREATE DATABASE ${name} OWNER fleet`);
      return { url: urlOf('fleet', name), superuserUrl: urlOf('postgres', name) };
    },
    discard: () => stop().finally(() => rm(folder, { recursive: true })),
  };
}
