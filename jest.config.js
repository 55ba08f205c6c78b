/** Prefixes of the packages that resolve to Flow, TypeScript or ES modules. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?react-navigation',
  'standard-navigation',
  'sonner-native',
  'lucide',
  '@?ark',
  'immer',
  'katex/dist/fonts',
  'kysely',
  'i18next',
  'react-i18next',
  'd3-',
  'internmap',
  'fast-check',
  'fast-png',
  'fflate',
  'iobuffer',
  'pure-rand',
  'unicode-segmenter',
  'uuid',
];

function createProject(displayName, preset, testMatch) {
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName,
    preset,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const PHONE_TESTS = '**/*.phone.test.{ts,tsx}';

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 300_000,
  projects: [
    createProject('unit', 'jest-expo', ['**/*.test.{ts,tsx}', `!${PHONE_TESTS}`]),
    createProject('ios', 'jest-expo/ios', [PHONE_TESTS]),
    createProject('android', 'jest-expo/android', [PHONE_TESTS]),
  ],
};
