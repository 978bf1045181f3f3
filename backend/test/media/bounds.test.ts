import { expect, it, onTestFinished } from 'vitest';
import { DecoderProcess } from '../../src/services/media/decoding/decoder-process.ts';
import { decode } from '../../src/services/media/decoding/pool.ts';
import type { Source } from '../../src/services/media/decoding/task.ts';
import { photo, wave } from '../support/media.ts';
import { pdf } from '../support/pdf.ts';

const nowhere = { write: async () => undefined };
const sourceOf = (bytes: Buffer): Source => ({
  sizeBytes: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});
const soundOf = (ownerId: string, source = sourceOf(wave(1))) =>
  ({ kind: 'clip', detail: 'audio', ownerId, source, target: nowhere }) as const;

it.each([
  [{ megabytes: 20, cpuSeconds: 60 }, 'needs_much_memory'],
  [{ megabytes: 2000, cpuSeconds: 0.2 }, 'media_too_complex'],
])('ends a decoder that passes %j', async (bounds, refusal) => {
  const decoder = new DecoderProcess();
  onTestFinished(() => decoder.end());
  const source = sourceOf(pdf(Array(100).fill(['안내'])));
  const order = {
    kind: 'document',
    detail: 'pdf',
    sizeBytes: source.sizeBytes,
    bounds,
    hasMuchMemory: false,
  } as const;
  expect(await decoder.run(order, { source, target: nowhere })).toMatchObject({ refusal });
  await expect.poll(() => decoder.isAlive).toBe(false);
});

it("does not blame the file for the server's own disk", async () => {
  const target = { write: () => Promise.reject(new Error('No space left')) };
  await expect(decode({ ...soundOf('teacher'), target })).rejects.toThrow('No space left');
  expect((await decode(soundOf('teacher'))).durationSec).toBe(1);
});

it("decodes other people's files while one account's hold on to their turn", async () => {
  let goOn = () => {};
  const held = new Promise<void>((resolve) => (goOn = resolve));
  const { sizeBytes, read } = sourceOf(wave(1));
  const slow = [1, 2, 3].map(() =>
    decode(soundOf('hog', { sizeBytes, read: (...range) => held.then(() => read(...range)) })),
  );
  expect((await decode(soundOf('teacher'))).durationSec).toBe(1);
  expect(
    (await decode({ kind: 'photo', ownerId: 'teacher', source: sourceOf(await photo()), target: nowhere }))
      .width,
  ).toBe(64);
  goOn();
  expect(await Promise.all(slow)).toHaveLength(3);
});
