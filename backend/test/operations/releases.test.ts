// Every migration must keep what earlier releases stored. releases/record.ts makes their archives.
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { lanes } from '../../src/services/texts/lanes.ts';
import type { Client } from '../support/client.ts';
import type { World } from '../support/world.ts';
import { differences, viewOf, type Person, type Recording } from './releases/views.ts';
import { embeddedIn, filesHolding, openInstallation, privateFolder, query, succeed } from './scratch.ts';

/** For each release, the differences in its replies that later ones made on purpose. */
const releases: Record<string, RegExp[]> = {
  '0.1.0': [
    // Teachers can tell namesakes apart.
    /^(teacher|coTeacher) .* was "김민준", is "김민준.+"$/,
    // A child is on the roster from the moment that they are listed.
    /^(teacher|coTeacher) \S+\/(children|reads \w+) gained .*"(한서아|오다온|이지호)"/,
    // That includes the family that declined.
    /^(teacher|coTeacher) \S+\/reads notJoinedCount was 3, is 4$/,
    // The dose that was withdrawn after it was acknowledged now waits for a teacher's confirmation.
    /^teacher \/classes \S+ unreadCount was 3, is 4$|^coTeacher \/classes \S+ unreadCount was 7, is 8$/,
    // A restore repeats the account's deletion by today's rules, which tell the teachers.
    /^(teacher|coTeacher) \/notifications\S+ gained .*"family_erased"/,
    // A co-teacher's invitation has no child, so its `familyId` is its own id.
    /^(teacher|coTeacher) \S+\/invitations (\S+) familyId was \S+ is "\2"$/,
  ],
};

describe.each(Object.entries(releases))('what release %s stored', (version, intended) => {
  async function unpack() {
    const folder = await privateFolder();
    execFileSync('tar', ['-xzf', path.join(import.meta.dirname, `releases/${version}.tar.gz`), '-C', folder]);
    const recording: Recording = JSON.parse(await readFile(path.join(folder, 'recording.json'), 'utf8'));
    const offset = Date.parse(recording.recordedAt) - Date.now();
    const clock = { now: () => new Date(Date.now() + offset) };
    const open = async (DATA_DIR: string) =>
      openInstallation({ DATA_DIR, DATABASE_URL: (await embeddedIn(DATA_DIR)).url }, { clock });
    return { at: (name: string) => path.join(folder, name), recording, open };
  }

  async function expectEverything(
    world: World,
    recording: Recording,
    enter: (person: Person) => Promise<Client>,
  ) {
    const found: string[] = [];
    for (const [role, person] of Object.entries(recording.people)) {
      const view = await viewOf(world.url, (await enter(person)).accessToken);
      found.push(...differences(person.view, view, role));
    }
    expect(found.filter((line) => !intended.some((pattern) => pattern.test(line)))).toEqual([]);
    await world.drainJobs();
    await world.runJob(lanes.invitation);
    for (const phone of recording.untexted) expect(world.textsTo(phone)).toHaveLength(1);
  }

  it('opens as a data folder, with its sign-ins and waiting jobs', async () => {
    const { at, recording, open } = await unpack();
    const { url } = await embeddedIn(at('data'));
    await query(url, await readFile(at('database.sql'), 'utf8'));
    // The queue goes by the database's clock, by which these jobs lapsed long ago.
    await query(url, `UPDATE pgboss.job SET keep_until = now() + interval '1 day'`);
    const world = await open(at('data'));
    expect((await world.nobody().call(api.getHealth)).backup.state).toBe('ok');
    await expectEverything(world, recording, async ({ refreshToken }) => {
      const client = Object.assign(world.nobody(), { refreshToken });
      expect(await client.refresh()).toBe(true);
      return client;
    });
  });

  it('is restored from its backup, without what its journal says was deleted since', async () => {
    const { at, recording, open } = await unpack();
    await succeed(['restore', at('backups')], { DATA_DIR: at('new'), JOURNAL_DIR: at('data/journal') });
    expect(await filesHolding(at('new'), 'Zqdeleted')).toEqual([]);
    expect(await filesHolding(at('new'), 'Zqchild')).toEqual([]);
    const world = await open(at('new'));
    await expectEverything(world, recording, ({ phone }) => world.signIn('Unused', phone));
  });
});
