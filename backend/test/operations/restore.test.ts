import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { loadSecret, secretFile } from '../../src/config/secret.ts';
import { journalCopyOn, listBackups } from '../../src/services/operations/backup/shelf.ts';
import { fingerprintOf } from '../../src/services/operations/installation.service.ts';
import { lanes } from '../../src/services/texts/lanes.ts';
import type { Client } from '../support/client.ts';
import { download, invite, inviteAndJoin, postNotice, uploadPhoto } from '../support/everyday.ts';
import { openEmbedded, refusal, school } from './school.ts';
import { BACKUP_PASSPHRASE, filesHolding, privateFolder, query, succeed } from './scratch.ts';

describe('restore', () => {
  it('brings back posts, photos, the secret and waiting texts after a lost disk, and no sign-in', async () => {
    const { env, world, shelf, teacher, classId, params, photo, post } = await school();
    const [invited, bytes] = [world.newPhone(), await download(world.url, photo.url)];
    await invite(teacher, classId, invited);
    await succeed(['backup', shelf], env);
    const secret = await loadSecret(world.ctx.config);
    await world.stop();
    await rm(env.DATA_DIR, { recursive: true });
    await rm(journalCopyOn(shelf, fingerprintOf(secret)), { recursive: true });

    const DATA_DIR = await privateFolder();
    expect(await refusal(['restore', shelf], { DATA_DIR })).toContain('no journal for this backup');
    await succeed(['restore', shelf, '--without-journal'], { DATA_DIR });
    const restored = await openEmbedded(DATA_DIR);
    teacher.url = restored.url;
    expect((await teacher.attempt(api.getMe)).status).toBe(401);
    const again = await restored.signIn('Teacher', teacher.phone);
    const [found] = (await again.call(api.listPosts, { params })).data;
    expect(found).toMatchObject({ id: post.id, title: post.title, createdAt: post.createdAt });
    expect(await download(restored.url, found!.media[0]!.url)).toEqual(bytes);
    expect(await loadSecret({ dataDir: DATA_DIR })).toEqual(secret);
    await restored.runJob(lanes.invitation);
    expect(restored.textsTo(invited)).toHaveLength(1);
  });

  it('keeps every deletion, removal and number change since the backup in force', async () => {
    const { env, world, shelf, teacher, classId, params, post, family } = await school();
    const [stayer, earlyMover, mover] = [
      await family('김하늘'),
      await family('한별'),
      await family('이바다'),
    ];
    const [deleter, eraser] = [await family('Zqchild', 'Zqparent'), await family('Zqerased')];
    const [removed, graduated, unlinked] = [
      await family('박구름'),
      await family('최나무'),
      await family('정가람'),
    ];
    const [revoked, lateJoiner] = [await world.signIn(), await world.signIn()];
    const invitationId = await invite(teacher, classId, revoked.phone);
    await invite(teacher, classId, lateJoiner.phone);
    const doomed = await postNotice(teacher, classId, 'Sent by mistake');
    const comment = await stayer.call(api.createComment, { params: { id: post.id }, body: { body: 'Oops' } });
    const request = await stayer.call(api.createRequest, {
      params,
      body: { type: 'home', childId: stayer.childId, notes: 'Late' },
    });
    async function changeNumber(person: Client) {
      const phone = world.newPhone();
      await person.call(api.changeNumber, { body: { phone, code: await world.codeFor(phone) } });
      return phone;
    }
    const earlyNumber = await changeNumber(earlyMover);
    await succeed(['backup', shelf], env);

    await inviteAndJoin(teacher, classId, lateJoiner, '오늦음');
    for (const member of [removed, lateJoiner]) {
      const { membershipId } = await member.call(api.getClass, { params });
      await teacher.call(api.removeMembership, { params: { ...params, membershipId } });
    }
    await teacher.call(api.removeChild, { params: { ...params, childId: graduated.childId } });
    await teacher.call(api.removeGuardian, {
      params: { ...params, childId: unlinked.childId, userId: unlinked.id },
    });
    await teacher.call(api.revokeInvitation, { params: { ...params, invitationId } });
    await teacher.call(api.deletePost, { params: { id: doomed.id } });
    await teacher.call(api.editPost, { params: { id: post.id }, body: { mediaIds: [] } });
    await stayer.call(api.deleteComment, { params: { id: post.id, commentId: comment.id } });
    await stayer.call(api.withdrawRequest, { params: { id: request.id } });
    await eraser.call(api.deleteChildData, { params: { childId: eraser.childId } });
    const { receiptId } = await deleter.call(api.deleteMe);
    await changeNumber(mover);
    const newNumber = await changeNumber(mover);
    expect(await filesHolding(path.join(env.DATA_DIR, 'journal'), '+8210')).toEqual([]);

    const DATA_DIR = await privateFolder();
    await succeed(['restore', shelf], { DATA_DIR });
    expect(await filesHolding(DATA_DIR, 'Zqparent')).toEqual([]);
    expect(await filesHolding(DATA_DIR, 'Zqchild')).toEqual([]);
    expect(await filesHolding(DATA_DIR, 'Zqerased')).toEqual([]);
    expect(await filesHolding(path.join(DATA_DIR, 'media'), '')).toEqual([]);

    const restored = await openEmbedded(DATA_DIR);
    for (const { phone } of [deleter, eraser, removed, graduated, unlinked, revoked, lateJoiner, mover]) {
      const person = await restored.signIn('Back', phone);
      expect(
        [...(await person.call(api.listClasses)), ...(await person.call(api.listPendingInvitations))],
        phone,
      ).toEqual([]);
    }
    expect((await restored.signIn('Back', earlyNumber)).id).toBe(earlyMover.id);
    const moved = await restored.signIn('Back', newNumber);
    expect(await moved.call(api.listClasses)).toMatchObject([{ id: classId }]);
    const parent = await restored.signIn('Back', stayer.phone);
    expect((await parent.call(api.listPosts, { params })).data).toMatchObject([
      { id: post.id, media: [], commentCount: 0 },
    ]);
    expect((await parent.call(api.getRequest, { params: { id: request.id } })).withdrawnAt).toBeTruthy();
    expect(await parent.call(api.getDeletionReceipt, { params: { receiptId } })).toMatchObject({
      state: 'purged',
    });
  });

  it('keeps a merged child erased, and an archived class archived', async () => {
    const { env, shelf, teacher, params, family } = await school();
    const first = await family('Zqtwice');
    await succeed(['backup', shelf], env);
    const second = await family('Zqtwice');
    const { childId } = second;
    await teacher.call(api.mergeChildren, {
      params: { ...params, childId },
      body: { duplicateId: first.childId },
    });
    for (const guardian of [second, first]) await guardian.call(api.deleteChildData, { params: { childId } });
    await teacher.call(api.archiveClass, { params });

    const DATA_DIR = await privateFolder();
    await succeed(['restore', shelf], { DATA_DIR });
    expect(await filesHolding(DATA_DIR, 'Zqtwice')).toEqual([]);
    const again = await (await openEmbedded(DATA_DIR)).signIn('Teacher', teacher.phone);
    expect(await again.call(api.getClass, { params })).toMatchObject({ archived: true });
  });

  it('touches nothing in use, nothing without --replace, and nothing for a damaged backup', async () => {
    const { env, world, shelf, teacher, classId, post } = await school();
    await succeed(['backup', shelf], env);
    const later = await uploadPhoto(teacher);
    await postNotice(teacher, classId, 'After the backup', [later.id]);
    const posts = () => query(env.DATABASE_URL, 'SELECT id FROM "Post"');

    expect(await refusal(['restore', shelf, '--replace'], env)).toContain('Stop every server');
    await world.stop();
    expect(await refusal(['restore', shelf], env)).toContain('--replace');
    for (const BACKUP_PASSPHRASE of ['', 'a guess'])
      expect(await refusal(['restore', shelf, '--replace'], { ...env, BACKUP_PASSPHRASE })).toContain(
        'BACKUP_PASSPHRASE',
      );
    expect(await posts()).toHaveLength(2);

    await succeed(['restore', shelf, '--replace'], env);
    expect(await posts()).toEqual([{ id: post.id }]);
    expect(
      (await readdir(env.DATA_DIR, { recursive: true })).filter((name) => name.includes(later.id)),
    ).toEqual([]);

    await writeFile(path.join((await listBackups(shelf))[0]!.folder, 'tables/Post.gz.age'), 'rot');
    expect(await refusal(['restore', shelf, '--replace'], env)).toContain('damaged');
    expect(await posts()).toEqual([{ id: post.id }]);
  });

  it('touches nothing if the journal has a kind of change that it does not know, unless told to skip it', async () => {
    const { env, world, shelf, teacher, classId } = await school();
    await succeed(['backup', shelf], env);
    await postNotice(teacher, classId, 'After the backup');
    await world.stop();
    const line = { at: new Date(), sequence: 999, kind: 'album_deleted' };
    await writeFile(path.join(env.DATA_DIR, 'journal/2999-01-01.writer.jsonl'), JSON.stringify(line));
    expect(await refusal(['restore', shelf, '--replace'], env)).toMatch(/newer release.*album_deleted/);
    expect(await query(env.DATABASE_URL, 'SELECT FROM "Post"')).toHaveLength(2);
    await succeed(['restore', shelf, '--replace', '--skip-unknown'], env);
  });

  it('lets no server start until the journal has been replayed', async () => {
    const { env, world, shelf } = await school();
    await succeed(['backup', shelf], env);
    await world.stop();
    const rotten = path.join(env.DATA_DIR, 'journal/2999-01-01.writer.jsonl');
    await writeFile(rotten, '{rot}');
    expect(await refusal(['restore', shelf, '--replace'], env)).toContain(rotten);
    await writeFile(rotten, JSON.stringify({ sequence: 999, kind: 'post_deleted', postId: 'not an id' }));
    await refusal(['restore', shelf, '--replace'], env);
    expect(await refusal(['serve'], env)).toContain('A restore has not finished');
  });
});

