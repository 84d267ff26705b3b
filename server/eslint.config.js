import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const entryLayer = toSourcePaths(['routes', 'middleware', 'realtime', 'jobs', 'cli']);
const serviceLayer = toSourcePaths(['services']);
const baseLayer = toSourcePaths([
  'rules',
  'models',
  'integrations',
  'emails',
  'pages',
  'pdf',
  'config',
]);

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['{src,dev}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    extends: [tseslint.configs.recommendedTypeChecked, importX.flatConfigs.typescript],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            { target: serviceLayer, from: entryLayer },
            { target: baseLayer, from: [...entryLayer, ...serviceLayer] },
          ],
        },
      ],
    },
  },
);
