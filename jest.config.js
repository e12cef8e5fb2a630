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
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  // Device adapters need their native modules, so they run only on a phone.
  collectCoverageFrom: ['App.tsx', '{src,cli}/**/*.{ts,tsx}', '!src/native/**', '!**/__tests__/**'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { lines: 80, branches: 70 } },
};
