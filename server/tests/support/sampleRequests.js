import { importForm } from './providerFiles.js';

/** Sends a request of `ROUTE_SAMPLES`' shape to a route, and gives the reply's `{ status, text }`. */
export async function sendSample(person, { method, path }, { id, query = {}, body, file }, headers) {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => [value].flat().map((each) => [name, asText(each)])),
  );
  const url = `${path.replace(/:\w+/, () => encodeURIComponent(asText(id).toWellFormed()))}?${search}`;
  const response = await person.request(
    method.toUpperCase(),
    url,
    file === undefined ? body : importForm(Buffer.isBuffer(file) ? file : asText(file), body ?? {}),
    headers,
  );
  return { status: response.status, text: await response.text() };
}

const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));

/** The path, as a list of keys, of everything inside a value. */
export function pathsIn(value) {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, part]) => [[key], ...pathsIn(part).map((rest) => [key, ...rest])]);
}

export const valueAt = (value, path) => path.reduce((part, key) => part?.[key], value);

export function withValueAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: withValueAt(value?.[key], rest, replacement) });
}
