import type { Page } from '@playwright/test';
import type { Strings } from '../wording.ts';
import { button, field, tab } from '../screens.ts';
import type { Server } from '../server.ts';
import { MATERIAL_URL, type CrowdedClass } from './crowded-class.ts';

export interface Visit {
  page: Page;
  words: Strings;
  scene: CrowdedClass;
  server: Server;
  newPhone: () => string;
}

export interface Stop {
  /** The screen's file under mobile-app/app, without its groups. */
  route: string;
  as: keyof CrowdedClass['people'] | 'nobody';
  /** Tells apart several stops on one screen. */
  state?: string;
  /** The address, where it is not simply the route with the class's id. */
  path?: (scene: CrowdedClass) => string;
  act?: (visit: Visit) => Promise<unknown>;
}

const named = (template: string, value: string) => template.replace(/{{\w+}}/, value);
const withAnyName = (template: string) => new RegExp(`^${named(template, '.+')}$`);

async function askForCode({ page, words, newPhone }: Visit) {
  const phone = newPhone();
  await field(page, words.auth.number.label).fill(phone.replace('+82', '0'));
  await button(page, words.auth.number.send).click();
  await field(page, words.auth.code.label).waitFor();
  return phone;
}

async function enterCode(visit: Visit, nextField: string) {
  const phone = await askForCode(visit);
  await field(visit.page, visit.words.auth.code.label).fill(await visit.server.codeFor(phone));
  await field(visit.page, nextField).waitFor();
}

const signIn = () => 'sign-in';
const lesson = ({ learning }: CrowdedClass) => `learning/${learning.id}`;
const notice = (suffix: string) => (scene: CrowdedClass) => `posts/${scene.notice.id}${suffix}`;

