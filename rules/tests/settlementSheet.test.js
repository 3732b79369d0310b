import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settlementSheet } from '../settlementSheet.js';

const surcharge = { id: 'surcharge', kind: 'fuel_surcharge', amount: '70.95', source: 'trip_extra' };
const noPod = { code: 'missing_pod', trip_id: 'first', message: 'L-1: no proof of delivery' };

const candidates = {
  trips: [
    { id: 'first', earnings: '359.48', extras: [surcharge], flags: [noPod], held: true },
    { id: 'second', earnings: '1000.00', extras: [], flags: [], held: false },
  ],
  items: [
    { id: 'carried', kind: 'carry_forward', amount: '-100.00', source: 'carried', required: true, held: false },
    { id: 'fuel', kind: 'fuel', amount: '-300.00', source: 'import', held: false },
    { id: 'bonus', kind: 'bonus', amount: '50.00', source: 'typed', held: true },
  ],
  escrow_refundable: '150.00',
};

const sheetOf = (choices) => settlementSheet(candidates, { ticks: {}, typed: [], isNew: false, ...choices });

test('a new settlement starts with everything, and a stored one with what it holds', () => {
  assert.equal(sheetOf({ isNew: true }).totals.net, '1080.43');
  assert.deepEqual(sheetOf().lines, { trip_ids: ['first'], item_ids: ['carried', 'bonus'], items: [] });
});

test('an unticked trip takes its extras and flags with it, and a carried balance cannot be unticked', () => {
  const { totals, flags } = sheetOf({ ticks: { first: false, carried: false } });
  assert.deepEqual([totals.gross, totals.deductions, totals.net], ['50.00', '100.00', '-50.00']);
  assert.deepEqual(
    flags.map(({ code }) => code),
    ['negative_net'],
  );
});

test('a changed line counts once, and an unticked typed line is not sent', () => {
  const typed = [
    { id: 'bonus', kind: 'bonus', amount: '75.00' },
    { id: 'toll', kind: 'toll', amount: '-9.00' },
  ];
  const { totals, lines } = sheetOf({ typed, ticks: { toll: false } });
  assert.equal(totals.net, '405.43');
  assert.deepEqual([lines.item_ids, lines.items], [['carried'], [typed[0]]]);
});

test('typed refunds cannot come to more than the escrow', () => {
  const refunding = (amount) => sheetOf({ typed: [{ id: 'refund', kind: 'escrow', amount }] }).fault;
  assert.equal(refunding('150.00'), null);
  assert.match(refunding('150.01'), /\$150\.00/);
});
