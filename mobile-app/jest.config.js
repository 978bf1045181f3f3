const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const nativeMocks = readdirSync(join(__dirname, 'test/mocks')).map((file) => `<rootDir>/test/mocks/${file}`);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFiles: ['react-native-gesture-handler/jestSetup', ...nativeMocks],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

// A first render transforms much of React Native, which takes long on a loaded machine.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
