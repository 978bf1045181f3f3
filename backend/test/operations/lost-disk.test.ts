import { rename, rm } from 'node:fs/promises';
import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { HOUR } from '../../src/lib/clock.ts';
import { jobHandlers } from '../../src/jobs/index.ts';
import { repairCopiesJob } from '../../src/services/operations/journal/journal.service.ts';
import { ask, medication } from '../care/support.ts';
import { uploadDocument } from '../support/documents.ts';
import { createClass, download, invite, postNotice } from '../support/everyday.ts';
import type { World } from '../support/world.ts';
import { openEmbedded, refusal, school } from './school.ts';
import { filesHolding, privateFolder, serving, succeed } from './scratch.ts';

/** Nothing is left but the backup folder. */
async function restoreAfterLosing(world: World, backup: string) {
  await world.stop();
  await rm(world.ctx.config.journalDir, { recursive: true });
  const DATA_DIR = await privateFolder();
  await succeed(['restore', backup], { DATA_DIR });
  return openEmbedded(DATA_DIR);
}

it('a restore asks for no dose twice, shows nothing that was edited out, and texts nobody who refused', async () => {
  const { env, world, shelf, teacher, classId, params, family } = await school();
  const parent = await family('김하눌', 'Zqformer name');
  const [given, seen] = [
    await ask(parent, classId, parent.childId),
    await ask(parent, classId, parent.childId, { ...medication, medicineName: '해열제' }),
  ];
  const document = await uploadDocument(teacher);
  const slip = (prompt: string) => ({
    questions: [{ prompt, type: 'one' as const, options: ['동의', '미동의'] }],
  });
  const notice = (body: object) =>
    teacher.call(api.createPost, { params, body: { kind: 'notice', title: '동의서', body: '', ...body } });
  const edited = await notice({ body: 'Zqmistake', slip: slip('Zqquestion'), mediaIds: [document.id] });
  const consent = { id: (await notice({ slip: slip('사진 촬영') })).id, childId: parent.childId };
  const phonedIn = { ...consent, id: (await notice({ slip: slip('사진 공개') })).id };
  await parent.call(api.markPostRead, { params: { id: edited.id } });
  for (const params of [consent, phonedIn])
    await parent.call(api.answerSlip, { params, body: { values: [[0]] } });
  const [blocker, decliner] = [await world.signIn(), await world.signIn()];
  const lateBlocker = world.newPhone();
  const refusers = [blocker.phone, decliner.phone, lateBlocker];
  const invitations: string[] = [];
  for (const phone of refusers) invitations.push(await invite(teacher, classId, phone));
  await succeed(['backup', shelf], env);

  for (const [id, state] of [
    [given.id, 'acknowledged'],
    [given.id, 'completed'],
    [seen.id, 'acknowledged'],
  ] as const)
    await teacher.call(api.moveRequest, { params: { id }, body: { state } });
  await teacher.call(api.editPost, {
    params: { id: edited.id },
    body: { body: 'Corrected text', slip: slip('참가'), askToReread: true },
  });
  await parent.call(api.answerSlip, { params: consent, body: { values: [[1]] } });
  await teacher.call(api.answerSlip, { params: phonedIn, body: { values: [[1]] } });
  await teacher.call(api.updateSlip, { params: consent, body: { closed: true } });
  await teacher.call(api.renameClass, { params, body: { name: '해바라기반' } });
  await teacher.call(api.renameListedChild, {
    params: { ...params, childId: parent.childId },
    body: { name: '김하늘' },
  });
  await parent.call(api.renameChild, { params: { id: parent.childId }, body: { name: '하늘' } });
  await parent.call(api.updateMe, { body: { displayName: '하늘 엄마' } });
  for (const [index, person] of [blocker, decliner, await world.signIn('New', lateBlocker)].entries())
    await person.call(api.declineInvitation, {
      params: { id: invitations[index]! },
      body: { block: person !== decliner },
    });
  expect(await filesHolding(shelf, 'Corrected text')).toEqual([]);

  const restored = await restoreAfterLosing(world, shelf);
  for (const text of ['Zqmistake', 'Zqquestion', 'Zqformer'])
    expect(await filesHolding(restored.dataDir, text)).toEqual([]);
  const author = await restored.signIn('Back', teacher.phone);
  expect(await author.call(api.getClass, { params })).toMatchObject({ name: '해바라기반' });
  expect(await author.call(api.listChildren, { params })).toMatchObject([{ name: '김하늘' }]);
  const phones = [blocker.phone, lateBlocker];
  const results = await author.call(api.createInvitations, {
    params: { id: await createClass(author) },
    body: { phones },
  });
  expect(results.map(({ outcome }) => outcome)).toEqual(['blocked', 'blocked']);
  restored.texts.length = 0;
  await restored.advance(HOUR);
  await restored.advanceToSeoulTime('10:00');
  for (const { kind } of jobHandlers) if (kind.cron === '* * * * *') await restored.runJob(kind);
  await restored.drainJobs();
  expect([teacher.phone, ...refusers].flatMap((phone) => restored.textsTo(phone))).toEqual([]);

  const reader = await restored.signIn('Back', parent.phone);
  expect(await reader.call(api.listChildren, { params })).toMatchObject([{ name: '하늘' }]);
  expect(await reader.call(api.getMe)).toMatchObject({ displayName: '하늘 엄마' });
  expect(await reader.call(api.getRequest, { params: { id: given.id } })).toMatchObject({
    state: 'completed',
  });
  expect(await reader.call(api.getRequest, { params: { id: seen.id } })).toMatchObject({
    state: 'acknowledged',
  });
  expect(await reader.call(api.getPost, { params: { id: edited.id } })).toMatchObject({
    body: 'Corrected text',
    slip: slip('참가'),
    read: false,
  });
  expect(await reader.call(api.getPost, { params: consent })).toMatchObject({ slip: { closed: true } });
  for (const params of [consent, phonedIn])
    expect(await reader.call(api.listAnswers, { params })).toMatchObject({
      children: [{ values: null }],
    });
  const { url, pages } = await reader.call(api.getDocument, { params: { id: document.id } });
  expect(await download(restored.url, url)).toHaveLength(document.sizeBytes);
  expect((await download(restored.url, pages[0]!.url)).length).toBeGreaterThan(0);
});

