// docs/phone-app.md explains the three settings that a company gives its own build.
const APP_ID = process.env.APP_ID ?? 'com.example.truckingmanagement';
const SERVER_URL = process.env.SERVER_URL ?? '';
const PASSKEY_DOMAIN = process.env.PASSKEY_DOMAIN;

// Libraries and Expo's template declare these, and the app uses none of them.
// WRITE_EXTERNAL_STORAGE stays: before Android 10, the camera does not open without it.
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

module.exports = {
  name: 'Trucking Management',
  slug: 'trucking-management',
  version: '1.0.0',
  scheme: 'trucking',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: PASSKEY_DOMAIN ? [`webcredentials:${PASSKEY_DOMAIN}`] : [],
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Without it, Android 12 and later deliver the 09:00 reminders late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: SERVER_URL },
  plugins: [
    'expo-font',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Scan bills of lading, proofs of delivery and other documents.',
        photosPermission: 'Choose pictures of documents to upload.',
        microphonePermission: false,
      },
    ],
  ],
};
