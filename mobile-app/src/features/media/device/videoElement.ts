import { VIDEO_OPEN_LIMIT_MS } from './types';

/** Browser only. Resolves to null for a video that this browser cannot open. */
export async function withVideoElement<T>(
  uri: string,
  ready: 'loadedmetadata' | 'seeked',
  read: (video: HTMLVideoElement) => T | Promise<T>,
): Promise<T | null> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const opened = await new Promise<boolean>((resolve) => {
    video.addEventListener(ready, () => resolve(true));
    video.addEventListener('error', () => resolve(false));
    // Safari draws no frame until it has sought one.
    video.addEventListener('loadedmetadata', () => (video.currentTime = 0.1));
    timer = setTimeout(() => resolve(false), VIDEO_OPEN_LIMIT_MS);
    video.src = uri;
  });
  try {
    return opened ? await read(video) : null;
  } finally {
    clearTimeout(timer);
    video.removeAttribute('src');
    video.load();
  }
}
