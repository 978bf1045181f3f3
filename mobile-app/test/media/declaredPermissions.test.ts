import { languages } from '@school-family/contract';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { requireSecureServer } from '../../tools/requireSecureServer';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: 'https://notices.example',
      },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = config._internal.modResults;

it('declares five purposes on iOS, each in every language, and no background mode but fetching news', () => {
  const purposes = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(purposes.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(Object.keys(config.locales)).toEqual(languages);
  for (const purpose of purposes) {
    expect(config.locales.en.ios[purpose]).toBe(ios.infoPlist[purpose]);
    expect(config.locales.ko.ios[purpose]).toMatch(/[가-힣]/);
  }
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
});

it('asks Apple only for its links, since its notifications are local', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:notices.example'],
  });
});

type Element = { $: Record<string, string> };
const [application] = android.manifest.manifest.application;

it("has Android open the server's links to the app, and no others of its pages", () => {
  const [filter] = application.activity[0]['intent-filter'].filter(
    ({ $ }: Partial<Element>) => $?.['android:autoVerify'],
  );
  expect(
    filter.data.map(
      ({ $ }: Element) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`,
    ),
  ).toEqual(['https://notices.example/app', 'https://notices.example/p/', 'https://notices.example/r/']);
});

it('takes out whatever would start Firebase', () => {
  const parts: Element[] = [...application.provider, ...application.receiver, ...application.service];
  const removed = parts.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
  expect(removed).toEqual(
    expect.arrayContaining([
      'com.google.firebase.provider.FirebaseInitProvider',
      'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    ]),
  );
  expect(config.android.googleServicesFile).toBeUndefined();
});

it('has a splash screen, and may turn to landscape', () => {
  expect(JSON.stringify(android.colors)).toMatch(/splashscreen_background[^#]*#1f3f8f/);
  expect(JSON.stringify(ios.splashScreenStoryboard)).toContain('SplashScreenLogo');
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
});

it('builds a release only for an https server', () => {
  for (const address of [
    undefined,
    '',
    'http://192.168.0.2:3000',
    'notices.example',
    'https://notices.example/app',
  ])
    expect(() => requireSecureServer(address)).toThrow('EXPO_PUBLIC_SERVER_URL');
  expect(() => requireSecureServer('https://notices.example:8443/')).not.toThrow();
});

it("asks Android only for what the app uses, and strikes out the libraries' other requests", () => {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const names = (removed: boolean) =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
      .sort();
  // CAMERA and POST_NOTIFICATIONS come from their libraries' own manifests, at build time.
  expect(names(false)).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(names(true)).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'WRITE_CONTACTS']),
  );
  expect(names(true)).not.toContain('CAMERA');
  // Without it, Android does not bring the background task back after a restart.
  expect(names(true)).not.toContain('RECEIVE_BOOT_COMPLETED');
});
