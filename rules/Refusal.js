import { ERROR_CATALOGUE } from './errors/catalogue.js';

/** An error from the catalogue, with a message that a driver can act on. */
export class Refusal extends Error {
  constructor(code, { fields, cause, ...details } = {}) {
    const [status, message] = ERROR_CATALOGUE[code] ?? [];
    super(details.message ?? (typeof message === 'function' ? message(details) : message), { cause });
    Object.assign(this, { name: 'Refusal', code, status: details.status ?? status, fields });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Refuses input with a message for each faulty field, keyed by its path: `{ 'stops.0.address': '…' }`. */
export function invalidFields(fields) {
  const faults = Object.entries(fields).map(([path, message]) => (path ? `${path}: ${message}` : message));
  return new Refusal('invalid_input', { fields, message: faults.slice(0, 3).join(' ') });
}

export function parseOrRefuse(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const issues = error.issues.slice(0, 100);
  const fields = {};
  for (const { path, message } of issues) fields[path.join('.')] ??= message;
  throw invalidFields(fields);
}
