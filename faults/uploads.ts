import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { api, type MediaType } from '@school-family/contract';
import { BufferTarget, EncodedAudioPacketSource, EncodedPacket, OggOutputFormat, Output } from 'mediabunny';
import sharp from 'sharp';
import type { Client } from '../backend/test/support/client.ts';
import { postNotice, uploadPhoto } from '../backend/test/support/everyday.ts';
import { upload, wave } from '../backend/test/support/media.ts';
import { percentile } from '../bench/support/measure.ts';
import { ownDisk } from './rigs.ts';
import { openSchool, untilHealth, untilPurged } from './school.ts';
import { until, type Stage } from './stage.ts';

/** `taken`, or the code of the refusal. */
function outcomeOf(person: Client, type: MediaType, bytes: Uint8Array): Promise<string | undefined> {
  return upload(person, type, bytes).then(
    () => 'taken',
    (error: Error) => /"code":"(\w+)"/.exec(error.message)?.[1],
  );
}

export async function fullDataDisk(stage: Stage): Promise<string> {
  const disk = ownDisk(stage, stage.dataDir, 320);
  const { teacher, parent, leaver, classId } = await openSchool(stage);
  let [taken, outcome] = [-1, 'taken' as string | undefined];
  for (; outcome === 'taken'; taken++) outcome = await outcomeOf(teacher, 'audio', wave(1200));
  assert.equal(outcome, 'storage_full');
  await untilHealth(
    stage,
    'that the disk is full',
    ({ status, storage }) => status === 'degraded' && storage === 'full',
  );

  async function carryOn(deleter: Client): Promise<void> {
    await postNotice(teacher, classId, 'Meanwhile');
    await untilPurged(parent, (await deleter.call(api.deleteMe)).receiptId);
  }
  await carryOn(await stage.signIn());
  await disk.fill();
  await until('the spare room is given up', () => !existsSync(path.join(stage.dataDir, 'spare-room')));
  await stage.signIn();
  await carryOn(leaver);
  await disk.free();
  await untilPurged(parent, (await teacher.call(api.deleteMe)).receiptId);
  await untilHealth(stage, 'ok', ({ status }) => status === 'ok');
  return (
    `After ${taken} uploads the next got storage_full, and /health said so. Sign-in, a text post and deletions went ` +
    'on, also when another program had taken the last byte. /health was ok once a deletion had made room.'
  );
}

/** Packets of 20 ms and 20 bytes, as a voice recorder writes them. */
async function longOpus(hours: number): Promise<Uint8Array> {
  const source = new EncodedAudioPacketSource('opus');
  const output = new Output({ format: new OggOutputFormat(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  const description = Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1');
  const decoderConfig = { codec: 'opus', numberOfChannels: 1, sampleRate: 48_000, description };
  const silence = Buffer.concat([Buffer.from('f8fffe', 'hex')], 20);
  for (let n = 0; n < hours * 3600 * 50; n++)
    await source.add(new EncodedPacket(silence, 'key', n / 50, 1 / 50), { decoderConfig });
  await output.finalize();
  assert(output.target.buffer);
  return new Uint8Array(output.target.buffer);
}

export async function largeFiles(stage: Stage): Promise<string> {
  const opus = await longOpus(12);
  const jpeg = await sharp({ create: { width: 9248, height: 6936, channels: 3, background: 'gold' } })
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  stage.settings.NODE_OPTIONS = '--max-old-space-size=512';
  const { teacher, parent, classId } = await openSchool(stage);
  const timeline = `${parent.url}/classes/${classId}/posts`;
  const reader = fork(new URL('timeline-reader.ts', import.meta.url), [timeline, parent.accessToken]);
  stage.afterwards(() => reader.kill());
  const answer = (): Promise<unknown[]> => once(reader, 'message', { signal: AbortSignal.timeout(60_000) });
  await answer();

  const memory = await stage.memoryDuring(
    async () => {
      const photos = Array.from({ length: 3 }, () => outcomeOf(teacher, 'photo', jpeg));
      const outcomes = await Promise.all([outcomeOf(teacher, 'audio', opus), ...photos]);
      assert.deepEqual(outcomes, ['audio_too_long', 'taken', 'taken', 'taken']);
    },
    { withDecoders: true },
  );
  reader.send('stop');
  const [reads] = (await answer()) as [number[]];
  const p99 = Math.round(percentile(reads, 0.99));
  await uploadPhoto(teacher);
  const result =
    `Under a 512 MB heap, a 12-hour Opus file of ${Math.round(opus.length / 1e6)} MB was refused and three 64 MP ` +
    `progressive JPEGs were taken. Others' timeline p99 was ${p99} ms over ${reads.length} reads. Memory, with the ` +
    `decoders', ${memory.before} MB before, ${memory.peak} MB at most.`;
  assert(p99 < 100, result);
  return result;
}
