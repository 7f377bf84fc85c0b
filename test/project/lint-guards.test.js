const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');
const { ESLint } = require('eslint');
const { temporaryCopy } = require('./native-project');

const isGuard = ({ ruleId }) => ruleId.includes('no-restricted-');

// The layer rule sees only imports that resolve, so the copy has a module in every folder.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['redux'],
  ['feed', 'pool', 'alerts', 'device'],
  ['theme', 'i18n'],
];
const project = temporaryCopy(['eslint.config.js', 'package.json']);
for (const folder of [
  ...LAYERS.flat().map((name) => `src/${name}`),
  'contract',
  'server',
  'desk',
  'desk/page',
]) {
  fs.mkdirSync(path.join(project, folder), { recursive: true });
  fs.writeFileSync(path.join(project, folder, 'index.js'), 'export default 1;\n');
}
const eslint = new ESLint({ cwd: project, ruleFilter: isGuard });

async function isRejected(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  assert.deepEqual(
    messages.filter(({ ruleId }) => !ruleId),
    [],
    `${filePath} is linted and parses`,
  );
  return messages.some(({ severity }) => severity === 2);
}

function guard(code, { rejectedIn = [], allowedIn = [] }) {
  test(code, async () => {
    for (const file of rejectedIn) assert.equal(await isRejected(file, code), true, `rejected in ${file}`);
    for (const file of allowedIn) assert.equal(await isRejected(file, code), false, `allowed in ${file}`);
  });
}

const FEED = 'src/feed/client.js';
const FEED_IMAGE = 'src/components/feed/FeedImage.js';
const ELSEWHERE = [
  'App.js',
  'index.js',
  'contract/match.js',
  'src/time.js',
  'src/alerts/gateway.web.js',
  'src/screens/Live/Row.jsx',
  'src/redux/store.mjs',
];

describe('network code lives in src/feed', () => {
  for (const code of [
    'fetch(url)',
    'const send = fetch',
    'globalThis.fetch(url)',
    'window["fetch"](url)',
    'window[`fetch`](url)',
    'const { fetch: send } = globalThis',
    'new XMLHttpRequest()',
    'new WebSocket(url)',
    'new EventSource(url)',
    'new RTCPeerConnection()',
    'navigator.sendBeacon(url)',
    'Image.prefetch(url)',
    'Image.getSize(url)',
    'File.downloadFileAsync(url, folder)',
    'file.upload(url)',
    'file.createUploadTask(url)',
    'import { fetch } from "expo/fetch"',
    'require("expo/fetch")',
    'import("expo/fetch")',
    'export * from "expo/src/winter/fetch"',
    'import NetInfo from "@react-native-community/netinfo"',
    'import * as FileSystem from "expo-file-system/legacy"',
    'import { Asset } from "expo-asset"',
    'import { Networking } from "react-native"',
    'import Networking from "react-native/Libraries/Network/RCTNetworking"',
  ]) {
    guard(code, { rejectedIn: [...ELSEWHERE, FEED_IMAGE], allowedIn: [FEED] });
  }
});

describe('remote images go through FeedImage', () => {
  for (const code of [
    'import { Image } from "react-native"',
    'import { ImageBackground } from "react-native"',
    'import * as Native from "react-native"',
    '<Animated.Image source={source} />',
    '<Avatar.Image source={source} />',
    '<Card.Cover source={source} />',
    '<Icon source={{ uri }} />',
    'new Image()',
  ]) {
    guard(code, { rejectedIn: ELSEWHERE, allowedIn: [FEED_IMAGE] });
  }
});

describe('push tokens, topics and device ids are used nowhere', () => {
  for (const code of [
    'Notifications.getExpoPushTokenAsync()',
    'Notifications["getExpoPushTokenAsync"]()',
    'import { getDevicePushTokenAsync as token } from "expo-notifications"',
    'import token from "expo-notifications/build/getDevicePushTokenAsync"',
    'Notifications.addPushTokenListener(listener)',
    'Notifications.subscribeToTopicAsync("goals")',
    'Notifications.unsubscribeFromTopicAsync("goals")',
    'Notifications.unregisterForNotificationsAsync()',
    'Notifications.setAutoServerRegistrationEnabledAsync(true)',
    'import { getInstallReferrerAsync } from "expo-application"',
    'require("expo-application")',
  ]) {
    guard(code, { rejectedIn: [...ELSEWHERE, FEED_IMAGE, FEED] });
  }
});

describe('local work is allowed everywhere', () => {
  for (const code of [
    'Notifications.scheduleNotificationAsync(reminder)',
    'import { File, Paths } from "expo-file-system"',
    'import { View } from "react-native"',
    'const { uri } = picked',
  ]) {
    guard(code, { allowedIn: [...ELSEWHERE, FEED_IMAGE, FEED] });
  }
});

describe('imports point one way', () => {
  const filesOf = (layers) => layers.flat().map((name) => `src/${name}/module.js`);
  LAYERS.forEach((layer, depth) => {
    for (const name of layer) {
      guard(`import "../${name}"`, {
        rejectedIn: filesOf(LAYERS.slice(depth + 1)),
        allowedIn: filesOf(LAYERS.slice(0, depth + 1)),
      });
    }
  });
  guard('require("../screens")', { rejectedIn: ['src/redux/module.js'] });
  guard('import "./theme"', { rejectedIn: ['src/time.js', 'src/clock.js', 'src/sameJson.js'] });
  guard('import "../../desk"', { rejectedIn: [...filesOf(LAYERS), 'server/feed/module.js'] });
  guard('import "../../contract"', { allowedIn: [...filesOf(LAYERS), 'server/http/module.js'] });
  guard('import "../../server"', { rejectedIn: filesOf(LAYERS) });
  guard('import "./server"', { rejectedIn: ['App.js', 'index.js'] });
  guard('import "../server"', { rejectedIn: ['contract/module.js'] });
  guard('import "../src/pool"', { rejectedIn: ['server/module.js', 'contract/module.js'] });
  guard('import "./page"', { rejectedIn: ['desk/server.js'] });
  guard('import "../page"', { rejectedIn: ['desk/http/module.js'], allowedIn: ['desk/page/module.js'] });
});

test('no comment in the app can switch a guard off', async () => {
  for (const filePath of ELSEWHERE) {
    const [{ messages }] = await eslint.lintText('fetch(url); // eslint-disable-line', { filePath });
    assert.ok(
      messages.some(({ ruleId }) => ruleId === 'no-restricted-globals'),
      filePath,
    );
  }
});
