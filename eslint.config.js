const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const tseslint = require('typescript-eslint');

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

// A layer imports only from itself and from the layers after it.
const layers = [
  ['routes'],
  ['screens'],
  ['components', 'hooks', 'providers'],
  ['stores', 'services'],
  ['theme', 'locales', 'utils'],
].map(toSourcePaths);

const layerZones = layers.slice(1).map((target, index) => ({
  target,
  from: layers.slice(0, index + 1).flat(),
  // Parameter lists and API shapes are types that every layer may name.
  except: ['./paramLists.ts', './apiTypes.ts'],
}));

// Only an entry point imports an adapter, and an adapter holds no state or screen of the app.
const adapterZones = [
  { target: [...layers.flat(), './src/App.tsx'], from: './src/adapters' },
  {
    target: './src/adapters',
    from: toSourcePaths(['routes', 'screens', 'hooks', 'providers', 'stores']),
  },
];

module.exports = defineConfig(
  { ignores: ['server', 'output', '**/dist', '**/.expo', 'src/services/generated'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // Hermes lacks these, and neither Jest nor the browser preview would show it.
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['NumberFormat', 'DateTimeFormat'] },
        { object: 'Object', property: 'groupBy' },
        { property: 'formatToParts' },
        { property: 'toSorted' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './server'] },
            ...layerZones,
            ...adapterZones,
          ],
        },
      ],
    },
  },
);
