import type { Readable } from 'node:stream';

export interface StorageGateway {
  /** Resolves once the bytes are durable. */
  put(key: string, body: Readable): Promise<void>;
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  /** Safe to repeat. */
  remove(keys: string[]): Promise<void>;
  list(): AsyncIterable<string>;
}
