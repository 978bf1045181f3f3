import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { api } from '@school-family/contract';
import aws4 from 'aws4';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { S3Storage, type S3Settings } from '../../src/gateways/storage/s3.storage.ts';
import { DAY } from '../../src/lib/clock.ts';
import { sweepMediaJob } from '../../src/services/media/sweep.service.ts';
import { listed, storageSuite } from '../storage/storage-suite.ts';
import { embeddedIn, openInstallation, privateFolder, succeed } from '../operations/scratch.ts';
import type { Client } from '../support/client.ts';
import { freePort } from '../support/command.ts';
import { uploadDocument } from '../support/documents.ts';
import { download, upload } from '../support/media.ts';
import { World } from '../support/world.ts';
import { startDaemon } from './daemon.ts';

const credentials = { accessKeyId: 'school', secretAccessKey: 'chalk/and+talk' };
let settings: S3Settings;
let folder: string;
let seaweed: Awaited<ReturnType<typeof startDaemon>>;

const envOf = ({ endpoint, bucket, accessKeyId, secretAccessKey }: S3Settings) => ({
  S3_ENDPOINT: endpoint,
  S3_BUCKET: bucket,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
});

async function createBucket(settings: S3Settings) {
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
      '-volume.max=40',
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
  await vi.waitFor(() => createBucket(settings), { timeout: 100_000, interval: 500 });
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
  const world = await new World().start({ env: envOf(settings) });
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

it('is backed up and restored into another bucket, and keeps no file of a deleted account', async () => {
  const [live, spare] = [
    { ...settings, bucket: 'live' },
    { ...settings, bucket: 'spare' },
  ];
  for (const bucket of [live, spare]) await createBucket(bucket);
  async function envIn(DATA_DIR: string, bucket: S3Settings) {
    return { DATA_DIR, DATABASE_URL: (await embeddedIn(DATA_DIR)).url, ...envOf(bucket) };
  }
  const env = await envIn(await privateFolder(), live);
  const [world, shelf] = [await openInstallation(env), await privateFolder()];
  const [stayer, leaver] = [await world.classroom(), await world.classroom()];
  const [kept, gone] = [await upload(stayer.teacher, 'photo'), await upload(leaver.teacher, 'photo')];
  const document = await uploadDocument(stayer.teacher);
  async function lastPage(server: World, viewer: Client) {
    const { pages } = await viewer.call(api.getDocument, { params: { id: document.id } });
    return { text: pages[1].text, picture: (await download(server, pages[1].url)).bytes };
  }
  const page = await lastPage(world, stayer.teacher);
  expect([page.text, (await sharp(page.picture).metadata()).format]).toEqual(['참가 동의서', 'webp']);
  const { id } = await stayer.post({ mediaIds: [kept.id, document.id] });
  await leaver.post({ mediaIds: [gone.id] });
  const { bytes } = await download(world, kept.url);
  const filesOf = async (media: { id: string }, bucket: S3Settings) =>
    (await listed(new S3Storage(bucket))).filter(({ key }) => key.includes(media.id));
  await succeed(['backup', shelf], env);

  expect(await filesOf(gone, live)).toHaveLength(2);
  await leaver.teacher.call(api.deleteMe);
  await world.drainJobs();
  expect(await filesOf(gone, live)).toEqual([]);

  const DATA_DIR = await privateFolder();
  await succeed(['restore', shelf], { DATA_DIR, ...envOf(spare) });
  expect(await filesOf(gone, spare)).toEqual([]);
  const restored = await openInstallation(await envIn(DATA_DIR, spare));
  const teacher = await restored.signIn('Teacher', stayer.teacher.phone);
  const { media } = await teacher.call(api.getPost, { params: { id } });
  expect((await download(restored, media[0]!.url)).bytes).toEqual(bytes);
  expect(await lastPage(restored, teacher)).toEqual(page);
});
