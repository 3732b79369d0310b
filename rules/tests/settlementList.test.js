import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeSettlements } from '../settlementList.js';

const settlement = (number, fields) => ({
  id: String(number),
  number,
  period_end: `2026-11-0${number}`,
  status: 'issued',
  version: 1,
  ...fields,
});

const numbersOf = (lists, filters = {}) => mergeSettlements(lists, filters).map(({ number }) => number);

test('an old settlement on the device joins the list only once the pages reach it', () => {
  const lists = { cached: [settlement(1), settlement(9)], fetched: [settlement(8), settlement(7)] };
  assert.deepEqual(numbersOf({ ...lists, hasMore: true }), [9, 8, 7]);
  assert.deepEqual(numbersOf({ ...lists, hasMore: false }), [9, 8, 7, 1]);
});

test('the newer version decides whether a settlement matches the filter, whichever side holds it', () => {
  const paid = { status: 'paid', version: 2 };
  const lists = { cached: [settlement(1, paid), settlement(2)], fetched: [settlement(2, paid), settlement(1)] };
  assert.deepEqual(numbersOf(lists, { status: 'issued' }), []);
  assert.deepEqual(numbersOf(lists, { status: 'paid' }), [2, 1]);
});
