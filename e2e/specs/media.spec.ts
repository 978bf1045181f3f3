import { readFile, truncate, writeFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { api } from '@school-family/contract';
import { BufferTarget } from 'mediabunny';
import sharp from 'sharp';
import { download, fixture, photo, upload, writeVideo } from '../../backend/test/support/media.ts';
import { titlesInOrder } from '../support/posts.ts';
import { button, expect, field, shown, tab, test } from '../support/test.ts';

const MB = 1024 * 1024;
const asFile = (name: string, mimeType: string, buffer: Buffer) => ({ name, mimeType, buffer });
const albumTiles = (page: Page) => button(page, /^(Photo|Video), /);

async function attach(page: Page, source: string, files: string | ReturnType<typeof asFile>[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles(files);
}

/** How each picture inside really loaded, in order. */
const shapesIn = (place: Locator) =>
  place
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`),
    );

test('Acceptance 4: a notice with three photos reaches the parent, the timeline, Notices and the album', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  await post({ title: 'An older notice' });
  const { messages, socket } = await parents[0]!.connect();
  const parent = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await expect(shown(parent, 'An older notice')).toBeVisible();

  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await button(page, 'New post').click();
  await page.getByRole('radio', { name: 'Notice' }).click();
  await field(page, 'Title').fill('Sports day');
  await attach(page, 'Gallery', [
    asFile('운동회.jpg', 'image/jpeg', await photo({ width: 4032, height: 3024, orientation: 6 })),
    // Windows gives a HEIC file no media type.
    asFile('IMG_0001.HEIC', '', fixture('portrait.heic')),
    asFile(
      'plan.png',
      'image/png',
      await sharp(await photo())
        .png()
        .toBuffer(),
    ),
  ]);
  await button(page, 'Send').click();

  await expect
    .poll(() => messages)
    .toContainEqual({ type: 'push', kind: 'notice', targetId: expect.any(String) });
  socket.close();
  const upright = ['480x640', '96x128', '64x48'];
  await expect.poll(() => titlesInOrder(parent)).toEqual(['Sports day', 'An older notice']);
  await expect.poll(() => shapesIn(button(parent, /^Photo \d of 3$/))).toEqual(upright);
  await tab(parent, 'Notices').click();
  await expect(tab(parent, 'Notices')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => titlesInOrder(parent)).toEqual(['Sports day', 'An older notice']);
  await tab(parent, 'Album').click();
  await expect.poll(() => shapesIn(albumTiles(parent))).toEqual(upright);
});

test('Acceptance 6: a 400 MB video is refused with the size message before anything is sent', async ({
  scenes,
  devices,
}, testInfo) => {
  const { teacher, classId } = await scenes.classroom();
  const big = testInfo.outputPath('concert.mp4');
  await writeFile(big, fixture('video.mp4'));
  await truncate(big, 400 * MB);
  const long = Buffer.from((await writeVideo(new BufferTarget(), { seconds: 301 })).buffer!);

  const page = await devices.signedIn(teacher, `classes/${classId}/compose`);
  const mediaRequests: string[] = [];
  page.on(
    'request',
    (request) => void (/^http.*\/media\//.test(request.url()) && mediaRequests.push(request.url())),
  );
  await attach(page, 'Gallery', big);
  await expect(
    shown(page, 'concert.mp4: This video is too large. Videos can be up to 300 MB.'),
  ).toBeVisible();
  await attach(page, 'Gallery', [asFile('play.mp4', 'video/mp4', long)]);
  await expect(shown(page, /play.mp4: This video is too long/)).toBeVisible();
  await expect(shown(page, '0/20')).toBeVisible();
  expect(mediaRequests).toEqual([]);
});

test('Acceptance 7: the viewer zooms and swipes, and saves the photo with no location', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  const items = [
    await upload(teacher, 'photo', await photo({ width: 1600, height: 1200 })),
    await upload(teacher, 'photo', await photo({ width: 800, height: 600 })),
  ];
  await post({ mediaIds: items.map(({ id }) => id) });
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/album`, { hasTouch: true });
  await albumTiles(page).first().tap();
  await expect(shown(page, '1 / 2')).toBeVisible();

  const touch = await page.context().newCDPSession(page);
  async function moveFingers(...paths: [from: number, to: number][]) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = paths.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / 10,
        y: 400,
      }));
      await touch.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const slide = async () => (await page.getByTestId('viewer-slide').boundingBox())!;
  await expect.poll(async () => (await slide()).x).toBe(0);
  await moveFingers([170, 40], [220, 350]);
  await expect.poll(async () => (await slide()).width).toBeGreaterThan(780);
  const zoomedAt = (await slide()).x;
  await moveFingers([300, 100]);
  await expect.poll(async () => (await slide()).x).toBeLessThan(zoomedAt);
  await expect(shown(page, '1 / 2')).toBeVisible();
  await moveFingers([20, 185], [370, 205]);
  await expect.poll(async () => (await slide()).width).toBe(390);
  await moveFingers([350, 50]);
  await expect(shown(page, '2 / 2')).toBeVisible();

  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(saved.suggestedFilename()).toBe(`${items[1]!.id}.jpg`);
  const { format, width, exif } = await sharp(await readFile(await saved.path())).metadata();
  expect([format, width, exif]).toEqual(['jpeg', 800, undefined]);
});

