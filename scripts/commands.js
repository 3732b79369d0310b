import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the project's own command lines from its root, and throws if it fails. */
export async function run(commandLine, { env, cwd = ROOT } = {}) {
  const child = spawn(commandLine, {
    shell: true,
    stdio: 'inherit',
    cwd,
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${commandLine}`);
}
