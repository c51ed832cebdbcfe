/** Their `.test.ts` files run without React Native, which is slow to load. */
const PLAIN_NODE_DIRECTORIES = [
  'bench',
  'dev',
  'src/db',
  'src/documents',
  'src/domain',
  'src/services',
  'src/store',
  'src/workflows',
];

/** Packages that ship no CommonJS build, so Babel must transform them. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@gorhom',
  '@react-navigation',
  '@sentry',
  '@shopify',
  'p-timeout',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  // A screen test renders the whole app, after a cold transform on a first run.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: PLAIN_NODE_DIRECTORIES.map(
        directory => `<rootDir>/${directory}/**/*.test.ts`,
      ),
      setupFilesAfterEnv: ['./dev/testing/setup/setUpTests.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: [
        '/node_modules/',
        `<rootDir>/(${PLAIN_NODE_DIRECTORIES.join('|')})/.*\\.test\\.ts$`,
      ],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        '@shopify/flash-list/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
      ],
      setupFilesAfterEnv: [
        './dev/testing/setup/setUpTests.ts',
        './dev/testing/setup/setUpReactNative.ts',
      ],
    },
  ],
};
