import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { readSettings } from '../../config/settings.js';
import { launchServer } from '../../launchServer.js';
import { copyPristineDatabase } from './copyPristineDatabase.js';

async function onTestPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for empty, throwaway storage: a new database on TEST_DATABASE_URL if that is set, else the embedded one. */
export async function throwawayEnvironment() {
  const env = {
    PORT: '0',
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'trucking-')),
    SIGNIN_STAND_IN: '1',
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '100000000',
  };
  const name = `trucking_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await onTestPostgres(`CREATE DATABASE ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  } else {
    await copyPristineDatabase(env.DATA_DIR);
  }
  async function discard() {
    if (env.DATABASE_URL) await onTestPostgres(`DROP DATABASE ${name} WITH (FORCE)`);
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, discard };
}

/** A real server on throwaway storage. `overrides` are environment settings. */
export async function startTestServer(overrides = {}) {
  const { env, discard } = await throwawayEnvironment();
  const server = await launchServer(readSettings({ ...env, ...overrides }));
  return { ...server, env, stop: () => server.stop().finally(discard) };
}
