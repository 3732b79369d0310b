import { statSync, utimesSync } from 'node:fs';
import { dirname } from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { navigationRef } from '../src/navigation/navigationRef';
import { localFiles } from '../src/services/files/localFiles';
import { platform } from '../src/services/platform';
import { cancelAllReminders } from '../src/services/reminders/reminderScheduler';
import { client } from '../src/store/client';
import { topUpReminders } from '../src/store/reminders';
import { palette } from '../src/styles/theme';
import { see, signOut, startAsOwnerOperator, tap } from './support/phone';

const PATIENCE = { timeout: 60_000 };
const PICTURE = { uri: `${__dirname}/../assets/icon.png`, mimeType: 'image/png' };
const DENIED = { status: 'denied', granted: false };
const GRANTED = { status: 'granted', granted: true };

const go = (name, params) => act(async () => navigationRef.navigate(name, params));
const save = (name, request) => act(() => client.workspace.save(name, request));
const setClock = (wallTime) => jest.spyOn(platform.clock, 'now').mockReturnValue(new Date(wallTime).toISOString());
const offered = () => ['Camera', 'Photos', 'Files'].filter((name) => screen.queryByRole('button', { name }));

async function scheduled() {
  await act(() => topUpReminders());
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ trigger, content }) => [new Date(trigger.date), content.body]);
}

/** Jest draws no animation and has no system to dismiss a modal, so this ends the sheet as each platform would. */
async function chooseSource(name) {
  const { onDismiss } = screen.UNSAFE_getAllByProps({ visible: true, transparent: true })[0].props;
  await tap(name);
  if (onDismiss) await act(async () => onDismiss());
}

async function newTrip() {
  const stop = (type, address) => ({
    type,
    address,
    appt_from: '2030-03-01T14:00:00Z',
    appt_to: '2030-03-01T15:00:00Z',
  });
  const stops = [stop('pickup', 'Chicago, IL'), stop('delivery', 'Denver, CO')];
  return save('trips', (api) =>
    api.post('/trips', { reference: 'L-7', rate_type: 'flat', rate: 1, loaded_miles: 1, empty_miles: 0, stops }),
  );
}

async function insuranceDue(expiry) {
  const {
    prefix,
    platform: { newId },
  } = client.workspace;
  const [id, key] = [newId(), newId()];
  await localFiles.write(prefix, key, PICTURE.mimeType, await localFiles.readBytes(PICTURE.uri));
  await act(() =>
    client.workspace.enqueue('document.add', {
      id,
      doc_type: 'insurance',
      owner_type: 'company',
      storage_keys: [key],
      expiry,
    }),
  );
  await waitFor(() => expect(client.stores.outbox.getState()).toEqual({ waiting: [], notSent: [] }), PATIENCE);
  return id;
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  setClock('2030-03-01T08:00');
  await startAsOwnerOperator();
});

afterEach(() => Promise.all([platform.vault.clear(), cancelAllReminders()]));

