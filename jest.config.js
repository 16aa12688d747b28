const plainNode = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...plainNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/logic/**/*.test.ts'],
    },
    {
      ...plainNode,
      displayName: 'conformance',
      testMatch: ['<rootDir>/test/conformance/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    },
  ],
};
