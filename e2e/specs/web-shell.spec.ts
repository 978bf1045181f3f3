import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { transform } from 'esbuild';
import { OLDEST_BROWSERS } from '../support/oldest-browsers.ts';
import { card } from '../support/posts.ts';
import { button, expect, test } from '../support/test.ts';
import { savedCopyHolds } from '../support/traces.ts';

// All of them know \p{…}. esbuild doubts it wherever the newest Unicode scripts are missing.
const supported = { 'regexp-unicode-property-escapes': true };

test('the oldest browsers can parse every script', async () => {
  const folder = path.join(process.env.E2E_BUILD!, 'mobile-app/dist');
  const scripts = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.js'),
  );
  expect(scripts.length).toBeGreaterThan(1);
  for (const name of scripts) {
    const source = readFileSync(path.join(folder, name), 'utf8');
    const [asItIs, lowered] = await Promise.all(
      [['esnext'], OLDEST_BROWSERS].map((target) => transform(source, { target, supported })),
    );
    const kept = new Set(lowered!.code.split('\n'));
    expect(
      asItIs!.code
        .split('\n')
        .filter((line) => !kept.has(line))
        .slice(0, 3),
      name,
    ).toEqual([]);
    // A pattern that is put together at run time is only a text to the parser.
    expect(source.match(/.{0,40}\(\?<[=!].{0,40}/g), name).toBeNull();
  }
});

// One import of the whole contract from a first screen would add zod and every schema, 70 kB.
test('the first script holds only what the number field needs', () => {
  const folder = path.join(process.env.E2E_BUILD!, 'mobile-app/dist/_expo/static/js/web');
  const first = readdirSync(folder).find((name) => /^index-.*\.br$/.test(name))!;
  expect(statSync(path.join(folder, first)).size).toBeLessThan(330_000);
});

test('the web app can be put on the home screen', async ({ devices }) => {
  const page = await devices.signedOut('invitations');
  await expect(page.locator('#too-old')).toBeHidden();
  const devtools = await page.context().newCDPSession(page);
  const { url, errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data!);
  expect(display).toBe('standalone');
  expect(icons).toHaveLength(2);
  for (const { src } of icons)
    expect((await fetch(new URL(src, url))).headers.get('content-type')).toBe('image/png');
});

test('with the server hanging, the app launches from its saved copy and does not offer to post', async ({
  devices,
  scenes,
  server,
}) => {
  const { classId, teacher, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic' });
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await savedCopyHolds(page, 'Picnic');
  await expect.poll(() => page.evaluate(`caches.match('/app/').then(Boolean)`)).toBe(true);

  await server.whileFrozen(async () => {
    await page.reload({ waitUntil: 'commit' });
    await expect(card(page, 'Picnic')).toBeVisible();
    await expect(page.getByText('The server cannot be reached')).toBeVisible({ timeout: 60_000 });
    await expect(button(page, 'New post')).toBeDisabled();
  });
  await expect(button(page, 'New post')).toBeEnabled();
});
