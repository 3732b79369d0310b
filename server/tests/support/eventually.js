import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Tries `attempt` until it stops throwing, and gives its result. */
export async function eventually(attempt) {
  for (const start = performance.now(); ; await setTimeout(50)) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() - start > PATIENCE_MS) throw error;
    }
  }
}
