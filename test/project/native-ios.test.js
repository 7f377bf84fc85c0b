const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');
const { IOSConfig } = require('expo/config-plugins');
const allowlist = require('./native-allowlist.json');
const { linkedPackages, outsidePods } = require('./native-libraries');
const { filesUnder, generateProject, readPlist, readText, sortedSet } = require('./native-project');

const project = generateProject('ios', { APP_ID: 'org.example.daily', APPLE_TEAM_ID: 'ABCDE12345' });
const ios = path.join(project, 'ios');
const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project);
const packages = linkedPackages('ios');
const libraries = Object.values(packages);

function buildSetting(buildConfiguration, name) {
  const configuration = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, {
    buildConfiguration,
  });
  return configuration.buildSettings[name].replaceAll('"', '');
}
const infoPlist = (buildConfiguration) => readPlist(ios, buildSetting(buildConfiguration, 'INFOPLIST_FILE'));

const privacyManifestsIn = (folder) => filesUnder(folder, /\.xcprivacy$/).map((file) => readPlist(file));
const reasonsIn = (manifests) =>
  sortedSet(
    manifests
      .flatMap((manifest) => manifest.NSPrivacyAccessedAPITypes ?? [])
      .flatMap((api) =>
        api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`),
      ),
  );

const appDelegate = readText(...filesUnder(ios, /AppDelegate\.swift$/));
const assertCalledAtLaunch = (name) =>
  assert.match(
    appDelegate,
    new RegExp(`didFinishLaunchingWithOptions[^}]*^ +${name}\\(\\)$[^}]*return super.application`, 'm'),
  );

test('the publisher’s id and team come from the environment', () => {
  assert.equal(buildSetting('Release', 'PRODUCT_BUNDLE_IDENTIFIER'), 'org.example.daily');
  assert.equal(buildSetting('Release', 'DEVELOPMENT_TEAM'), 'ABCDE12345');
});

test('the app has the scene life cycle, without which iOS 27 ends it at launch', () => {
  for (const configuration of ['Debug', 'Release']) {
    const { UISceneConfigurations } = infoPlist(configuration).UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const sceneDelegate = readText(packages.expo, 'ios/AppDelegates/ExpoAppSceneDelegate.swift');
    assert.ok(sceneDelegate.includes(`@objc(${UISceneDelegateClassName})`));
  }
  // The scene starts React Native, after the app's own code has run at launch.
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative|UIWindow\(frame/);
});

test('the status bar is light from the plist, whether or not iOS heeds React Native’s call', () => {
  const { UIStatusBarStyle, UIViewControllerBasedStatusBarAppearance } = infoPlist('Release');
  assert.deepEqual(
    [UIStatusBarStyle, UIViewControllerBasedStatusBarAppearance],
    ['UIStatusBarStyleLightContent', false],
  );
});

test('the app has no entitlement: no push, no iCloud', () => {
  assert.deepEqual(readPlist(ios, buildSetting('Release', 'CODE_SIGN_ENTITLEMENTS')), {});
});

test('the app asks for no protected data, background mode or sight of other apps', () => {
  const sensitive =
    /UsageDescription$|^(UIBackgroundModes|LSApplicationQueriesSchemes|UIFileSharingEnabled)$/;
  assert.deepEqual(
    Object.keys(infoPlist('Release')).filter((key) => sensitive.test(key)),
    [],
  );
});

test('the app ships a privacy manifest with no tracking, no domains and nothing collected', () => {
  const [manifest] = privacyManifestsIn(ios);
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assert.match(xcodeProject.writeSync(), /PrivacyInfo\.xcprivacy in Resources \*\/,/);
});

test('the privacy manifest gives exactly the reasons that the libraries need', () => {
  assert.deepEqual(reasonsIn(privacyManifestsIn(ios)), reasonsIn(libraries.flatMap(privacyManifestsIn)));
});

test('no library declares tracking or collected data', () => {
  const declaresAny = (manifest) =>
    manifest.NSPrivacyTracking ||
    manifest.NSPrivacyTrackingDomains?.length ||
    manifest.NSPrivacyCollectedDataTypes?.length;
  assert.deepEqual(
    libraries.filter((library) => privacyManifestsIn(library).some(declaresAny)),
    [],
  );
});

test('every pod from outside the linked packages is allowlisted', () => {
  assert.deepEqual(outsidePods(libraries), sortedSet(Object.keys(allowlist.pods)));
  assert.doesNotMatch(readText(ios, 'Podfile'), /^\s*pod /m);
});

test('a release allows no cleartext, and a debug build differs only by local networking', () => {
  const release = infoPlist('Release');
  assert.deepEqual(release.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  assert.deepEqual(infoPlist('Debug'), {
    ...release,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  });
});

test('the folders that iOS would back up are excluded at launch', () => {
  assertCalledAtLaunch('excludeFromBackup');
  assert.match(appDelegate, /isExcludedFromBackup = true/);
  assert.match(appDelegate, /"Documents", "Library\/Application Support", "Library\/Preferences"/);
  assert.notEqual(infoPlist('Release').RCTAsyncStorageExcludeFromBackup, false);
});

test('fetch and images use a session with no cache, no cookies and fixed headers', () => {
  assertCalledAtLaunch('setUpHttpClient');
  for (const setting of [
    /urlCache = nil/,
    /httpCookieStorage = nil/,
    /"User-Agent": "/,
    /"Accept-Language": "\*"/,
  ]) {
    assert.match(appDelegate, setting);
  }
  const hooks = {
    setCustomURLSessionConfigurationProvider: readText(
      packages.expo,
      'ios/Fetch/ExpoFetchCustomExtension.swift',
    ),
    RCTSetCustomNSURLSessionConfigurationProvider: readText(
      packages['react-native'],
      'Libraries/Network/RCTHTTPRequestHandler.h',
    ),
  };
  for (const [hook, librarySource] of Object.entries(hooks)) {
    assert.ok(appDelegate.includes(`${hook} { anonymousSessionConfiguration() }`), `the app calls ${hook}`);
    assert.ok(librarySource.includes(`${hook}(`), `the library still offers ${hook}`);
  }
});
