import { card } from '../support/posts.ts';
import { button, expect, test } from '../support/test.ts';
import { savedCopyHolds } from '../support/traces.ts';

test('a launch downloads the saved posts once', async ({ devices, scenes }) => {
  const { parents, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic' });
  const page = await devices.signedIn(parents[0]!);
  await savedCopyHolds(page, 'Picnic');
  await page.goto('about:blank');
  await post({ title: 'Concert' });

  const downloads: string[] = [];
  page.on('request', (request) => request.url().includes('/posts?') && downloads.push(request.url()));
  await page.goto('');
  await savedCopyHolds(page, 'Concert');
  await page.waitForLoadState('networkidle');
  expect(downloads).toHaveLength(1);
});

test('on a network that lets no socket through, posts still show and are saved', async ({
  devices,
  scenes,
}) => {
  const { parents, post } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(parents[0]!, 'about:blank');
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await post({ title: 'Picnic' });
  await page.goto('');
  await savedCopyHolds(page, 'Picnic');
  await button(page, /^Sunflower 5/).click();
  await expect(card(page, 'Picnic')).toBeVisible();
});
