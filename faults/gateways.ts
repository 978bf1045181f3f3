import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@school-family/contract';
import { openSchool, untilHealth } from './school.ts';
import { until, type Stage } from './stage.ts';

/** The gateway delivers each text, and answers too late. */
export async function slowGateway(stage: Stage): Promise<string> {
  const { teacher, parent, leaver, classId } = await openSchool(stage);
  // Lets the invitations' texts go out first.
  await sleep(2000);
  const earlier = stage.sms.texts.length;
  stage.sms.behaviour = 'slow';
  const body = { kind: 'notice', title: 'Snow', body: 'We are closed.', urgent: true } as const;
  await teacher.call(api.createPost, { params: { id: classId }, body });

  const seconds = await untilHealth(stage, 'that texts are failing', ({ texts }) => texts === 'failing');
  const waiting =
    'SELECT FROM "Notification" n JOIN "Post" p ON p.id = n."postId" WHERE urgent AND "textDueAt" IS NOT NULL';
  await until('no further try is planned', async () => (await stage.query(waiting)).length === 0, 180);
  const delivered = stage.sms.texts.slice(earlier).map(({ to }) => to);
  assert.deepEqual(delivered.sort(), [parent.phone, parent.phone, leaver.phone, leaver.phone]);

  stage.sms.behaviour = 'accept';
  await stage.signIn();
  await untilHealth(stage, 'ok', ({ status }) => status === 'ok');
  return `Each parent got the urgent text and one repeat. /health was degraded after ${seconds} s, until a text got through.`;
}
