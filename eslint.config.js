const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const APP = ['App.js', 'index.js', 'src/**/*.js'];
const TESTS = ['**/*.test.js', 'test/**/*.js'];

// Each layer may import only from the layers after it.
const LAYERS = [['navigation'], ['screens'], ['components'], ['redux'], ['feed', 'pool', 'alerts']];
const layerZones = LAYERS.flatMap((layer, depth) =>
  LAYERS.slice(0, depth)
    .flat()
    .flatMap((above) => layer.map((name) => ({ target: `src/${name}`, from: `src/${above}` }))),
);

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const NETWORK_MESSAGE = 'Network code lives in src/feed, which talks to the feed alone.';
const pushCalls = {
  selector:
    'Identifier[name=/PushToken|^(un)?subscribe(To|From)TopicAsync$|^setAutoServerRegistrationEnabledAsync$/]',
  message: 'Push tokens and topics contact Expo, Google or Apple.',
};
const networkCalls = [
  `MemberExpression[property.name=/^(${NETWORK_GLOBALS.join('|')}|sendBeacon)$/]`,
  `MemberExpression[property.value=/^(${NETWORK_GLOBALS.join('|')}|sendBeacon)$/]`,
  'MemberExpression[object.name="Image"][property.name=/^(prefetch|getSize)/]',
  'Identifier[name=/^(download(File)?Async|uploadAsync|create(Download|Upload)Task|DownloadTask|UploadTask)$/]',
].map((selector) => ({ selector, message: NETWORK_MESSAGE }));
const networkImports = ['expo/fetch', '@react-native-community/netinfo', 'expo-file-system/legacy'].map(
  (name) => ({ name, message: NETWORK_MESSAGE }),
);
const imageImports = {
  name: 'react-native',
  importNames: ['Image', 'ImageBackground'],
  message: 'Image loads any host, with cookies. Use FeedImage.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['src', 'App.js', 'contract'], from: 'server' },
            { target: ['server', 'contract'], from: 'src' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{server,scripts,plugins,bench,e2e,test}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/app/**/*.js', 'src/**/*.test.js'], languageOptions: { globals: globals.jest } },
  { files: APP, ignores: TESTS, rules: { 'no-restricted-syntax': ['error', pushCalls] } },
  {
    files: [...APP, 'contract/**/*.js'],
    ignores: ['src/feed/**', ...TESTS],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', pushCalls, ...networkCalls],
      'no-restricted-imports': ['error', ...networkImports, imageImports],
    },
  },
  {
    files: ['src/components/FeedImage.js'],
    rules: { 'no-restricted-imports': ['error', ...networkImports] },
  },
]);
