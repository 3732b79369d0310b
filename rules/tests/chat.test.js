import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextSentAt } from '../chat.js';

test('a message is later than the one before it, within a millisecond and after the clock is set back', () => {
  const conversation = { active_at: '2026-11-02T14:00:00.999Z' };
  assert.equal(nextSentAt(conversation, '2026-11-02T14:00:00.999Z'), '2026-11-02T14:00:01.000Z');
  assert.equal(nextSentAt(conversation, '2026-11-02T13:00:00.000Z'), '2026-11-02T14:00:01.000Z');
  assert.equal(nextSentAt(conversation, '2026-11-02T15:00:00.000Z'), '2026-11-02T15:00:00.000Z');
});
