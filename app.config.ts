// Lets this file import the TypeScript modules in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PERMISSION_TEXTS } from './plugins/permissionTexts';

const BRAND_COLOR = '#076B7D';
const DARK_BRAND_COLOR = '#0B4450';
const APPLICATION_ID = 'kz.qalada.app';

const RELEASE_PROFILES = ['preview', 'production'];
const RELEASE_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
  'EAS_PROJECT_ID',
];

const { env } = process;

if (RELEASE_PROFILES.includes(env.EAS_BUILD_PROFILE ?? '')) {
  const missingNames = RELEASE_VARIABLES.filter((name) => !env[name]);
  if (missingNames.length > 0) {
    throw new Error(`The ${env.EAS_BUILD_PROFILE} build needs ${missingNames.join(', ')}.`);
  }
  if (!env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https://; a release build blocks HTTP.');
  }
}

const config: ExpoConfig = {
  name: 'Qalada',
  slug: 'qalada',
  scheme: 'qalada',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ru: { ios: PERMISSION_TEXTS.ru }, kk: { ios: PERMISSION_TEXTS.kk } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.ru,
      CFBundleDevelopmentRegion: 'ru',
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP reaches only a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // Expo's push service reaches Android through Firebase Cloud Messaging, which needs this file.
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    // A backup would copy an account's cache and drafts off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these. The system's calendar form and photo picker need no permission, and
    // no notification is scheduled. WRITE_EXTERNAL_STORAGE stays for the camera on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-calendar',
    'expo-image-picker',
    'expo-speech-recognition',
    'expo-video',
    '@react-native-community/datetimepicker',
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    './plugins/withNavigationApps',
  ],
  experiments: { typedRoutes: true },
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
};

export default config;
