// A layer imports only from the layers after it.
const LAYERS = [
  'screens',
  'components',
  'stores',
  'storage',
  'editor',
  'domain',
];
const PURE_LAYERS = ['storage', 'editor', 'domain'];

const NATIVE_SERVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@react-native-menu/menu',
  'react-native-file-access',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-key-command',
];

const DOM_GLOBALS = ['document', 'window', 'navigator', 'localStorage'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'Iterator',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const PROPERTIES_MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {property: 'toWellFormed'},
  {property: 'isWellFormed'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  "[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']";

const matchDirectories = names =>
  names.flatMap(name => [`**/../${name}`, `**/../${name}/**`]);

function restrictImports({directories = [], isPure = false, isApi = false}) {
  const paths = [
    {
      name: 'lucide-react-native',
      message: "Import 'lucide-react-native/icons/NAME': the root adds 2.3 MB.",
    },
    {name: 'nanoid', message: "Hermes has no crypto: use 'nanoid/non-secure'."},
  ];
  const patterns = [
    {
      group: [
        ...matchDirectories(['dev']),
        'node:*',
        'react-dom',
        'react-native-web',
      ],
      message: 'src/ runs on the phone and imports no development code.',
    },
  ];
  if (!isApi) {
    paths.push({
      name: 'react-native',
      importNames: ['Alert', 'AppState', 'Linking', 'Share'],
      message:
        'Use a themed sheet, or the service that the entry point hands in.',
    });
    patterns.push({
      group: [...matchDirectories(['api']), ...NATIVE_SERVICE_PACKAGES],
      message: 'Use the service that the entry point hands in.',
    });
  }
  if (directories.length > 0) {
    patterns.push({
      group: matchDirectories(directories),
      message: `Imports point one way: ${LAYERS.join(' → ')}.`,
    });
  }
  if (isPure) {
    patterns.push({
      group: ['/react', '/react-*', '/@react-*', '/mobx*'],
      message: 'This layer imports no React, React Native or MobX.',
    });
  }
  return {'no-restricted-imports': ['error', {paths, patterns}]};
}

const restrictNames = (names, message) => names.map(name => ({name, message}));

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  globals: {
    atob: 'readonly',
    btoa: 'readonly',
    performance: 'readonly',
    TextEncoder: 'readonly',
  },
  ignorePatterns: ['/android/', '/ios/', '/build/', '/test-results/'],
  rules: {'no-undef': 'error'},
  overrides: [
    {
      files: ['src/**', 'index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...restrictNames(DOM_GLOBALS, 'A phone has no DOM.'),
          ...restrictNames(NETWORK_GLOBALS, 'Deckle makes no network calls.'),
          ...restrictNames(GLOBALS_MISSING_IN_HERMES, 'Hermes lacks it.'),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({
            ...entry,
            message: 'Hermes lacks it.',
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: ITERATOR_HELPER_SELECTOR,
            message:
              'Hermes lacks iterator helpers: spread into an array first.',
          },
          {
            selector:
              "BinaryExpression[left.object.name='Platform'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
            message: 'src/ never asks whether it runs on the web.',
          },
        ],
      },
    },
    {files: ['src/**'], rules: restrictImports({})},
    ...LAYERS.map((layer, index) => ({
      files: [`src/${layer}/**`],
      rules: restrictImports({
        directories: LAYERS.slice(0, index),
        isPure: PURE_LAYERS.includes(layer),
      }),
    })),
    {
      files: ['src/api/**'],
      rules: restrictImports({directories: ['screens', 'stores'], isApi: true}),
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**'],
      env: {browser: true, node: true},
      rules: {'react-native/no-inline-styles': 'off'},
    },
    {files: ['__tests__/**', '*.config.js'], env: {node: true}},
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    // Playwright's `test` and `expect` are not Jest's.
    {files: ['e2e/**'], rules: {'jest/valid-expect': 'off'}},
  ],
};
