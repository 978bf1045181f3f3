import type { Readable } from 'node:stream';

/** Both ends are included, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFile {
  key: string;
  sizeBytes: number;
  modifiedAt: Date;
}

/** A stream can be sent only once. A function that opens it anew lets a failed attempt be repeated. */
export type Body = Readable | (() => Readable);

export function openBody(body: Body): Readable {
  return typeof body === 'function' ? body() : body;
}

export interface StorageGateway {
  /** Resolves once the bytes are durable. A body that fails, or is not `sizeBytes` long, changes nothing. */
  put(key: string, body: Body, sizeBytes: number): Promise<void>;
  /** Rejects with `MissingFileError` when the key holds nothing. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Resolves once the removal is durable. Safe to repeat. */
  remove(keys: string[]): Promise<void>;
  list(): AsyncIterable<StoredFile>;
  /** Rejects unless the storage can be reached. */
  probe(): Promise<void>;
}

export class MissingFileError extends Error {
  constructor(key: string) {
    super(`Storage holds no file "${key}".`);
  }
}

const KEY = /^\w[\w.-]*(?:\/\w[\w.-]*)*$/;

export function isStorageKey(key: string): boolean {
  return KEY.test(key);
}

/** Keys become paths and URLs, so they are held to characters that mean nothing in either. */
export function checkKey(key: string): string {
  if (!isStorageKey(key)) throw new Error(`${JSON.stringify(key)} is not a storage key.`);
  return key;
}

/** Holds the last chunk back until the length is known to be right, so a wrong body never looks complete. */
export async function* exactly(sizeBytes: number, body: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let seen = 0;
  let last: Buffer | undefined;
  for await (const chunk of body) {
    if (chunk.length === 0) continue;
    seen += chunk.length;
    if (seen > sizeBytes) break;
    if (seen < sizeBytes) yield chunk;
    else last = chunk;
  }
  if (seen !== sizeBytes) throw new Error(`The body is not ${sizeBytes} bytes long.`);
  if (last) yield last;
}
