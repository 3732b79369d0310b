import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasWrongCheckDigit } from '../vin.js';

test('a VIN with the right check digit passes, an X included', () => {
  assert.deepEqual(['1M8GDM9AXKP042788', '11111111111111111'].map(hasWrongCheckDigit), [false, false]);
});

test('one mistyped character, or a letter that VINs never use, is noticed', () => {
  assert.deepEqual(['1M8GDM9AXKP042789', '1M8GDM9AXKPO42788'].map(hasWrongCheckDigit), [true, true]);
});
