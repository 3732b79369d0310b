import { groupBy, indexById } from '#rules/objects';
import { CLOSE_AND_RESYNC } from '#rules/protocol';
import { isOffice } from '#rules/roles';
import { asRefusal } from '../../utils/asRefusal.js';
import { TOPICS } from './topics.js';

// Loading a pay run's changes a slice at a time lets requests use the database in between.
const CHANGES_PER_BATCH = 200;

const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

/** A reader that has fallen this far behind is dropped, and fetches afresh when it comes back. */
export function sendFrame(socket, type, data) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify({ type, data }));
}

function tell({ socket, member }, { topic, id, formerly }, record) {
  const { seenBy, event = `${topic}.updated` } = TOPICS[topic];
  const visible = record && seenBy(member, record);
  if (visible) sendFrame(socket, event, visible);
  else if (formerly.includes(member.id) || (!record && isOffice(member))) sendFrame(socket, `${topic}.removed`, { id });
}

/** Sends committed changes, in order, to the sockets of those who may see them. */
export function createBroadcaster({ database, logger }) {
  const listenersByCompany = new Map();
  const queue = [];
  let draining = null;
  let accessChanges = 0;

  const everyListener = () => [...listenersByCompany.values()].flatMap((listeners) => [...listeners]);
  const resync = (listeners) => listeners.forEach(({ socket }) => socket.close(CLOSE_AND_RESYNC));

  function recheckAccess(listeners) {
    accessChanges += 1;
    resync(listeners);
  }

  async function deliver(companyId, changes) {
    const listeners = listenersByCompany.get(companyId);
    if (!listeners) return;
    const records = await database.inCompany(companyId, async (db) => {
      const loaded = {};
      for (const [topic, group] of groupBy(changes, (change) => change.topic)) {
        const ids = group.map(({ id }) => id);
        loaded[topic] = indexById(await TOPICS[topic].load(db, ids));
      }
      return loaded;
    });
    for (const change of changes) {
      for (const listener of listeners) tell(listener, change, records[change.topic][change.id]);
    }
  }

  async function drain() {
    while (queue.length > 0) {
      for (const [companyId, changes] of groupBy(queue.splice(0, CHANGES_PER_BATCH), (change) => change.company_id)) {
        await deliver(companyId, changes).catch((error) => {
          asRefusal(error, logger);
          resync([...(listenersByCompany.get(companyId) ?? [])]);
        });
      }
    }
    draining = null;
  }

  return {
    /** A listener is `{ socket, member, sessionId }`. It is dropped when its socket closes. */
    add(listener) {
      const companyId = listener.member.company_id;
      const listeners = listenersByCompany.get(companyId) ?? new Set();
      listenersByCompany.set(companyId, listeners.add(listener));
      listener.socket.once('close', () => {
        listeners.delete(listener);
        if (listeners.size === 0) listenersByCompany.delete(companyId);
      });
    },

    /** The `access` topic names a member or session whose rights changed. Their sockets close at once. */
    onChanges(changes) {
      for (const change of changes) {
        if (change.topic !== 'access') queue.push(change);
        else
          recheckAccess(everyListener().filter(({ member, sessionId }) => [member.id, sessionId].includes(change.id)));
      }
      if (queue.length > 0) draining ??= drain();
    },

    onGap: () => recheckAccess(everyListener()),
    accessChanges: () => accessChanges,
    finish: () => draining,
  };
}
