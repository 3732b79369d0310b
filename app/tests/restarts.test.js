import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { platform } from '../src/services/platform';
import { pushGateway } from '../src/services/reminders/pushGateway';
import { syncReminders } from '../src/services/reminders/reminderScheduler';
import { storage } from '../src/services/storage';
import { vault } from '../src/services/vault';
import { planReminders } from '#rules/reminders';
import { createRecord } from '../src/store/createRecord';

test('a reinstalled app does not take up the session that the keychain kept', async () => {
  await vault.write({ user_id: 'someone' });
  expect(await vault.read()).toEqual({ user_id: 'someone' });
  await AsyncStorage.clear();
  expect(await vault.read()).toBeNull();
});

test('reminders from before the app started are set again, once, since a forced stop drops their alarms', async () => {
  const now = '2030-03-01T00:00:00.000Z';
  const expirations = [{ label: 'CDL', due: '2031-01-01' }];
  for (const reminder of planReminders(expirations, Date.parse(now))) await pushGateway.schedule(reminder);
  Notifications.scheduleNotificationAsync.mockClear();

  const workspace = { prefix: 'user/', platform: { storage, clock: { now: () => now } } };
  await syncReminders(workspace, expirations);
  await syncReminders(workspace, expirations);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
  expect(await pushGateway.pending()).toHaveLength(3);
});

test('a change of network wakes the app, and a repeated report of the same one does not', () => {
  const wake = jest.fn();
  const stop = platform.onWake(wake);
  const [report] = addNetworkStateListener.mock.lastCall;
  const wakesAfter = (type, isInternetReachable) => {
    report({ type, isInternetReachable });
    return wake.mock.calls.length;
  };

  expect(wakesAfter('CELLULAR', true)).toBe(1);
  expect(wakesAfter('CELLULAR', true)).toBe(1);
  expect(wakesAfter('CELLULAR', false)).toBe(2);
  expect(wakesAfter('CELLULAR', true)).toBe(3);
  expect(wakesAfter('WIFI', true)).toBe(4);
  stop();
});

test('a draft from before a restart amends what its lost save stored', async () => {
  const api = { post: async () => ({ rate: 900 }) };
  const amend = async (path) => ({ path, rate: 1900 });
  expect(await createRecord(api, '/trips', { id: 'a' }, amend)).toEqual({ rate: 900 });
  const amended = await createRecord(api, '/trips', { id: 'b' }, amend, { mayBeStored: true });
  expect(amended).toEqual({ path: '/trips/b', rate: 1900 });
});
