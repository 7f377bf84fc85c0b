// AppCompat asks Google Play services for an emoji font at every launch. The phone's own will do.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { removeLibraryEntry, setEntry } = require('./manifest-entries');

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const initializers = {};
    removeLibraryEntry(initializers, 'meta-data', 'androidx.emoji2.text.EmojiCompatInitializer');
    setEntry(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'provider',
      'androidx.startup.InitializationProvider',
      {
        'android:authorities': '${applicationId}.androidx-startup',
        'android:exported': 'false',
        'tools:node': 'merge',
      },
      initializers,
    );
    return mod;
  });
