import { setTimeout as pause } from 'node:timers/promises';
import { groupBy, indexById } from '#rules/objects';
import { CLOSE_AND_RESYNC } from '#rules/protocol';
import { asRefusal } from '../../utils/asRefusal.js';
import { frameMaker, sendFrames } from './frames.js';
import { TOPICS } from './topics.js';

const CHANGES_PER_BATCH = 200;
// A pay run's changes wait in a queue of their own and go a few at a time, so that a stop tap need not wait behind them.
const BULK_FROM = 10;
const BULK_PER_BATCH = 40;
// A lone change goes out at once. Those that follow closely share their queries and writes.
const GATHER_MS = 20;

const isOpen = ({ socket }) => socket.readyState === socket.OPEN;

async function loadRecords(db, changes) {
  const records = {};
  for (const [topic, group] of groupBy(changes, (change) => change.topic)) {
    const ids = group.map(({ id }) => id);
    records[topic] = indexById(await TOPICS[topic].load(db, ids));
  }
  return records;
}

/** Sends committed changes to the sockets of those who may see them. */
export function createBroadcaster({ database, logger }) {
  // Company id → member id → the listeners on each of that member's devices.
  const audiences = new Map();
  const queue = [];
  const bulkQueue = [];
  let draining = null;
  let accessChanges = 0;

  const listenersIn = (audience) => [...audience.values()].flat();
  const everyListener = () => [...audiences.values()].flatMap(listenersIn);
  const resync = (listeners) => listeners.forEach(({ socket }) => socket.close(CLOSE_AND_RESYNC));

  function recheckAccess(listeners) {
    accessChanges += 1;
    resync(listeners);
  }

  async function deliver(companyId, changes, audience) {
    const records = await database.inCompany(companyId, (db) => loadRecords(db, changes));
    const makers = changes.map((change) => frameMaker(change, records[change.topic][change.id]));
    for (const devices of audience.values()) {
      // A change of rights closes all of a member's sockets, so the open ones agree on who the member is.
      const member = devices.find(isOpen)?.member;
      const frames = member ? makers.map((frameFor) => frameFor(member)).filter(Boolean) : [];
      if (frames.length > 0) for (const listener of devices.filter(isOpen)) sendFrames(listener, frames);
    }
  }

  async function drain() {
    while (queue.length + bulkQueue.length > 0) {
      const batch = [...queue.splice(0, CHANGES_PER_BATCH), ...bulkQueue.splice(0, BULK_PER_BATCH)];
      for (const [companyId, changes] of groupBy(batch, (change) => change.company_id)) {
        const audience = audiences.get(companyId);
        if (!audience) continue;
        await deliver(companyId, changes, audience).catch((error) => {
          asRefusal(error, logger);
          resync(listenersIn(audience));
        });
      }
      await pause(queue.length < CHANGES_PER_BATCH ? GATHER_MS : 0);
    }
    draining = null;
  }

  return {
    /** A listener is `{ socket, connection, member, sessionId }`. It is dropped when its socket closes. */
    add(listener) {
      const { company_id, id } = listener.member;
      const audience = audiences.get(company_id) ?? new Map();
      const devices = audience.get(id) ?? [];
      devices.push(listener);
      audiences.set(company_id, audience.set(id, devices));
      listener.socket.once('close', () => {
        devices.splice(devices.indexOf(listener), 1);
        if (devices.length === 0) audience.delete(id);
        if (audience.size === 0) audiences.delete(company_id);
      });
    },

    /** The `access` topic names a member or session whose rights changed. Their sockets close at once. */
    onChanges(changes) {
      for (const change of changes) {
        if (change.topic !== 'access') (changes.length < BULK_FROM ? queue : bulkQueue).push(change);
        else
          recheckAccess(everyListener().filter(({ member, sessionId }) => [member.id, sessionId].includes(change.id)));
      }
      if (queue.length + bulkQueue.length > 0) draining ??= drain();
    },

    onGap: () => recheckAccess(everyListener()),
    accessChanges: () => accessChanges,
    finish: () => draining,
  };
}
