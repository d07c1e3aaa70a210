const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = ['**/dev/**', '**/test/**'];
const FIREBASE = ['firebase/*', '!@/firebase/*'];
const UI_LAYERS = ['@/screens/**', '@/components/**', '@/hooks/**', '@/navigation/**'];

/** Imports run one way: screens, components and hooks, stores, services, core. */
function restrictImports(files, group) {
  const patterns = [{ group: [...TOOLING, ...group] }];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = [
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@core', group: 'external' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    extends: [typescriptConfigs.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
  },
  {
    files: ['src/**', 'core/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['functions/src/**'], ['@/**']),
  restrictImports(['src/{screens,navigation}/**'], FIREBASE),
  restrictImports(['src/{components,hooks}/**'], [...FIREBASE, '@/screens/**']),
  restrictImports(['src/stores/**'], [...FIREBASE, ...UI_LAYERS]),
  restrictImports(['src/services/**'], [...UI_LAYERS, '@/stores/**']),
  restrictImports(['core/**'], ['@/**', 'react*', 'expo*', 'firebase*']),
]);
