import { api, type ExportScope } from '@school-family/contract';
import { currentLanguage } from '@/i18n';
import { call } from '@/lib/api';
import { saveFile } from '@/lib/files/saveFile';
import { createStore, useStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';

export type Part = Omit<ExportScope, 'lang'>;

/** Only a phone can tell that a file was `saved`. Of a browser, the most that is known is that it was `sent` all of it. */
type Progress =
  | { state: 'running'; megabytes: number }
  | { state: 'saved' | 'sent' | 'notTaken' }
  | { state: 'failed'; error?: unknown };
export type Download = Progress & { part: Part };

const POLL_MS = 1000;
/** A browser may take this many polls to start, or to hand the link over to the phone's download manager. */
const IDLE_POLLS = 12;

// Outside React, so that it goes on when its screen closes and every delete button can wait for it.
const download = createStore<Download | null>(null);
let running: { control: AbortController; linkId?: string } | undefined;

export function useDownload(): Download | null {
  return useStore(download);
}

export function useIsDownloading(): boolean {
  return useDownload()?.state === 'running';
}

function forgetDownload(): void {
  running?.control.abort();
  download.set(null);
}
onWipe(forgetDownload);

export function stopDownload(): void {
  // If this fails, the browser merely finishes its download.
  if (running?.linkId) call(api.stopDownload, { params: { id: running.linkId } }).catch(() => {});
  forgetDownload();
}

async function followBrowser(
  id: string,
  signal: AbortSignal,
  report: (progress: Progress) => void,
): Promise<void> {
  let hasBegun = false;
  for (let idlePolls = 0; idlePolls < IDLE_POLLS && !signal.aborted; idlePolls++) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const progress = await call(api.getDownloadProgress, { params: { id }, signal }).catch(() => undefined);
    if (progress?.state === 'sent') return report({ state: 'sent' });
    if (progress?.state !== 'sending') continue;
    [hasBegun, idlePolls] = [true, 0];
    report({ state: 'running', megabytes: progress.sentMegabytes });
  }
  report({ state: hasBegun ? 'failed' : 'notTaken' });
}

export async function startDownload(part: Part): Promise<void> {
  const attempt: typeof running = (running = { control: new AbortController() });
  const { signal } = attempt.control;
  const report = (progress: Progress): void => void (signal.aborted || download.set({ ...progress, part }));
  const onProgress = (bytes: number): void =>
    report({ state: 'running', megabytes: Math.floor(bytes / 2 ** 20) });
  onProgress(0);
  try {
    const link = await call(api.createDownload, { body: { ...part, lang: currentLanguage() }, signal });
    attempt.linkId = link.id;
    const outcome = await saveFile(link, { signal, onProgress });
    if (outcome === 'cancelled') stopDownload();
    else if (outcome === 'saved') report({ state: 'saved' });
    else await followBrowser(link.id, signal, report);
  } catch (error) {
    report({ state: 'failed', error });
  }
}
