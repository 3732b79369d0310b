import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The key that signs tokens and file links. It is made on the first start and kept in the data folder. */
export async function loadSecret(dataDir) {
  const file = path.join(dataDir, 'secret');
  const candidate = `${file}.${randomUUID()}`;
  // Linking a finished file is atomic, so processes that start together agree on one secret.
  try {
    await writeFile(candidate, randomBytes(32), { mode: 0o600, flush: true });
    await link(candidate, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await rm(candidate, { force: true });
  }
  return createSecretKey(await readFile(file));
}
