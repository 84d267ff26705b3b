// Far from every test centre's timezone, so that code which reads the phone's timezone fails.
process.env.TZ = 'America/Los_Angeles';

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'nativewind',
  'toastify-react-native',
  'react-error-boundary',
  'standard-navigation',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo/ios',
  roots: ['src', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
  globalSetup: './test/acceptance/support/globalSetup.ts',
  globalTeardown: './test/acceptance/support/globalTeardown.ts',
  setupFilesAfterEnv: ['./test/support/setupJest.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyStylesheet.ts',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  testTimeout: 60_000,
};
