import { crc32 } from 'node:zlib';
import { api, limits, type MediaType } from '@school-family/contract';
import fc from 'fast-check';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  Input,
  type EncodedPacket,
} from 'mediabunny';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { listed } from '../storage/storage-suite.ts';
import type { Client } from '../support/client.ts';
import { announce, download, fileForm, fixture, photo, upload, wave, writeVideo } from '../support/media.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
let teacher: Client;
beforeAll(async () => void ({ teacher } = await world.classroom()));

const hasLocation = (bytes: Buffer) => ['37.5665', 'loci', 'Exif'].some((mark) => bytes.includes(mark));
const videoOf = async (seconds: number) =>
  Buffer.from((await writeVideo(new BufferTarget(), { seconds })).buffer!);

const opened = (bytes: Buffer) => new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });

async function framesOf(video: Buffer) {
  const frames: EncodedPacket[] = [];
  for await (const frame of new EncodedPacketSink((await opened(video).getPrimaryVideoTrack())!).packets())
    frames.push(frame);
  return frames;
}

async function redCorners(jpeg: Buffer) {
  const pixels = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return ['NW', 'NE', 'SW', 'SE']
    .filter((_, corner) => pixels[corner * 3] > pixels[corner * 3 + 2])
    .join(' ');
}

async function send(type: MediaType, bytes: Uint8Array) {
  const params = await announce(teacher, type, Math.min(bytes.length || 1, 1000));
  return { params, ...(await teacher.attempt(api.putUpload, { params, body: fileForm(bytes) })) };
}

/** The code of a refusal, which must also leave nothing stored and nothing to complete. */
async function refusalOf(type: MediaType, bytes: Uint8Array) {
  const { params, error } = await send(type, bytes);
  expect((await teacher.attempt(api.completeUpload, { body: params })).error?.code).toBe('media_not_ready');
  expect((await listed(world.ctx.storage)).filter(({ key }) => key.includes(params.uploadId))).toEqual([]);
  return error?.code;
}

describe('photos', () => {
  it.each([
    [1, 'NW SW'],
    [2, 'NE SE'],
    [3, 'NE SE'],
    [4, 'NW SW'],
    [5, 'NW NE'],
    [6, 'NW NE'],
    [7, 'SW SE'],
    [8, 'SW SE'],
  ])('with EXIF orientation %i come out upright and with no location', async (orientation, corners) => {
    const original = await photo({ orientation });
    expect(hasLocation(original)).toBe(true);
    const item = await upload(teacher, 'photo', original);
    expect([item.width, item.height]).toEqual(orientation > 4 ? [48, 64] : [64, 48]);
    for (const link of [item.url, item.thumbUrl]) {
      const { bytes, headers } = await download(world, link);
      expect(headers.get('content-type')).toBe('image/jpeg');
      expect(await redCorners(bytes)).toBe(corners);
      expect(hasLocation(bytes)).toBe(false);
    }
  });

  it('in HEIC are turned once, though the file says so twice', async () => {
    const item = await upload(teacher, 'photo', fixture('portrait.heic'));
    const { bytes } = await download(world, item.url);
    expect(item).toMatchObject({ width: 96, height: 128, mimeType: 'image/jpeg', sizeBytes: bytes.length });
    expect(await redCorners(bytes)).toBe('NW NE');
    expect(hasLocation(bytes)).toBe(false);
  });

  it.each(['png', 'webp', 'gif', 'avif'] as const)('in %s become JPEG', async (format) => {
    const item = await upload(
      teacher,
      'photo',
      await sharp(await photo())
        .toFormat(format)
        .toBuffer(),
    );
    expect(await redCorners((await download(world, item.url)).bytes)).toBe('NW SW');
  });

  async function expectColour(item: Awaited<ReturnType<typeof upload>>, colour: number[]) {
    for (const link of [item.url, item.thumbUrl]) {
      const pixel = await sharp((await download(world, link)).bytes)
        .raw()
        .toBuffer();
      for (const [channel, value] of colour.entries())
        expect(Math.abs(pixel[channel] - value)).toBeLessThan(5);
    }
  }

  it.each(['p3', 'cmyk'])('keep their colours from a %s profile', async (profile) => {
    const green = sharp({
      create: { width: 16, height: 16, channels: 3, background: { r: 80, g: 160, b: 90 } },
    });
    const original = await green.withIccProfile(profile).jpeg().toBuffer();
    const colour = (await sharp(original).raw().toBuffer()).subarray(0, 3);
    await expectColour(await upload(teacher, 'photo', original), [...colour]);
  });

  it("in HEIC keep their colours from an iPhone's profile", async () => {
    const item = await upload(teacher, 'photo', fixture('green-p3.heic'));
    await expectColour(item, [80, 160, 90]);
  });

  it('get a white ground where they were transparent', async () => {
    const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
      .png()
      .toBuffer();
    const { bytes } = await download(world, (await upload(teacher, 'photo', clear)).url);
    expect((await sharp(bytes).raw().toBuffer())[0]).toBe(255);
  });

  it('are shrunk to a display size and a thumbnail, but a long screenshot stays readable', async () => {
    const large = await upload(teacher, 'photo', await photo({ width: 4032, height: 3024 }));
    expect(large).toMatchObject({ width: 2560, height: 1920 });
    expect(await sharp((await download(world, large.thumbUrl)).bytes).metadata()).toMatchObject({
      width: 640,
      height: 480,
    });
    expect(await upload(teacher, 'photo', await photo({ width: 720, height: 6000 }))).toMatchObject({
      width: 720,
      height: 6000,
    });
  });

  it('that must be held whole in memory are taken, several at once', async () => {
    const progressive = await sharp(await photo({ width: 4400, height: 3300 }))
      .jpeg({ progressive: true })
      .toBuffer();
    const items = await Promise.all([1, 2].map(() => upload(teacher, 'photo', progressive)));
    expect(items).toMatchObject([{ width: 2560 }, { width: 2560 }]);
  });

  it('with absurd dimensions are refused before they are decoded', async () => {
    const png = await sharp(await photo())
      .png()
      .toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect(await refusalOf('photo', png)).toBe('media_dimensions');

    const jpeg = await sharp(await photo())
      .jpeg()
      .toBuffer();
    jpeg.writeUInt32BE(0x9000_9000, jpeg.indexOf('\xff\xc0', 0, 'latin1') + 5);
    expect(await refusalOf('photo', jpeg)).toBe('media_dimensions');
  });
});

