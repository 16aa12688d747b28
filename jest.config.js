const plainNode = {
  testEnvironment: 'node',
  // Looking up a global in Jest's sandbox is slow enough to dominate byte and sample loops.
  sandboxInjectedGlobals: [
    'Array',
    'ArrayBuffer',
    'DataView',
    'Float32Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Uint8Array',
  ],
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
  // These tests load no React Native code, and SWC compiles them much faster than its Babel preset.
  transform: {
    '\\.[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript' },
          transform: { useDefineForClassFields: false },
        },
      },
    ],
  },
};

// Prefixes of the packages that give React Native their source or ES modules.
const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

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
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      // The icons are published as `.mjs`.
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
      setupFiles: [
        ...plainNode.setupFiles,
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/screens/setUp.ts',
        '<rootDir>/test/support/screens/failOnConsoleOutput.ts',
      ],
    },
  ],
};
