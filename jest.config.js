// Far from every sample beach, so that a time printed in the machine's zone fails a test.
process.env.TZ = 'America/Los_Angeles';
// Expo's own fetch needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const importMeta = 'babel-plugin-transform-import-meta';
const shippedAsSource = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/app/test/*.test.{js,jsx}'],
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
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsSource.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/app/test/support/setup.js'],
});

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/server/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/server/test/support/globalTeardown.js',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{rules/test,server/test,app/test/build}/*.test.js'],
      transform: {
        '\\.js$': [
          'babel-jest',
          { plugins: [importMeta, '@babel/plugin-transform-modules-commonjs'] },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/rules/test/support/seed.js'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
