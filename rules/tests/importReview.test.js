import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { exportPeriods } from '../exportPeriods.js';
import { applyChoices, importTotals, NO_CHOICES } from '../imports/importChoices.js';
import { choicesToSave, reviewImport } from '../imports/importReview.js';
import { IMPORT_KINDS } from '../imports/importTerms.js';
import { sumMoney } from '../money.js';

const driverId = fc.constantFrom('ann', 'bo', 'cy');
const holder = fc.constantFrom('card:1', 'card:2', 'unit:3');
const kinds = fc.subarray(IMPORT_KINDS);
const line = fc.integer({ min: 2, max: 9 });

const row = fc
  .record({
    line,
    holder,
    kind: fc.constantFrom(...IMPORT_KINDS),
    amount: fc.integer({ min: -99_999, max: 999 }).map((cents) => (cents / 100).toFixed(2)),
    driver_id: fc.option(driverId),
    isDuplicate: fc.boolean(),
  })
  .map(({ isDuplicate, ...fields }) => ({
    ...fields,
    state: isDuplicate ? 'duplicate' : fields.driver_id ? 'new' : 'unmatched',
  }));

const choices = fc.record({
  assignments: fc.dictionary(holder, driverId),
  charged_kinds: fc.dictionary(driverId, kinds),
  left_out_lines: fc.array(line, { maxLength: 2 }),
  left_out_kinds: fc.subarray(IMPORT_KINDS, { maxLength: 1 }),
  left_out_drivers: fc.array(driverId, { maxLength: 1 }),
});

test("whatever the office chooses, the app shows what the server saves, and the parts add up to the file's total", () => {
  const property = fc.property(fc.array(row), fc.dictionary(driverId, kinds), choices, (rows, stored, chosen) => {
    const preview = { charged_kinds: stored, rows: applyChoices(rows, { ...NO_CHOICES, charged_kinds: stored }) };
    const review = reviewImport(preview, chosen);
    const sent = choicesToSave(preview, review, chosen);
    const saved = importTotals(applyChoices(rows, { ...sent, charged_kinds: { ...stored, ...sent.charged_kinds } }));
    assert.deepEqual(review.totals, saved);
    assert.equal(saved.total, sumMoney(rows.map(({ amount }) => amount)));
    assert.equal(saved.to_charge.amount, sumMoney(review.drivers.map(({ amount }) => amount)));
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test("assigning a truck fills its gaps but never overrules the day's driver", () => {
  const rows = [
    { line: 2, holder: 'unit:3', kind: 'toll', state: 'new', driver_id: 'ann' },
    { line: 3, holder: 'unit:3', kind: 'toll', state: 'unmatched', driver_id: null },
  ];
  const assigned = applyChoices(rows, { ...NO_CHOICES, assignments: { 'unit:3': 'bo' } });
  assert.deepEqual(
    assigned.map(({ driver_id }) => driver_id),
    ['ann', 'bo'],
  );
});

test("in January, last month's export is December of last year", () => {
  assert.deepEqual(exportPeriods('2027-01-06', 1)['Last month'], { from: '2026-12-01', to: '2026-12-31' });
});
