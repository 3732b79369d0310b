const triedBodies = new Map();

/**
 * Posts a record that carries its own id. An earlier try may have arrived although its reply did not, and the server
 * then keeps that one. So if the record has changed between tries, or `mayBeStored`, `amend` brings the two level.
 */
export async function createRecord(api, path, record, amend, { mayBeStored = false } = {}) {
  const tried = triedBodies.get(record.id) ?? new Set();
  triedBodies.set(record.id, tried.add(JSON.stringify(record)));
  const stored = await api.post(path, record);
  const result = mayBeStored || tried.size > 1 ? await amend(`${path}/${record.id}`) : stored;
  triedBodies.delete(record.id);
  return result;
}
