import { api, seoulDate } from '@school-family/contract';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE } from '../../src/lib/clock.ts';
import { areTextsFailing } from '../../src/services/texts/usage.service.ts';
import { freshMorning, later } from '../care/support.ts';
import { smsSink } from '../operations/scratch.ts';
import { runCommand } from '../support/command.ts';
import { SmsSink } from '../support/sms-sink.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
beforeEach(() => freshMorning(world));

it('prints the usage by month, kind and class', async () => {
  const { teacher, params, post } = await world.classroom('Minjun', 'Seoa');
  await teacher.call(api.createInvitations, { params, body: { phones: [world.newPhone()] } });
  await post({ urgent: true });
  await later(world);
  const settings = { DATABASE_URL: world.ctx.config.databaseUrl, DATA_DIR: world.dataDir };
  const { output } = await runCommand(['usage'], settings);
  const month = seoulDate(world.ctx.clock.now()).slice(0, 7);
  expect(output.replace(/ +/g, ' ').split('\n').slice(1, 5)).toEqual([
    `${month} code 3 3`,
    `${month} invitation 1 3 Sunflower 5`,
    `${month} urgent 2 2 Sunflower 5`,
    `${month} total 6 8`,
  ]);
});

it("sends one test text, and shows the gateway's answer either way", async () => {
  const sink = await smsSink();
  const testText = (number: string) =>
    runCommand(['test-text', number], { SMS_URL: sink.url, SMS_SUCCESS: SmsSink.SUCCESS });
  expect(await testText('010 1234 5678')).toEqual({
    exitCode: 0,
    output: expect.stringContaining(SmsSink.SUCCESS),
  });
  expect(await testText('02-123-4567')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('not a Korean mobile'),
  });
  sink.behaviour = 'error-in-200';
  expect(await testText('01012345678')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('out of credit'),
  });
  expect(sink.texts).toMatchObject([{ to: '+821012345678' }]);
});

it('says that texts are failing during an outage, but not over one number that never takes them', async () => {
  const { post, parents } = await world.classroom('Minjun', 'Seoa');
  expect(await areTextsFailing(world.ctx)).toBe(false);
  world.smsDown = true;
  await post({ urgent: true });
  await later(world);
  expect(await areTextsFailing(world.ctx)).toBe(true);

  const send = vi.spyOn(world.ctx.sms, 'send').mockImplementation(async (to) => {
    if (to === parents[0].phone) throw new Error('No such number');
  });
  onTestFinished(() => send.mockRestore());
  await later(world, MINUTE);
  await later(world, MINUTE);
  expect(await areTextsFailing(world.ctx)).toBe(false);
});
