import { link, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';

const ignoring =
  (...codes) =>
  (error) => {
    if (!codes.includes(error.code)) throw error;
  };

export async function listFiles(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(ignoring('ENOENT'));
  return (entries ?? [])
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)));
}

/** Gives each stored file a second name under `target`. Files are written once, so a name that is taken is right. */
export async function linkFiles(source, target) {
  await mkdir(target, { recursive: true, mode: 0o700 });
  await pLimit(8).map(await listFiles(source), async (name) => {
    await mkdir(path.dirname(path.join(target, name)), { recursive: true, mode: 0o700 });
    await link(path.join(source, name), path.join(target, name)).catch(ignoring('ENOENT', 'EEXIST'));
  });
}
