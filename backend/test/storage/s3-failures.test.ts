import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { S3Storage } from '../../src/gateways/storage/s3.storage.ts';

// Failures that a healthy SeaweedFS will not produce. integration/s3.integration.ts runs against the real one.
async function storageThat(answers: RequestListener, silenceLimitMs?: number) {
  const server = createServer(answers).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const endpoint = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return new S3Storage(
    { endpoint, bucket: 'media', region: 'us-east-1', accessKeyId: 'a', secretAccessKey: 'b' },
    silenceLimitMs,
  );
}

it('gives up on a server that stops answering', async () => {
  const storage = await storageThat(() => undefined, 50);
  await expect(storage.put('a', Readable.from([Buffer.from('a')]), 1)).rejects.toThrow('stopped answering');
  await expect(storage.read('a')).rejects.toThrow('stopped answering');
});

it('does not take a batch with a refused key as removed', async () => {
  const storage = await storageThat((_req, res) =>
    res.end('<DeleteResult><Error><Key>a</Key><Code>AccessDenied</Code></Error></DeleteResult>'),
  );
  await expect(storage.remove(['a', 'b'])).rejects.toThrow('AccessDenied');
});

it("does not take a proxy's page as an answer", async () => {
  const storage = await storageThat((_req, res) => res.end('<html>Welcome</html>'));
  await expect(storage.remove(['a'])).rejects.toThrow();
  await expect(storage.probe()).rejects.toThrow();
  await expect(storage.put('a', Readable.from([Buffer.from('a')]), 1)).rejects.toThrow(
    'not like an S3 server',
  );
});

it('sends the whole file again after a dropped connection and a busy answer', async () => {
  const received: string[] = [];
  const storage = await storageThat(async (req, res) => {
    const attempt = received.push(await text(req));
    if (attempt === 1) req.socket.destroy();
    else if (attempt === 2) res.writeHead(503).end('<Error><Code>SlowDown</Code></Error>');
    else res.setHeader('ETag', '"1"').end();
  });
  await storage.put('a', () => Readable.from([Buffer.from('photo')]), 5);
  expect(received).toEqual(['photo', 'photo', 'photo']);
});

it('repeats a read and a removal that fail in passing', async () => {
  const answers: [number, string][] = [
    [500, ''],
    [200, 'photo'],
    [200, '<DeleteResult><Error><Code>InternalError</Code></Error></DeleteResult>'],
    [200, '<DeleteResult></DeleteResult>'],
  ];
  const storage = await storageThat((_req, res) => {
    const [status, body] = answers.shift()!;
    res.writeHead(status).end(body);
  });
  expect(await text(await storage.read('a'))).toBe('photo');
  await storage.remove(['a']);
  expect(answers).toEqual([]);
});

it.each([
  [403, 1],
  [503, 4],
])('asks a store that keeps answering %i only %i time(s)', async (status, times) => {
  let asked = 0;
  const storage = await storageThat((_req, res) => void (asked++, res.writeHead(status).end()));
  await expect(storage.read('a')).rejects.toThrow(String(status));
  expect(asked).toBe(times);
});
