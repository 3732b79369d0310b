import pg from 'pg';

const RECONNECT_MS = 500;

/** A PostgreSQL server, which any number of processes may share. */
export function openPostgresEngine(connectionString, poolOptions, logger) {
  const connection = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...connection, ...poolOptions });
  const logLoss = (error) => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  let listener;
  let retryTimer;
  let isClosed = false;

  /** `onGap` runs once listening resumes: whatever was announced in between was missed. */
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

  return { pool, listen, close };
}
