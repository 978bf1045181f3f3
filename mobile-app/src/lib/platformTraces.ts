import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';

// Expo keeps the bundled fonts and images here, and reads them while the app runs.
const BUNDLED_ASSET = /^ExponentAsset-/;

async function emptyCacheFolder(): Promise<void> {
  const entries = Paths.cache.list().filter((entry) => !BUNDLED_ASSET.test(entry.name));
  await Promise.all(entries.map(async (entry) => entry.delete()));
}

export const platformTraces: (() => unknown)[] = [
  emptyCacheFolder,
  () => Image.clearMemoryCache(),
  () => Image.clearDiskCache(),
  () => Notifications.dismissAllNotificationsAsync(),
  () => Notifications.clearLastNotificationResponse(),
];
