import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { ensurePermission } from '@/lib/permissions';
import { typeOfFile } from './typeOfFile';
import type { LocalFile, PickSource } from './types';

const FROM_LIBRARY: ImagePicker.ImagePickerOptions = {
  shouldDownloadFromNetwork: true,
  // H.264 in place of HEVC, which many Android phones and browsers cannot play.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Phones record 1080p at up to 20 Mbit/s, which fills the 300 MB of a video in just over two minutes. */
const CAMERA_SECONDS = 120;

export function filesOf({ assets }: ImagePicker.ImagePickerResult, { isOnlyCopy = false } = {}): LocalFile[] {
  return (assets ?? []).map(({ type, uri, fileName, mimeType, duration }) => ({
    type: type === 'video' ? 'video' : 'photo',
    uri,
    name: fileName,
    mimeType,
    isOnlyCopy,
    // The picker's own figure can be missing, or be that of the original.
    sizeBytes: new File(uri).size,
    durationSec: duration ? duration / 1000 : null,
  }));
}

async function capture(options: ImagePicker.ImagePickerOptions): Promise<LocalFile[]> {
  return filesOf(await ImagePicker.launchCameraAsync(options), { isOnlyCopy: true });
}

async function browseFiles(source: PickSource, type: string): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    type: typeOfFile(name, mimeType, source),
    uri,
    name: name.normalize(),
    mimeType,
    sizeBytes: new File(uri).size,
  }));
}

/** In the order chosen. Empty when the user backs out or refuses a permission. The system's pickers need none. */
export async function pickFiles(source: PickSource, room: number): Promise<LocalFile[]> {
  switch (source) {
    case 'gallery':
      return filesOf(
        await ImagePicker.launchImageLibraryAsync({
          ...FROM_LIBRARY,
          mediaTypes: ['images', 'videos'],
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: room,
        }),
      );
    case 'onePhoto':
      return filesOf(await ImagePicker.launchImageLibraryAsync({ ...FROM_LIBRARY, mediaTypes: ['images'] }));
    case 'takePhoto':
      if (!(await ensurePermission('camera'))) return [];
      return capture({ mediaTypes: ['images'], quality: 0.9 });
    case 'recordVideo':
      if (!(await ensurePermission('camera')) || !(await ensurePermission('microphone'))) return [];
      return capture({ mediaTypes: ['videos'], videoMaxDuration: CAMERA_SECONDS });
    case 'audioFile':
      return browseFiles(source, 'audio/*');
    case 'document':
      // Neither system has a media type for HWP, so any filter would grey those files out.
      return browseFiles(source, '*/*');
  }
}
