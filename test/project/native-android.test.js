const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { XML } = require('expo/config-plugins');
const allowlist = require('./native-allowlist.json');
const { androidFolder, linkedPackages, mavenCoordinates } = require('./native-libraries');
// Only Gradle downloads these libraries, so what they add to the manifest is written down by version.
// An entry that no open source shows is `unverified`; the app removes those too, which costs nothing.
const mavenManifests = require('./native-maven-manifests.json');
const { ROOT, filesUnder, generateProject, readText, sortedSet } = require('./native-project');

const project = generateProject('android', { APP_ID: 'org.example.daily', APP_BUILD_NUMBER: '42' });
const app = path.join(project, 'android/app');
const libraries = Object.values(linkedPackages('android')).map(androidFolder);
const coordinates = [app, ...libraries].flatMap(mavenCoordinates);

const nameOf = (entry) => entry.$['android:name'];
const isRemoved = (entry) => entry.$['tools:node'] === 'remove';
const named = (entries, name) => entries.find((entry) => nameOf(entry) === name);

async function readManifest(module, sourceSet = 'main') {
  const file = path.join(module, 'src', sourceSet, 'AndroidManifest.xml');
  if (!fs.existsSync(file)) return {};
  return (await XML.readXMLAsync({ path: file })).manifest || {};
}
const readApplication = async (sourceSet) => (await readManifest(app, sourceSet)).application[0];

const permissionsOf = (manifest) =>
  ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []);
const componentsOf = (manifest) =>
  ['activity', 'activity-alias', 'service', 'receiver', 'provider'].flatMap(
    (tag) => manifest.application?.[0][tag] ?? [],
  );
const queriesOf = (manifest) =>
  (manifest.queries ?? []).flatMap(({ intent = [], package: packages = [], provider = [] }) => [
    ...intent.flatMap(({ action }) => action),
    ...packages,
    ...provider,
  ]);

