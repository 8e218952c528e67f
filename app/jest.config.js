const preset = require('@react-native/jest-preset');

// West of UTC, a calendar date that is parsed as an instant displays as the previous day.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/',
  'color(-string|-convert|-name)?/',
  'react-error-boundary/',
  'standard-navigation',
  'uuid/',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  testEnvironment: '<rootDir>/test/AppTestEnvironment.js',
  testTimeout: 30_000,
  // StatusBar keeps an immediate's handle across tests. Passing a fake handle to Node's
  // clearImmediate stalls every later immediate, and with them React's scheduler.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
  transform: {
    ...preset.transform,
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpTests.ts'],
};
