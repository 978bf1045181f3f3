import assert from 'node:assert/strict';
import { api } from '@school-family/contract';
import { DAY, HOUR, MINUTE } from '../backend/src/lib/clock.ts';
import { startOfSeoulDay } from '../backend/src/lib/seoul.ts';
import { listBackups } from '../backend/src/services/operations/backup/shelf.ts';
import { invite } from '../backend/test/support/everyday.ts';
import { ownClock } from './rigs.ts';
import { checkRestored, openSchool, untilHealth } from './school.ts';
import { until, type Stage } from './stage.ts';

/** A dose is requested at two in the afternoon, and then the clock is stepped. The teacher must still be texted. */
export function clockStepped(hours: number): (stage: Stage) => Promise<string> {
  return async (stage) => {
    const setClock = await ownClock(stage);
    const afternoon = startOfSeoulDay(new Date()).getTime() + 14 * HOUR - Date.now();
    await setClock(afternoon);
    const { teacher, parent, classId, childId } = await openSchool(stage);
    const texts = (): number => stage.sms.texts.filter(({ to }) => to === teacher.phone).length;
    const before = texts();
    await parent.call(api.createRequest, {
      params: { id: classId },
      body: {
        type: 'medication',
        childId,
        medicineName: '감기약',
        dose: '5ml',
        times: ['18:00'],
        consent: true,
      },
    });

    await setClock(afternoon + hours * HOUR);
    // Skips the five minutes for which a request waits to be acknowledged.
    await setClock(afternoon + hours * HOUR + 5 * MINUTE);
    const seconds = await until('the medication text', () => texts() > before, 120);
    assert.equal(texts(), before + 1);
    await untilHealth(stage, 'ok', ({ status }) => status === 'ok');
    return `Stepped by ${hours} hours. A waiting medication text went out once, within ${seconds} s of being due, and /health was ok.`;
  };
}

export async function clockYearAhead(stage: Stage): Promise<string> {
  const [setClock, shelf] = [await ownClock(stage), await stage.folder()];
  const school = await openSchool(stage);
  await invite(school.teacher, school.classId, stage.sms.newPhone());
  await stage.command('backup', shelf);
  const counts = (): Promise<object[]> =>
    stage.query(`SELECT (SELECT count(*) FROM "Session") AS sessions, (SELECT count(*) FROM "Notification") AS inbox,
      (SELECT count(*) FROM "Invitation" WHERE state = 'pending') AS invitations`);
  const before = await counts();

  await setClock(366 * DAY);
  assert.equal((await stage.health()).clock, 'leapt');
  // Starts the hourly and nightly jobs now.
  await stage.query('INSERT INTO pgboss.job (name) SELECT name FROM pgboss.schedule');
  await until(
    'the jobs have run',
    async () => (await stage.query(`SELECT FROM pgboss.job WHERE state < 'completed'`)).length === 0,
  );
  await stage.command('backup', shelf);
  assert.equal((await listBackups(shelf)).length, 2);

  await setClock(0);
  assert.deepEqual(await counts(), before);
  await untilHealth(stage, 'ok', ({ status }) => status === 'ok');
  await school.leaver.call(api.deleteMe);
  await stage.restoreOnNewDisk(shelf);
  await checkRestored(stage, school);
  return (
    '/health reported the leap, nothing was erased by age, and a backup removed no other. With the clock corrected, ' +
    'restoring that backup left an account deleted since then deleted.'
  );
}
