import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

// The slug and scheme match the root config, so that a development build opens this project.
const config: ExpoConfig = {
  name: 'Lapwing',
  slug: 'lapwing',
  scheme: 'lapwing',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro' },
};

export default config;
