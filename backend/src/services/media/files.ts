import { mediaVariant, type MediaVariant } from '@school-family/contract';

const FILE_KEY = /^[\da-f]{2}\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(?:file|thumb)$/;

/** From the id alone, so a key says nothing about anyone. The prefix keeps folders small. */
export function fileKey(mediaId: string, variant: MediaVariant): string {
  return `${mediaId.slice(0, 2)}/${mediaId}.${variant}`;
}

export function allFileKeys(mediaId: string): string[] {
  return mediaVariant.options.map((variant) => fileKey(mediaId, variant));
}

/** Undefined for a key that this module did not make. */
export function mediaIdOfKey(key: string): string | undefined {
  return FILE_KEY.exec(key)?.[1];
}
