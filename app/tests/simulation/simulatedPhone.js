import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { createHttp } from '../../src/services/http';
import { createClient } from '../../src/store/createClient';
import { FEATURES } from '../../src/store/features/features';
import { cappedStorage } from './cappedStorage';
import { faultyNetwork } from './faultyNetwork';

const never = new Promise(() => {});

/** The app's real client on a phone whose network, storage and clock misbehave. Its timers move only in `pass`. */
export function simulatedPhone(random) {
  const phone = { client: null, isStorageFailing: false, clockErrorMs: 0, launch, kill, pass };
  phone.network = faultyNetwork(random, kill);
  phone.storage = cappedStorage(() => phone.isStorageFailing && random.next('storage') < 0.7);
  const timers = new Set();
  let elapsedMs = 0;
  let credentials = null;
  let life = null;

  function platformFor(ownLife) {
    // A killed process does nothing more, and hears nothing more.
    const whileAlive =
      (work) =>
      async (...inputs) => {
        if (life !== ownLife) return never;
        const outcome = Promise.resolve(work(...inputs));
        await outcome.catch(() => {});
        return life === ownLife ? outcome : never;
      };
    const allWhileAlive = (methods) =>
      Object.fromEntries(Object.entries(methods).map(([name, work]) => [name, whileAlive(work)]));
    return {
      defaultServerUrl: process.env.TEST_SERVER_URL,
      storage: allWhileAlive(phone.storage),
      vault: allWhileAlive({
        read: () => credentials,
        write: (value) => (credentials = value),
        clear: () => (credentials = null),
      }),
      send: whileAlive(createHttp(phone.network.adapter)),
      openSocket: phone.network.openSocket,
      onWake: () => () => {},
      newId: randomUUID,
      clock: {
        now: () => new Date(Date.now() + phone.clockErrorMs).toISOString(),
        random: () => random.next('jitter'),
        setTimeout(callback, ms) {
          const timer = { callback, dueMs: elapsedMs + ms };
          timers.add(timer);
          return timer;
        },
        clearTimeout: (timer) => timers.delete(timer),
      },
    };
  }

  async function launch() {
    life = {};
    phone.client = createClient(platformFor(life), FEATURES);
    await phone.client.start();
  }

  function kill() {
    life = null;
    phone.client?.stop();
    phone.client = null;
    timers.clear();
  }

  async function settle() {
    for (let quietTurns = 0; quietTurns < 3; quietTurns = phone.network.busy > 0 ? 0 : quietTurns + 1) {
      await (phone.network.busy > 0 ? sleep(1) : nextTurn());
    }
  }

  async function pass(ms) {
    const endMs = elapsedMs + ms;
    for (;;) {
      await settle();
      const [timer] = [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((left, right) => left.dueMs - right.dueMs);
      elapsedMs = timer?.dueMs ?? endMs;
      if (!timer) return;
      timers.delete(timer);
      timer.callback();
    }
  }

  return phone;
}
