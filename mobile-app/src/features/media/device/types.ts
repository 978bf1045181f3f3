import type { MediaMeasure } from '@school-family/contract';

/** A file on this device: `file://` on a phone, `blob:` in a browser. */
export interface LocalFile extends MediaMeasure {
  uri: string;
  /** Shown to the uploader only; it is never sent. */
  name?: string | null;
  mimeType?: string;
}

export type PickSource = 'gallery' | 'onePhoto' | 'takePhoto' | 'recordVideo' | 'audioFile';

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
