import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { flushToDisk } from '../utils/flushToDisk.js';

const SECRET_BYTES = 32;

/** Linking a finished file is atomic, so processes that start together agree on one secret. */
async function createSecret(file) {
  const candidate = `${file}.${randomUUID()}`;
  try {
    await writeFile(candidate, randomBytes(SECRET_BYTES), { mode: 0o600, flush: true });
    await link(candidate, file);
    await flushToDisk(path.dirname(file));
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await rm(candidate, { force: true });
  }
}

/** The key that signs tokens and file links. It is made on the first start and kept in the data folder. */
export async function loadSecret(dataDir) {
  const file = path.join(dataDir, 'secret');
  if (!existsSync(file)) await createSecret(file);
  const bytes = await readFile(file);
  if (bytes.length < SECRET_BYTES) {
    throw new Error(`${file} is too short to be safe. Delete it to have a new one made, which signs everyone out.`);
  }
  return createSecretKey(bytes);
}