it('a lost secret is not replaced by a new one, and comes back from a backup alone', async () => {
  const { env, world, shelf, teacher, classId } = await school();
  expect(await refusal(['backup', shelf], { ...env, BACKUP_PASSPHRASE: '' })).toContain('BACKUP_PASSPHRASE');
  expect(await readdir(shelf)).toEqual([]);
  await succeed(['backup', shelf], env);
  await postNotice(teacher, classId, 'After the backup');
  const secret = await loadSecret(world.ctx.config);
  await rm(secretFile(env.DATA_DIR));

  for (const args of [['serve'], ['backup', shelf]])
    expect(await refusal(args, env)).toContain('restore-secret');
  expect(await readdir(env.DATA_DIR)).not.toContain('secret');
  await succeed(['restore-secret', shelf], { ...env, BACKUP_PASSPHRASE: BACKUP_PASSPHRASE.normalize('NFD') });
  expect(await loadSecret(world.ctx.config)).toEqual(secret);
  expect(await query(env.DATABASE_URL, 'SELECT FROM "Post"')).toHaveLength(2);
});

describe('erase', () => {
  it('shows what would go, and erases only with --yes', async () => {
    const { env, teacher, params, family } = await school();
    const parent = await family('김하늘');
    const typed = parent.phone.replace('+82', '0');
    expect(await refusal(['erase', typed], env)).toMatch(
      /documents: 0.*answers: 0[^]*child "김하늘" will be erased[^]*--yes/,
    );
    expect((await parent.attempt(api.getMe)).status).toBe(200);
    expect(await succeed(['erase', parent.id, '--yes'], env)).toContain('Purged');
    expect((await parent.attempt(api.getMe)).status).toBe(401);
    expect(await teacher.call(api.listChildren, { params })).toEqual([]);
    expect(await refusal(['erase', typed, '--yes'], env)).toContain('No account has this number');
  });
});
