import type { ExpoConfig } from 'expo/config';
import { FIREBASE_FILES, hasFirebase } from './plugins/firebaseFiles';
import { version } from './package.json';

// What makes this a region's own app. Change the defaults here, or set them in the environment or in mobile/.env.
const {
  APP_NAME = 'Public Library',
  APP_ID = 'org.example.publiclibrary',
  APP_SCHEME = 'publiclibrary',
  BUILD_NUMBER = '1',
  SERVER_URL,
  GOOGLE_MAPS_KEY,
  RELEASE,
} = process.env;

const server = SERVER_URL ? URL.parse(SERVER_URL) : undefined;
if (server === null || (server && !/^https?:$/.test(server.protocol)))
  throw new Error(`SERVER_URL must be an address such as https://library.example.org, not "${SERVER_URL}".`);
/** Passkeys and links into the app need a host with a certificate. */
const secureHost = server?.protocol === 'https:' ? server.hostname : undefined;
const isRelease = RELEASE === '1';
if (isRelease && !secureHost) throw new Error('A release build needs a SERVER_URL that starts with https://.');

const WINE = '#8B2020';

/** Added by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

const faceIDPermission = 'Face ID unlocks your library card.';
const noMicrophone = { microphonePermission: false, recordAudioAndroid: false };

const plugins: ExpoConfig['plugins'] = [
  './plugins/withoutPush',
  './plugins/withShelfOutOfBackups',
  [
    'expo-splash-screen',
    { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#FAF7F2', dark: { backgroundColor: '#121212' } },
  ],
  ['expo-audio', { ...noMicrophone, enableBackgroundPlayback: true }],
  'expo-background-task',
  [
    'expo-camera',
    { ...noMicrophone, cameraPermission: 'The camera reads a book’s barcode, to find it in the library.' },
  ],
  ['expo-local-authentication', { faceIDPermission }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Your location shows which libraries are nearest. It never leaves your phone.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification.png', color: WINE }],
  // Its Android backup rules take in no files, which also keeps books out of a transfer to a new phone.
  ['expo-secure-store', { faceIDPermission, configureAndroidBackup: true }],
  ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
];

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'public-library',
  scheme: APP_SCHEME,
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    associatedDomains: secureHost ? [`webcredentials:${secureHost}`, `applinks:${secureHost}`] : undefined,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease } },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive.png',
      monochromeImage: './assets/adaptive.png',
      backgroundColor: WINE,
    },
    blockedPermissions: [...UNUSED_PERMISSIONS, 'com.google.android.c2dm.permission.RECEIVE'],
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    intentFilters: secureHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: secureHost, pathPrefix: '/app/' },
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [...plugins, ...(hasFirebase ? firebasePlugins : [])],
  extra: { serverUrl: server?.origin, hasFirebase, hasMapsKey: Boolean(GOOGLE_MAPS_KEY) },
};
export default config;
