import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { api, type MediaItem, type MediaType } from '@school-family/contract';
import {
  BufferSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type Target,
} from 'mediabunny';
import sharp from 'sharp';
import type { Client } from './client.ts';

export function fixture(name: string) {
  return readFileSync(new URL(`../media/fixtures/${name}`, import.meta.url));
}

/** A camera's JPEG with a location: `colour` on the left half of the sensor, blue on the right. */
export function photo({ width = 64, height = 48, orientation = 1, colour = 'red' } = {}) {
  const left = { create: { width: Math.ceil(width / 2), height, channels: 3 as const, background: colour } };
  return sharp({ create: { width, height, channels: 3, background: 'blue' } })
    .composite([{ input: left, left: 0, top: 0 }])
    .withExif({
      IFD0: { Make: 'Camera at +37.5665' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' },
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export function wave(seconds: number) {
  const samples = Buffer.alloc(seconds * 16_000);
  const header = Buffer.from(
    'RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x80\x3e\0\0\x02\0\x10\0data....',
    'latin1',
  );
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** A playable H.264 video of any length and size: the fixture's first frame, repeated and padded with filler. */
export async function writeVideo<T extends Target>(
  target: T,
  { seconds, fps = 1, bytes = 0 }: { seconds: number; fps?: number; bytes?: number },
) {
  const track = (await new Input({
    formats: [MP4],
    source: new BufferSource(fixture('video.mp4')),
  }).getPrimaryVideoTrack())!;
  const { data } = (await new EncodedPacketSink(track).getFirstPacket())!;
  const decoderConfig = (await track.getDecoderConfig())!;
  const filler = Buffer.alloc(Math.max(6, Math.floor(bytes / (seconds * fps)) - data.length), 0xff);
  filler.writeUInt32BE(filler.length - 4);
  filler[4] = 12;
  filler[filler.length - 1] = 0x80;
  const frame = Buffer.concat([data, filler]);

  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  output.addVideoTrack(source);
  await output.start();
  for (let index = 0; index < seconds * fps; index++)
    await source.add(new EncodedPacket(frame, 'key', index / fps, 1 / fps), { decoderConfig });
  await output.finalize();
  return target;
}

export function fileForm(bytes: Uint8Array | Blob) {
  const form = new FormData();
  form.append(
    'file',
    bytes instanceof Blob ? bytes : new Blob([new Uint8Array(bytes)]),
    `민준-${randomBytes(4).toString('hex')}`,
  );
  return form;
}

export function announce(client: Client, type: MediaType, sizeBytes: number) {
  return client.call(api.initUpload, { body: { type, sizeBytes, mimeType: 'application/octet-stream' } });
}

/** Init, PUT and complete. With no bytes, a small photo or a two-second clip. */
export async function upload(
  client: Client,
  type: MediaType = 'photo',
  bytes?: Uint8Array,
): Promise<MediaItem> {
  const file =
    bytes ?? (type === 'photo' ? await photo() : fixture(type === 'video' ? 'video.mp4' : 'sound.m4a'));
  const params = await announce(client, type, file.length);
  await client.call(api.putUpload, { params, body: fileForm(file) });
  return (await client.call(api.completeUpload, { body: params })) as MediaItem;
}

/** Follows a media link as an image tag would, with no sign-in. */
export async function download(server: { url: string }, link: string | null, init?: RequestInit) {
  const response = await fetch(new URL(link!, server.url), init);
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}
