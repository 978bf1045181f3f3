import { limits } from '@school-family/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { ensurePermission } from '@/lib/permissions';
import type { LocalFile, PickSource } from './types';

const FROM_LIBRARY: ImagePicker.ImagePickerOptions = {
  shouldDownloadFromNetwork: true,
  // H.264 in place of HEVC, which many Android phones and browsers cannot play.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function filesOf({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ type, uri, fileName, mimeType, duration }) => ({
    type: type === 'video' ? 'video' : 'photo',
    uri,
    name: fileName,
    mimeType,
    // The picker's own figure can be missing, or be that of the original.
    sizeBytes: new File(uri).size,
    durationSec: duration ? duration / 1000 : null,
  }));
}

async function pickAudio(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: 'audio/*', multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    type: 'audio',
    uri,
    name,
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
      return filesOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'], quality: 0.9 }));
    case 'recordVideo':
      if (!(await ensurePermission('camera')) || !(await ensurePermission('microphone'))) return [];
      return filesOf(
        await ImagePicker.launchCameraAsync({
          mediaTypes: ['videos'],
          videoMaxDuration: limits.videoSeconds,
        }),
      );
    case 'audioFile':
      return pickAudio();
  }
}
