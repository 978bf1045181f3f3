import type { LocalFile } from './types';

/** A browser that reloads the page while its camera is open hands nothing over. */
export async function takeLostPicks(): Promise<LocalFile[]> {
  return [];
}
