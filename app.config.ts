import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#076B7D';

const config: ExpoConfig = {
  name: 'Qalada',
  slug: 'qalada',
  scheme: 'qalada',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'kz.qalada.app' },
  android: { package: 'kz.qalada.app' },
  plugins: [
    'expo-router',
    ['expo-splash-screen', { image: './assets/splash-icon.png', backgroundColor: BRAND_COLOR }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
