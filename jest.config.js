// Expo's own fetch needs native code. Firebase Auth and Functions need Node's instead.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

const SERVER_TESTS = ['<rootDir>/test/rules/', '<rootDir>/test/functions/'];

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: SERVER_TESTS,
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/failOnConsoleOutput.js',
      '<rootDir>/test/support/mockNativeViews.js',
      '<rootDir>/test/support/configureTestingLibrary.js',
    ],
  };
}

module.exports = {
  testTimeout: 120000,
  // Restarts a worker that rendered apps have bloated, and keeps tests in workers on 2 cores too.
  workerIdleMemoryLimit: '2GB',
  projects: [
    createAppProject('ios', ['<rootDir>/test/**/*.test.js']),
    createAppProject('android', [
      '<rootDir>/test/{acceptance,services}/**/*.test.js',
      '<rootDir>/test/**/*.platform.test.js',
    ]),
    {
      displayName: 'emulator',
      testEnvironment: 'node',
      testMatch: SERVER_TESTS.map((directory) => `${directory}**/*.test.js`),
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js'],
    },
  ],
};
