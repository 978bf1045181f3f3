import { api, shortPath } from '@school-family/contract';
import { slipRemindersJob } from '../../src/services/follow-up/slip-reminders.ts';
import { lanes } from '../../src/services/texts/lanes.ts';
import { resumeTextsJob } from '../../src/services/texts/retries.ts';
import type { Client } from '../support/client.ts';
import { upload, wave } from '../support/media.ts';
import type { World } from '../support/world.ts';

export * from './requests.ts';

export async function recording(parent: Client) {
  return (await upload(parent, 'audio', wave(2))).id;
}

export async function inboxKinds(person: Client) {
  return (await person.call(api.listNotifications)).data.map(({ kind }) => kind);
}

/** Moves the clock, then does what the schedule does each minute. A refused text fails its job, as it should. */
export async function later(world: World, ms = 0) {
  await world.advance(ms);
  for (const job of [resumeTextsJob, slipRemindersJob, ...Object.values(lanes)])
    await world.runJob(job).catch((error) => {
      if (!error.message.includes('refused')) throw error;
    });
  await world.drainJobs();
}

export async function laterAt(world: World, seoulTime: string) {
  await world.advanceToSeoulTime(seoulTime);
  await later(world);
}

export function followUps(world: World, person: Pick<Client, 'phone'>) {
  return world.textsTo(person.phone).filter((text) => text.startsWith('['));
}

export const postLink = (id: string) => `http://school.test${shortPath('post', id)}`;
export const requestLink = (id: string) => `http://school.test${shortPath('request', id)}`;

/** Starts a test at ten in the morning, with nothing left waiting by the one before. */
export async function freshMorning(world: World) {
  world.smsDown = false;
  await world.ctx.prisma.notification.updateMany({ data: { textDueAt: null } });
  await world.advance(60_000);
  await world.advanceToSeoulTime('10:00');
}
