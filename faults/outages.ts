import assert from 'node:assert/strict';
import { rename } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@school-family/contract';
import { startEmbeddedDatabase } from '../backend/src/db/embedded.ts';
import { Client } from '../backend/test/support/client.ts';
import {
  beginUpload,
  createClass,
  download,
  invite,
  inviteAndJoin,
  postNotice,
  uploadPhoto,
} from '../backend/test/support/everyday.ts';
import { until, type Stage } from './stage.ts';

const REQUESTS = 200;
const MOST_GROWTH_MB = 150;

export function describeMemory({ before, peak }: { before: number; peak: number }): string {
  assert(peak - before < MOST_GROWTH_MB, `memory rose from ${before} to ${peak} MB`);
  return `Memory ${before} MB before, ${peak} MB at most.`;
}

/** Sends many at once, requires the same 503 for each, and says what it was and how long it took. */
async function refusals(stage: Stage, request: () => ReturnType<Client['attempt']>): Promise<string> {
  const answers = new Set<string>();
  const startedAt = Date.now();
  const memory = await stage.memoryDuring(async () => {
    for (const { status, error } of await Promise.all(Array.from({ length: REQUESTS }, request))) {
      answers.add(`${status} ${error?.code}`);
    }
  });
  const answer = [...answers].join(', ');
  assert.match(answer, /^503 \w+$/);
  const seconds = ((Date.now() - startedAt) / 1000).toFixed(1);
  return `${REQUESTS} requests at once all got ${answer} within ${seconds} s. ${describeMemory(memory)}`;
}

export async function databaseRestart(stage: Stage): Promise<string> {
  let database = await startEmbeddedDatabase(stage.dataDir);
  try {
    stage.settings.DATABASE_URL = database.url;
    await stage.start();
    const [teacher, parent] = [await stage.signIn(), await stage.signIn()];
    const classId = await createClass(teacher);
    await inviteAndJoin(teacher, classId, parent, '김하늘');
    const { messages } = await parent.connect();

    await database.stop();
    const refused = await refusals(stage, () =>
      teacher.attempt(api.createClass, { body: { name: 'Tulip' } }),
    );
    assert.equal((await teacher.attempt(api.getHealth)).status, 503);
    await sleep(5000);
    database = await startEmbeddedDatabase(stage.dataDir);

    const seconds = await until(
      'the socket is told to refetch',
      () => messages.filter(({ type }) => type === 'ready').length > 1,
    );
    await postNotice(teacher, classId, 'Picnic');
    await until('a live event', () => messages.some(({ type }) => type === 'new_post'));
    const phone = stage.sms.newPhone();
    await invite(teacher, classId, phone);
    await until('a job runs', () => stage.sms.texts.some(({ to }) => to === phone));
    return `${refused} The open socket worked again ${seconds} s after the database did, and so did posts and jobs.`;
  } finally {
    await stage.server?.stop();
    await database.stop();
  }
}

export function smsGateway(behaviour: 'hang' | 'fail' | 'error-in-200'): (stage: Stage) => Promise<string> {
  return async (stage) => {
    await stage.start();
    const teacher = await stage.signIn();
    const classId = await createClass(teacher);
    const nobody = new Client(stage.server.url);

    stage.sms.behaviour = behaviour;
    const invited = stage.sms.newPhone();
    await invite(teacher, classId, invited);
    let phone = '';
    const posted = sleep(2000).then(() => postNotice(teacher, classId, 'Meanwhile'));
    const refused = await refusals(stage, () =>
      nobody.attempt(api.sendCode, { body: { phone: (phone = stage.sms.newPhone()) } }),
    );
    await posted;
    assert.equal((await stage.health()).texts, 'failing');

    stage.sms.behaviour = 'accept';
    await stage.sms.signIn(stage.server.url, 'Refused before', phone);
    const texts = (): number => stage.sms.texts.filter(({ to }) => to === invited).length;
    const seconds = await until('the invitation is sent', texts, 300);
    return `${refused} /health said so, and posting went on. Afterwards a refused number signed in at once, and the waiting invitation went out in ${seconds} s.`;
  };
}

export async function storageFailure(stage: Stage): Promise<string> {
  await stage.start();
  const [teacher, leaver] = [await stage.signIn(), await stage.signIn()];
  const classId = await createClass(teacher);
  const [photo, upload] = [await uploadPhoto(teacher), await beginUpload(teacher)];
  await uploadPhoto(leaver);

  const [mounted, unmounted] = [`${stage.dataDir}/media`, `${stage.dataDir}/unmounted`];
  await rename(mounted, unmounted);
  const refused = await refusals(stage, () => teacher.attempt(api.putUpload, upload));
  assert.equal((await teacher.call(api.getHealth)).storage, 'down');
  await postNotice(teacher, classId, 'Meanwhile');
  const { receiptId } = await leaver.call(api.deleteMe);
  const purge = async (): Promise<string> =>
    (await teacher.call(api.getDeletionReceipt, { params: { receiptId } })).state;
  await sleep(3000);
  assert.equal(await purge(), 'pending');

  await rename(unmounted, mounted);
  await teacher.call(api.putUpload, upload);
  await teacher.call(api.completeUpload, { body: upload.params });
  await download(teacher.url, photo.url);
  const seconds = await until('the purge', async () => (await purge()) === 'purged', 300);
  return `${refused} Posting went on. Afterwards the same upload succeeded, and a waiting purge ended in ${seconds} s.`;
}
