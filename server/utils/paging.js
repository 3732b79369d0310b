import { invalidFields } from '#rules/Refusal';

/** `rows` were fetched with a limit of one more than the page. `keyOf` gives the sort key that the next page follows. */
export function pageOf(rows, limit, keyOf) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, next: null };
  return { items, next: Buffer.from(keyOf(items.at(-1)).join('\0')).toString('base64url') };
}

export function readCursor(after, keyLength) {
  if (!after) return null;
  const key = Buffer.from(after, 'base64url').toString().split('\0');
  if (key.length !== keyLength) throw invalidFields({ after: 'Pass the `next` of the previous page.' });
  return key;
}

export const mapPage = (page, present) => ({ ...page, items: page.items.map(present) });
