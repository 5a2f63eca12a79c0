const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const notInHermes = 'Node and Chromium have this, but the phone’s engine does not.';
const toolingImports = {
  group: ['**/dev/**', '**/test/**', '@paddlehatch/dev*'],
  message: 'The product never imports its tooling. Hand stand-ins in from an entry point.',
};
const hardwareImports = {
  regex:
    '^expo-(audio|camera|haptics|image-picker|location|notifications|secure-store|task-manager)$' +
    '|async-storage|netinfo|react-native-maps',
  message: 'Only app/src/device/ touches the hardware.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // These two mistake CommonJS packages' members for named exports.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'server/**', 'dev/**', 'bench/**', 'app/*.config.js', 'app/test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/src/**', 'rules/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
          (property) => ({ property, message: notInHermes }),
        ),
      ],
    },
  },
  {
    files: ['{app,server}/index.js', '{app,server,rules}/src/**', 'server/scripts/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingImports, hardwareImports] }] },
  },
  {
    files: ['app/src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingImports] }] },
  },
  {
    files: ['**/test/**', 'dev/jest/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
]);
