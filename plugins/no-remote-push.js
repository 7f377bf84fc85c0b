// expo-notifications comes ready for remote push. Alerts here are local, so all of that is turned off.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');
const { removeLibraryEntry } = require('./manifest-entries');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

// Without these, nothing starts Firebase or its usage-log uploader, and nothing can wake them.
const FIREBASE_COMPONENTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: [
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ],
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'com.google.firebase.components.ComponentDiscoveryService',
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
  ],
};

const withoutFirebase = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) addMetaDataItemToMainApplication(application, name, 'false');
    for (const [tag, names] of Object.entries(FIREBASE_COMPONENTS)) {
      for (const name of names) removeLibraryEntry(application, tag, name);
    }
    return mod;
  });

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) => withoutFirebase(withoutPushEntitlement(config));
