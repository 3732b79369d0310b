import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instant } from '../schemas/fields.js';

test('an instant may be spelled in any ISO 8601 way that has an offset', () => {
  const spellings = [
    '2027-03-01T16:00Z',
    '2027-03-01T10:00-06:00',
    '2027-03-01T09:00:00-0700',
    '2027-03-01T16:00:00.000000+00:00',
  ];
  assert.deepEqual(new Set(spellings.map((time) => instant.parse(time))), new Set(['2027-03-01T16:00:00.000Z']));
  assert.equal(instant.safeParse('2027-03-01T16:00:00').success, false);
});
