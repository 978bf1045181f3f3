import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

// Expo loads this file by itself, without the theme.
const NAVY = '#1f3f8f';
const APP_ID = process.env.APP_ID ?? 'kr.schoolfamily.app';

const en = {
  CFBundleDisplayName: 'School Family',
  NSCameraUsageDescription: 'The camera takes photos and videos for a post, and your profile photo.',
  NSMicrophoneUsageDescription: 'The microphone records learning activities, and the sound of videos.',
  NSPhotoLibraryAddUsageDescription: 'Class photos and videos that you save are added to your library.',
  NSContactsUsageDescription:
    'You can pick parents to invite from your contacts. Only those that you pick are sent.',
};

const ko: typeof en = {
  CFBundleDisplayName: '스쿨패밀리',
  NSCameraUsageDescription: '게시글에 올릴 사진과 동영상, 프로필 사진을 찍을 때 카메라를 사용해요.',
  NSMicrophoneUsageDescription: '학습 활동을 녹음하거나 동영상을 찍을 때 마이크를 사용해요.',
  NSPhotoLibraryAddUsageDescription: '우리 반 사진과 동영상을 사진 보관함에 저장해요.',
  NSContactsUsageDescription: '초대할 보호자를 연락처에서 고를 수 있어요. 고른 번호만 전송돼요.',
};

/** Libraries and the project template ask for these, and the app uses none. */
const unusedOnAndroid = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];

const config: ExpoConfig = {
  name: en.CFBundleDisplayName,
  slug: 'school-family',
  scheme: 'schoolfamily',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  locales: {
    en: { ios: en, android: { app_name: en.CFBundleDisplayName } },
    ko: { ios: ko, android: { app_name: ko.CFBundleDisplayName } },
  },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A cloud backup would keep saved posts after their deletion.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: NAVY },
    blockedPermissions: unusedOnAndroid.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './src/assets/favicon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app', typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: NAVY }],
    [
      'expo-audio',
      {
        microphonePermission: en.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: false,
        cameraPermission: en.NSCameraUsageDescription,
        microphonePermission: en.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: en.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    ['expo-contacts', { contactsPermission: en.NSContactsUsageDescription }],
  ],
};

// expo-notifications always asks for remote pushes, which need a paid account's profile. Ours are all local.
// Changes run from the last added to the first, so this one follows the plugins above.
export default withEntitlementsPlist(config, (ios) => {
  delete ios.modResults['aps-environment'];
  return ios;
});
