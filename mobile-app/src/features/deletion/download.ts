import { api } from '@school-family/contract';
import { format } from 'date-fns/format';
import { currentLanguage } from '@/i18n';
import { absoluteUrl } from '@/lib/server';
import { createStore, useStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';
import { saveArchive } from './saveArchive';

export type Download =
  { state: 'idle' | 'saved' } | { state: 'running'; bytes: number } | { state: 'failed'; error: unknown };

// Outside React, so that it goes on when its screen closes and every delete button can wait for it.
const download = createStore<Download>({ state: 'idle' });
let running: AbortController | undefined;

export function useDownload(): Download {
  return useStore(download);
}

export function useIsDownloading(): boolean {
  return useDownload().state === 'running';
}

export function stopDownload(): void {
  running?.abort();
  download.set({ state: 'idle' });
}
onWipe(stopDownload);

export async function startDownload(): Promise<void> {
  running = new AbortController();
  const { signal } = running;
  const report = (next: Download): void => void (signal.aborted || download.set(next));
  report({ state: 'running', bytes: 0 });
  try {
    const saved = await saveArchive({
      url: absoluteUrl(`${api.exportMyData.path}?lang=${currentLanguage()}`),
      fileName: `school-family-${format(Date.now(), 'yyyyMMdd-HHmmss')}.zip`,
      signal,
      onProgress: (bytes) => report({ state: 'running', bytes }),
    });
    report({ state: saved ? 'saved' : 'idle' });
  } catch (error) {
    report({ state: 'failed', error });
  }
}
