// eslint-disable-next-line @typescript-eslint/no-require-imports
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = transformIgnorePatterns;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(@exodus/bytes|sonner-native|pretendard|'),
    ...otherPatterns,
  ],
  // The tests reach a real server, so these two take their Node builds.
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/startServer.ts',
  globalTeardown: '<rootDir>/testing/stopServer.ts',
  testTimeout: 180_000,
};
