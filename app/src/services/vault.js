import * as SecureStore from 'expo-secure-store';
import { storage } from './storage';

const KEY = 'credentials';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain when the app is deleted. This mark goes with the app, so a fresh install starts signed out.
const INSTALL_MARK = 'has-signed-in';

/** The signed-in user's id, server and tokens, in the phone's keychain. */
export const vault = {
  async read() {
    return (await storage.read(INSTALL_MARK)) ? JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)) : null;
  },

  async write(credentials) {
    await SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS);
    if (!(await storage.read(INSTALL_MARK))) await storage.write(INSTALL_MARK, true);
  },

  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
