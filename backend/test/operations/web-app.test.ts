import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { webApp } from '../../src/http/web-app.ts';
import { privateFolder } from './scratch.ts';

const SCRIPT = `/entry-${'0123abcd'.repeat(4)}.js`;

async function site() {
  // Version managers install packages under a folder whose name starts with a dot.
  const folder = `${await privateFolder()}/.nvm`;
  await mkdir(folder);
  await writeFile(`${folder}/index.html`, 'the app');
  await writeFile(`${folder}/sw.js`, 'the worker');
  await writeFile(`${folder}/.built-from`, 'a stamp');
  await writeFile(folder + SCRIPT, 'the script');
  await writeFile(`${folder + SCRIPT}.br`, brotliCompressSync('the script'));
  const server = express()
    .use(webApp({ publicUrl: 'http://school.test' }, folder))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return (path: string) =>
    fetch(`http://127.0.0.1:${port}${path}`, { headers: { 'Accept-Encoding': 'gzip, br' } });
}

describe('the web app', () => {
  it.each(['/', '/app', '/app/', '/app/classes/1/notices?x=1'])('opens at %s', async (path) => {
    const response = await (await site())(path);
    expect(await response.text()).toBe('the app');
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-src https:/);
  });

  it('sends a hashed file compressed and for good, and has any other checked each time', async () => {
    const get = await site();
    const script = await get(`/app${SCRIPT}`);
    expect(await script.text()).toBe('the script');
    expect(script.headers.get('content-encoding')).toBe('br');
    expect(script.headers.get('content-type')).toContain('javascript');
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect((await get('/app/sw.js')).headers.get('cache-control')).toBe('no-cache');
  });

  it('answers 404 for a missing file, and shows no hidden one', async () => {
    const get = await site();
    expect((await get('/app/gone.js')).status).toBe(404);
    expect(await (await get('/app/.built-from')).text()).not.toContain('stamp');
  });
});
