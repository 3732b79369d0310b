import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const COMMAND = fileURLToPath(new URL('../../index.js', import.meta.url));

// Only `env` reaches the command: neither this process's settings nor a developer's .env.
const isolated = (env) => ({ env: { PATH: process.env.PATH, ...env }, cwd: env.DATA_DIR ?? tmpdir() });

/** Runs `trucking-management` to its end. A failure rejects with `{ code, stderr }`. */
export const runCommand = (env, ...words) => promisify(execFile)(process.execPath, [COMMAND, ...words], isolated(env));

/** `trucking-management` as a process of its own. `end(signal)` resolves to its exit code. */
export async function serverProcess(env, command = COMMAND) {
  const child = spawn(process.execPath, [command], isolated(env));
  const exit = once(child, 'close').then(([code]) => code);
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      const port = output.match(/is at http:\/\/localhost:(\d+)\n/)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
    exit.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    end(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
