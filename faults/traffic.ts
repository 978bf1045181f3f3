import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@school-family/contract';
import type { Client } from '../backend/test/support/client.ts';
import { createClass, inviteAndJoin, postNotice, uploadPhoto } from '../backend/test/support/everyday.ts';
import { PersistentClient, until, type Stage } from './stage.ts';

export const PARENTS = 3;

/** What the server has said is done. */
export interface Acknowledged {
  teacher: Client;
  classId: string;
  posts: { id: string; title: string; photos: number }[];
  joins: { userId: string; childId: string }[];
  deletions: { userId: string; receiptId: string }[];
}

/** A sign-in that is cut off cannot simply be repeated, since a code is used once, so it takes a new number. */
async function newcomer(stage: Stage): Promise<Client> {
  let client: Client | undefined;
  await until('a sign-in', async () => (client = await stage.signIn()));
  assert(client);
  return PersistentClient.from(client);
}

/** Keeps posting, uploading, joining and deleting. The function that it returns ends that. */
export async function startTraffic(stage: Stage): Promise<() => Promise<Acknowledged>> {
  const teacher = await newcomer(stage);
  const classId = await createClass(teacher);
  for (let n = 0; n < PARENTS; n++) await inviteAndJoin(teacher, classId, await newcomer(stage), '김하늘');
  const done: Acknowledged = { teacher, classId, posts: [], joins: [], deletions: [] };

  async function post(photos: number): Promise<void> {
    const media = await Promise.all(Array.from({ length: photos }, () => uploadPhoto(teacher)));
    const title = randomUUID();
    const { id } = await postNotice(
      teacher,
      classId,
      title,
      media.map((item) => item.id),
    );
    done.posts.push({ id, title, photos });
  }
  async function join(): Promise<void> {
    const [host, parent] = [await newcomer(stage), await newcomer(stage)];
    const child = await inviteAndJoin(host, await createClass(host), parent, '이바다');
    done.joins.push({ userId: parent.id, childId: child.id });
  }
  async function leave(): Promise<void> {
    const leaver = await newcomer(stage);
    await postNotice(leaver, await createClass(leaver), 'Leaving', [(await uploadPhoto(leaver)).id]);
    const { receiptId } = await leaver.call(api.previewDeletion);
    // 401 is the answer to a repeat, when the first one took effect and its reply was lost.
    assert([200, 401].includes((await leaver.attempt(api.deleteMe)).status));
    done.deletions.push({ userId: leaver.id, receiptId });
  }

  let isRunning = true;
  const loops = Promise.all(
    [() => post(0), () => post(2), join, leave].map(async (step) => {
      while (isRunning) await step().then(() => sleep(10));
    }),
  );
  loops.catch(() => (isRunning = false));
  return async () => {
    isRunning = false;
    await loops;
    return done;
  };
}
