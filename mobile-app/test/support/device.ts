import type { MediaItem } from '@school-family/contract';
import type { ImagePickerAsset } from 'expo-image-picker';

type Reply = { status: number; body: string };

export interface SeenUpload {
  url: string;
  uri: string;
  options: { httpMethod: string; uploadType: number; fieldName: string; headers: Record<string, string> };
  cancelled: boolean;
  progress(fraction: number): void;
}

const fresh = () => ({
  /** What the person answers when the system asks. */
  allows: { camera: true, microphone: true, addPhotos: true },
  asked: [] as string[],
  /** What the next picker returns; null when the person backs out. */
  picks: null as Partial<ImagePickerAsset & { name: string }>[] | null,
  /** The name and content of each file that reached the camera roll. */
  cameraRoll: [] as { name: string; content: string }[],
  uploads: [] as SeenUpload[],
  /** The server's end of a file upload, which does not pass through `fakeServer`. */
  answerUpload: async (_upload: SeenUpload): Promise<Reply> => ({ status: 200, body: '{"data":null}' }),
  downloads: [] as { url: string; headers: Record<string, string> }[],
  /** The server's end of a file download. */
  answerDownload: async (url: string): Promise<Reply> => ({ status: 200, body: `mock:${url}` }),
  /** What Android holds for an app that it ended while the camera was open. */
  lostPicks: null as Partial<ImagePickerAsset>[] | null,
  keptAwake: false,
  orientationLock: null as string | null,
  /** Runs the app's background task, as the system would. */
  backgroundTask: undefined as (() => Promise<unknown>) | undefined,
  printed: [] as string[],
  closesPrintDialog: false,
  /** How long the recorder says that it has run. */
  recordedMs: 3000,
  /** The sources of the audio and video players that are playing. */
  playing: new Set<string>(),
});

/** The phone behind the mocks in mocks/media.ts. It is reset after each test. */
export const phone = fresh();

/** A file in the app's cache that reports this size. */
export function cachedFile(name: string, sizeBytes = 1000) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, name);
  file.write('bytes');
  fileSizes.set(file.uri, sizeBytes);
  return file.uri as string;
}
export const fileSizes = new Map<string, number>();

export function resetPhone() {
  Object.assign(phone, fresh());
  fileSizes.clear();
}

export function mediaItem(n: number, changes: Partial<MediaItem> = {}): MediaItem {
  const id = `00000000-0000-4000-8000-${String(5000 + n).padStart(12, '0')}`;
  const type = changes.type ?? 'photo';
  return {
    id,
    postId: null,
    type,
    mimeType: type === 'photo' ? 'image/jpeg' : `${type}/mp4`,
    storagePath: `00/${id}.file`,
    url: `/media/${id}/file?t=signed`,
    thumbUrl: type === 'audio' ? null : `/media/${id}/thumb?t=signed`,
    width: type === 'audio' ? null : 1600,
    height: type === 'audio' ? null : 1200,
    durationSec: type === 'photo' ? null : 65,
    sizeBytes: 1000,
    createdAt: '2026-03-02T00:00:00.000Z',
    ...changes,
  };
}
