const { availableParallelism } = require('node:os');

// Far from every sample beach, so that a time printed in the machine's zone fails a test.
process.env.TZ = 'America/Los_Angeles';
// Expo's own fetch needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const importMeta = 'babel-plugin-transform-import-meta';

// Packages that Jest cannot load until Babel has been over them.
const shippedAsSource = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];
const shippedAsModules = ['supercluster', 'kdbush', 'p-limit', 'yocto-queue'];
const allPackagesBut = (names) => [`/node_modules/(?!${names.join('|')})`];

const onNode = {
  transform: {
    '\\.js$': ['babel-jest', { plugins: [importMeta, '@babel/plugin-transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: allPackagesBut(shippedAsModules),
  setupFilesAfterEnv: ['<rootDir>/rules/test/support/seed.js'],
};

const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: [importMeta],
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: allPackagesBut([...shippedAsSource, ...shippedAsModules]),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/app/test/support/setup.js'],
});

// Jest runs these only if a test of such a project is selected.
const withDatabase = {
  globalSetup: '<rootDir>/dev/jest/globalSetup.js',
  globalTeardown: '<rootDir>/dev/jest/globalTeardown.js',
};

module.exports = {
  testTimeout: 60_000,
  // The tests spend about half of their time waiting for PostgreSQL and sockets.
  maxWorkers: Math.min(Math.ceil(availableParallelism() * 1.5), 6),
  projects: [
    { displayName: 'rules', testMatch: ['<rootDir>/rules/test/*.test.js'], ...onNode },
    { displayName: 'project', testMatch: ['<rootDir>/{app/test/build,test}/*.test.js'], ...onNode },
    {
      displayName: 'server',
      testMatch: ['<rootDir>/{server,dev}/test/*.test.js'],
      ...onNode,
      ...withDatabase,
    },
    {
      displayName: 'ios',
      testMatch: ['<rootDir>/app/test/*.test.{js,jsx}'],
      ...onPhone('ios'),
      ...withDatabase,
    },
    {
      // Only device/ differs by platform.
      displayName: 'android',
      testMatch: ['<rootDir>/app/test/{device,wholeRental}.test.{js,jsx}'],
      ...onPhone('android'),
      ...withDatabase,
    },
  ],
};
