import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '#rules/Refusal';

/** A record that is missing and one that the caller may not see answer alike. */
export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

export function ensure(condition, code, details) {
  if (!condition) throw new Refusal(code, details);
}

export const ensureVersion = (record, version) =>
  ensure(version === undefined || version === record.version, 'stale_version');

/** The fields in which `changes` differ from a record. With none, the edit is a repeat and succeeds at any version. */
export const changedFields = (record, changes) =>
  Object.keys(changes).filter(
    (field) => changes[field] !== undefined && !isDeepStrictEqual(changes[field], record[field]),
  );
