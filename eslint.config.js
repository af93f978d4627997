const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};

const DEVICE_IMPORTS = {
  group: [
    '**/services/**',
    'firebase',
    'firebase/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-webview',
  ],
  message: 'Only src/services/ imports device or Firebase modules. Use the services object.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', 'zustand'],
  message: 'This layer must stay free of React and Expo.',
};

// From top to bottom. A layer imports only from its own row and the rows below it.
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['store'],
  ['sync', 'formats', 'storage'],
  ['domain'],
];
const FIRST_REACT_FREE_LAYER_INDEX = 3;

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function createLayerConfig(directories, layerIndex) {
  const patterns = [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS];
  if (layerIndex >= FIRST_REACT_FREE_LAYER_INDEX) patterns.push(REACT_IMPORTS);

  const files = directories.map((directory) => `src/${directory}/**`);
  const zones = LAYERS.slice(0, layerIndex)
    .flat()
    .map((directory) => ({ target: './src', from: `./src/${directory}` }));
  const config = restrictImports(files, patterns);
  if (zones.length > 0) config.rules['import/no-restricted-paths'] = ['error', { zones }];
  return config;
}

const MISSING_ON_HERMES = 'Hermes does not provide this.';

const hermesConfig = {
  files: ['index.js', 'src/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['DOMParser', 'crypto', 'Buffer', 'Iterator'].map((name) => ({
        name,
        message: MISSING_ON_HERMES,
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'Segmenter' },
      ].map((restriction) => ({ ...restriction, message: MISSING_ON_HERMES })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
          '[callee.object.callee.object.name!="Object"][callee.property.name!="next"]',
        message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
      },
    ],
  },
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/'] },
  expoConfig,
  prettierConfig,
  { files: ['**/*.mjs'], languageOptions: { ecmaVersion: 'latest' } },
  {
    files: ['*.js', 'plugins/**', 'functions/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['src/**'], [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['index.js', 'src/services/**', 'functions/**'], [DEVELOPMENT_IMPORTS]),
  {
    files: ['functions/**'],
    rules: { 'no-restricted-modules': ['error', { patterns: DEVELOPMENT_IMPORTS.group }] },
  },
  ...LAYERS.map(createLayerConfig),
  hermesConfig,
]);
