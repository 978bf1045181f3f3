import { api } from '@school-family/contract';
import { beforeEach, expect, it } from 'vitest';
import { after, HOUR, MINUTE } from '../../src/lib/clock.ts';
import { transact } from '../../src/services/change.ts';
import { setSuspension } from '../../src/services/moderation/operator.service.ts';
import { sendDuePostsJob } from '../../src/services/posts/schedule.service.ts';
import {
  ask,
  followUps,
  freshMorning,
  homeMessage,
  later,
  medication,
  postLink,
  requestLink,
} from '../care/support.ts';
import { leave } from '../deletion/steps.ts';
import type { Client } from '../support/client.ts';
import { invite } from '../support/everyday.ts';
import { posterIn, useWorld } from '../support/world.ts';

const world = useWorld();
beforeEach(() => freshMorning(world));

const suspend = ({ id: userId }: Client, suspended = true) =>
  transact(world.ctx, (change) => setSuspension(change, { userId, suspended }));

it("holds back a suspended teacher's scheduled post", async () => {
  const { teacher, parents, params, post } = await world.classroom('Minjun');
  await post({ publishAt: after(world.ctx.clock.now(), HOUR).toISOString() });
  await suspend(teacher);
  await world.advance(HOUR);
  await world.runJob(sendDuePostsJob);
  expect((await parents[0].call(api.listPosts, { params })).data).toEqual([]);
});

it("neither sends a suspended teacher's texts along with others nor shows them as sent", async () => {
  const { teacher, parents, classId, post } = await world.classroom('Minjun');
  const colleague = await world.addTeacher(classId);
  const withheld = [await post({ urgent: true }), await post()];
  const sent = await posterIn(colleague, classId)();
  await suspend(teacher);
  await later(world, 15 * MINUTE);
  for (const { id } of withheld) {
    const { children } = await colleague.call(api.listReads, { params: { id } });
    expect(children[0].guardians).toMatchObject([{ textedAt: null, textDueAt: null }]);
  }
  expect(followUps(world, parents[0])).toEqual([expect.stringContaining(postLink(sent.id))]);
});

it("sends a departed teacher's invitation in the name of one who is not suspended", async () => {
  const { teacher, classId } = await world.classroom();
  const [leaver, invited] = [await world.addTeacher(classId), world.newPhone()];
  await world.addTeacher(classId, 'Ms Lee');
  await invite(leaver, classId, invited);
  await leave(leaver, classId);
  await suspend(teacher);
  await later(world);
  expect(world.textsTo(invited)).toEqual([expect.stringContaining('Ms Lee')]);
});

it.each<[string, (colleague: Client, classId: string) => Promise<unknown>]>([
  ['is suspended too', (colleague) => suspend(colleague)],
  ['leaves', leave],
  ['deletes their account', (colleague) => colleague.call(api.deleteMe)],
])("cancels doses and takes no requests once a suspended teacher's last colleague %s", async (_, go) => {
  const { teacher, parents, classId, childIds } = await world.classroom('Minjun');
  const colleague = await world.addTeacher(classId);
  const send = (body?: object) => ask(parents[0], classId, childIds[0], body);
  const params = { id: (await send()).id };
  await teacher.call(api.moveRequest, { params, body: { state: 'acknowledged' } });
  await suspend(teacher);
  expect(await parents[0].call(api.getRequest, { params })).toMatchObject({ withdrawnAt: null });

  await go(colleague, classId);
  await later(world);
  expect(await parents[0].call(api.getRequest, { params })).toMatchObject({ cancelReason: 'no_teacher' });
  expect(followUps(world, parents[0])).toEqual([expect.stringContaining(requestLink(params.id))]);
  for (const body of [medication, homeMessage]) await expect(send(body)).rejects.toThrow(/409.*no_teacher/);
  await suspend(teacher, false);
  await send();
});
