const { version } = require('./package.json');

const BLUE = '#1F56B5';
const LIGHT_BACKGROUND = '#EEF2F9';
const DARK_BACKGROUND = '#0E131B';

const LAUNCHER_NAMES = { es: 'Mundial 2026', en: 'Football 2026' };

// Apple's reason codes, as the libraries' own privacy manifests give them.
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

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
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // Android 12 and 13 grant it, and later ones if the fan allows it. Without it a reminder may be late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BLUE,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: BLUE },
  plugins: [
    // Expo applies the first plugin last, so these undo what the libraries' plugins add.
    './plugins/http-client',
    './plugins/https-only-release',
    './plugins/no-backup',
    './plugins/no-emoji-download',
    './plugins/no-remote-push',
    './plugins/no-unused-permissions',
    // iOS 27 ends an app at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The app bar is dark in both themes, and iOS 27 may ignore the style that React Native sets as it runs.
    ['expo-status-bar', { style: 'light' }],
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
