const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_SOURCE = './app/src';
const MODULE_NAMES = ['orders', 'calls', 'time', 'checklists', 'queue', 'requests', 'bookings', 'passes', 'tasks'];

/** A directory may import only from its own layer and the layers after it. */
const APP_LAYERS = [['navigation'], ['features'], ['common'], ['data', 'components'], ['services', 'theme', 'i18n']];

const toAppPaths = (directories) => directories.map((directory) => `${APP_SOURCE}/${directory}`);

const importZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: toAppPaths(layer),
    from: toAppPaths(['adapters', ...APP_LAYERS.slice(0, index).flat()]),
  })),
  { target: `${APP_SOURCE}/components`, from: `${APP_SOURCE}/data` },
  { target: `${APP_SOURCE}/data`, from: `${APP_SOURCE}/components` },
  ...MODULE_NAMES.map((name) => ({
    target: `${APP_SOURCE}/features/${name}`,
    from: `${APP_SOURCE}/features`,
    except: [`./${name}`],
  })),
  { target: './domain', from: ['./app', './functions', './web'] },
  { target: ['./app', './web'], from: './functions' },
  { target: ['./app', './domain', './functions', './web'], from: ['./dev', './tests'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'test-results/']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['{app,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'structuredClone'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        {
          object: 'Intl',
          property: 'DateTimeFormat',
          message: "It uses the phone's zone data; use domain's date functions.",
        },
      ],
    },
  },
]);
