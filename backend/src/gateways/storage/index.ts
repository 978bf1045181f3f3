import path from 'node:path';
import type { Config } from '../../config/config.ts';
import { DiskStorage } from './disk.storage.ts';
import { S3Storage } from './s3.storage.ts';
import type { StorageGateway } from './storage.gateway.ts';

export function createStorage(config: Pick<Config, 'dataDir' | 's3'>): StorageGateway {
  return config.s3 ? new S3Storage(config.s3) : new DiskStorage(path.join(config.dataDir, 'media'));
}
