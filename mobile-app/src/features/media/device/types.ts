import type { MediaMeasure } from '@school-family/contract';

/** A file on this device: `file://` on a phone, `blob:` in a browser. */
export interface LocalFile extends MediaMeasure {
  uri: string;
  /** Only a document's name is sent. */
  name?: string | null;
  mimeType?: string;
  /** Made by the in-app camera, which puts nothing in the camera roll. */
  isOnlyCopy?: boolean;
}

export type PickSource = 'gallery' | 'onePhoto' | 'takePhoto' | 'recordVideo' | 'audioFile' | 'document';

export interface FileRequest {
  url: string;
  uri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface FileReply {
  status: number;
  body: string;
}

export const POSTER_EDGE = 960;
export const POSTER_QUALITY = 0.8;
export const VIDEO_OPEN_LIMIT_MS = 10_000;
