import { indexById } from '#rules/objects';

const SAVE_DELAY_MS = 1000;

const byteSizes = new WeakMap();

function byteSize(record) {
  if (!byteSizes.has(record)) byteSizes.set(record, new TextEncoder().encode(JSON.stringify(record)).length);
  return byteSizes.get(record);
}

/** Android's storage holds 6 MB in all, so each collection has a budget that leaves the outbox its room. */
function withinBudget(records, { maxBytes, keepFirst }) {
  let bytes = 0;
  return (keepFirst ? records.sort(keepFirst) : records).filter((record) => (bytes += byteSize(record)) <= maxBytes);
}

/** An unchanged record keeps its identity, so that its row is not drawn again. */
const sameOr = (cached, record) =>
  cached && cached.version === record.version && JSON.stringify(cached) === JSON.stringify(record) ? cached : record;

/**
 * Records by collection and id, kept on the device. A reply may be overtaken by a live change, so whoever fetches takes
 * a `mark` first and hands it back as `since`.
 */
export function createRecordCache({ collections, storage, prefix, clock, onChange }) {
  const records = Object.fromEntries(Object.keys(collections).map((name) => [name, {}]));
  const pages = {};
  // By collection too: a trip, its conversation and its thread share an id.
  const changeTicks = Object.fromEntries(Object.keys(collections).map((name) => [name, new Map()]));
  const unsaved = new Set();
  let tick = 0;
  let saveTimer = null;
  let isClosed = false;

  const changedSince = (name, id, since) => changeTicks[name].get(id) > since;

  /** A cache that cannot be saved is fetched again, so a failure here loses nothing. */
  async function save() {
    clock.clearTimeout(saveTimer);
    saveTimer = null;
    const names = isClosed ? [] : [...unsaved];
    unsaved.clear();
    const stored = (name) => ({
      pages: pages[name],
      records: withinBudget(Object.values(records[name]), collections[name]),
    });
    await Promise.all(names.map((name) => storage.write(prefix + name, stored(name)).catch(() => unsaved.add(name))));
  }

  function commit(name, byId) {
    if (isClosed) return;
    records[name] = byId;
    unsaved.add(name);
    saveTimer ??= clock.setTimeout(save, SAVE_DELAY_MS);
    onChange(name);
  }

  /** With `isFullFetch`, only a change since the mark outranks a record: a restored backup brings older versions. */
  function merge(name, incoming, since, into, isFullFetch) {
    for (const record of incoming) {
      const cached = records[name][record.id];
      const isOvertaken = changedSince(name, record.id, since);
      const isStale = cached ? cached.version > record.version && (isOvertaken || !isFullFetch) : isOvertaken;
      if (!isStale) into[record.id] = sameOr(cached, record);
    }
    return into;
  }

  return {
    get: (name) => records[name],
    pagesOf: (name) => pages[name],
    mark: () => tick,
    save,

    async load() {
      const loadOne = async (name) => {
        const stored = await storage.read(prefix + name).catch(() => undefined);
        records[name] = indexById(stored?.records ?? []);
        pages[name] = stored?.pages;
      };
      await Promise.all(Object.keys(collections).map(loadOne));
    },

    put(name, incoming, { since = tick } = {}) {
      const byId = merge(name, incoming, since, { ...records[name] });
      tick += 1;
      incoming.forEach(({ id }) => byId[id] && changeTicks[name].set(id, tick));
      if (incoming.some(({ id }) => byId[id] !== records[name][id])) commit(name, byId);
    },

    remove(name, ids) {
      const byId = { ...records[name] };
      tick += 1;
      for (const id of ids) {
        delete byId[id];
        changeTicks[name].set(id, tick);
      }
      commit(name, byId);
    },

    /** Makes a collection equal to a full fetch, apart from what has changed since the fetch began. */
    replace(name, incoming, { since = tick, fetchedPages } = {}) {
      const overtaken = Object.values(records[name]).filter(({ id }) => changedSince(name, id, since));
      pages[name] = fetchedPages;
      commit(name, merge(name, incoming, since, indexById(overtaken), true));
    },

    close() {
      isClosed = true;
      clock.clearTimeout(saveTimer);
    },
  };
}