describe('video and audio', () => {
  it.each([
    ['video.mp4', 'video', 'video/mp4', 160],
    ['portrait-hevc.mov', 'video', 'video/mp4', 120],
    ['video.webm', 'video', 'video/webm', 160],
    ['sound.mp3', 'audio', 'audio/mpeg', null],
    ['sound.m4a', 'audio', 'audio/mp4', null],
    ['sound.aac', 'audio', 'audio/mp4', null],
    ['sound.flac', 'audio', 'audio/flac', null],
    ['sound.ogg', 'audio', 'audio/ogg', null],
    ['recording.webm', 'audio', 'audio/mp4', null],
    ['wave', 'audio', 'audio/wav', null],
  ] as const)(
    '%s keeps its tracks and length, and loses its location',
    async (name, type, mimeType, width) => {
      const item = await upload(teacher, type, name === 'wave' ? wave(2) : fixture(name));
      expect(item).toMatchObject({ mimeType, width, thumbUrl: null, durationSec: expect.closeTo(2, 0) });
      const { bytes, headers } = await download(world, item.url);
      expect([headers.get('content-type'), bytes.length, hasLocation(bytes)]).toEqual([
        mimeType,
        item.sizeBytes,
        false,
      ]);

      const served = opened(bytes);
      expect(await served.computeDuration()).toBeCloseTo(2, 0);
      expect((await served.getTracks()).map((track) => track.type)).toEqual(
        type === 'video' ? ['video', 'audio'] : ['audio'],
      );
      expect((await (await served.getPrimaryVideoTrack())?.getDisplayWidth()) ?? null).toBe(width);
    },
  );

  it('is held to five minutes by its real length, whatever the device said', async () => {
    expect((await upload(teacher, 'video', await videoOf(300))).durationSec).toBe(300);
    expect(await refusalOf('video', await videoOf(301))).toBe('video_too_long');
  });

  it('is held to two hours of sound by its real length', async () => {
    // One sample a second.
    const slowed = (seconds: number) => {
      const file = wave(1).subarray(0, 44 + seconds * 2);
      for (const [at, value] of [
        [4, file.length - 8],
        [24, 1],
        [28, 2],
        [40, seconds * 2],
      ])
        file.writeUInt32LE(value, at);
      return file;
    };
    expect((await upload(teacher, 'audio', slowed(limits.audioSeconds))).durationSec).toBe(
      limits.audioSeconds,
    );
    expect(await refusalOf('audio', slowed(limits.audioSeconds + 1))).toBe('audio_too_long');
  });

  it("from a browser's recorder is served as AAC, which every iPhone plays", async () => {
    const { bytes } = await download(world, (await upload(teacher, 'audio', fixture('recording.webm'))).url);
    expect(await (await opened(bytes).getPrimaryAudioTrack())!.getCodec()).toBe('aac');
  });

  it('that was trimmed on the phone keeps no frame from before or after the cut', async () => {
    const original = fixture('trimmed.mp4');
    const item = await upload(teacher, 'video', original);
    const [before, served] = [
      await framesOf(original),
      await framesOf((await download(world, item.url)).bytes),
    ];
    // The first key frame that is shown comes half a second in.
    const shown = before.filter(({ timestamp }) => timestamp > 0.49 && timestamp < 1.99);
    expect([before.length, shown.length, item.durationSec]).toEqual([40, 15, 1.5]);
    expect(served.map(({ data }) => data)).toEqual(shown.map(({ data }) => data));
  });

  it('is refused if what it shows cannot be copied without what was cut', async () => {
    const shorter = fixture('trimmed.mp4');
    shorter.writeUInt32BE(300, shorter.indexOf('elst') + 12);
    expect(await refusalOf('video', shorter)).toBe('video_keeps_cuts');
  });

  it('takes a poster, with no location, until it is complete', async () => {
    const { params } = await send('video', fixture('video.mp4'));
    const poster = async () => teacher.attempt(api.putPoster, { params, body: fileForm(await photo()) });
    expect((await poster()).status).toBe(200);
    const item = await teacher.call(api.completeUpload, { body: params });
    const { bytes } = await download(world, item.thumbUrl);
    expect([await redCorners(bytes), hasLocation(bytes), item.width]).toEqual(['NW SW', false, 160]);
    expect((await poster()).status).toBe(409);
  });
});

