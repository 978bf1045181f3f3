import { documentFormats } from '@school-family/contract';
import { keepBlob } from './localFiles.web';
import { typeOfFile } from './typeOfFile';
import type { LocalFile, PickSource } from './types';
import { withVideoElement } from './videoElement';

// expo-image-picker's web version refuses a whole selection when one file has no media type, and on
// Windows a HEIC photo has none. So this uses the file input directly.
const PHOTOS = 'image/*,.heic,.heif';
const DOCUMENTS = Object.keys(documentFormats)
  .map((extension) => `.${extension}`)
  .join();
const choosers: Record<PickSource, Record<string, string>> = {
  gallery: { accept: `${PHOTOS},video/*,.mov`, multiple: '' },
  onePhoto: { accept: PHOTOS },
  takePhoto: { accept: 'image/*', capture: 'environment' },
  recordVideo: { accept: 'video/*', capture: 'environment' },
  audioFile: { accept: 'audio/*,.mp3,.m4a,.wav,.aac,.flac,.ogg,.opus', multiple: '' },
  // A phone's chooser knows no HWP, and would grey those files out.
  document: { accept: navigator.maxTouchPoints > 0 ? '' : DOCUMENTS, multiple: '' },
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

async function describe(file: File, source: PickSource): Promise<LocalFile> {
  // A Mac spells a Korean name letter by letter.
  const name = file.name.normalize();
  const type = typeOfFile(name, file.type, source);
  const uri = keepBlob(file);
  const duration =
    type === 'video' ? await withVideoElement(uri, 'loadedmetadata', (video) => video.duration) : null;
  const durationSec = Number.isFinite(duration) ? duration : null;
  const isOnlyCopy = 'capture' in choosers[source] && navigator.maxTouchPoints > 0;
  return { type, uri, name, mimeType: file.type, sizeBytes: file.size, durationSec, isOnlyCopy };
}

export function describeFiles(files: File[], source: PickSource): Promise<LocalFile[]> {
  return Promise.all(files.map((file) => describe(file, source)));
}

export async function pickFiles(source: PickSource): Promise<LocalFile[]> {
  return describeFiles(await choose(source), source);
}
