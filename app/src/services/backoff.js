const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;

/** Waits that double after each failure. Their jitter keeps a fleet from coming back all at once. */
export function createBackoff(clock) {
  let failures = 0;
  let endWait = null;

  return {
    wait() {
      const longest = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
      failures += 1;
      return new Promise((resolve) => {
        const timer = clock.setTimeout(resolve, longest * (0.5 + clock.random() / 2));
        endWait = () => {
          clock.clearTimeout(timer);
          resolve();
        };
      });
    },
    /** Ends the current wait, and makes the next one short again. */
    reset() {
      failures = 0;
      endWait?.();
    },
  };
}
