import { keepBlob } from './localFiles.web';
import { POSTER_EDGE, POSTER_QUALITY } from './types';
import { withVideoElement } from './videoElement';

function drawFrame(video: HTMLVideoElement): Promise<Blob | null> {
  const scale = Math.min(1, POSTER_EDGE / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', POSTER_QUALITY));
}

export async function makePoster(videoUri: string): Promise<string | null> {
  const frame = await withVideoElement(videoUri, 'seeked', drawFrame);
  return frame && keepBlob(frame);
}