describe('bad files', () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  it('that are not what they claim are refused', async () => {
    const [picture, video, sound] = [await photo(), fixture('video.mp4'), fixture('sound.m4a')];
    const claims = { photo: [svg, video, sound], video: [svg, picture, sound], audio: [svg, picture, video] };
    for (const [type, files] of Object.entries(claims))
      for (const file of files) expect(await refusalOf(type as MediaType, file)).toBe('media_unsupported');
  });

  it('that are empty or cut short are refused', async () => {
    const picture = await photo({ width: 800, height: 600 });
    const files = {
      photo: [Buffer.alloc(0), picture, await sharp(picture).png().toBuffer(), fixture('portrait.heic')],
      video: ['video.mp4', 'portrait-hevc.mov', 'video.webm'].map(fixture),
      audio: [wave(2), ...['sound.mp3', 'sound.m4a', 'sound.flac', 'sound.ogg'].map(fixture)],
    };
    for (const [type, whole] of Object.entries(files))
      for (const [index, file] of whole.entries())
        expect(
          await refusalOf(type as MediaType, file.subarray(0, file.length * 0.75)),
          `${type} ${index}`,
        ).toBe('media_damaged');
  });

  it('over the limit are refused on their real bytes, and one exactly at it is taken', async () => {
    const padded = async (length: number) => Buffer.concat([await photo()], length);
    expect((await upload(teacher, 'photo', await padded(limits.mediaBytes.photo))).width).toBe(64);
    expect(await refusalOf('photo', await padded(limits.mediaBytes.photo + 1))).toBe('media_too_large');
    expect(await refusalOf('photo', await padded(limits.mediaBytes.photo * 1.2))).toBe('media_too_large');
  });

  it('with bytes changed at random are taken or refused, and never break the server', async () => {
    const samples = fc.constantFrom<[MediaType, Buffer]>(
      ['photo', await photo()],
      ['photo', fixture('portrait.heic')],
      ['audio', wave(1)],
      ...['video.mp4', 'portrait-hevc.mov', 'video.webm'].map((name): [MediaType, Buffer] => [
        'video',
        fixture(name),
      ]),
      ...['sound.mp3', 'sound.m4a', 'sound.flac', 'sound.ogg'].map((name): [MediaType, Buffer] => [
        'audio',
        fixture(name),
      ]),
    );
    const changes = fc.array(fc.tuple(fc.integer({ min: -1200, max: 1200 }), fc.nat(255)), {
      minLength: 1,
      maxLength: 8,
    });
    const property = fc.asyncProperty(samples, changes, async ([type, original], edits) => {
      const bytes = Buffer.from(original);
      for (const [at, value] of edits) bytes[(at + bytes.length * 2) % bytes.length] = value;
      expect([200, 400, 413]).toContain((await send(type, bytes)).status);
    });
    await fc.assert(property, { seed: 7, numRuns: 80 });
  });
});
