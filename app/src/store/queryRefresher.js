const GATHER_MS = 250;

/** Refetches the open server queries that depend on a topic, once for a burst of changes. */
export function createQueryRefresher(queries, clock) {
  const topics = new Set();
  let timer = null;

  function refresh() {
    const changed = [...topics];
    topics.clear();
    timer = null;
    queries.invalidateQueries({ predicate: ({ meta }) => changed.some((topic) => meta?.topics?.includes(topic)) });
  }

  return {
    touch(topic) {
      topics.add(topic);
      timer ??= clock.setTimeout(refresh, GATHER_MS);
    },
    close: () => clock.clearTimeout(timer),
  };
}
