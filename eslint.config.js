const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// From the top down. A folder imports only from the folders after it.
const SERVER_LAYERS = [
  'routes',
  'middleware',
  'controllers',
  'jobs',
  'workflows',
  'domain',
  'views',
  'services',
  'models',
  'utils',
];
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'queries',
  'stores',
  'tracking',
  'api',
  'device',
  'utils',
  'theme',
  'config',
];

const notInHermes = 'Node and Chromium have this, but the phone’s engine does not.';
const toolingImports = {
  group: ['**/dev/**', '**/test/**', '@paddlehatch/dev*'],
  message: 'The product never imports its tooling. Hand stand-ins in from an entry point.',
};
const hardwareImports = {
  regex:
    '^expo-(audio|battery|camera|haptics|image-picker|location|notifications)$' +
    '|^expo-(secure-store|speech|task-manager)$|async-storage|netinfo|react-native-maps',
  message: 'Only app/src/device/ touches the hardware.',
};

const queryImports = { regex: '^@tanstack/', message: 'Only app/src/queries/ calls TanStack.' };
const stateWrites = {
  regex: 'models/bookingStates',
  message: 'Only domain/booking/lifecycle.js writes a booking’s state.',
};

function forbid(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function upwardImports(layers, layer) {
  const above = layers.slice(0, layers.indexOf(layer));
  return {
    regex: `^(\\.\\./)+(${above.join('|')})(/|$)`,
    message: `${layer}/ imports only from the folders below it. See docs/architecture.md.`,
  };
}

function serverPatterns(layer) {
  const patterns = [toolingImports, upwardImports(SERVER_LAYERS, layer)];
  if (layer === 'controllers') {
    patterns.push({ regex: '^\\./', message: 'No controller imports another.' });
  }
  if (layer === 'domain') {
    patterns.push({ regex: '/services/', message: 'A transaction never waits for the outside.' });
  }
  return patterns;
}

function appPatterns(layer) {
  const patterns = [toolingImports, upwardImports(APP_LAYERS, layer)];
  if (layer !== 'device') patterns.push(hardwareImports);
  if (layer !== 'queries') patterns.push(queryImports);
  return patterns;
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      curly: ['error', 'multi-line'],
      // These two mistake CommonJS packages' members for named exports.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'server/**', 'dev/**', 'bench/**', 'app/*.config.js', '**/test/**'],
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
  forbid(
    ['{app,server}/index.js', '{app,server}/src/**', 'server/scripts/**'],
    [toolingImports, hardwareImports, queryImports],
  ),
  ...SERVER_LAYERS.map((layer) =>
    forbid([`server/src/${layer}/**`], [...serverPatterns(layer), stateWrites]),
  ),
  forbid(['server/src/domain/booking/lifecycle.js'], serverPatterns('domain')),
  ...APP_LAYERS.map((layer) => forbid([`app/src/${layer}/**`], appPatterns(layer))),
  forbid(
    ['app/src/components/ui/**'],
    [
      ...appPatterns('components'),
      { regex: '^\\.\\./\\w', message: 'components/ui/ knows nothing of any feature.' },
    ],
  ),
  forbid(
    ['rules/src/**'],
    [
      {
        regex: '^@paddlehatch/|/(app|server|dev|test)/',
        message: 'The rules depend on neither side.',
      },
    ],
  ),
  forbid(
    ['dev/**', 'bench/**'],
    [
      {
        regex: '/test/(?!support/FakePaymentGateway)|/bench/',
        message: 'Tests and the benchmark import dev/, never the other way round.',
      },
    ],
  ),
  {
    files: ['**/test/**', 'dev/jest/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
]);
