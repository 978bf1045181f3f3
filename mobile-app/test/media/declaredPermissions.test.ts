import { execFileSync } from 'node:child_process';
import path from 'node:path';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = config._internal.modResults;

it('declares four purposes on iOS, each in English and Korean, and no background mode', () => {
  const purposes = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(purposes.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
  for (const purpose of purposes) {
    expect(config.locales.en.ios[purpose]).toBe(ios.infoPlist[purpose]);
    expect(config.locales.ko.ios[purpose]).toMatch(/[가-힣]/);
  }
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

it('asks Apple for no entitlement, since its notifications are local', () => {
  expect(ios.entitlements).toEqual({});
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
});
