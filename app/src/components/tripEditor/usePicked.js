import { useMemo } from 'react';
import { pick } from '#rules/objects';

/** Some fields of a record, as an object that stays the same one for as long as they are equal. */
export function usePicked(record, fields) {
  const json = JSON.stringify(pick(record, fields));
  return useMemo(() => JSON.parse(json), [json]);
}
