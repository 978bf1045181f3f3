// expo-notifications is built for remote pushes. Ours are all local, so these take its remote half out.
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Every door through which Android could start Firebase. The provider would do so at each launch. */
const FIREBASE_ENTRY_POINTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.components.ComponentDiscoveryService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

const withoutFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const application: Record<string, unknown> = AndroidConfig.Manifest.getMainApplicationOrThrow(
      android.modResults,
    );
    for (const [element, names] of Object.entries(FIREBASE_ENTRY_POINTS)) {
      const declared = (application[element] ?? []) as { $: { 'android:name': string } }[];
      application[element] = [
        ...declared.filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return android;
  });

/** The entitlement would need a paid account's profile. */
const withoutApplePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

export const withLocalNotificationsOnly: ConfigPlugin = (config) => withoutFirebase(withoutApplePush(config));
