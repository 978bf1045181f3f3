import { expect, inject } from 'vitest';
import { runCommand, type Settings } from '../support/command.ts';
import { createDatabase } from '../support/database.ts';
import { createClass, inviteAndJoin, postNotice, uploadPhoto } from '../support/everyday.ts';
import { BACKUP_PASSPHRASE, embeddedIn, openInstallation, privateFolder } from './scratch.ts';

export async function school() {
  const env = { DATA_DIR: await privateFolder(), DATABASE_URL: await createDatabase(inject('databaseUrl')) };
  const [world, shelf] = [await openInstallation(env), await privateFolder()];
  const teacher = await world.signIn('Teacher');
  const classId = await createClass(teacher);
  const photo = await uploadPhoto(teacher);
  const post = await postNotice(teacher, classId, '소풍\t안내 \\N', [photo.id]);
  async function family(childName: string, displayName = 'Parent') {
    const parent = await world.signIn(displayName);
    return Object.assign(parent, { childId: (await inviteAndJoin(teacher, classId, parent, childName)).id });
  }
  return { env, world, shelf, teacher, classId, params: { id: classId }, photo, post, family };
}

export async function refusal(args: string[], env: Settings) {
  const { exitCode, output } = await runCommand(args, { PORT: '0', BACKUP_PASSPHRASE, ...env });
  expect(exitCode, output).toBe(1);
  return output;
}

export const openEmbedded = async (DATA_DIR: string) =>
  openInstallation({ DATA_DIR, DATABASE_URL: (await embeddedIn(DATA_DIR)).url });
