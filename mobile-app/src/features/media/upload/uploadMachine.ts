import type { Upload } from '@school-family/contract';

export type UploadState = { attempt: number } & (
  | { status: 'queued' }
  | { status: 'uploading'; progress: number }
  | { status: 'done'; media: Upload }
  | { status: 'failed'; error: unknown }
);

export type UploadEvent =
  | { type: 'start' }
  | { type: 'requeue' }
  | { type: 'progress'; attempt: number; progress: number }
  | { type: 'succeed'; attempt: number; media: Upload }
  | { type: 'fail'; attempt: number; error: unknown };

export const queuedUpload: UploadState = { status: 'queued', attempt: 0 };

/** An event that does not fit the state, or that comes from an earlier attempt, returns the same state. */
export function nextUploadState(state: UploadState, event: UploadEvent): UploadState {
  const { attempt } = state;
  if (event.type === 'start')
    return state.status === 'queued' ? { status: 'uploading', attempt: attempt + 1, progress: 0 } : state;
  if (event.type === 'requeue') return state.status === 'queued' ? state : { status: 'queued', attempt };
  if (state.status !== 'uploading' || event.attempt !== attempt) return state;

  switch (event.type) {
    case 'progress': {
      // Whole percents, so that a fast connection does not redraw the form for every packet.
      const progress = Math.min(1, Math.floor(event.progress * 100) / 100);
      return progress > state.progress ? { ...state, progress } : state;
    }
    case 'succeed':
      return { status: 'done', attempt, media: event.media };
    case 'fail':
      return { status: 'failed', attempt, error: event.error };
  }
}

export function uploadProgress(state: UploadState): number {
  if (state.status === 'uploading') return state.progress;
  return state.status === 'done' ? 1 : 0;
}
