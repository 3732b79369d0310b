import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { embeddedFolder } from '../../services/database/openEngine.js';

// A fresh install of the packages clears it, so it always comes from the installed PGlite.
const PRISTINE = fileURLToPath(new URL('../../../node_modules/.cache/pristine-database', import.meta.url));

async function createPristine() {
  const { PGlite } = await import('@electric-sql/pglite');
  const draft = `${PRISTINE}-${process.pid}`;
  await mkdir(draft, { recursive: true });
  await (await PGlite.create(draft)).close();
  // Another test file may have finished first.
  await rename(draft, PRISTINE).catch(() => rm(draft, { recursive: true }));
}

/** Spares a test server the seconds that creating an embedded database takes. It still has to migrate. */
export async function copyPristineDatabase(dataDir) {
  if (!existsSync(PRISTINE)) await createPristine();
  await cp(PRISTINE, embeddedFolder(dataDir), { recursive: true });
}
