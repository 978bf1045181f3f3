import { requestRecordingPermissionsAsync } from 'expo-audio';
import * as Contacts from 'expo-contacts';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import type { PermissionRequests } from './types';

export { openSettings } from 'expo-linking';
export const canOpenSettings: boolean = true;

const ADD_ONLY = true;

export const requests: PermissionRequests = {
  camera: () => requestCameraPermissionsAsync(),
  microphone: () => requestRecordingPermissionsAsync(),
  saveMedia: () => MediaLibrary.requestPermissionsAsync(ADD_ONLY),
  contacts: () => Contacts.requestPermissionsAsync(),
};