export const stops: Stop[] = [
  { route: 'welcome', as: 'nobody' },
  { route: 'sign-in', as: 'nobody' },
  { route: 'code', as: 'nobody', path: signIn, act: askForCode },
  {
    route: 'challenge',
    as: 'nobody',
    path: signIn,
    async act(visit) {
      // A real one takes an account that was last used 90 days ago.
      await visit.page.route('**/auth/verify', (route) =>
        route.fulfill({ json: { data: { challengeToken: 'token' } } }),
      );
      await enterCode(visit, visit.words.auth.challenge.label);
    },
  },
  {
    route: 'profile-setup',
    as: 'nobody',
    path: signIn,
    act: (visit) => enterCode(visit, visit.words.auth.profile.name),
  },
  { route: 'delete-account', as: 'nobody' },
  { route: 'delete-account-code', as: 'nobody', path: () => 'delete-account', act: askForCode },
  { route: 'receipt', as: 'nobody', path: ({ receiptId }) => `receipt?id=${receiptId}` },
  { route: '+not-found', as: 'nobody', path: () => 'no/such/screen' },

  { route: 'index', as: 'invited', path: () => '' },
  { route: 'invitations', as: 'invited' },
  {
    route: 'invitations',
    as: 'invited',
    state: 'listed',
    act: ({ page, words }) =>
      page.getByRole('dialog').getByRole('button', { name: words.common.close }).click(),
  },
  { route: 'classes/new', as: 'invited' },

  { route: 'index', as: 'parent', path: () => '' },
  { route: 'inbox', as: 'parent' },
  { route: 'settings', as: 'parent' },
  { route: 'profile', as: 'parent' },
  { route: 'change-number', as: 'parent' },
  { route: 'children', as: 'parent' },
  { route: 'delete-account', as: 'parent' },
  { route: 'download', as: 'parent' },
  { route: 'classes/[id]', as: 'parent' },
  { route: 'classes/[id]/album', as: 'parent' },
  { route: 'classes/[id]/learning', as: 'parent' },
  { route: 'classes/[id]/roster', as: 'parent' },
  { route: 'classes/[id]/requests', as: 'parent' },
  {
    route: 'classes/[id]/request-new',
    as: 'parent',
    state: 'refused',
    act: ({ page, words }) => button(page, words.common.send).click(),
  },
  { route: 'posts/[id]', as: 'parent', path: ({ news }) => `posts/${news.id}` },
  {
    route: 'viewer',
    as: 'parent',
    path: ({ news }) => `viewer?postId=${news.id}&mediaId=${news.media[0]!.id}`,
  },
  {
    route: 'viewer',
    as: 'parent',
    state: 'document',
    path: (scene) => `viewer?documentId=${scene.notice.documents[0]!.id}&page=1`,
  },
  {
    route: 'posts/[id]',
    as: 'parent',
    state: 'answering',
    path: notice(''),
    async act({ page, words }) {
      await tab(page, words.documents.asText).click();
      await button(page, words.slips.card.change).click();
    },
  },
  {
    route: 'posts/[id]',
    as: 'parent',
    state: 'reporting',
    path: ({ news }) => `posts/${news.id}`,
    act: ({ page, words }) => button(page, withAnyName(words.moderation.commentMenu)).click(),
  },
  {
    route: 'classes/[id]/search',
    as: 'parent',
    async act({ page, words, scene }) {
      await page.getByLabel(words.posts.search.field, { exact: true }).fill(scene.className.slice(0, 4));
      await page.getByRole('article').first().waitFor();
    },
  },
  { route: 'learning/[id]', as: 'parent', path: lesson },
  {
    route: 'learning/[id]',
    as: 'parent',
    state: 'recorded',
    path: lesson,
    async act({ page, words }) {
      await page.context().grantPermissions(['microphone']);
      await button(page, words.learning.recorder.record).click();
      await page
        .getByRole('timer')
        .filter({ hasText: /0:(?!00)/ })
        .waitFor();
      await button(page, words.learning.recorder.stop).click();
      await button(page, words.learning.recorder.send).waitFor();
    },
  },

  { route: 'index', as: 'teacher', path: () => '' },
  { route: 'classes/[id]/notices', as: 'teacher' },
  { route: 'classes/[id]/scheduled', as: 'teacher' },
  { route: 'classes/[id]/reports', as: 'teacher' },
  {
    route: 'classes/[id]',
    as: 'teacher',
    state: 'offline',
    async act({ page, words }) {
      await page.context().setOffline(true);
      await page.getByText(words.common.offline.title).filter({ visible: true }).waitFor();
    },
  },
  {
    route: 'classes/[id]/compose',
    as: 'teacher',
    async act({ page, words, scene }) {
      await page.getByRole('radio', { name: words.posts.kind.notice, exact: true }).click();
      await page.getByRole('radio', { name: words.posts.compose.chosen }).click();
      await page.getByRole('checkbox', { name: scene.childName }).click();
    },
  },
  { route: 'classes/[id]/invite', as: 'teacher' },
  {
    route: 'classes/[id]/invite',
    as: 'teacher',
    state: 'review',
    async act({ page, words, scene }) {
      await button(page, words.invite.sources.paste).click();
      await field(page, words.invite.paste.label).fill(`${scene.childName} 010-7000-0001\n010-7000-002`);
      await button(page, words.invite.paste.read).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  { route: 'classes/[id]/rename', as: 'teacher' },
  { route: 'classes/[id]/next-year', as: 'teacher' },
  { route: 'classes/[id]/roster', as: 'teacher' },
  {
    route: 'classes/[id]/roster',
    as: 'teacher',
    state: 'family',
    act: ({ page, words, scene }) =>
      button(page, named(words.roster.manage, scene.childName)).first().click(),
  },
  {
    route: 'classes/[id]/roster',
    as: 'teacher',
    state: 'menu',
    act: ({ page, words }) => button(page, words.roster.menu.title).click(),
  },
  { route: 'posts/[id]', as: 'teacher', path: notice('') },
  {
    route: 'posts/[id]',
    as: 'teacher',
    state: 'deleting',
    path: notice(''),
    act: ({ page, words }) => button(page, words.posts.detail.delete).click(),
  },
  {
    route: 'learning/[id]',
    as: 'teacher',
    path: () => '',
    async act({ page, scene }) {
      await page.route(MATERIAL_URL, (route) =>
        route.fulfill({ body: '<title>7</title>', contentType: 'text/html' }),
      );
      await page.goto(`learning/${scene.material.id}`);
    },
  },
  { route: 'posts/[id]/edit', as: 'teacher', path: ({ news }) => `posts/${news.id}/edit` },
  {
    route: 'posts/[id]/edit',
    as: 'teacher',
    state: 'slip',
    path: notice('/edit'),
    act: ({ page, words }) => button(page, named(words.slips.editor.editQuestion, '1')).click(),
  },
  { route: 'posts/[id]/answers', as: 'teacher', path: notice('/answers') },
  {
    route: 'posts/[id]/answers',
    as: 'teacher',
    state: 'recording',
    path: notice('/answers'),
    act: ({ page, scene }) => button(page, scene.childName).click(),
  },
  { route: 'posts/[id]/reads', as: 'teacher', path: notice('/reads') },
  { route: 'requests/[id]', as: 'teacher', path: ({ request }) => `requests/${request.id}` },
];
