const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@sentry', '@shopify/flash-list', '@maplibre', '@mapbox'];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/lib', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeModules.ts', '<rootDir>/test/setup/resetBetweenTests.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.{ts,tsx}';

module.exports = {
  // With a cold cache, the first test of a run also compiles every screen.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['<rootDir>/lib/**/__tests__/*.test.{ts,tsx}', ACCEPTANCE_TESTS]),
    createProject('android', [ACCEPTANCE_TESTS]),
  ],
};
