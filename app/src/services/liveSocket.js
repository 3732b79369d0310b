import { Refusal } from '#rules/Refusal';
import { createBackoff } from './backoff';

const HEARTBEAT_MS = 10_000;
const ACK_TIMEOUT_MS = 15_000;

/**
 * Keeps a socket to the server open. `nextUrl` is asked before each attempt, and may answer null to sit one out.
 * `onAttempt` hears whether the attempt opened.
 */
export function createLiveSocket({ openSocket, clock, nextUrl, onAttempt, onFrame }) {
  const backoff = createBackoff(clock);
  const awaitedAcks = new Map();
  let line = null;
  let isClosed = false;

  function receive({ type, data }) {
    if (type === 'message.ack') awaitedAcks.get(data.client_id)?.resolve(data);
    else if (type === 'message.error') {
      awaitedAcks.get(data.client_id)?.reject(new Refusal(data.error.code, { ...data.error, status: data.status }));
    } else if (type !== 'pong') onFrame(type, data);
  }

  /** Resolves when the connection is over. A lost signal closes nothing, so silence after a ping ends it too. */
  function hold(url) {
    return new Promise((resolve) => {
      const socket = openSocket(url);
      let wasHeard = false;
      let timer;

      function end() {
        clock.clearTimeout(timer);
        Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
        socket.close();
        if (!line.isOpen && !isClosed) onAttempt(false);
        line = null;
        awaitedAcks.forEach(({ reject }) => reject(new Refusal('unreachable')));
        resolve();
      }

      function beat() {
        if (!wasHeard) return end();
        wasHeard = false;
        line.send('ping');
        timer = clock.setTimeout(beat, HEARTBEAT_MS);
      }

      line = { isOpen: false, end, send: (type, data) => socket.send(JSON.stringify({ type, data })) };
      timer = clock.setTimeout(beat, HEARTBEAT_MS);
      socket.onerror = () => {};
      socket.onclose = end;
      socket.onopen = () => {
        line.isOpen = wasHeard = true;
        backoff.reset();
        onAttempt(true);
      };
      socket.onmessage = ({ data }) => {
        wasHeard = true;
        receive(JSON.parse(data));
      };
    });
  }

  return {
    async run() {
      while (!isClosed) {
        const url = await nextUrl();
        if (url && !isClosed) await hold(url);
        if (!isClosed) await backoff.wait();
      }
    },

    /** Sends a frame whose data has a `client_id`, and resolves with the data of its ack. */
    async ask(type, data) {
      if (!line?.isOpen) throw new Refusal('unreachable');
      let timer;
      return new Promise((resolve, reject) => {
        awaitedAcks.set(data.client_id, { resolve, reject });
        timer = clock.setTimeout(() => line?.end(), ACK_TIMEOUT_MS);
        line.send(type, data);
      }).finally(() => {
        clock.clearTimeout(timer);
        awaitedAcks.delete(data.client_id);
      });
    },

    /** Starts afresh, for when the network or the app's time in the background may have left the socket dead. */
    reconnect() {
      backoff.reset();
      line?.end();
    },

    close() {
      isClosed = true;
      backoff.reset();
      line?.end();
    },
  };
}
