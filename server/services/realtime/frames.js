import { isOffice } from '#rules/roles';
import { TOPICS } from './topics.js';

const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

export const encodeFrame = (type, data) => Buffer.from(JSON.stringify({ type, data }));

/** A reader that has fallen this far behind is dropped, and fetches afresh when it comes back. */
export function sendFrames({ socket, connection }, frames) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
  // Corked, they all leave in one system call.
  connection.cork();
  for (const frame of frames) socket.send(frame, { binary: false });
  connection.uncork();
}

/** Returns a function that gives the frame, if any, that tells a member of a change. `record` is missing if deleted. */
export function frameMaker({ topic, id, formerly }, record) {
  const { seenBy, event = `${topic}.updated` } = TOPICS[topic];
  let whole;
  return (member) => {
    const visible = record && seenBy(member, record);
    if (visible) return visible === record ? (whole ??= encodeFrame(event, record)) : encodeFrame(event, visible);
    const hadIt = formerly.includes(member.id) || (!record && isOffice(member));
    return hadIt ? encodeFrame(`${topic}.removed`, { id }) : null;
  };
}
