import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { POSTER_EDGE, POSTER_QUALITY, VIDEO_OPEN_LIMIT_MS } from './types';

/** On iOS a player that is still loading gives no frames, even after `replaceAsync` has resolved. */
function opened(player: VideoPlayer): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, VIDEO_OPEN_LIMIT_MS);
    const check = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      resolve();
    };
    player.addListener('statusChange', check);
    check(player);
  });
}

/** A JPEG of the video's first frame, or null when it gives none. */
export async function makePoster(videoUri: string): Promise<string | null> {
  const player = createVideoPlayer(videoUri);
  try {
    await opened(player);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: POSTER_EDGE,
      maxHeight: POSTER_EDGE,
    });
    if (!frame) return null;
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: POSTER_QUALITY })).uri;
  } finally {
    player.release();
  }
}
