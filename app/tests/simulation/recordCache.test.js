import { createRecordCache } from '../../src/store/recordCache';
import { cappedStorage } from './cappedStorage';

function newCache() {
  const collections = { trips: { maxBytes: 1000 }, threads: { maxBytes: 1000 } };
  const clock = { setTimeout() {}, clearTimeout() {} };
  return createRecordCache({ collections, storage: cappedStorage(), prefix: '', clock, onChange() {} });
}

const trip = (version) => ({ id: 'a', version });

test('a fetch does not undo a change or a removal that overtook it', () => {
  const cache = newCache();
  const since = cache.mark();
  cache.put('trips', [trip(2)]);
  cache.replace('trips', [trip(1)], { since });
  expect(cache.get('trips')).toEqual({ a: trip(2) });
  cache.remove('trips', ['a']);
  cache.replace('trips', [trip(2)], { since });
  expect(cache.get('trips')).toEqual({});
});

test('a removal from one collection does not hide the same id in another', () => {
  const cache = newCache();
  const since = cache.mark();
  cache.remove('threads', ['a']);
  cache.replace('trips', [trip(1)], { since });
  expect(cache.get('trips')).toEqual({ a: trip(1) });
});

test('after the server is restored from a backup, its older version replaces the cached one', () => {
  const cache = newCache();
  cache.put('trips', [trip(5)]);
  cache.replace('trips', [trip(3)]);
  expect(cache.get('trips')).toEqual({ a: trip(3) });
});
