// jest-expo 59 warns unless React Native's preset has this older value, which it then replaces in any case.
require('@react-native/jest-preset').transformIgnorePatterns = [
  'node_modules/(?!((jest-)?react-native|@react-native(-community)?)/)',
];

const { getAndroidPreset } = require('jest-expo/config');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const [BABEL_JEST_PATH] = getAndroidPreset().transform[SOURCE_FILE_PATTERN];

function createProject(platform, testMatch) {
  const transformer = [
    BABEL_JEST_PATH,
    {
      configFile: require.resolve('./test/babel.config.js'),
      // Without `engine`, Babel also rewrites classes and other syntax that Hermes runs unchanged.
      caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/set-up-libraries.ts', '<rootDir>/test/set-up-tests.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    // lucide-react-native is published as .mjs files, which the preset does not transform.
    transform: { [SOURCE_FILE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    clearMocks: true,
  };
}

// The test script passes --no-compilation-cache to Node, whose cache otherwise keeps 25 MB for each finished test file.
module.exports = {
  projects: [
    createProject('android', ['<rootDir>/test/**/*.test?(.android).{ts,tsx}']),
    // These cover each use of `Platform`, the sheets, the device adapters and the main tasks.
    createProject('ios', [
      '<rootDir>/test/screens/{add-listing,bookings,payment,session,sheet-keyboard}.test.ts',
      '<rootDir>/test/device/*.test.{ts,tsx}',
    ]),
  ],
  // By default Jest leaves one core free, and so runs serially on two cores.
  maxWorkers: 2,
  testSequencer: '<rootDir>/test/platform-sequencer.js',
  // A busy machine takes longer than the default 500 ms to free a worker's memory, which Jest reports as an open handle.
  workerGracefulExitTimeout: 10_000,
  // With an empty cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 120_000,
};
