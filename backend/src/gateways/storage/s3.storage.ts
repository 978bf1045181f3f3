import { createHash } from 'node:crypto';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import aws4 from 'aws4';
import { XMLParser } from 'fast-xml-parser';
import pRetry from 'p-retry';
import { z } from 'zod';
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

export interface S3Settings {
  /** The server's base address. The bucket goes in the path. */
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  method: 'GET' | 'PUT' | 'POST';
  /** What follows the bucket's name: `/key` or `?query`. */
  target: string;
  headers?: Record<string, string | number>;
  body?: AsyncIterable<Buffer> | Buffer[];
}

const KEYS_PER_DELETE = 1000;
const SILENCE_LIMIT_MS = 30_000;
const RETRIES = 3;
const RETRY_WITHIN_MS = 45_000;
const PASSING_CODES =
  /^(?:InternalError|SlowDown|RequestTimeout|ETIMEDOUT|EPIPE|EAI_AGAIN|ECONN\w+|E\w+UNREACH)$/;

const xml = new XMLParser({
  parseTagValue: false,
  isArray: (_name, path) => path === 'ListBucketResult.Contents' || path === 'DeleteResult.Error',
});
const failure = z.object({ Code: z.string() });
const errorDocument = z.object({ Error: failure });
const deleteDocument = z.object({
  DeleteResult: z.literal('').or(z.object({ Error: z.array(failure).optional() })),
});
const listDocument = z.object({
  ListBucketResult: z.object({
    Contents: z
      .array(z.object({ Key: z.string(), Size: z.coerce.number(), LastModified: z.coerce.date() }))
      .default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

class S3Error extends Error {
  readonly status: number;
  readonly code: string | undefined;

  constructor(status: number, code: string | undefined) {
    super(`S3 storage answered ${status} ${code ?? 'with no error code'}.`);
    this.status = status;
    this.code = code;
  }
}

/** Whether the store was busy or the network failed. A refusal would only be repeated. */
function mayPass(error: NodeJS.ErrnoException): boolean {
  const isBusy = error instanceof S3Error && (error.status >= 500 || error.status === 429);
  return isBusy || PASSING_CODES.test(error.code ?? '');
}

/** Every request here is safe to repeat. */
function withRetries<T>(attempt: () => Promise<T>, retries = RETRIES): Promise<T> {
  return pRetry(attempt, {
    retries,
    minTimeout: 200,
    randomize: true,
    maxRetryTime: RETRY_WITHIN_MS,
    shouldRetry: ({ error }) => mayPass(error),
  });
}

export class S3Storage implements StorageGateway {
  private readonly settings: S3Settings;
  private readonly silenceLimitMs: number;

  constructor(settings: S3Settings, silenceLimitMs = SILENCE_LIMIT_MS) {
    this.settings = settings;
    this.silenceLimitMs = silenceLimitMs;
  }

  put(key: string, content: Body, sizeBytes: number): Promise<void> {
    return withRetries(
      () => this.putOnce(key, openBody(content), sizeBytes),
      typeof content === 'function' ? RETRIES : 0,
    );
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const headers = range && { Range: `bytes=${range.start}-${range.end}` };
    try {
      return await withRetries(() => this.send({ method: 'GET', target: `/${checkKey(key)}`, headers }));
    } catch (error) {
      throw error instanceof S3Error && error.code === 'NoSuchKey' ? new MissingFileError(key) : error;
    }
  }

  async remove(keys: string[]): Promise<void> {
    keys.forEach(checkKey);
    for (let start = 0; start < keys.length; start += KEYS_PER_DELETE)
      await withRetries(() => this.removeBatch(keys.slice(start, start + KEYS_PER_DELETE)));
  }

  async *list(): AsyncGenerator<StoredFile> {
    let token: string | undefined;
    do {
      const target = `?list-type=2${token ? `&continuation-token=${encodeURIComponent(token)}` : ''}`;
      const page = listDocument.parse(
        await withRetries(() => this.exchange({ method: 'GET', target })),
      ).ListBucketResult;
      for (const { Key, Size, LastModified } of page.Contents)
        if (isStorageKey(Key)) yield { key: Key, sizeBytes: Size, modifiedAt: LastModified };
      token = page.NextContinuationToken;
    } while (token);
  }

  async probe(): Promise<void> {
    listDocument.parse(await this.exchange({ method: 'GET', target: '?list-type=2&max-keys=1' }));
  }

  private async putOnce(key: string, body: Readable, sizeBytes: number): Promise<void> {
    try {
      const response = await this.send({
        method: 'PUT',
        target: `/${checkKey(key)}`,
        headers: { 'Content-Length': sizeBytes, 'Content-Type': 'application/octet-stream' },
        body: exactly(sizeBytes, body),
      });
      await text(response);
      // A wrong address may answer 200 to anything, and the upload would be acknowledged and lost.
      if (!response.headers.etag) throw new Error('The storage answered, but not like an S3 server.');
    } finally {
      body.destroy();
    }
  }

  private async removeBatch(keys: string[]): Promise<void> {
    const objects = keys.map((key) => `<Object><Key>${key}</Key></Object>`);
    const body = Buffer.from(`<Delete><Quiet>true</Quiet>${objects.join('')}</Delete>`);
    const reply = await this.exchange({
      method: 'POST',
      target: '?delete=',
      headers: {
        'Content-Length': body.length,
        'Content-Type': 'application/xml',
        'Content-MD5': createHash('md5').update(body).digest('base64'),
      },
      body: [body],
    });
    // A batch answers 200 even when some of its keys were refused.
    const { DeleteResult } = deleteDocument.parse(reply);
    const refused = DeleteResult && DeleteResult.Error?.find(({ Code }) => Code !== 'NoSuchKey');
    if (refused) throw new S3Error(200, refused.Code);
  }

  private async exchange(request: S3Request): Promise<unknown> {
    return xml.parse(await text(await this.send(request)));
  }

  private async send({ method, target, headers, body = [] }: S3Request): Promise<IncomingMessage> {
    const { endpoint, bucket, region, accessKeyId, secretAccessKey } = this.settings;
    const url = new URL(`${endpoint.replace(/\/$/, '')}/${bucket}${target}`);
    const signed = aws4.sign(
      {
        service: 's3',
        region,
        method,
        host: url.host,
        path: url.pathname + url.search,
        headers: { ...headers, 'X-Amz-Content-Sha256': 'UNSIGNED-PAYLOAD' },
      },
      { accessKeyId, secretAccessKey },
    );
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, headers: signed.headers, timeout: this.silenceLimitMs };
      const outgoing = (url.protocol === 'https:' ? https : http).request(url, options, resolve);
      outgoing.on('timeout', () =>
        outgoing.destroy(Object.assign(new Error('S3 storage stopped answering.'), { code: 'ETIMEDOUT' })),
      );
      outgoing.on('error', reject);
      pipeline(body, outgoing).catch((error: Error) => {
        reject(error);
        outgoing.destroy();
      });
    });
    const status = response.statusCode ?? 0;
    if (status < 300) return response;
    throw new S3Error(status, errorDocument.safeParse(xml.parse(await text(response))).data?.Error.Code);
  }
}
