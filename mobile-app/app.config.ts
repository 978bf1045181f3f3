import type { ExpoConfig } from 'expo/config';
import { require as requireSource } from 'tsx/cjs/api';
import type * as Registry from '../contract/src/languages';
import type * as Catalogues from './src/i18n/catalogues';
import type * as Palette from './src/theme/colors';
import type * as Plugin from './tools/localNotificationsOnly';

/** Expo compiles only this file, and none that it imports. */
function source<Exports>(path: string): Exports {
  return requireSource(`${path}.ts`, __filename);
}

const { languages, firstSpoken } = source<typeof Registry>('../contract/src/languages');
const { catalogues } = source<typeof Catalogues>('./src/i18n/catalogues');
const { navy: NAVY } = source<typeof Palette>('./src/theme/colors').colors;
const { withLocalNotificationsOnly } = source<typeof Plugin>('./tools/localNotificationsOnly');

const APP_ID = process.env.APP_ID ?? 'kr.schoolfamily.app';

function systemTexts(language: Registry.Language): {
  ios: Record<string, string>;
  android: { app_name: string };
} {
  const {
    common: { appName },
    system,
  } = catalogues[language].strings;
  return {
    android: { app_name: appName },
    ios: {
      CFBundleDisplayName: appName,
      NSCameraUsageDescription: system.camera,
      NSContactsUsageDescription: system.contacts,
      NSMicrophoneUsageDescription: system.microphone,
      NSPhotoLibraryAddUsageDescription: system.savePhotos,
      // The app never asks to read the library, but Apple refuses a build whose modules could and that lacks this.
      NSPhotoLibraryUsageDescription: system.pickPhotos,
    },
  };
}
/** For a phone that is set to none of the product's languages. */
const fallback = systemTexts(firstSpoken([]));

/** Links to these paths on the server open the installed app. Both systems allow that only over https. */
const LINK_PREFIXES = ['/app', '/p/', '/r/'];
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_SERVER_URL ?? '')?.[1];
const appLinks = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
};

/** Libraries and the project template ask for these, and the app uses none. */
const unusedOnAndroid = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];

const config: ExpoConfig = {
  name: fallback.android.app_name,
  slug: 'school-family',
  scheme: 'schoolfamily',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  orientation: 'default',
  locales: Object.fromEntries(languages.map((language) => [language, systemTexts(language)])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: fallback.ios,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    // A cloud backup would keep saved posts after their deletion.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: NAVY },
    intentFilters: linkHost ? [appLinks] : undefined,
    blockedPermissions: unusedOnAndroid.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './src/assets/favicon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app', typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: languages }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: NAVY }],
    [
      'expo-splash-screen',
      { image: './src/assets/adaptive-icon.png', imageWidth: 240, backgroundColor: NAVY },
    ],
    ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    ['expo-media-library', { granularPermissions: [] }],
    'expo-image-picker',
    'expo-contacts',
    'expo-background-task',
  ],
};

// Plugins run from the last added to the first, so this one follows those above.
export default withLocalNotificationsOnly(config);
