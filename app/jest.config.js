const { readdirSync } = require('node:fs');

const mocks = readdirSync(`${__dirname}/tests/support/mocks`);

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFilesAfterEnv: mocks.map((file) => `<rootDir>/tests/support/mocks/${file}`),
  transformIgnorePatterns: ['/node_modules/(?!.*(react-native|expo|@react-navigation|@sentry|p-limit|yocto-queue))'],
  moduleNameMapper: {
    '^#rules/(.*)$': '<rootDir>/../rules/$1',
    // Tests talk to a real server through Node's own network stack.
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    '^ws$': '<rootDir>/../node_modules/ws/index.js',
  },
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  globalSetup: '<rootDir>/tests/support/serverSetUp.js',
  globalTeardown: '<rootDir>/tests/support/serverTearDown.js',
  testTimeout: 120_000,
};
