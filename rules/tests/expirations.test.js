import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../days.js';
import { expiryStatus } from '../expirations.js';
import { planReminders } from '../reminders.js';

const insurance = (due, label = 'Insurance, Truck 12') => ({ label, due });
const timesOf = (reminders) => reminders.map(({ at }) => new Date(at).toISOString());

function planIn(zone, expirations, now, earlierPlan = []) {
  process.env.TZ = zone;
  return planReminders(expirations, Date.parse(now), Object.fromEntries(earlierPlan.map(({ day, at }) => [day, at])));
}

test('a date is red once past, amber for its last 30 days and green before, in every time zone', () => {
  for (const zone of ['Pacific/Honolulu', 'America/Chicago', 'Pacific/Kiritimati']) {
    process.env.TZ = zone;
    const tones = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map(
      (due) => expiryStatus(due, '2027-03-01').tone,
    );
    assert.deepEqual(tones, ['red', 'amber', 'amber', 'green']);
  }
});

test('reminders fall at 09:00 local time 30, 7 and 0 days before, on both sides of a clock change', () => {
  const reminders = planIn('America/Chicago', [insurance('2027-03-14')], '2027-01-01T00:00Z');
  assert.deepEqual(timesOf(reminders), [
    '2027-02-12T15:00:00.000Z',
    '2027-03-07T15:00:00.000Z',
    '2027-03-14T14:00:00.000Z',
  ]);
  assert.deepEqual(
    reminders.map(({ body }) => body.replace('Insurance, Truck 12 ', '')),
    ['expires in 30 days', 'expires in 7 days', 'expires today'],
  );
});

test("one day's reminders share a notification, and only the soonest 64 days are planned", () => {
  const fleet = Array.from({ length: 600 }, (_, index) =>
    insurance(shiftDay('2027-02-01', index % 100), `Unit ${index}`),
  );
  const reminders = planIn('America/Denver', fleet, '2027-01-01T00:00Z');
  assert.equal(reminders.length, 64);
  assert.deepEqual([reminders[0].day, reminders[63].day], ['2027-01-02', shiftDay('2027-01-02', 63)]);
  assert.equal(reminders[0].title, '6 renewals due');
  assert.match(reminders[0].body, /^Unit 0 expires in 30 days\n.*\nand 2 more$/s);
});

test('driving west does not repeat a reminder, and driving east does not lose one', () => {
  const items = [insurance('2027-06-10')];
  const eastern = planIn('America/New_York', items, '2027-06-09T00:00Z');
  assert.deepEqual(planIn('America/Chicago', items, '2027-06-10T13:30Z', eastern), []);

  const central = planIn('America/Chicago', items, '2027-06-09T00:00Z');
  assert.deepEqual(timesOf(planIn('America/New_York', items, '2027-06-10T13:30Z', central)), [
    '2027-06-10T14:00:00.000Z',
  ]);
  assert.deepEqual(timesOf(planIn('America/New_York', items, '2027-06-10T12:00Z', central)), [
    '2027-06-10T13:00:00.000Z',
  ]);
});
