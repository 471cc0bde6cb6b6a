const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'recyclerlistview',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/packages', '<rootDir>/dev', '<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  // With a cold cache, every further worker would transform the same modules again.
  maxWorkers: 1,
  // React reads these for each element, and a global lookup is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'Symbol'],
  // The first test of a file also transforms the app's modules when the cache is cold.
  testTimeout: 120_000,
};
