import { t } from '@/i18n';
import { deleteLocalFile } from './device/localFiles';
import { keepCapture } from './device/save';
import type { LocalFile } from './device/types';
import { limitMessage } from './labels';

/**
 * Lets go of a file that will not be sent, and says which limit it broke, if any. What the in-app camera made exists
 * nowhere else, so it is first given to the person to keep.
 */
export async function turnAway(file: LocalFile): Promise<string> {
  const reason = limitMessage(file);
  const named = reason && file.name ? `${file.name}: ${reason}` : reason;
  if (!file.isOnlyCopy) deleteLocalFile(file.uri);
  const outcome = file.isOnlyCopy && (await keepCapture(file));
  return [named, outcome === 'saved' && t('media.picker.inCameraRoll')].filter(Boolean).join(' ');
}
