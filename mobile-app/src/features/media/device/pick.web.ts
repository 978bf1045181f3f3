import type { MediaType } from '@school-family/contract';
import { keepBlob } from './localFiles.web';
import type { LocalFile, PickSource } from './types';
import { withVideoElement } from './videoElement';

// expo-image-picker's web version refuses a whole selection when one file has no media type, and on
// Windows a HEIC photo has none. So this uses the file input directly.
const PHOTOS = 'image/*,.heic,.heif';
const choosers: Record<PickSource, Record<string, string>> = {
  gallery: { accept: `${PHOTOS},video/*,.mov`, multiple: '' },
  onePhoto: { accept: PHOTOS },
  takePhoto: { accept: 'image/*', capture: 'environment' },
  recordVideo: { accept: 'video/*', capture: 'environment' },
  audioFile: { accept: 'audio/*,.mp3,.m4a,.wav,.aac,.flac,.ogg,.opus', multiple: '' },
};

function choose(source: PickSource): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(choosers[source])) input.setAttribute(name, value);
  // Safari drops the choice of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const settle = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    input.click();
  });
}

function typeOf(file: File, source: PickSource): MediaType {
  if (source === 'onePhoto') return 'photo';
  if (source === 'audioFile' || file.type.startsWith('audio/')) return 'audio';
  return file.type.startsWith('video/') || /\.(?:mov|mp4|m4v)$/i.test(file.name) ? 'video' : 'photo';
}

async function describe(file: File, type: MediaType): Promise<LocalFile> {
  const uri = keepBlob(file);
  const duration =
    type === 'video' ? await withVideoElement(uri, 'loadedmetadata', (video) => video.duration) : null;
  const durationSec = Number.isFinite(duration) ? duration : null;
  return { type, uri, name: file.name, mimeType: file.type, sizeBytes: file.size, durationSec };
}

export async function pickFiles(source: PickSource): Promise<LocalFile[]> {
  return Promise.all((await choose(source)).map((file) => describe(file, typeOf(file, source))));
}
