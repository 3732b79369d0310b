import * as SecureStore from 'expo-secure-store';

const KEY = 'credentials';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The signed-in user's id, server and tokens, in the phone's keychain. */
export const vault = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (credentials) => SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
