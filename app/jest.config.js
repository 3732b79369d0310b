const { readdirSync } = require('node:fs');

const mocks = readdirSync(`${__dirname}/tests/support/mocks`);

const phone = (platform, tests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/${tests}`],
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
  // The simulation has no platform code in it, so it runs once.
  projects: [phone('ios', '*.test.js'), phone('android', '**/*.test.js')],
  globalSetup: '<rootDir>/tests/support/serverSetUp.js',
  globalTeardown: '<rootDir>/tests/support/serverTearDown.js',
  testTimeout: 120_000,
};
