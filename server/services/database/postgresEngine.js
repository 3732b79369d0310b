import pg from 'pg';
import { Refusal } from '#rules/Refusal';

const RECONNECT_MS = 500;
const LIVENESS = { connectionTimeoutMillis: 10_000, keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

// Compiling a query costs far more than any of ours takes to run, and the type parsers read ISO dates alone.
const SESSION_SETTINGS = '-c jit=off -c DateStyle=ISO';

/** A PostgreSQL server, which any number of processes may share. */
export function openPostgresEngine(connectionString, clientOptions, logger) {
  const connection = { connectionString, options: SESSION_SETTINGS, ...LIVENESS };
  const pool = new pg.Pool({ ...connection, ...clientOptions, idleTimeoutMillis: 300_000 });
  const logLoss = (error) => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  let listener;
  let retryTimer;
  let isClosed = false;

  async function withClient(work) {
    const client = await pool.connect().catch((cause) => Promise.reject(new Refusal('unavailable', { cause })));
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  async function listen(channel, { onMessage, onGap }) {
    listener = new pg.Client(connection);
    listener.on('error', logLoss);
    listener.on('notification', ({ payload }) => onMessage(payload));
    listener.once('end', () => {
      if (isClosed) return;
      retryTimer = setTimeout(() => listen(channel, { onMessage, onGap }).then(onGap, logLoss), RECONNECT_MS);
    });
    await listener.connect();
    await listener.query(`LISTEN ${channel}`);
  }

  async function close() {
    isClosed = true;
    clearTimeout(retryTimer);
    await Promise.all([listener?.end(), pool.end()]);
  }

  return { withClient, giveWay: async () => {}, listen, close };
}
