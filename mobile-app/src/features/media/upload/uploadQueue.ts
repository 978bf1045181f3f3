import { UNUSED_UPLOAD_HOURS, type Upload, type UploadType } from '@school-family/contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import { createStore, type Store } from '@/lib/store';
import { deleteLocalFile } from '../device/localFiles';
import type { LocalFile } from '../device/types';
import { discardUpload, sendFile, startOver, type Transfer } from './sendFile';
import { nextUploadState, queuedUpload, type UploadEvent, type UploadState } from './uploadMachine';

export interface UploadEntry {
  key: string;
  type: UploadType;
  /** Absent for an item that the post already has. */
  file?: LocalFile;
  state: UploadState;
}

interface Job extends Transfer {
  request?: AbortController;
  startedAt?: number;
}

const AT_ONCE = 3;

export function isPending({ state }: UploadEntry): boolean {
  return state.status === 'queued' || state.status === 'uploading';
}

/** An ordered list of uploads, sent a few at a time. */
export class UploadQueue {
  readonly uploads: Store<UploadEntry[]>;
  private readonly jobs = new Map<string, Job>();
  private added = 0;

  constructor(existing: Upload[] = []) {
    this.uploads = createStore<UploadEntry[]>(
      existing.map((media) => ({
        key: media.id,
        type: media.type,
        state: { status: 'done', attempt: 0, media },
      })),
    );
  }

  add(files: LocalFile[]): void {
    const uploads = files.map((file) => ({
      key: `new-${this.added++}`,
      type: file.type,
      file,
      state: queuedUpload,
    }));
    for (const { key, file } of uploads) this.jobs.set(key, { file });
    this.uploads.set([...this.uploads.get(), ...uploads]);
    this.startWaiting();
  }

  retry(key: string): void {
    if (this.find(key)?.state.status !== 'failed') return;
    this.dispatch(key, { type: 'requeue' });
    this.startWaiting();
  }

  remove(key: string, { keepsFile = false } = {}): void {
    this.uploads.set(this.uploads.get().filter((upload) => upload.key !== key));
    this.drop(key, { discard: true, keepsFile });
    this.startWaiting();
  }

  /** Stops what is under way. Finished uploads stay on the server, for a draft or a request that names them. */
  clear(): void {
    const uploads = this.uploads.get();
    this.uploads.set(uploads.filter(({ state }) => state.status === 'done'));
    for (const { key, state } of uploads) this.drop(key, { discard: state.status !== 'done' });
  }

  /** Waits until each upload is done or has failed. */
  async settle(): Promise<UploadEntry[]> {
    this.resendExpired();
    while (this.uploads.get().some(isPending)) await this.nextChange();
    return this.uploads.get();
  }

  private drop(key: string, { discard, keepsFile }: { discard: boolean; keepsFile?: boolean }): void {
    const job = this.jobs.get(key);
    if (!job) return;
    this.jobs.delete(key);
    job.request?.abort();
    if (discard) discardUpload(job);
    if (!keepsFile) deleteLocalFile(job.file.uri);
  }

  /** The server erases uploads that no post uses, and a form can lie open for longer than it waits. */
  private resendExpired(): void {
    for (const [key, job] of this.jobs) {
      const age = differenceInHours(Date.now(), job.startedAt ?? Date.now());
      if (age < UNUSED_UPLOAD_HOURS - 1 || this.find(key)?.state.status !== 'done') continue;
      startOver(job);
      this.dispatch(key, { type: 'requeue' });
    }
    this.startWaiting();
  }

  private nextChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.uploads.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  private find(key: string): UploadEntry | undefined {
    return this.uploads.get().find((upload) => upload.key === key);
  }

  private dispatch(key: string, event: UploadEvent): void {
    const upload = this.find(key);
    const state = upload && nextUploadState(upload.state, event);
    if (!state || state === upload.state) return;
    this.uploads.set(this.uploads.get().map((other) => (other === upload ? { ...upload, state } : other)));
  }

  private startWaiting(): void {
    const uploads = this.uploads.get();
    const room = AT_ONCE - uploads.filter(({ state }) => state.status === 'uploading').length;
    for (const { key } of uploads.filter(({ state }) => state.status === 'queued').slice(0, room))
      void this.run(key);
  }

  private async run(key: string): Promise<void> {
    this.dispatch(key, { type: 'start' });
    const job = this.jobs.get(key);
    const attempt = this.find(key)?.state.attempt;
    if (!job || attempt === undefined) return;
    job.request = new AbortController();
    if (!job.uploadId) job.startedAt = Date.now();
    const onProgress = (progress: number): void =>
      this.dispatch(key, { type: 'progress', attempt, progress });
    try {
      const media = await sendFile(job, { signal: job.request.signal, onProgress });
      this.dispatch(key, { type: 'succeed', attempt, media });
    } catch (error) {
      this.dispatch(key, { type: 'fail', attempt, error });
    }
    this.startWaiting();
  }
}
