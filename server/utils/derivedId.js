import { createHash } from 'node:crypto';

/** A UUID (version 8) that is always the same for the same parts, so a record can be named before it is stored. */
export function derivedId(...parts) {
  const hex = createHash('sha256').update(parts.join('/')).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}
