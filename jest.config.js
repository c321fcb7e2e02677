const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Keeps Node's fetch classes; the native module behind expo/fetch is a stub in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A device zone far from the account's exposes dates that wrongly pass through it.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver.js',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@formatjs|@shopify/flash-list|fast-check|pure-rand|'),
    ),
  })),
};
