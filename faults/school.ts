import assert from 'node:assert/strict';
import { api, type HealthReport } from '@school-family/contract';
import type { Client } from '../backend/test/support/client.ts';
import {
  createClass,
  download,
  inviteAndJoin,
  postNotice,
  uploadPhoto,
} from '../backend/test/support/everyday.ts';
import { until, type Stage } from './stage.ts';

export interface School {
  teacher: Client;
  parent: Client;
  /** A second parent, whose account a drill deletes. */
  leaver: Client;
  classId: string;
  childId: string;
}

/** Starts the stage, with a class of two families and a notice with a photo. */
export async function openSchool(stage: Stage): Promise<School> {
  await stage.start();
  const [teacher, parent, leaver] = [await stage.signIn(), await stage.signIn(), await stage.signIn()];
  const classId = await createClass(teacher);
  const child = await inviteAndJoin(teacher, classId, parent, '김하늘');
  await inviteAndJoin(teacher, classId, leaver, '이바다');
  await postNotice(teacher, classId, 'Picnic', [(await uploadPhoto(teacher)).id]);
  return { teacher, parent, leaver, classId, childId: child.id };
}

/** Returns how many seconds it took for /health to say this. */
export function untilHealth(
  stage: Stage,
  what: string,
  says: (health: HealthReport) => boolean,
): Promise<number> {
  return until(`/health says ${what}`, async () => says(await stage.health()), 120);
}

export function untilPurged(witness: Client, receiptId: string): Promise<number> {
  const isPurged = async (): Promise<boolean> =>
    (await witness.call(api.getDeletionReceipt, { params: { receiptId } })).state === 'purged';
  return until('a purge', isPurged, 600);
}

/** After a restore: the leaver is still gone, and the other family has the notice with its photo. */
export async function checkRestored(stage: Stage, { parent, leaver, classId }: School): Promise<void> {
  assert.deepEqual(await stage.query('SELECT FROM "User" WHERE id = $1', [leaver.id]), []);
  let again = parent;
  // A number gets a second code only after half a minute.
  await until(
    'a sign-in',
    async () => (again = await stage.sms.signIn(stage.server.url, 'Back', parent.phone)),
  );
  const posts = await again.call(api.listPosts, { params: { id: classId } });
  const photo = posts.data.find(({ title }) => title === 'Picnic')?.media[0];
  assert(photo);
  assert.equal((await download(again.url, photo.url)).length, photo.sizeBytes);
}
