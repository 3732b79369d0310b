import pLimit from 'p-limit';
import { planReminders } from '#rules/reminders';
import { pushGateway } from './pushGateway';

const FIRST_USE = { isOn: true, hasAsked: false, promised: {} };

// A time zone moves 09:00 by less than this, so an older promise has no more to say.
const PROMISE_MS = 2 * 24 * 60 * 60 * 1000;

const inTurn = pLimit(1);
const isSame = (left, right) => ['day', 'at', 'title', 'body'].every((field) => left[field] === right[field]);

// Android drops a force-stopped app's alarms and still lists them as pending, so each is set again after a start.
const daysSetSinceStart = new Set();

/** One that is due is left alone: Android may be holding it back to save power. */
async function reconcile(planned, now) {
  const pending = await pushGateway.pending();
  const isAmong = (list) => (reminder) => list.some((other) => isSame(reminder, other));
  for (const reminder of pending)
    if (reminder.at > now && !isAmong(planned)(reminder)) await pushGateway.cancel(reminder);
  for (const reminder of planned) {
    if (!daysSetSinceStart.has(reminder.day) || !isAmong(pending)(reminder)) await pushGateway.schedule(reminder);
    daysSetSinceStart.add(reminder.day);
  }
}

/**
 * Makes the device's pending notifications match `expirations`, after applying `changes` to the user's `{ isOn }`.
 * Permission is asked for once, when there is first something to remind of. Resolves to `{ isOn, permission }`.
 */
export const syncReminders = ({ prefix, platform: { storage, clock } }, expirations, changes) =>
  inTurn(async () => {
    const key = `${prefix}reminders`;
    const { isOn, hasAsked, promised } = { ...FIRST_USE, ...(await storage.read(key)), ...changes };
    const shouldAsk = isOn && !hasAsked && expirations.length > 0;
    const permission = await (shouldAsk ? pushGateway.register() : pushGateway.permission());

    const now = Date.parse(clock.now());
    const planned = isOn && permission === 'granted' ? planReminders(expirations, now, promised) : [];
    await reconcile(planned, now);
    const sent = Object.entries(promised).filter(([, at]) => at <= now && at > now - PROMISE_MS);
    const promises = Object.fromEntries([...sent, ...planned.map(({ day, at }) => [day, at])]);
    await storage.write(key, { isOn, hasAsked: hasAsked || shouldAsk, promised: promises });
    return { isOn, permission: permission === 'denied' && !hasAsked && !shouldAsk ? 'unasked' : permission };
  });

export const cancelAllReminders = () =>
  inTurn(async () => Promise.all((await pushGateway.pending()).map(pushGateway.cancel)));
