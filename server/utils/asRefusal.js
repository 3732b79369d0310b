import { Refusal } from '#rules/Refusal';

const OUTAGE = /^(08|53|57|58|E(CONN|NOSPC|PIPE|TIMEDOUT))/;

function codeOf(error) {
  if (error.type === 'entity.too.large') return 'body_too_large';
  if (error.type === 'entity.parse.failed') return 'invalid_json';
  if (error.status === 404) return 'not_found';
  // SQLSTATE class 22 is a value that PostgreSQL cannot read or hold, such as in a made-up page cursor.
  if (error.status < 500 || /^22/.test(error.code)) return 'invalid_input';
  if (error.code === '23505') return 'already_exists';
  return OUTAGE.test(error.code) ? 'unavailable' : 'server_error';
}

/** Turns any error into one from the catalogue, and logs those that are the server's fault. */
export function asRefusal(error, logger) {
  const refusal = error instanceof Refusal ? error : new Refusal(codeOf(error), { cause: error });
  // Only the stack: a database error's other properties quote the row.
  if (refusal.status >= 500) logger.error({ stack: (refusal.cause ?? refusal).stack }, refusal.code);
  return refusal;
}
