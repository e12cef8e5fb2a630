/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'd3-[^/]+',
  'fast-check',
  'immer',
  'internmap',
  'lucide-react-native',
  'pure-rand',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(.cache|android|build|server)/'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // No timer or `findBy` timeout depends on the machine's speed, and `Date` is the same in each run.
  fakeTimers: {
    enableGlobally: true,
    now: Date.UTC(2027, 0, 11, 11),
    // React and Redux Toolkit schedule their updates with these.
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  },
};

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/failOnConsoleOutput.ts',
        '<rootDir>/test/setup/configureRendering.ts',
      ],
    },
  ],
  // With a cold cache, Babel transforms React Native's lazily required modules inside a test.
  testTimeout: 300_000,
  // The default, one less than the core count, runs the files serially on two cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  // Device adapters need their native modules, so they run only on a phone.
  collectCoverageFrom: ['App.tsx', '{src,cli}/**/*.{ts,tsx}', '!src/native/**', '!**/__tests__/**'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { lines: 80, branches: 70 } },
};
