import AsyncStorage from '@react-native-async-storage/async-storage';

let lastUpdate = Promise.resolve();

async function read(key) {
  return JSON.parse(await AsyncStorage.getItem(key)) ?? undefined;
}

const write = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** JSON values by key. `update` changes one with no other update in between, and resolves to the new value. */
export const storage = {
  read,
  write,
  update(key, change) {
    const update = lastUpdate.then(async () => {
      const value = change(await read(key));
      await write(key, value);
      return value;
    });
    lastUpdate = update.catch(() => {});
    return update;
  },
  async removeUnder(prefix) {
    await lastUpdate;
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  },
};
