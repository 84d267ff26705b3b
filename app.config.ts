import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import palettes from './src/theme/palettes.json';

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST);

// Emailed links point at the server. Neither platform verifies a link that is not https.
const appLinkHost = process.env.EXPO_PUBLIC_API_URL?.match(/^https:\/\/([^/:]+)/)?.[1];
const appLinkPaths = ['/invitation', '/reset-password'];

// These plugins fail a prebuild without Firebase's files. react-native.config.js links the packages.
const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** Raise it for each upload to a store. */
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: 'Lapwing',
  slug: 'lapwing',
  scheme: 'lapwing',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: 'app.lapwing.members',
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
  },
  android: {
    package: 'app.lapwing.members',
    versionCode: BUILD_NUMBER,
    // Expo's template declares these. The system photo picker needs no storage permission.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: GOOGLE_SERVICES_JSON,
    intentFilters: appLinkHost
      ? appLinkPaths.map((path) => ({
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: appLinkHost, path },
        }))
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: palettes.light.hero,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      {
        cameraPermission: 'Lapwing uses the camera to scan your centre’s QR code.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        photosPermission: 'Lapwing sends only the photo that you choose to your centre.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification-icon.png',
        color: palettes.light.primary,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 180,
        backgroundColor: palettes.light.background,
        dark: {
          image: './assets/brand/splash-dark.png',
          backgroundColor: palettes.dark.background,
        },
      },
    ],
    'expo-web-browser',
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

export default config;
