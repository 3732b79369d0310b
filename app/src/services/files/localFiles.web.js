import { del, get, keys, set } from 'idb-keyval';

const keyOf = (prefix, name) => `${prefix}files/${name}`;
const addresses = new Map();

export const localFiles = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  async find(prefix, name) {
    const key = keyOf(prefix, name);
    const file = await get(key);
    if (!file) return null;
    if (!addresses.has(key)) addresses.set(key, URL.createObjectURL(file));
    return { uri: addresses.get(key), mime: file.type, size: file.size, formPart: file };
  },

  write: (prefix, name, mime, bytes) =>
    set(keyOf(prefix, name), new File([bytes], name, { type: mime, lastModified: Date.now() })),

  async removeWhere(prefix, isUnwanted) {
    const folder = keyOf(prefix, '');
    for (const key of (await keys()).filter((stored) => stored.startsWith(folder))) {
      if (!isUnwanted(key.slice(folder.length), (await get(key))?.lastModified)) continue;
      URL.revokeObjectURL(addresses.get(key));
      addresses.delete(key);
      await del(key);
    }
  },

  /** A browser reads picked files where they lie. */
  removeTemporary() {},
};
