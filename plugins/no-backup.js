// Keeps everything out of cloud backups and phone-to-phone transfers.
const path = require('node:path');
const { AndroidConfig, XML, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const { withSwiftAtLaunch } = require('./launch-code');

const RULES = 'data_extraction_rules';
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

// From Android 12 on, allowBackup="false" no longer stops a transfer to a new phone.
const withExtractionRules = (config) =>
  withAndroidManifest(config, async (mod) => {
    const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
    await XML.writeXMLAsync({
      path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
      xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
    });
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RULES}`,
    });
    return mod;
  });

module.exports = (config) =>
  withPlugins({ ...config, android: { ...config.android, allowBackup: false } }, [
    withExtractionRules,
    [withSwiftAtLaunch, 'excludeFromBackup'],
  ]);
