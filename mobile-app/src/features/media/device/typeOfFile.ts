import { documentFormatOf, type UploadType } from '@school-family/contract';
import type { PickSource } from './types';

// Systems give no media type for a format that they do not know, such as HEIC on Windows.
const marks: [UploadType, RegExp][] = [
  ['audio', /^audio\/|\.(?:mp3|m4a|wav|aac|flac|ogg|opus)$/i],
  ['video', /^video\/|\.(?:mov|mp4|m4v)$/i],
  ['photo', /^image\/|\.(?:jpe?g|png|hei[cf])$/i],
];

/** Pickers let any file through, so a file counts as what it is, whichever button was pressed. */
export function typeOfFile(name: string, mimeType: string | undefined, source: PickSource): UploadType {
  if (source === 'onePhoto') return 'photo';
  if (documentFormatOf(name)) return 'document';
  if (source === 'audioFile') return 'audio';
  const known = marks.find(([, mark]) => mark.test(`${mimeType} ${name}`));
  return known?.[0] ?? (source === 'document' ? 'document' : 'photo');
}
