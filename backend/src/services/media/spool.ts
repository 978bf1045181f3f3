import { randomUUID } from 'node:crypto';
import { mkdir, open, unlink, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { Context } from '../../context.ts';
import type { Source, Target } from './decoding/task.ts';
import { requireRoom } from './disk-reserve.ts';

const CHUNK_BYTES = 256 * 1024;
const ROOM_CHECK_BYTES = 2 * 1024 * 1024;

/**
 * A scratch file with no name. An upload still carries its location while it is here, so the file is
 * unlinked before its first byte, and not even a crash leaves it behind.
 */
export class Spool implements Source, Target {
  sizeBytes = 0;
  private uncheckedBytes = 0;
  private readonly ctx: Context;
  private readonly file: FileHandle;

  private constructor(ctx: Context, file: FileHandle) {
    this.ctx = ctx;
    this.file = file;
  }

  static async use<T>(ctx: Context, work: (spool: Spool) => Promise<T>): Promise<T> {
    const folder = path.join(ctx.config.dataDir, 'spool');
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const name = path.join(folder, randomUUID());
    const file = await open(name, 'wx+', 0o600);
    try {
      await unlink(name);
      return await work(new Spool(ctx, file));
    } finally {
      await file.close();
    }
  }

  /** Checks the disk's reserve as it grows, since uploads that each fit may not fit together. */
  async write(bytes: Uint8Array, position = this.sizeBytes): Promise<void> {
    this.uncheckedBytes += bytes.length;
    if (this.uncheckedBytes > ROOM_CHECK_BYTES) {
      this.uncheckedBytes = 0;
      await requireRoom(this.ctx, bytes.length);
    }
    for (let done = 0; done < bytes.length;)
      done += (await this.file.write(bytes, done, bytes.length - done, position + done)).bytesWritten;
    this.sizeBytes = Math.max(this.sizeBytes, position + bytes.length);
  }

  async read(start = 0, end = this.sizeBytes): Promise<Buffer> {
    const bytes = Buffer.allocUnsafe(Math.max(0, Math.min(end, this.sizeBytes) - start));
    const { bytesRead } = await this.file.read(bytes, 0, bytes.length, start);
    return bytes.subarray(0, bytesRead);
  }

  stream(): Readable {
    return Readable.from(this.chunks(), { objectMode: false });
  }

  private async *chunks(): AsyncGenerator<Buffer> {
    for (let start = 0; start < this.sizeBytes; start += CHUNK_BYTES)
      yield this.read(start, start + CHUNK_BYTES);
  }
}
