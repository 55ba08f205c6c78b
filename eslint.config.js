const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'e2e/**'];

/** The browser globals that React Native or Expo also defines. */
const PORTABLE_GLOBALS = new Set([
  'AbortController',
  'AbortSignal',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
]);

const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser)
  .filter((name) => !PORTABLE_GLOBALS.has(name))
  .map((name) => ({ name, message: 'Browser globals belong in a .web.ts or .web.tsx file.' }));

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.eslint.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // The type checker covers these rules, and each of them parses every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_ONLY_GLOBALS, { name: 'Float16Array', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Math', property: 'f16round', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: TEST_FILES,
    // Tests have no type annotations, so the parameters of their helpers are implicitly `any`.
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
]);
