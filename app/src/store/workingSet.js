import { LIMITS } from '#rules/limits';

async function fetchPage(api, path, after, known, cached) {
  const canReuse = known?.after === after && known.ids.every((id) => cached[id]);
  const { status, data, headers } = await api.request({
    url: path,
    params: { working_set: true, limit: LIMITS.recordsPerPage, after },
    headers: canReuse ? { 'if-none-match': known.etag } : {},
  });
  if (status === 304) return { page: known, items: known.ids.map((id) => cached[id]) };
  return {
    page: { after, next: data.next, etag: headers.etag, ids: data.items.map(({ id }) => id) },
    items: data.items,
  };
}

/** Brings one collection level with the server. A page that has not changed costs only its headers. */
export async function refreshWorkingSet({ api, cache }, name, path) {
  const since = cache.mark();
  const cached = cache.get(name);
  const knownPages = cache.pagesOf(name) ?? [];
  const fetchedPages = [];
  const records = [];
  do {
    const { page, items } = await fetchPage(
      api,
      path,
      fetchedPages.at(-1)?.next ?? null,
      knownPages[fetchedPages.length],
      cached,
    );
    fetchedPages.push(page);
    records.push(...items);
  } while (fetchedPages.at(-1).next);
  cache.replace(name, records, { since, fetchedPages });
}
