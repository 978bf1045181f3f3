import { requestRecordingPermissionsAsync } from 'expo-audio';
import type { PermissionRequests } from './types';

/** A page cannot open the browser's settings. */
export const canOpenSettings: boolean = false;
export const openSettings = (): Promise<void> => Promise.resolve();

// A file chooser or a download is the user's own act, and needs no permission.
const notNeeded = (): Promise<{ granted: boolean }> => Promise.resolve({ granted: true });

export const requests: PermissionRequests = {
  camera: notNeeded,
  microphone: () => requestRecordingPermissionsAsync(),
  saveMedia: notNeeded,
  contacts: notNeeded,
};
