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

const sharedOptions = {
  roots: ['src', 'test'],
  setupFilesAfterEnv: ['./test/support/setupJest.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyStylesheet.ts',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
};

/** @type {import('jest').Config} */
module.exports = {
  globalSetup: './test/acceptance/support/globalSetup.ts',
  globalTeardown: './test/acceptance/support/globalTeardown.ts',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    },
    // Android repeats what can differ between the platforms: navigation, links and phone behaviour.
    {
      ...sharedOptions,
      preset: 'jest-expo/android',
      testMatch: [
        '**/test/phone/*.test.tsx',
        '**/src/routes/*.test.tsx',
        '**/src/screens/connect/*.test.tsx',
      ],
      testPathIgnorePatterns: ['\\.ios\\.test\\.', '/test/bench/'],
    },
  ],
};
