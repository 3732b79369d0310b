import { isWorthRetrying } from '#rules/protocol';
import { Refusal } from '#rules/Refusal';
import { createBackoff } from './backoff';

export const EMPTY_OUTBOX = { waiting: [], notSent: [] };

const without = (items, id) => items.filter((item) => item.id !== id);
const mayYetSucceed = (error) => error.status === 401 || isWorthRetrying(error.status);

/**
 * Work that must reach the server. An item is stored before it counts as added, is sent in order within its lane, and
 * leaves only when the server confirms it or, with the reason, for the `notSent` list. `deliver` must be repeatable.
 */
export function createOutbox({ storage, key, clock, laneOf, deliver, onChange }) {
  let state = EMPTY_OUTBOX;
  let isClosed = false;
  const runningLanes = new Map();

  function adopt(stored) {
    if (isClosed) return;
    state = stored;
    onChange(state);
    state.waiting.map(laneOf).forEach((lane) => runningLanes.has(lane) || runLane(lane));
  }

  // Each change starts from what is stored, because another browser tab may have added to it.
  async function change(next) {
    if (isClosed) throw new Refusal('signed_out');
    const stored = await storage
      .update(key, (current = EMPTY_OUTBOX) => ({ ...current, ...next(current) }))
      .catch((cause) => Promise.reject(new Refusal('storage_failed', { cause })));
    adopt(stored);
  }

  async function settle(item) {
    const error = await deliver(item).then(
      () => null,
      (fault) => (mayYetSucceed(fault) ? Promise.reject(fault) : fault),
    );
    await change(({ waiting, notSent }) => ({
      waiting: without(waiting, item.id),
      notSent: error ? [...without(notSent, item.id), { ...item, reason: error.message }] : notSent,
    }));
  }

  async function runLane(lane) {
    const backoff = createBackoff(clock);
    const head = () => !isClosed && state.waiting.find((item) => laneOf(item) === lane);
    runningLanes.set(lane, backoff);
    for (let item = head(); item; item = head()) {
      await settle(item).then(backoff.reset, () => isClosed || backoff.wait());
    }
    runningLanes.delete(lane);
  }

  const wake = () => runningLanes.forEach((backoff) => backoff.reset());

  return {
    load: async () => adopt((await storage.read(key)) ?? EMPTY_OUTBOX),
    add: (item) => change(({ waiting }) => ({ waiting: [...waiting, item] })),
    async retry(id) {
      await change(({ waiting, notSent }) => ({
        waiting: [...waiting, ...notSent.filter((item) => item.id === id).map(({ reason, ...item }) => item)],
        notSent: without(notSent, id),
      }));
      wake();
    },
    dismiss: (id) => change(({ notSent }) => ({ notSent: without(notSent, id) })),
    wake,
    close() {
      isClosed = true;
      wake();
    },
  };
}
