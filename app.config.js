const { version } = require('./package.json');

const BLUE = '#1F56B5';
const LIGHT_BACKGROUND = '#EEF2F9';
const DARK_BACKGROUND = '#0E131B';

const LAUNCHER_NAMES = { es: 'Mundial 2026', en: 'Cup 2026' };

const appId = process.env.APP_ID || 'com.example.mundial2026';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';

module.exports = {
  name: LAUNCHER_NAMES.es,
  slug: 'world-cup-live-scores',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(LAUNCHER_NAMES).map(([language, name]) => [
      language,
      { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
    ]),
  ),
  ios: { bundleIdentifier: appId, buildNumber },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BLUE,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: BLUE },
  plugins: [
    ['expo-localization', { supportedLocales: Object.keys(LAUNCHER_NAMES) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};
