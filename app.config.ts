import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import palettes from './src/theme/palettes.json';

const config: ExpoConfig = {
  name: 'Lapwing',
  slug: 'lapwing',
  scheme: 'lapwing',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: 'app.lapwing.members' },
  android: {
    package: 'app.lapwing.members',
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: palettes.light.hero,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', color: palettes.light.primary },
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
  ],
};

export default config;
