// The native code that a build links, as autolinking finds it and as its build files declare it.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT, filesUnder, readText, sortedSet } = require('./native-project');

const REACT_NATIVE = path.dirname(require.resolve('react-native/package.json'));

const autolinking = (command, platform) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
      { cwd: ROOT, env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' } },
    ),
  );

/** Maps each linked npm package, transitive ones too, to its folder. */
function linkedPackages(platform) {
  const found = autolinking('search', platform);
  const expoModules = autolinking('resolve', platform).modules.map(({ packageName }) => [
    packageName,
    found[packageName].path,
  ]);
  const reactNativeModules = Object.values(autolinking('react-native-config', platform).dependencies).map(
    ({ name, root }) => [name, root],
  );
  return { 'react-native': REACT_NATIVE, ...Object.fromEntries([...expoModules, ...reactNativeModules]) };
}

const androidFolder = (root) => path.join(root, root === REACT_NATIVE ? 'ReactAndroid' : 'android');

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

// Only these configurations end up in the app; tests and compile-time helpers do not.
const SHIPPED_LINE = /^\s*((?:(?:release)?(?:implementation|api|runtimeOnly))\b.*)/gim;
const COORDINATE = /["']([\w.-]+:[\w.-]+(?::[^"'@]+)?)(?:@\w+)?["']/g;

function catalogueEntry(alias) {
  const catalogue = readText(REACT_NATIVE, 'gradle/libs.versions.toml');
  return catalogue.match(new RegExp(`^${alias.replaceAll('.', '-')} = \\{ module = "(.+?)"`, 'm'))[1];
}

/** The `group:artifact[:version]` of everything that the Gradle files in a module's folder ship. */
function mavenCoordinates(folder) {
  const lines = fs
    .readdirSync(folder)
    .filter((name) => /\.gradle(\.kts)?$/.test(name))
    .flatMap((name) => captures(readText(folder, name), SHIPPED_LINE))
    .join('\n');
  return [...captures(lines, COORDINATE), ...captures(lines, /\(libs\.([\w.]+)\)/g).map(catalogueEntry)];
}

/** The pods that the packages depend on and that none of them provides. */
function outsidePods(roots) {
  const podspecs = roots.flatMap((root) => filesUnder(root, /\.podspec$/));
  const provided = podspecs.map((file) => path.basename(file, '.podspec'));
  const wanted = podspecs.flatMap((file) =>
    captures(readText(file), /\.dependency[ (]+["']([\w+.-]+)["'/]/g),
  );
  return sortedSet(wanted.filter((name) => !provided.includes(name)));
}

module.exports = { androidFolder, linkedPackages, mavenCoordinates, outsidePods };
