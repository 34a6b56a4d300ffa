// Jest runs the app's components as iOS and as Android would. The other tests use node:test.
const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'marked',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    // The build for phones needs XMLHttpRequest, which Jest lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  globalSetup: './test/native/support/startSeededServer.cjs',
  globalTeardown: './test/native/support/stopSeededServer.cjs',
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
  // Course text renders alike on both platforms, so it is checked on one.
  projects: [
    createProject('ios', ['**/*.test.js']),
    createProject('android', ['**/!(course).test.js']),
  ],
};