it('a deletion made while the backup disk was away reaches it, and holds through two lost disks', async () => {
  const { env, world, shelf, teacher, classId, params, post } = await school();
  const second = await postNotice(teacher, classId, 'Second');
  await succeed(['backup', shelf], env);
  await rename(shelf, `${shelf}.away`);
  await teacher.call(api.deletePost, { params: { id: post.id } });
  await world.runJob(repairCopiesJob);
  expect(await teacher.call(api.getHealth)).toMatchObject({
    status: 'degraded',
    backup: { journalCopy: 'behind' },
  });
  await rename(`${shelf}.away`, shelf);
  await world.runJob(repairCopiesJob);
  expect(await teacher.call(api.getHealth)).toMatchObject({ status: 'ok', backup: { journalCopy: 'ok' } });

  const once = await restoreAfterLosing(world, shelf);
  await (await once.signIn('Back', teacher.phone)).call(api.deletePost, { params: { id: second.id } });
  const twice = await restoreAfterLosing(once, shelf);
  expect((await (await twice.signIn('Back', teacher.phone)).call(api.listPosts, { params })).data).toEqual(
    [],
  );
});

it('what is deleted in a rehearsal stays in the real school', async () => {
  const { env, world, shelf, teacher, params, post } = await school();
  await succeed(['backup', shelf], env);
  const DATA_DIR = await privateFolder();
  await succeed(['restore', shelf], { DATA_DIR });
  const rehearsal = await openEmbedded(DATA_DIR);
  await (await rehearsal.signIn('Back', teacher.phone)).call(api.deletePost, { params: { id: post.id } });

  const again = await (await restoreAfterLosing(world, shelf)).signIn('Back', teacher.phone);
  expect((await again.call(api.listPosts, { params })).data).toMatchObject([{ id: post.id }]);
});

it("refuses a rehearsal in a running server's JOURNAL_DIR, and restores there once that server is dead", async () => {
  const { env, world, shelf } = await school();
  await succeed(['backup', shelf], env);
  const server = await serving(env);
  const elsewhere = { DATA_DIR: await privateFolder(), JOURNAL_DIR: world.ctx.config.journalDir };
  expect(await refusal(['restore', shelf], elsewhere)).toContain('JOURNAL_DIR');
  await server.stop('SIGKILL');
  await succeed(['restore', shelf], elsewhere);
});
