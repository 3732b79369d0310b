import { listExpirations, soonestFirst } from '#rules/expirations';
import { findDatedRecords } from '../models/expirationModel.js';
import { pageOf, readCursor } from '../utils/paging.js';

export async function showExpirations({ db, member, query }) {
  const [due, id] = readCursor(query.after, 2) ?? ['', ''];
  const remaining = listExpirations(member, await findDatedRecords(db)).filter(
    (item) => soonestFirst({ due, id }, item) < 0,
  );
  return pageOf(remaining, query.limit, (item) => [item.due, item.id]);
}
