// Android may end the app while the camera or the gallery is open, and hands over the result at the next launch.
import { getPendingResultAsync } from 'expo-image-picker';
import { filesOf } from './pick';
import type { LocalFile } from './types';

export async function takeLostPicks(): Promise<LocalFile[]> {
  const result = await getPendingResultAsync();
  // The result does not say whether it came from the camera.
  return result && 'assets' in result ? filesOf(result, { isOnlyCopy: true }) : [];
}
