import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { Refusal } from '#rules/Refusal';

const WORKERS = Math.min(4, Math.max(2, availableParallelism() - 1));
const TASK_MS = 60_000;
export const WORKER_IDLE_MS = 30_000;

// Processes, not threads: a file that crashes a decoder leaves the server running, and all their memory comes back.
// They get none of the server's environment, which holds its passwords.
const pool = new Tinypool({
  filename: new URL('./workerEntry.js', import.meta.url).href,
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: ['--max-old-space-size=1024'],
  minThreads: 0,
  maxThreads: WORKERS,
  idleTimeout: WORKER_IDLE_MS,
  terminateTimeout: 0,
});
// A worker ended with no task in hand. If it was starting, the task that waits for it would wait for ever.
pool.on('error', () => pool.cancelPendingTasks());
process.once('exit', () => pool.destroy());

// Tasks wait here rather than in the pool, so that their time limit starts when they do.
const inTurn = pLimit(WORKERS);

/** A worker may be ended through no fault of its task, as by Ctrl-C, so the file is blamed only the second time. */
async function run(task, mayRetry) {
  const signal = AbortSignal.timeout(TASK_MS);
  try {
    return await pool.run(task, { signal });
  } catch (cause) {
    if (mayRetry && !signal.aborted) return run(task, false);
    throw new Refusal(cause.name === 'CancelError' ? 'unavailable' : 'file_too_complex', { cause });
  }
}

/**
 * Calls the export `name` of the module at `moduleUrl` in a worker, for work that would hold up the server and has no
 * side effects. Input and result are cloned, so a Buffer arrives as a Uint8Array. A Refusal thrown there is thrown here.
 */
export async function runInWorker(moduleUrl, name, input) {
  const { result, refusal, fault } = await inTurn(run, { href: String(moduleUrl), name, input }, true);
  if (fault) throw fault;
  if (refusal) throw new Refusal(refusal.code, refusal);
  return result;
}
