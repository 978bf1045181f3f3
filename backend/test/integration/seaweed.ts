import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import aws4 from 'aws4';
import { vi } from 'vitest';
import { S3Storage } from '../../src/gateways/storage/s3.storage.ts';
import { freePort } from '../support/command.ts';
import { scratchFolder } from '../support/database.ts';
import { startDaemon } from './daemon.ts';

const keys = { accessKeyId: 'school', secretAccessKey: 'chalk-and-slate' };

/** A real SeaweedFS on the loopback address. `weed` must be on PATH. */
export async function startSeaweed() {
  const folder = await scratchFolder();
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [{ name: 'school', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));
  const portNames = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await Promise.all(portNames.map(freePort));
  const daemon = await startDaemon('weed', [
    ...[
      'server',
      '-s3',
      '-ip=127.0.0.1',
      `-dir=${folder}`,
      `-s3.config=${folder}/s3.json`,
      '-s3.port.iceberg=0',
    ],
    ...[`-filer.localSocket=${folder}/filer.sock`, `-s3.localSocket=${folder}/s3.sock`],
    ...['-master.volumeSizeLimitMB=64', '-volume.max=1000', '-volume.minFreeSpace=0'],
    ...portNames.map((name, n) => `-${name}=${ports[n]}`),
  ]);
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const patience = { timeout: 90_000, interval: 250 };
  let buckets = 0;

  return {
    /** The settings of a new, empty bucket that already takes writes. */
    async newBucket() {
      const settings = { endpoint, bucket: `media-${++buckets}`, region: 'us-east-1', ...keys };
      const request = {
        host: new URL(endpoint).host,
        path: `/${settings.bucket}`,
        method: 'PUT',
        service: 's3',
      };
      const storage = new S3Storage(settings);
      await vi.waitFor(async () => {
        const headers = aws4.sign({ ...request }, keys).headers as Record<string, string>;
        await fetch(endpoint + request.path, { method: 'PUT', headers });
        await storage.put('ready', Readable.from(Buffer.from('x')), 1);
      }, patience);
      await storage.remove(['ready']);
      return settings;
    },
    async stop() {
      await daemon.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
