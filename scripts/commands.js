import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs one of the project's own command lines, and throws if it fails. `isBuffered` holds its output until it ends, for
 * commands that run side by side.
 */
export async function run(commandLine, { env, cwd = ROOT, isBuffered } = {}) {
  const start = Date.now();
  const stdio = isBuffered ? ['ignore', 'pipe', 'pipe'] : 'inherit';
  const child = spawn(commandLine, { shell: true, stdio, cwd, env: { ...process.env, ...QUIET_EXPO, ...env } });
  const output = [];
  for (const stream of isBuffered ? [child.stdout, child.stderr] : []) stream.on('data', (bytes) => output.push(bytes));
  const [code] = await once(child, 'close');
  const name = commandLine.slice(0, 100);
  if (isBuffered) console.log(`\n── ${name} (${Math.round((Date.now() - start) / 1000)} s)\n${Buffer.concat(output)}`);
  if (code !== 0) throw new Error(`Failed: ${name}`);
}
