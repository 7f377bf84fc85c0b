// Gradle merges every library's permissions into the app's. These are the ones the app does not use.
const { AndroidConfig } = require('expo/config-plugins');

const FROM_THE_TEMPLATE = ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'];
const FROM_FILE_SYSTEM = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const FROM_NETINFO = ['android.permission.ACCESS_WIFI_STATE'];
const FROM_FIREBASE = ['android.permission.WAKE_LOCK', 'com.google.android.c2dm.permission.RECEIVE'];
const FROM_INSTALL_REFERRER = ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'];
const FROM_SHORTCUT_BADGER = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, [
    ...FROM_THE_TEMPLATE,
    ...FROM_FILE_SYSTEM,
    ...FROM_NETINFO,
    ...FROM_FIREBASE,
    ...FROM_INSTALL_REFERRER,
    ...FROM_SHORTCUT_BADGER,
  ]);
