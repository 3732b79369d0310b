import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { DEFAULT_SERVER_URL } from '../config/server';
import { createHttp } from './http';
import { storage } from './storage';
import { vault } from './vault';

/** Calls back when the app comes to the front or the network changes. Returns a function that stops it. */
function onWake(callback) {
  let network;
  // Android reports every change of signal strength, which is no reason to reconnect.
  function onNetworkState({ type, isInternetReachable }) {
    const before = network;
    network = `${type} ${isInternetReachable}`;
    if (network !== before) callback();
  }
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && callback()),
    addNetworkStateListener(onNetworkState),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Everything that the client needs from the device. The fault simulation passes in its own. */
export const platform = {
  defaultServerUrl: DEFAULT_SERVER_URL,
  storage,
  vault,
  send: createHttp(),
  openSocket: (url) => new WebSocket(url),
  onWake,
  newId: randomUUID,
  clock: {
    now: () => new Date().toISOString(),
    random: Math.random,
    setTimeout: (callback, ms) => setTimeout(callback, ms),
    clearTimeout: (timer) => clearTimeout(timer),
  },
};