test('Acceptance 11: a deleted post leaves the timeline and album of every member, and its links die', async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun', 'Seoa');
  await post({ title: 'Kept', mediaIds: [(await upload(teacher)).id] });
  const { id } = await post({
    title: 'Mistake',
    mediaIds: [(await upload(teacher)).id, (await upload(teacher)).id],
  });
  const { media } = await parents[0]!.call(api.getPost, { params: { id } });
  const onTimeline = await devices.signedIn(parents[0]!, `classes/${classId}`);
  const inAlbum = await devices.signedIn(parents[1]!, `classes/${classId}/album`);
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await expect(shown(onTimeline, 'Mistake')).toBeVisible();
  await expect(albumTiles(inAlbum)).toHaveCount(3);

  await button(page, 'Mistake').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();

  await expect(albumTiles(inAlbum)).toHaveCount(1);
  for (const member of [onTimeline, page]) {
    await expect(shown(member, 'Kept')).toBeVisible();
    await expect(shown(member, 'Mistake')).toHaveCount(0);
    await tab(member, 'Album').click();
    await expect(albumTiles(member)).toHaveCount(1);
  }
  expect((await download(server, media[0]!.url)).status).toBe(404);
});

test('a video gets a poster and plays, as do sound files, after a failed upload is retried', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId } = await scenes.classroom();
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await button(page, 'New post').click();
  await page.route('**/media/*-*-*', (route) => route.abort(), { times: 1 });
  await attach(page, 'Gallery', [asFile('dance.mp4', 'video/mp4', fixture('video.mp4'))]);
  await expect(button(page, 'Retry dance.mp4')).toBeVisible();
  await attach(page, 'Audio file', [
    asFile('song.mp3', 'audio/mpeg', fixture('sound.mp3')),
    asFile('voice.webm', 'audio/webm', fixture('recording.webm')),
    asFile('notes.mp3', 'audio/mpeg', Buffer.from('Not a sound')),
  ]);
  await expect(shown(page, /This kind of file cannot be used/)).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, /An attachment has not been uploaded/)).toBeVisible();
  await button(page, 'Retry dance.mp4').click();
  await button(page, 'Remove notes.mp3').click();
  await button(page, 'Send').click();

  await expect.poll(() => shapesIn(button(page, 'Video 1 of 3'))).toEqual(['160x120']);
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener(
        'timeupdate',
        () => this.currentTime > 0 && (document.body.dataset.played = this.currentSrc),
      );
      return play.call(this);
    };
  });
  const [{ media }] = (await teacher.call(api.listPosts, { params: { id: classId } })).data;
  const isPlayed = (index: number) =>
    expect(page.locator('body')).toHaveAttribute('data-played', new RegExp(media[index]!.id));
  for (const index of [1, 2]) {
    await button(page, `Play Audio ${index + 1} of 3`).click();
    await isPlayed(index);
  }
  await button(page, 'Video 1 of 3').click();
  await button(page, 'Play Video 1 of 3').click();
  await isPlayed(0);
});

test("one tap downloads all of a post's photos, and claims no save that it cannot confirm", async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, post } = await scenes.classroom('Minjun');
  const mediaIds: string[] = [];
  while (mediaIds.length < 12) mediaIds.push((await upload(teacher)).id);
  const page = await devices.signedIn(parents[0]!, `posts/${(await post({ mediaIds })).id}`);
  const names: string[] = [];
  page.on('download', (file) => names.push(file.suggestedFilename()));
  await button(page, 'Save all 12 photos').dblclick();
  await expect(shown(page, /^Look in your browser's downloads/)).toBeVisible();
  await expect.poll(() => names.sort()).toEqual(mediaIds.map((id) => `${id}.jpg`).sort());
});

test('a video whose picture this browser cannot decode is offered for saving', async ({
  scenes,
  devices,
}) => {
  const { teacher, post } = await scenes.classroom();
  const video = await upload(teacher, 'video', fixture('video.mp4'));
  const page = await devices.signedIn(
    teacher,
    `viewer?postId=${(await post({ mediaIds: [video.id] })).id}&mediaId=${video.id}`,
  );
  // To a browser that lacks the codec, a video is only its sound.
  await page.route(/\/file\?t=[^&]*$/, (route) =>
    route.fulfill({ body: fixture('recording.webm'), contentType: 'video/webm' }),
  );
  await button(page, 'Play Video 1 of 1').click();
  await expect(shown(page, 'This video cannot be played here')).toBeVisible();
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Download, Video').click()]);
  expect(saved.suggestedFilename()).toBe(`${video.id}.mp4`);
});
