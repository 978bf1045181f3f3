import { expect, it } from 'vitest';
import { loadConfig } from '../src/config/config.ts';
import { useWorld } from './support/world.ts';

const fingerprint = Array(32).fill('ab').join(':');
const linked = useWorld({ env: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: fingerprint } });
const unlinked = useWorld();

it('names the phone app that may open its links', async () => {
  const apple = await fetch(`${linked.url}/.well-known/apple-app-site-association`, { redirect: 'error' });
  expect(apple.headers.get('content-type')).toContain('application/json');
  const [details] = (await apple.json()).applinks.details;
  expect(details.appIDs).toEqual(['ABCDE12345.kr.schoolfamily.app']);
  expect(details.components).toEqual(expect.arrayContaining([{ '/': '/app/*' }, { '/': '/p/*' }]));

  const [{ target }] = await (await fetch(`${linked.url}/.well-known/assetlinks.json`)).json();
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'kr.schoolfamily.app',
    sha256_cert_fingerprints: [fingerprint.toUpperCase()],
  });
});

it('names no app until it is told of one, and refuses a fingerprint that is cut short', async () => {
  for (const file of ['apple-app-site-association', 'assetlinks.json'])
    expect((await fetch(`${unlinked.url}/.well-known/${file}`)).status).toBe(404);
  expect(() => loadConfig({ ANDROID_CERT_SHA256: 'AB:CD' })).toThrow('ANDROID_CERT_SHA256 must be');
});
