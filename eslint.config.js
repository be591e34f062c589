const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'repKinds',
  'components',
  'redux',
  'services',
  'domain',
  'theme',
  'i18n',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const productionZone = { target: ['./src', './App.js', './index.js'], from: ['./dev', './tests'] };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'screenshots/'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|redux|expo)' }] }],
    },
  },
  {
    files: ['**/*.test.js', 'tests/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '{bench,e2e,plugins,scripts}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
]);
