import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { transact } from '../../src/services/change.ts';
import {
  listOpenReports,
  setSuspension,
  settleReport,
} from '../../src/services/moderation/operator.service.ts';
import type { Client } from '../support/client.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld({ env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } });

async function discussion() {
  const { teacher, parents, classId, params: inClass, post } = await world.classroom('김민준', '이서연');
  const [rude, reader] = parents as [Client, Client];
  const params = { id: (await post()).id };
  return {
    ...{ teacher, rude, reader, classId, inClass, params },
    say: async (person: Client, body: string) =>
      (await person.call(api.createComment, { params, body: { body } })).id,
    report: (commentId?: string) =>
      reader.call(api.reportPost, { params, body: { reason: 'abuse', commentId } }),
    commentsOf: async (person: Client) =>
      (await person.call(api.listComments, { params })).map(({ body }) => body),
    forOperator: async () =>
      (await listOpenReports(world.ctx)).filter((open) => open.classId === classId && open.forOperator),
  };
}
const inboxKinds = async (person: Client) =>
  (await person.call(api.listNotifications)).data.map(({ kind }) => kind);

it("takes a report on a parent's comment to the teachers, once and without its reporter", async () => {
  const { teacher, rude, reader, inClass, say, report, commentsOf, forOperator } = await discussion();
  const commentId = await say(rude, '험한 말');
  expect(await Promise.all([report(commentId), report(commentId)])).toEqual(
    Array(2).fill({ sentTo: 'teachers' }),
  );
  const reports = await teacher.call(api.listReports, { params: inClass });
  const inbox = await teacher.call(api.listNotifications);
  expect(reports).toMatchObject([{ body: '험한 말', authorName: 'Parent 1' }]);
  expect(await inboxKinds(teacher)).toEqual(['report', 'comment']);
  expect(JSON.stringify([reports, inbox])).not.toMatch(new RegExp(`Parent 2|${reader.id}`));
  expect(await forOperator()).toEqual([]);

  await teacher.call(api.closeReport, {
    params: { ...inClass, reportId: reports[0]!.id },
    body: { deleteComment: true },
  });
  expect(await commentsOf(reader)).toEqual([]);
  expect(await teacher.call(api.listReports, { params: inClass })).toEqual([]);
});

it('tells a teacher of a report on someone whose comments they have blocked', async () => {
  const { teacher, rude, params, say, report } = await discussion();
  const commentId = await say(rude, '험한 말');
  await teacher.call(api.blockCommenter, { params: { ...params, commentId } });
  await report(commentId);
  expect(await inboxKinds(teacher)).toEqual(['report']);
});

it('takes reports about a teacher to the operator alone, who can take each subject down', async () => {
  const { teacher, reader, inClass, params, say, report, commentsOf, forOperator } = await discussion();
  const invitee = await world.signIn();
  await teacher.call(api.createInvitations, { params: inClass, body: { phones: [invitee.phone] } });
  await report(await say(teacher, '험한 말'));
  await report();
  await invitee.call(api.reportClass, { params: inClass, body: { reason: 'spam' } });
  const reports = await forOperator();
  expect(reports.map(({ subject, authorId }) => [subject, authorId])).toEqual(
    ['comment', 'post', 'class'].map((subject) => [subject, teacher.id]),
  );
  expect(await teacher.call(api.listReports, { params: inClass })).toEqual([]);
  expect(await inboxKinds(teacher)).toEqual([]);
  const closing = { params: { ...inClass, reportId: reports[0]!.id }, body: { deleteComment: false } };
  expect((await teacher.attempt(api.closeReport, closing)).status).toBe(404);

  await settleReport(world.ctx, reports[0]!.id, true);
  expect(await commentsOf(reader)).toEqual([]);
  for (const { id } of reports.slice(1)) await settleReport(world.ctx, id, true);
  expect((await reader.attempt(api.getPost, { params })).status).toBe(404);
  expect(await reader.call(api.getClass, { params: inClass })).toMatchObject({ archived: true });
  expect(await forOperator()).toEqual([]);
});

it("hides a blocked person's comments, counts and notifications from the blocker alone, until unblocked", async () => {
  const { teacher, rude, reader, params, say, commentsOf } = await discussion();
  const block = { params: { ...params, commentId: await say(rude, '하나') } };
  await teacher.call(api.blockCommenter, block);
  await teacher.call(api.blockCommenter, block);
  await say(rude, '둘');
  expect(await commentsOf(teacher)).toEqual([]);
  expect(await inboxKinds(teacher)).toEqual([]);
  expect(await teacher.call(api.getPost, { params })).toMatchObject({ commentCount: 0 });
  expect(await commentsOf(reader)).toEqual(['하나', '둘']);
  expect(await teacher.call(api.listBlockedCommenters)).toEqual([
    { userId: rude.id, displayName: 'Parent 1' },
  ]);

  await teacher.call(api.unblockCommenter, { params: { userId: rude.id } });
  expect(await commentsOf(teacher)).toEqual(['하나', '둘']);
});

it('signs a suspended account out, ends its invitations and keeps it out, until that is lifted', async () => {
  const { teacher, inClass } = await discussion();
  const { id: userId, phone } = teacher;
  const invitee = await world.signIn();
  await teacher.call(api.createInvitations, { params: inClass, body: { phones: [invitee.phone] } });
  const { closed } = await teacher.connect();
  await transact(world.ctx, (change) => setSuspension(change, { userId, suspended: true }));

  expect(await closed).toBe(4401);
  expect((await teacher.attempt(api.getMe)).status).toBe(401);
  expect(await invitee.call(api.listPendingInvitations)).toEqual([]);
  const attempt = await world
    .nobody()
    .attempt(api.verifyCode, { body: { phone, code: await world.codeFor(phone) } });
  expect(attempt).toMatchObject({ status: 403, error: { code: 'account_suspended' } });

  await transact(world.ctx, (change) => setSuspension(change, { userId, suspended: false }));
  expect(await (await world.signIn('', phone)).call(api.listClasses)).toHaveLength(1);
});

it('serves the terms in both languages, and records when an account agreed to them', async () => {
  const { text } = await world.nobody().attempt(api.termsPage, { query: { lang: 'ko' } });
  expect(text).toMatch(/<h1>이용약관[^]*<h1>Terms of use/);
  const user = await world.ctx.prisma.user.findUniqueOrThrow({ where: { id: (await world.signIn()).id } });
  expect(user.termsAcceptedAt).toEqual(user.createdAt);
});
