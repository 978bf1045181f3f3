import { limits, titleFromFileName, type Upload } from '@school-family/contract';
import { useEffect, useRef, useState } from 'react';
import { confirm, toast } from '@/components';
import { t } from '@/i18n';
import { ApiError } from '@/lib/apiError';
import { pickFiles } from './device/pick';
import type { LocalFile, PickSource } from './device/types';
import { limitMessage } from './labels';
import { turnAway } from './turnAway';
import type { UploadEntry } from './upload/uploadQueue';
import { useUploadQueue, type UploadStatus } from './upload/useUploadQueue';

export interface Attachments extends UploadStatus {
  uploads: UploadEntry[];
  /** The finished ones, in order, for a draft to keep. The array is the same until they change. */
  uploaded: Upload[];
  count: number;
  changed: boolean;
  /** Why some of the files last picked were left out. */
  refusals: string[];
  dismissRefusals(): void;
  /** Asks before the post goes without a refused file. Resolves to whether it may go. */
  confirmRefusals(): Promise<boolean>;
  pick(source: PickSource): Promise<void>;
  add(files: LocalFile[]): Promise<void>;
  retry(key: string): void;
  remove(key: string): void;
  /** Waits for the uploads and gives their ids in order. Rejects unless every one is done. */
  finish(): Promise<string[]>;
}

interface Options {
  /** Called when a document is added, with a title made from its name. */
  onDocument?: (title: string) => void;
}

function finished(uploads: UploadEntry[]): Upload[] {
  return uploads.flatMap(({ state }) => (state.status === 'done' ? [state.media] : []));
}

function useFinished(uploads: UploadEntry[]): Upload[] {
  const now = finished(uploads);
  const [kept, setKept] = useState(now);
  if (kept.length === now.length && kept.every((item, index) => item === now[index])) return kept;
  setKept(now);
  return now;
}

/** A post's attachments while it is written. Each file starts to upload as soon as it is picked. */
export function useAttachments(existing: Upload[] = [], { onDocument }: Options = {}): Attachments {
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

  async function add(files: LocalFile[]): Promise<void> {
    const withinLimits = files.filter((file) => !limitMessage(file));
    const accepted = withinLimits.slice(0, room());
    queue.add(accepted);
    const documentName = accepted.find(({ type }) => type === 'document')?.name;
    if (documentName) onDocument?.(titleFromFileName(documentName));

    const reasons = await Promise.all(files.filter((file) => !accepted.includes(file)).map(turnAway));
    const left = withinLimits.length - accepted.length;
    if (left > 0) reasons.push(t('media.picker.tooMany', { max: limits.attachments, left }));
    setRefusals(reasons.filter(Boolean));
  }

  async function pick(source: PickSource): Promise<void> {
    const files = await pickFiles(source, room()).catch(() => null);
    if (!files) setRefusals([t('media.picker.failed')]);
    else if (files.length > 0) await add(files);
  }

  /** A post cannot go until a failed file is removed, which must not cost the person their only copy of it. */
  async function remove(key: string): Promise<void> {
    const { file, state } = queue.uploads.get().find((upload) => upload.key === key) ?? {};
    const keepsFile = !!file?.isOnlyCopy && state?.status === 'failed';
    queue.remove(key, { keepsFile });
    const outcome = keepsFile && (await turnAway(file));
    if (outcome) toast.info(outcome);
  }

  async function confirmRefusals(): Promise<boolean> {
    if (refusals.length === 0) return true;
    const agreed = await confirm({
      icon: 'paperclip',
      title: t('media.picker.goWithoutTitle'),
      message: refusals.join('\n'),
      confirmLabel: t('media.picker.goWithout'),
    });
    if (agreed) setRefusals([]);
    return agreed;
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
    dismissRefusals: () => setRefusals([]),
    confirmRefusals,
    uploading,
    progress,
    pick,
    add,
    retry: (key) => queue.retry(key),
    remove: (key) => void remove(key),
    finish,
  };
}
