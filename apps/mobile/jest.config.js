// jest-expo 59 warns unless React Native's preset has this older value, which it then replaces in any case.
require('@react-native/jest-preset').transformIgnorePatterns = [
  'node_modules/(?!((jest-)?react-native|@react-native(-community)?)/)',
];

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

function createProject(platform, preset) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [`<rootDir>/test/**/*.test?(.${platform}).{ts,tsx}`],
    setupFilesAfterEnv: ['<rootDir>/test/set-up-libraries.ts', '<rootDir>/test/set-up-tests.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    // lucide-react-native is published as .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': preset.transform[SOURCE_FILE_PATTERN] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('android', getAndroidPreset()), createProject('ios', getIOSPreset())],
  // By default Jest leaves one core free, and so runs serially on two cores.
  maxWorkers: 2,
  // With an empty cache, the first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
