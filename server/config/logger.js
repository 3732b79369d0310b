import pino from 'pino';

/** JSON lines on standard output. Lines that cannot be written, as on a full disk, are dropped: the server goes on. */
export function createLogger({ logLevel }) {
  const output = pino.destination({ sync: true, maxLength: 1024 * 1024 }).on('error', () => {});
  return pino({ level: logLevel, base: null }, output);
}
