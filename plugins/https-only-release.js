// A release build speaks HTTPS only. A debug build may also reach Metro and a local feed over HTTP.
const fs = require('node:fs/promises');
const path = require('node:path');
const plist = require('@expo/plist').default;
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withFinalizedMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

// CocoaPods and Expo find the file by its name, so the debug copy differs by folder.
const debugPlistPath = ({ projectName }) => `${projectName}/Debug/Info.plist`;

// The template's debug manifests override this.
const withoutAndroidCleartext = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

const withoutIosCleartext = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false };
    return mod;
  });

const withDebugPlistWritten = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const { platformProjectRoot, projectName } = mod.modRequest;
      const releaseFile = path.join(platformProjectRoot, projectName, 'Info.plist');
      const info = plist.parse(await fs.readFile(releaseFile, 'utf8'));
      info.NSAppTransportSecurity.NSAllowsLocalNetworking = true;
      const debugFile = path.join(platformProjectRoot, debugPlistPath(mod.modRequest));
      await fs.mkdir(path.dirname(debugFile), { recursive: true });
      await fs.writeFile(debugFile, plist.build(info));
      return mod;
    },
  ]);

const withDebugPlistSelected = (config) =>
  withXcodeProject(config, (mod) => {
    const debug = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(mod.modResults, {
      buildConfiguration: 'Debug',
    });
    debug.buildSettings.INFOPLIST_FILE = debugPlistPath(mod.modRequest);
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withoutAndroidCleartext,
    withoutIosCleartext,
    withDebugPlistWritten,
    withDebugPlistSelected,
  ]);
