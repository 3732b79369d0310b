import { MemoryStore } from 'express-rate-limit';
import { ensure } from '../utils/guards.js';

/** Each user's allowance for a minute in this process, which requests, socket openings and frames all draw on. */
export function createUserAllowance({ rateLimitPerMinute }) {
  const store = new MemoryStore();
  store.init({ windowMs: 60_000 });
  return {
    async spend(claims) {
      ensure((await store.increment(claims.sub)).totalHits <= rateLimitPerMinute, 'too_many_requests');
    },
    close: () => store.shutdown(),
  };
}
