import pLimit from 'p-limit';

const UPLOADS_AT_ONCE = 3;

/** An upload is held in memory, so each user's further ones wait, unread. Returns `inTurn(userId, work)`. */
export function createUploadTurns() {
  const queues = new Map();
  return async (userId, work) => {
    const queue = queues.get(userId) ?? { limit: pLimit(UPLOADS_AT_ONCE), length: 0 };
    queues.set(userId, queue);
    queue.length += 1;
    try {
      return await queue.limit(work);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) queues.delete(userId);
    }
  };
}
