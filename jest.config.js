const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'mobx',
  'uuid',
]

const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
]

// These directories import no React Native, so they run once and not once per platform.
const NODE_TEST_DIRECTORIES = ['domain', 'dataset', 'native']

const nodeProject = {
  displayName: 'node',
  testMatch: NODE_TEST_DIRECTORIES.map(directory => `<rootDir>/test/${directory}/**/*.test.js`),
  setupFilesAfterEnv: ['<rootDir>/test/support/setupCommon.js'],
  transformIgnorePatterns,
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    fakeTimers: { enableGlobally: true },
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map(directory => `<rootDir>/test/${directory}/`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupCommon.js', '<rootDir>/test/support/setupReactNative.js'],
    transformIgnorePatterns,
    // The worklets Babel plugin recognises gesture callbacks only in the library's source files.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
  }
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first test of a file also transforms React Native when the cache is empty.
  testTimeout: 120_000,
}
