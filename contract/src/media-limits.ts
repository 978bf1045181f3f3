// Apart from the schemas, so that a decoder process need not load them.
import { limits } from './limits.ts';
import type { MediaErrorCode, UploadType } from './media.ts';

export interface MediaMeasure {
  type: UploadType;
  sizeBytes: number;
  durationSec?: number | null;
}

/** The one check of the limits: the device runs it on what the picker says, the server on the real file. */
export function mediaLimitProblem(media: MediaMeasure): MediaErrorCode | null {
  if (media.sizeBytes === 0) return 'media_damaged';
  if (media.sizeBytes > limits.mediaBytes[media.type]) return 'media_too_large';
  // A camera stopped at 5:00 runs a few frames over.
  const seconds = Math.round(media.durationSec ?? 0);
  if (media.type === 'video' && seconds > limits.videoSeconds) return 'video_too_long';
  if (media.type === 'audio' && seconds > limits.audioSeconds) return 'audio_too_long';
  return null;
}
