import { limits, type MediaItem } from '@school-family/contract';
import { useEffect, useRef, useState } from 'react';
import { t } from '@/i18n';
import { ApiError } from '@/lib/apiError';
import { deleteLocalFile } from './device/localFiles';
import { pickFiles } from './device/pick';
import type { LocalFile, PickSource } from './device/types';
import { limitMessage } from './labels';
import type { Upload } from './upload/uploadQueue';
import { useUploadQueue, type UploadStatus } from './upload/useUploadQueue';

export interface Attachments extends UploadStatus {
  uploads: Upload[];
  /** The finished ones, in order. A draft can keep them for a day. The array is the same until they change. */
  uploaded: MediaItem[];
  count: number;
  changed: boolean;
  /** Why some of the files last picked were left out. */
  refusals: string[];
  pick(source: PickSource): Promise<void>;
  retry(key: string): void;
  remove(key: string): void;
  /** Waits for the uploads and gives their ids in order. Rejects unless every one is done. */
  finish(): Promise<string[]>;
}

function admit(files: LocalFile[], room: number): { accepted: LocalFile[]; refusals: string[] } {
  const withinLimits = files.filter((file) => !limitMessage(file));
  const refusals = files.flatMap((file) => {
    const message = limitMessage(file);
    return message ? [file.name ? `${file.name}: ${message}` : message] : [];
  });
  const left = withinLimits.length - room;
  if (left > 0) refusals.push(t('media.picker.tooMany', { max: limits.attachments, left }));
  return { accepted: withinLimits.slice(0, room), refusals };
}

function finished(uploads: Upload[]): MediaItem[] {
  return uploads.flatMap(({ state }) => (state.status === 'done' ? [state.media] : []));
}

function useFinished(uploads: Upload[]): MediaItem[] {
  const now = finished(uploads);
  const [kept, setKept] = useState(now);
  if (kept.length === now.length && kept.every((item, index) => item === now[index])) return kept;
  setKept(now);
  return now;
}

/** A post's attachments while it is written. Each file starts to upload as soon as it is picked. */
export function useAttachments(existing: MediaItem[] = []): Attachments {
  const { queue, uploads, uploading, progress } = useUploadQueue(existing);
  const [original] = useState(uploads);
  const [refusals, setRefusals] = useState<string[]>([]);
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  // A picker can take long to hand over a large video, and the form may have closed by then.
  const room = (): number => (open.current ? limits.attachments - queue.uploads.get().length : 0);

  async function pick(source: PickSource): Promise<void> {
    const files = await pickFiles(source, room()).catch(() => null);
    if (!files) return setRefusals([t('media.picker.failed')]);
    const outcome = admit(files, room());
    for (const file of files) if (!outcome.accepted.includes(file)) deleteLocalFile(file.uri);
    queue.add(outcome.accepted);
    setRefusals(outcome.refusals);
  }

  async function finish(): Promise<string[]> {
    const settled = await queue.settle();
    const ids = finished(settled).map(({ id }) => id);
    // Closing the form drops unfinished uploads, and the post must not go out without them.
    if (ids.length < settled.length || !open.current) throw new ApiError('media_not_ready', 409);
    return ids;
  }

  return {
    uploads,
    uploaded: useFinished(uploads),
    count: uploads.length,
    changed: uploads.length !== original.length || uploads.some((upload) => upload.file),
    refusals,
    uploading,
    progress,
    pick,
    retry: (key) => queue.retry(key),
    remove: (key) => queue.remove(key),
    finish,
  };
}