// A library's ".Name" is short for its namespace and the name.
function withFullName(entry, library) {
  if (!nameOf(entry)?.startsWith('.')) return entry;
  const [gradleFile] = filesUnder(library, /^build\.gradle(\.kts)?$/);
  const [, namespace] = readText(gradleFile).match(/namespace[ =]+["'](.+?)["']/);
  return { ...entry, $: { ...entry.$, 'android:name': namespace + nameOf(entry) } };
}

/** What a release keeps: the app's entries and the libraries', less those that the app removes. */
async function merged(entriesOf, mavenKey) {
  const entries = entriesOf(await readManifest(app));
  const removed = entries.filter(isRemoved).map(nameOf);
  for (const library of libraries) {
    for (const sourceSet of ['main', 'release']) {
      const manifest = await readManifest(library, sourceSet);
      entries.push(...entriesOf(manifest).map((entry) => withFullName(entry, library)));
    }
  }
  const fromMaven = Object.values(mavenManifests).flatMap(({ shown, unverified }) =>
    [shown, unverified].flatMap((part) => part[mavenKey] ?? []),
  );
  entries.push(...fromMaven.map((name) => ({ $: { 'android:name': name } })));
  return entries.filter((entry) => !removed.includes(nameOf(entry)));
}

const assertAllowed = (names, section) =>
  assert.deepEqual(sortedSet(names), sortedSet(Object.keys(allowlist[section])));

test('generating the project leaves package.json as it was', () => {
  assert.equal(readText(project, 'package.json'), readText(ROOT, 'package.json'));
});

test('the publisher’s id and build number come from the environment', () => {
  const gradle = readText(app, 'build.gradle');
  assert.match(gradle, /applicationId 'org\.example\.daily'/);
  assert.match(gradle, /versionCode 42\b/);
});

test('a release has exactly the allowlisted permissions', async () => {
  assertAllowed((await merged(permissionsOf, 'permissions')).map(nameOf), 'androidPermissions');
});

test('a release has exactly the allowlisted components', async () => {
  assertAllowed((await merged(componentsOf, 'components')).map(nameOf), 'androidComponents');
});

test('a release can see other apps through the allowlisted queries only', async () => {
  assertAllowed((await merged(queriesOf)).map(nameOf), 'androidQueries');
});

test('every Maven dependency is allowlisted', () => {
  assertAllowed(
    coordinates.map((coordinate) => coordinate.split(':', 2).join(':')),
    'maven',
  );
});

test('the recorded Maven manifests are those of the versions in use', () => {
  const outdated = Object.keys(mavenManifests).filter((coordinate) => !coordinates.includes(coordinate));
  assert.deepEqual(outdated, []);
});

test('only the main activity is exported', async () => {
  const exported = (await merged(componentsOf)).filter((entry) => entry.$['android:exported'] !== 'false');
  assert.deepEqual(exported.map(nameOf), ['.MainActivity']);
});

test('reminders are set again after a restart', async () => {
  const receiver = named(
    await merged(componentsOf),
    'expo.modules.notifications.service.NotificationsService',
  );
  const actions = receiver['intent-filter'].flatMap(({ action }) => action);
  assert.ok(named(actions, 'android.intent.action.BOOT_COMPLETED'));
});

test('neither a cloud backup nor a transfer takes anything', async () => {
  const { $: attributes } = await readApplication();
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:fullBackupContent'], 'false');

  const file = `${attributes['android:dataExtractionRules'].replace('@', 'src/main/res/')}.xml`;
  const rules = (await XML.readXMLAsync({ path: path.join(app, file) }))['data-extraction-rules'];
  const storage = ['root', 'file', 'database', 'sharedpref'];
  const domains = [...storage, 'external', ...storage.map((domain) => `device_${domain}`)];
  const everything = [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }];
  assert.deepEqual(JSON.parse(JSON.stringify(rules)), {
    'cloud-backup': everything,
    'device-transfer': everything,
  });
});

test('Firebase is unconfigured and never starts by itself', async () => {
  const metaData = (await readApplication())['meta-data'];
  for (const name of [
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'firebase_data_collection_default_enabled',
  ]) {
    assert.equal(named(metaData, name)?.$['android:value'], 'false', name);
  }
  assert.equal(fs.existsSync(path.join(app, 'google-services.json')), false);
  assert.doesNotMatch(readText(app, 'build.gradle'), /google-services/);
});

test('no emoji font is fetched through Google Play services', async () => {
  const startup = named((await readApplication()).provider, 'androidx.startup.InitializationProvider');
  assert.ok(isRemoved(named(startup['meta-data'], 'androidx.emoji2.text.EmojiCompatInitializer')));
});

test('a release allows no cleartext, and a debug build does', async () => {
  const { $: release } = await readApplication();
  assert.equal(release['android:usesCleartextTraffic'], 'false');
  for (const module of [app, ...libraries]) {
    const attributes = (await readManifest(module)).application?.[0].$;
    assert.equal(attributes?.['android:networkSecurityConfig'], undefined, module);
  }

  const { $: debug } = await readApplication('debug');
  assert.equal(debug['android:usesCleartextTraffic'], 'true');
  assert.match(debug['tools:replace'], /android:usesCleartextTraffic/);
});

const mainApplication = readText(...filesUnder(app, /MainApplication\.kt$/));

test('the HTTP client loses cookies, redirects and its disk cache before React Native loads', () => {
  assert.match(
    mainApplication,
    /createClientBuilder\(\)\s+\.cookieJar\(NoCookies\)\s+\.followRedirects\(false\)/,
  );
  assert.match(mainApplication, /fun onCreate\(\)[^}]*^ +setUpHttpClient\(\)$[^]*loadReactNative\(this\)/m);
});

test('a request that is given up on closes its connection and the idle ones, so a retry opens a new one', () => {
  assert.match(mainApplication, /^ +\.protocols\(listOf\(Protocol\.HTTP_1_1\)\)$/m);
  assert.match(
    mainApplication,
    /\.connectionPool\(pool\)\s+\.eventListener\(CloseIdleConnectionsOnFailure\(pool\)\)/,
  );
  assert.match(mainApplication, /override fun callFailed\(.*\) = pool\.evictAll\(\)/);

  const expoFetch = filesUnder(
    path.join(ROOT, 'node_modules/expo/android/src/main/java/expo/modules/fetch'),
    /\.kt$/,
  )
    .map((file) => readText(file))
    .join('\n');
  assert.match(expoFetch, /task\.cancel\(\)/);
  assert.doesNotMatch(
    expoFetch,
    /\.(protocols|connectionPool|eventListener\w*)\(|OkHttpClient(\.Builder)?\(\)/,
  );
});

test('Kotlin’s imports all come before the first declaration', () => {
  assert.doesNotMatch(mainApplication, /^(private|class) [^]*^import /m);
});

test('fetch and images still take their client from the provider that the app configures', () => {
  const sources = {
    expo: 'android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt',
    'react-native': 'ReactAndroid/src/main/java/com/facebook/react/modules/fresco/FrescoModule.kt',
  };
  for (const [library, file] of Object.entries(sources)) {
    assert.match(readText(ROOT, 'node_modules', library, file), /OkHttpClientProvider\.createClient\(/);
  }
});
