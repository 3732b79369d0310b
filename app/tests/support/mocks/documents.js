// Stand-ins for the file system, pickers, share sheet, PDF view and notifications. Files are real, in a temporary folder.

jest.mock('expo-file-system', () => require('../nodeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

// Every picture claims to be a 12 megapixel portrait, and is saved unchanged.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn((uri) => ({
      resize: jest.fn(),
      release() {},
      renderAsync: async () => ({ width: 3000, height: 4000, release() {}, saveAsync: async () => ({ uri }) }),
    })),
  },
}));

jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(async (request) => void pending.set(request.identifier, request)),
    cancelScheduledNotificationAsync: async (identifier) => void pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

// A phone's network stack reads a `{ uri }` part from the disk. Node's needs a Blob.
const { Blob } = require('node:buffer');
const { readFileSync } = require('node:fs');

global.FormData = class extends FormData {
  append(name, part) {
    if (part.uri) super.append(name, new Blob([readFileSync(part.uri)], { type: part.type }), part.name);
    else super.append(name, part);
  }
};
afterAll(() => require('../nodeFileSystem').eraseDisk());
