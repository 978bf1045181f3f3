import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { api } from '@school-family/contract';
import aws4 from 'aws4';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { S3Storage, type S3Settings } from '../../src/gateways/storage/s3.storage.ts';
import { DAY } from '../../src/lib/clock.ts';
import { sweepMediaJob } from '../../src/services/media/sweep.service.ts';
import { listed, storageSuite } from '../storage/storage-suite.ts';
import { freePort } from '../support/command.ts';
import { download, upload } from '../support/media.ts';
import { World } from '../support/world.ts';
import { startDaemon } from './daemon.ts';

const credentials = { accessKeyId: 'school', secretAccessKey: 'chalk/and+talk' };
let settings: S3Settings;
let folder: string;
let seaweed: Awaited<ReturnType<typeof startDaemon>>;

async function createBucket() {
  const url = new URL(`${settings.endpoint}/${settings.bucket}`);
  const { headers } = aws4.sign(
    { service: 's3', method: 'PUT', host: url.host, path: url.pathname },
    credentials,
  );
  await fetch(url, { method: 'PUT', headers: headers as Record<string, string> });
  await new S3Storage(settings).put('ready', Readable.from([Buffer.alloc(5000)]), 5000);
}

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'seaweed-'));
  const identity = {
    name: 'school',
    credentials: [{ accessKey: 'school', secretKey: credentials.secretAccessKey }],
    actions: ['Admin'],
  };
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await Promise.all(names.map(freePort));
  seaweed = await startDaemon('weed', [
    'server',
    `-dir=${folder}`,
    ...[
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=20',
    ],
    ...['-s3', `-s3.config=${folder}/s3.json`, '-s3.port.iceberg=0'],
    ...names.map((name, index) => `-${name}=${ports[index]}`),
  ]);
  settings = {
    endpoint: `http://127.0.0.1:${ports[0]}`,
    bucket: 'media',
    region: 'us-east-1',
    ...credentials,
  };
  await vi.waitFor(createBucket, { timeout: 100_000, interval: 500 });
});

afterAll(async () => {
  await seaweed?.stop();
  await rm(folder, { recursive: true, force: true });
});

storageSuite(() => new S3Storage(settings));

it('names a wrong secret and a missing bucket', async () => {
  await expect(new S3Storage({ ...settings, secretAccessKey: 'wrong' }).probe()).rejects.toThrow(
    'SignatureDoesNotMatch',
  );
  await expect(new S3Storage({ ...settings, bucket: 'other' }).probe()).rejects.toThrow('NoSuchBucket');
});

it('holds the media of a server that is set to use it, until the post is deleted', async () => {
  const world = await new World().start({
    env: {
      S3_ENDPOINT: settings.endpoint,
      S3_BUCKET: settings.bucket,
      S3_ACCESS_KEY_ID: settings.accessKeyId,
      S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
    },
  });
  onTestFinished(() => world.stop());
  const { teacher, post } = await world.classroom();
  const video = await upload(teacher, 'video');
  const { id } = await post({ mediaIds: [video.id] });
  const inBucket = () => listed(new S3Storage(settings), video.storagePath);
  expect(await inBucket()).toMatchObject([{ sizeBytes: video.sizeBytes }]);

  const part = await download(world, video.url, { headers: { Range: 'bytes=4-7' } });
  expect([part.status, String(part.bytes)]).toEqual([206, 'ftyp']);

  await teacher.call(api.deletePost, { params: { id } });
  await world.advance(DAY);
  await world.runJob(sweepMediaJob);
  expect(await inBucket()).toEqual([]);
});
