import { LRUCache } from 'lru-cache';
import { isOffice } from '#rules/roles';
import { tripSeenBy } from '#rules/visibility';
import { findTrips } from '../../models/tripModel.js';
import { JsonReply } from '../../utils/JsonReply.js';

const CACHE_BYTES = 16 * 1024 * 1024;
const [OPENING, COMMA, CLOSING] = ['[', ',', ']'].map((mark) => Buffer.from(mark));

// A trip never changes without its version rising, so an entry is never stale, in any number of processes.
const tripJson = new LRUCache({ maxSize: CACHE_BYTES, sizeCalculation: (bytes) => bytes.length });

/** Pooled buffers share a slab, which one cached trip would keep alive unseen by the byte budget. */
const toOwnBytes = (record) => new TextEncoder().encode(JSON.stringify(record));

/** The whole trips for a page of `{ id, version }`. Only those not sent before are read and serialised. */
export async function tripPageReply(db, member, { items, next }) {
  const audience = `${member.company_id} ${isOffice(member) ? 'office' : member.id}`;
  const keyOf = ({ id, version }) => `${id} ${version} ${audience}`;
  const page = new Map(items.map((item) => [item.id, tripJson.get(keyOf(item))]));

  const missing = items.map(({ id }) => id).filter((id) => !page.get(id));
  for (const trip of missing.length > 0 ? await findTrips(db, missing) : []) {
    const seen = tripSeenBy(member, trip);
    if (!seen) continue;
    page.set(trip.id, toOwnBytes(seen));
    tripJson.set(keyOf(trip), page.get(trip.id));
  }

  const list = [...page.values()].filter(Boolean).flatMap((bytes) => [COMMA, bytes]);
  return new JsonReply('items', [OPENING, ...list.slice(1), CLOSING], { next });
}
