const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native[^/]*',
  'react-redux',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.ts?(x)'],
      resolver: 'react-native-worklets/jest/resolver',
      moduleNameMapper: {
        // The compiled package has no worklets.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    {
      displayName: 'integration',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/integration/**/*.test.ts'],
    },
  ],
};
