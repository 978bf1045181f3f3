// Runs the exported release bundles until they render their first screen. `npm run build:phones` exports and runs it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import vm from 'node:vm';
import { ko } from '../../src/i18n/ko';
import { bridgeGlobals, type Phone } from './bridge';
import { createFabric } from './fabric';
import { linkedModules } from './linkedModules';

const EXPORT = '.expo/phone-build';
const PATIENCE_MS = 30_000;
const { auth, common, posts } = ko.strings;
const user = {
  id: randomUUID(),
  phone: '+821012345678',
  displayName: '김서연',
  language: 'ko',
  mutedPushes: [],
};

const launches = [
  { name: 'a fresh install shows Welcome', text: auth.welcome.start },
  { name: 'a signed-in phone shows its classes', user, text: common.tabs.inbox },
  {
    name: "an invitation's link opens",
    link: 'https://school.example/app/invitations',
    text: auth.welcome.invited,
  },
  {
    name: 'a short link opens its post',
    user,
    link: `https://school.example/p/${'1'.repeat(22)}`,
    text: posts.title,
  },
];

function bundleFor(platform: Phone['platform']): string {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(EXPORT, 'metadata.json'), 'utf8'));
  return path.join(EXPORT, fileMetadata[platform].bundle);
}

async function expectToShow(text: string, phone: Omit<Phone, 'uiManager' | 'onError'>) {
  const filename = bundleFor(phone.platform);
  const { uiManager, textsOnScreen } = createFabric();
  const errors: string[] = [];
  const engine = vm.createContext(
    bridgeGlobals({ ...phone, uiManager, onError: (error) => errors.push(error) }),
  );
  vm.runInContext(readFileSync(filename, 'utf8'), engine, { filename, displayErrors: false });
  engine.RN$AppRegistry?.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  const deadline = Date.now() + PATIENCE_MS;
  while (!textsOnScreen().includes(text) && errors.length === 0 && Date.now() < deadline) await sleep(50);
  assert.deepEqual(errors, []);
  assert.ok(textsOnScreen().includes(text), `The screen shows only: ${textsOnScreen().join(' | ')}`);
}

for (const platform of ['android', 'ios'] as const) {
  // Node runs the bundle here, and takes syntax that a phone's engine may not.
  test(
    `${platform}: Hermes compiles it`,
    { skip: process.platform !== 'linux' || process.arch !== 'x64' },
    () => {
      const hermesc = require.resolve('hermes-compiler/hermesc/linux64-bin/hermesc');
      execFileSync(hermesc, [
        '-emit-binary',
        '-O0',
        '-w',
        '-out',
        `${bundleFor(platform)}.hbc`,
        bundleFor(platform),
      ]);
    },
  );

  const modules = linkedModules(platform);
  for (const { name, text, ...launch } of launches)
    test(`${platform}: ${name}`, () =>
      expectToShow(text, { ...launch, platform, language: 'ko', linkedModules: modules }));
}
