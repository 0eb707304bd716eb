const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['bench', 'dev', 'test'],
  ['navigation'],
  ['Pages'],
  ['Components', 'adapters', 'context', 'hooks'],
  ['stores'],
  ['services'],
  ['config'],
  ['utils'],
  ['constants', 'locales'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(['build/', 'server/', '**/.expo/', 'services/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
      'no-restricted-imports': [
        'error',
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use RecyclingList.' },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['bench/**', 'dev/**', 'test/**', 'config/build/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['Components/RecyclingList.js'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
