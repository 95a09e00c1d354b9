import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';
import { layers } from './eslint.layers.mjs';

const SERVER_LAYERS = [
  ...layers('server/src', [
    ['cli'],
    ['features'],
    ['judge', 'screenshots'],
    ['safety'],
    ['model'],
    ['platform', 'text'],
  ]),
  ...layers('server/src/features', [
    ['dataExport'],
    ['community'],
    ['court', 'counsel', 'screenshots'],
    ['aiRequests'],
    ['notices', 'realtime', 'health'],
    ['accounts'],
    ['services.ts'],
    ['events.ts'],
  ]),
  ...layers('server/src/features/court', [['invites', 'replays'], ['cases'], ['makingUp']]),
  ...layers('server/src/features/community', [
    ['reports'],
    ['comments'],
    ['posts', 'votes', 'balance'],
    ['blocks'],
  ]),
  ...layers('server/src/platform', [
    ['http'],
    ['database'],
    ['settings.ts'],
    ['addresses.ts', 'log.ts', 'paths.ts', 'secrets.ts', 'terminal.ts', 'threads.ts', 'time.ts'],
  ]),
];

const APP_LAYERS = [
  ...layers('app/src', [
    ['navigation'],
    ['screens'],
    ['cases', 'community', 'profile'],
    ['components'],
    ['queries'],
    ['sync'],
    ['services'],
    ['stores', 'locales'],
    ['constants', 'utils'],
  ]),
  ...layers('app/src/screens', []),
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'app/public',
    'playwright-report',
    '**/*.generated.ts',
  ]),
  { files: ['app/**'], extends: [expo], settings: { react: { version: '19.2' } } },
  {
    // tsc already resolves every import, and these rules parse each dependency again.
    files: ['app/**'],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Tests drive a whole server, so they stand above every layer.
    files: ['server/src/**/*.ts'],
    ignores: ['**/*.test.ts', '**/testing/**'],
    plugins: { import: imports },
    settings: {
      'import/extensions': ['.ts'],
      'import/resolver': { node: { extensions: ['.ts'] } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: SERVER_LAYERS }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: APP_LAYERS }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  typescript.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
