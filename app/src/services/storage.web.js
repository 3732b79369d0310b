import { delMany, get, keys, set, update } from 'idb-keyval';

// IndexedDB, because a browser's AsyncStorage holds 5 MB and cannot update a key atomically across tabs.
export const storage = {
  read: (key) => get(key),
  write: (key, value) => set(key, value),
  async update(key, change) {
    let value;
    await update(key, (stored) => (value = change(stored)));
    return value;
  },
  removeUnder: async (prefix) => delMany((await keys()).filter((key) => key.startsWith(prefix))),
};
