import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { runCommand } from '../support/command.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const run = (...args: string[]) =>
  runCommand(args, { DATA_DIR: world.dataDir, DATABASE_URL: world.ctx.config.databaseUrl });

it('lists a report with what the operator needs to suspend its author and take it down', async () => {
  const { teacher, parents, post } = await world.classroom('김민준');
  const params = { id: (await post({ body: '첫 줄\n둘째 줄' })).id };
  await parents[0]!.call(api.reportPost, { params, body: { reason: 'spam', note: '광고예요' } });

  const { output } = await run('reports');
  expect(output).toMatch(/waits for: you[^]*text: "첫 줄 둘째 줄"[^]*note: "광고예요"/);
  const [, reportId, authorId] = /Report (\S+)[^]*author: .* account (\S+)/.exec(output)!;
  expect((await run('suspend', authorId!)).output).toMatch(
    /is suspended[^]*"Sunflower 5" now has no teacher/,
  );
  expect((await teacher.attempt(api.getMe)).status).toBe(401);
  expect(await run('close-report', reportId!, '--take-down')).toMatchObject({ exitCode: 0 });
  expect((await parents[0]!.attempt(api.getPost, { params })).status).toBe(404);
}, 120_000);

it('says that a reported post was edited or deleted since, and shows its text until it is erased', async () => {
  const { teacher, parents, post } = await world.classroom('김민준');
  const [edited, deleted] = [await post(), await post({ body: '험한 말' })];
  for (const { id } of [edited, deleted])
    await parents[0]!.call(api.reportPost, { params: { id }, body: { reason: 'abuse' } });
  await teacher.call(api.editPost, { params: { id: edited.id }, body: { body: '고운 말' } });
  await teacher.call(api.deletePost, { params: { id: deleted.id } });
  expect((await run('reports')).output).toMatch(
    /text: "고운 말"\n {2}since the report: edited[^]*text: "험한 말"\n {2}since the report: deleted/,
  );
}, 120_000);

it('prints a number and a code that sign in on the running server', async () => {
  const [, phone, code] = /Number: (\S+)\nCode: +(\d{6})/.exec((await run('review-sign-in')).output)!;
  await world.nobody().call(api.sendCode, { body: { phone: phone! } });
  expect(await world.nobody().call(api.verifyCode, { body: { phone: phone!, code: code! } })).toMatchObject({
    user: { displayName: 'Sample teacher' },
  });
}, 120_000);
