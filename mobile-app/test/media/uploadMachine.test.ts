import fc from 'fast-check';
import {
  nextUploadState,
  queuedUpload,
  uploadProgress,
  type UploadEvent,
} from '@/features/media/upload/uploadMachine';
import { mediaItem } from '../support/device';

const attempt = fc.nat(3);
const event = fc.oneof<fc.Arbitrary<UploadEvent>[]>(
  fc.constantFrom({ type: 'start' }, { type: 'requeue' }),
  fc.record({ type: fc.constant('progress'), attempt, progress: fc.double() }),
  fc.record({ type: fc.constant('succeed'), attempt, media: fc.constant(mediaItem(1)) }),
  fc.record({ type: fc.constant('fail'), attempt, error: fc.string() }),
);

it('moves only along its edges, never backwards in progress, and ignores other attempts', () => {
  const edges = {
    queued: ['uploading'],
    uploading: ['uploading', 'done', 'failed', 'queued'],
    done: ['queued'],
    failed: ['queued'],
  };
  const property = fc.property(fc.array(event, { maxLength: 40 }), (events) => {
    let state = queuedUpload;
    for (const next of events) {
      const before = state;
      state = nextUploadState(before, next);
      if ('attempt' in next && next.attempt !== before.attempt) expect(state).toBe(before);
      if (state !== before) expect(edges[before.status]).toContain(state.status);
      if (state.status === before.status)
        expect(uploadProgress(state)).toBeGreaterThanOrEqual(uploadProgress(before));
      expect(uploadProgress(state)).toBeLessThanOrEqual(1);
    }
  });
  fc.assert(property, { seed: 3 });
});

it('is not finished by the late answer to an attempt that was given up', () => {
  const events: UploadEvent[] = [
    { type: 'start' },
    { type: 'fail', attempt: 1, error: 'timeout' },
    { type: 'requeue' },
    { type: 'start' },
    { type: 'succeed', attempt: 1, media: mediaItem(1) },
  ];
  expect(events.reduce(nextUploadState, queuedUpload)).toEqual({
    status: 'uploading',
    attempt: 2,
    progress: 0,
  });
});
