import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Refusal } from '#rules/Refusal';

const THREADS = Math.min(4, Math.max(2, availableParallelism() - 1));
const TASK_MS = 60_000;

// Tasks wait here rather than in the pool, so that their time limit starts when they do.
const inTurn = pLimit(THREADS);
let pool;

async function openPool() {
  const { Piscina } = await import('piscina');
  const filename = new URL('./workerEntry.js', import.meta.url).href;
  return new Piscina({
    filename,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 60_000,
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
  });
}

/**
 * Calls the export `name` of the module at `moduleUrl` on a worker thread, for work that would hold up the main one.
 * Input and result are cloned, so a Buffer arrives as a Uint8Array. A Refusal thrown there is thrown here.
 */
export const runInWorker = (moduleUrl, name, input) =>
  inTurn(async () => {
    const workers = await (pool ??= openPool());
    const signal = AbortSignal.timeout(TASK_MS);
    const { result, refusal } = await workers
      .run({ href: String(moduleUrl), name, input }, { signal })
      .catch((error) => {
        throw signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('file_too_complex') : error;
      });
    if (refusal) throw new Refusal(refusal.code, refusal);
    return result;
  });
