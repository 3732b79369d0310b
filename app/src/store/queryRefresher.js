const GATHER_MS = 250;

/** Refetches the open server queries that depend on any of some topics. */
export const refetchTopics = (queries, topics) =>
  queries.invalidateQueries({ predicate: ({ meta }) => topics.some((topic) => meta?.topics?.includes(topic)) });

/** Does so once for a burst of changes. */
export function createQueryRefresher(queries, clock) {
  const topics = new Set();
  let timer = null;

  function refresh() {
    const changed = [...topics];
    topics.clear();
    timer = null;
    refetchTopics(queries, changed);
  }

  return {
    touch(topic) {
      topics.add(topic);
      timer ??= clock.setTimeout(refresh, GATHER_MS);
    },
    close: () => clock.clearTimeout(timer),
  };
}