test('acceptance 10: insurance that expires in 7 days brings a push at 09:00, once, and shows in amber', async () => {
  await insuranceDue('2030-03-08');
  expect(await scheduled()).toEqual([
    [new Date('2030-03-01T09:00'), 'Insurance, Company expires in 7 days'],
    [new Date('2030-03-08T09:00'), 'Insurance, Company expires today'],
  ]);

  // At 09:00 the phone shows the notification and forgets it, and the user taps it.
  setClock('2030-03-01T09:00');
  await Notifications.cancelScheduledNotificationAsync('2030-03-01');
  await act(async () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]());
  expect(navigationRef.getCurrentRoute().name).toBe('Expirations');
  expect(await see('7 days left')).toHaveStyle({ color: palette.amber });
  expect(await scheduled()).toEqual([[new Date('2030-03-08T09:00'), 'Insurance, Company expires today']]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('renewing moves the reminders, and turning them off or signing out clears them', async () => {
  const id = await insuranceDue('2030-03-08');
  await save('documents', (api) => api.patch(`/documents/${id}`, { expiry: '2031-03-31' }));
  const renewed = ['2031-03-01T09:00', '2031-03-24T09:00', '2031-03-31T09:00'].map((time) => new Date(time));
  expect((await scheduled()).map(([at]) => at)).toEqual(renewed);

  await go('NotificationSettings');
  await tap('Remind me on this phone', 'checkbox');
  expect(await scheduled()).toEqual([]);
  await tap('Remind me on this phone', 'checkbox');
  expect(await scheduled()).toHaveLength(3);
  await signOut();
  expect(await scheduled()).toEqual([]);
});

test('with notifications denied, Expirations links to Settings, and allowing them there schedules the reminders', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);
  await insuranceDue('2030-03-08');
  await go('Expirations');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await scheduled()).toEqual([]);

  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  expect(await scheduled()).toHaveLength(2);
  expect(screen.queryByText('Open Settings')).toBeNull();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('acceptance 11: with the camera denied, Scan offers Files and Photos', async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(DENIED);
  getDocumentAsync.mockResolvedValue({ assets: [PICTURE, PICTURE] });
  const trip = await newTrip();
  await go('TripDetail', { id: trip.id });
  await tap('Scan POD/BOL');
  await see(/The camera is off/);
  expect(offered()).toEqual(['Photos', 'Files']);

  await chooseSource('Files');
  await tap('Save document');
  await see('2 pages');
  expect(ImageManipulator.manipulate.mock.results[0].value.resize).toHaveBeenCalledWith({ height: 2000 });
  expect((await client.workspace.api.get('/documents')).items).toMatchObject([
    { trip_id: trip.id, doc_type: 'bol', mime: 'application/pdf' },
  ]);

  await tap(/Bill of lading/);
  await waitFor(
    () =>
      expect(screen.UNSAFE_getByType('Pdf').props).toMatchObject({
        source: { uri: expect.stringMatching(/\.pdf$/) },
        trustAllCerts: false,
      }),
    PATIENCE,
  );
  await tap('Share');
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toMatch(/Bill of lading - Trip L-7\.pdf$/), PATIENCE);
  act(() => screen.UNSAFE_getByType('Pdf').props.onError());
  await see('This PDF cannot be shown');
});

test('refusing the camera when asked leaves Files and Photos on offer', async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
  await tap('Documents', 'tab');
  await tap('Add document');
  await tap('Camera');
  await see(/The camera is off/);
  expect(offered()).toEqual(['Photos', 'Files']);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a refused upload's photo is kept however old it gets, out of iCloud, and signing out erases it", async () => {
  const { prefix } = client.workspace;
  const key = platform.newId();
  await localFiles.write(prefix, key, PICTURE.mimeType, await localFiles.readBytes(PICTURE.uri));
  const lost = {
    id: platform.newId(),
    trip_id: platform.newId(),
    doc_type: 'pod',
    owner_type: 'driver',
    storage_keys: [key],
  };
  await act(() => client.workspace.enqueue('document.add', lost, 'Proof of delivery'));
  await tap('See why');
  utimesSync((await localFiles.find(prefix, key)).uri, 0, 0);
  await act(() => client.workspace.sync());
  await tap('Open Page 1');
  await screen.findByRole('button', { name: 'Zoom in' }, PATIENCE);
  const folder = dirname((await localFiles.find(prefix, key)).uri);
  expect(BlobUtil.ios.excludeFromBackupKey.mock.lastCall).toEqual(Platform.OS === 'ios' ? [folder] : undefined);

  await signOut();
  expect(await localFiles.find(prefix, key)).toBeNull();
});

test("old files are dropped from the phone, but not a driver's own documents", async () => {
  const { prefix, cache } = client.workspace;
  const id = await insuranceDue('2030-03-08');
  const viewed = platform.newId();
  await localFiles.write(prefix, viewed, PICTURE.mimeType, new Uint8Array(1));
  const own = cache.get('documents')[id].storage_key;
  for (const key of [own, viewed]) utimesSync((await localFiles.find(prefix, key)).uri, 0, 0);
  await act(() => client.workspace.sync());
  expect(await localFiles.find(prefix, viewed)).toBeNull();
  expect(statSync((await localFiles.find(prefix, own)).uri).mtimeMs).toBe(0);
});
