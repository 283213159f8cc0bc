import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

// prettier-ignore
const SERVER_LAYERS = [
  ['media', 'users', 'notifications', 'taxonomy', 'audit'],
  ['auth', 'addresses', 'items', 'cards', 'wallet', 'identity', 'blocks'],
  ['search', 'favourites', 'follows', 'fit', 'chat', 'withdrawals'],
  ['offers', 'orders', 'savedSearches', 'shows'],
  ['checkout', 'claims', 'reviews'],
  ['moderation', 'accountDeletion', 'dataExport'],
].map(layer => layer.map(name => `./server/src/modules/${name}`));

const APP_LAYERS = [
  ['./src/design-system', './src/config'],
  ['./src/services'],
  ['./src/shared'],
  ['./src/hooks'],
  ['./src/view/elements'],
  ['./src/view/screens'],
];

/** Forbids each layer to import from the layers after it. */
function createLayerZones(layers) {
  return layers.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: layers.slice(index + 1).flat(),
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones(SERVER_LAYERS),
  ...createLayerZones(APP_LAYERS),
  { target: './src', from: ['./dev', './__tests__', './e2e', './server'] },
  { target: './server/src', from: ['./server/dev', './server/test'] },
  {
    target: [
      './src/App.tsx',
      './src/navigation',
      './src/shared',
      './src/hooks',
      './src/view',
    ],
    from: './src/services/native',
  },
];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    'test-results',
    'server/dist',
    'server/tmp',
    'src/shared/api/generatedApi.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowWithName: 'Payloads$' },
      ],
    },
  },
  {
    files: ['*.js'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        process: 'readonly',
        __dirname: 'readonly',
        __DEV__: 'readonly',
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import lucide-react-native/icons/<name>: the package root adds 2.4 MB.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': [
        'error',
        // These promises resolve with the error instead of rejecting.
        { allowForKnownSafePromises: ['SafePromise'] },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
);
