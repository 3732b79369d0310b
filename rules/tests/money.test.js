import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, formatRate, multiplyMoney, parseDecimal, percentOf, roundMoney, sumMoney } from '#rules/money';
import { amount, unitRate } from '#rules/schemas/fields';

test('a line is rounded once, half away from zero', () => {
  assert.equal(multiplyMoney('0.575', 1001), '575.58');
  assert.equal(percentOf('25', '1024.10'), '256.03');
  assert.deepEqual(['1.005', '-1.005', '-0.004'].map(roundMoney), ['1.01', '-1.01', '0.00']);
});

test('a rate times miles agrees with whole-number arithmetic', () => {
  const property = fc.property(fc.nat(9_999_999), fc.nat(9999), (tenThousandths, miles) => {
    const cents = (BigInt(tenThousandths) * BigInt(miles) + 50n) / 100n;
    assert.equal(BigInt(multiplyMoney((tenThousandths / 10_000).toFixed(4), miles).replace('.', '')), cents);
  });
  fc.assert(property, { seed: 1 });
});

test('a total adds its lines exactly', () => {
  assert.equal(sumMoney(Array(1000).fill('0.10')), '100.00');
  assert.equal(sumMoney([]), '0.00');
});

test('money is read as people type it', () => {
  assert.deepEqual(
    ['$1,250.5', '2.50 ', '.5', '7.', 12.5].map((typed) => amount.parse(typed)),
    ['1250.50', '2.50', '0.50', '7.00', '12.50'],
  );
  assert.equal(unitRate.parse('0.575'), '0.575');
});

test('text that could be read two ways gets a message', () => {
  for (const typed of ['2,50', '1.250,50', '0,575', '1e3', '12 50', '--1', '$', '']) {
    assert.equal(parseDecimal(typed), null, typed);
  }
  assert.match(amount.safeParse('1.255').error.issues[0].message, /2 decimals/);
  assert.match(unitRate.safeParse('0.57501').error.issues[0].message, /4 decimals/);
});

test('what is shown reads back as the same amount', () => {
  assert.deepEqual([formatMoney('-1234567.5'), formatRate('0.5750')], ['−$1,234,567.50', '$0.575']);
  const property = fc.property(fc.integer({ min: -999_999_999, max: 999_999_999 }), (cents) => {
    const exact = roundMoney((cents / 100).toFixed(2));
    assert.equal(roundMoney(parseDecimal(formatMoney(exact))), exact);
  });
  fc.assert(property, { seed: 1 });
});
