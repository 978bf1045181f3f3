import { randomUUID } from 'node:crypto';
import { constants, createWriteStream, mkdirSync } from 'node:fs';
import { access, mkdir, open, readdir, rename, rm, stat, unlink } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import {
  checkKey,
  exactly,
  isStorageKey,
  MissingFileError,
  openBody,
  type Body,
  type ByteRange,
  type StorageGateway,
  type StoredFile,
} from './storage.gateway.ts';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const PARALLEL_REMOVALS = 8;

async function unlessMissing<T>(operation: Promise<T>): Promise<T | undefined> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

/** A new or removed name survives a power cut only once its folder is flushed. */
async function flushFolder(folder: string): Promise<void> {
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export class DiskStorage implements StorageGateway {
  private readonly root: string;
  /** Files being written, named `<encoded key>~<random>`. No key can start with a dot. */
  private readonly partials: string;

  constructor(root: string) {
    this.root = path.resolve(root);
    this.partials = path.join(this.root, '.partial');
    mkdirSync(this.partials, PRIVATE_FOLDER);
  }

  async put(key: string, content: Body, sizeBytes: number): Promise<void> {
    const target = this.pathOf(key);
    const body = openBody(content);
    const partial = path.join(this.partials, `${encodeURIComponent(key)}~${randomUUID()}`);
    const file = createWriteStream(partial, { mode: 0o600, flush: true });
    const closed = new Promise<void>((resolve) => file.once('close', resolve));
    try {
      await pipeline(exactly(sizeBytes, body), file);
      await mkdir(path.dirname(target), PRIVATE_FOLDER);
      await rename(partial, target);
    } catch (error) {
      body.destroy();
      // A failure can come before the file is created, which would then outlive its removal.
      await closed;
      await rm(partial, { force: true });
      throw error;
    }
    let folder = target;
    do await flushFolder((folder = path.dirname(folder)));
    while (folder !== this.root);
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const handle = await unlessMissing(open(this.pathOf(key), 'r'));
    if (!handle) throw new MissingFileError(key);
    return handle.createReadStream(range);
  }

  async remove(keys: string[]): Promise<void> {
    const wanted = new Set(keys.map(encodeURIComponent));
    // Also fails when the disk is not mounted, which would otherwise look like files already gone.
    const leftByCrashes = (await readdir(this.partials))
      .filter((name) => wanted.has(name.slice(0, name.lastIndexOf('~'))))
      .map((name) => path.join(this.partials, name));
    const files = [...leftByCrashes, ...keys.map((key) => this.pathOf(key))];

    const limit = pLimit(PARALLEL_REMOVALS);
    await limit.map(files, (file) => unlessMissing(unlink(file)));
    const folders = new Set(files.map((file) => path.dirname(file)));
    await limit.map(folders, (folder) => unlessMissing(flushFolder(folder)));
  }

  list(): AsyncIterable<StoredFile> {
    return this.walk('');
  }

  async probe(): Promise<void> {
    await access(this.partials, constants.R_OK | constants.W_OK);
  }

  private async *walk(prefix: string): AsyncGenerator<StoredFile> {
    for (const entry of await readdir(path.join(this.root, prefix), { withFileTypes: true })) {
      const key = prefix + entry.name;
      if (!isStorageKey(key)) continue;
      if (entry.isDirectory()) {
        yield* this.walk(`${key}/`);
        continue;
      }
      const stats = await unlessMissing(stat(this.pathOf(key)));
      if (stats) yield { key, sizeBytes: stats.size, modifiedAt: stats.mtime };
    }
  }

  private pathOf(key: string): string {
    return path.join(this.root, checkKey(key));
  }
}
