import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

const inTurn = pLimit(1);

async function read(key) {
  return JSON.parse(await AsyncStorage.getItem(key)) ?? undefined;
}

const write = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** JSON values by key. `update` changes one with no other update in between, and resolves to the new value. */
export const storage = {
  read,
  write,
  update: (key, change) =>
    inTurn(async () => {
      const value = change(await read(key));
      await write(key, value);
      return value;
    }),
  removeUnder: (prefix) =>
    inTurn(async () =>
      AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))),
    ),
};
