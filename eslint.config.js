const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const APP = ['App.js', 'index.js', 'src/**/*.{js,jsx,mjs,cjs}'];
const TESTS = ['**/*.test.js', 'test/**/*.js'];

// Each layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['redux'],
  ['feed', 'pool', 'alerts', 'device'],
  ['theme', 'i18n'],
  ['clock.js', 'time.js', 'sameJson.js', 'createQueue.js'],
];
const layerZones = LAYERS.flatMap((layer, depth) =>
  LAYERS.slice(0, depth)
    .flat()
    .flatMap((above) => layer.map((name) => ({ target: `src/${name}`, from: `src/${above}` }))),
);

const banned = (message, selectors) => selectors.map((selector) => ({ selector, message }));

// A member read as `a.name`, `a['name']` or `const { name } = a`.
const member = (pattern) =>
  [
    ['MemberExpression', 'property'],
    ['ObjectPattern > Property', 'key'],
  ].flatMap(([node, field]) =>
    ['name', 'value', 'quasis.0.value.raw'].map((spelling) => `${node}[${field}.${spelling}=${pattern}]`),
  );

// The same, or a name that is imported or exported.
const api = (pattern) => [
  ...member(pattern),
  `ImportSpecifier[imported.name=${pattern}]`,
  `ExportSpecifier[local.name=${pattern}]`,
];

// A module loaded by `import`, `export … from`, `import()` or `require()`. A selector's pattern
// cannot hold a slash, so a dot stands for one.
const loading = (pattern) => [
  `[source.value=${pattern}]`,
  `CallExpression[callee.name="require"][arguments.0.value=${pattern}]`,
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const NETWORK_MESSAGE = 'Network code lives in src/feed, which talks to the feed alone.';
const networkCalls = banned(NETWORK_MESSAGE, [
  ...member(`/^(${NETWORK_GLOBALS.join('|')}|sendBeacon)$/`),
  ...api('/^(download(File)?Async|upload(Async)?|(create)?(Download|Upload)Task|Networking)$/'),
  'MemberExpression[object.name="Image"][property.name=/^(prefetch|getSize)/]',
  ...loading(
    '/^(expo.(fetch|src|build)|expo-asset|expo-file-system.legacy|@react-native-community.netinfo|react-native.Libraries)/',
  ),
]);
const identifyingCalls = [
  ...banned('Push tokens and topics contact Expo, Google or Apple.', [
    ...api('/PushToken|TopicAsync$|AutoServerRegistration|^unregisterForNotifications/'),
    ...loading('/^expo-notifications./'),
  ]),
  ...banned('expo-application reads device ids and the install referrer.', loading('/^expo-application/')),
];
const IMAGE_MESSAGE = 'An image can come from any host. Use FeedImage.';
const imageLoads = banned(IMAGE_MESSAGE, [
  'JSXMemberExpression[property.name=/^(Image|Cover)$/]',
  'JSXExpressionContainer > ObjectExpression > Property[key.name="uri"]',
  'NewExpression[callee.name="Image"]',
]);
const imageImports = {
  name: 'react-native',
  importNames: ['Image', 'ImageBackground'],
  message: IMAGE_MESSAGE,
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
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['src', 'App.js', 'index.js', 'contract'], from: 'server' },
            { target: ['server', 'desk', 'contract'], from: 'src' },
            { target: ['desk/*.js', 'desk/!(page)/**'], from: 'desk/page' },
            {
              target: [
                'src',
                'App.js',
                'index.js',
                'contract',
                'server/content',
                'server/tournament',
                'server/feed',
                'server/http',
              ],
              from: 'desk',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{server,desk,scripts,plugins,bench,e2e,test}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['desk/page/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['test/app/**/*.js', 'src/**/*.test.js'], languageOptions: { globals: globals.jest } },
  { files: [...APP, 'contract/**/*.js'], linterOptions: { noInlineConfig: true } },
  { files: ['src/feed/serviceWorker.js'], languageOptions: { globals: { SHELL: 'readonly' } } },
  { files: APP, ignores: TESTS, rules: { 'no-restricted-syntax': ['error', ...identifyingCalls] } },
  {
    files: [...APP, 'contract/**/*.js'],
    ignores: ['src/feed/**', ...TESTS],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...identifyingCalls, ...networkCalls, ...imageLoads],
      'no-restricted-imports': ['error', imageImports],
    },
  },
  {
    files: ['src/components/feed/FeedImage.js'],
    rules: {
      'no-restricted-syntax': ['error', ...identifyingCalls, ...networkCalls],
      'no-restricted-imports': 'off',
    },
  },
]);
