import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { api } from '@school-family/contract';
import { describe, expect, inject, it } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { clusterPid } from '../../src/db/embedded-cluster.ts';
import { Client } from '../support/client.ts';
import { runCommand } from '../support/command.ts';
import { createDatabase } from '../support/database.ts';
import { createClass, invite } from '../support/everyday.ts';
import { embeddedIn, privateFolder, query, serving, smsSink } from './scratch.ts';

describe('the command', () => {
  it('lists its commands and gives its version', async () => {
    expect((await runCommand(['--help'])).output).toMatch(/serve[^]*backup[^]*restore[^]*scrub[^]*erase/);
    expect(await runCommand(['--version'])).toEqual({ exitCode: 0, output: `${manifest.version}\n` });
    expect(await runCommand(['backup'])).toEqual({ exitCode: 1, output: expect.stringContaining("'dir'") });
  });

  it('stops at a bad setting, with its name and no stack', async () => {
    const folder = await privateFolder();
    await writeFile(`${folder}/file`, '');
    const cases: [Record<string, string>, string][] = [
      [{ PUBLIC_URL: 'https://school.test' }, 'SMS_URL'],
      [{ JOURNAL_DIR: `${folder}/file/journal` }, 'JOURNAL_DIR'],
      [{ DATABASE_URL: `postgresql://me@localhost/school?host=${folder}` }, 'DATABASE_URL'],
    ];
    for (const [settings, name] of cases) {
      const { exitCode, output } = await runCommand(['serve'], { DATA_DIR: folder, ...settings });
      expect(exitCode).toBe(1);
      expect(output).toContain(name);
      expect(output).not.toMatch(/^\s+at /m);
    }
  });

  it('makes no database for a backup or scrub in the wrong folder', async () => {
    const DATA_DIR = await privateFolder();
    for (const args of [['scrub'], ['backup', DATA_DIR]]) {
      expect(await runCommand(args, { DATA_DIR })).toEqual({
        exitCode: 1,
        output: expect.stringContaining('no database'),
      });
    }
  });
});

describe('serve', () => {
  it('prints sign-in codes, keeps its data through kill -9, and stops its database on Ctrl-C', async () => {
    const DATA_DIR = await privateFolder();
    const first = await serving({ DATA_DIR });
    const [teacher, phone] = [new Client(first.url), '+821012345678'];
    await teacher.call(api.sendCode, { body: { phone } });
    const [, code] = await first.printed(/^SMS to \*{3}-\*{4}-5678: .*?(\d{6})/m);
    teacher.adopt((await teacher.call(api.verifyCode, { body: { phone, code: code! } })) as never);
    await teacher.call(api.updateMe, { body: { displayName: 'Teacher' } });
    const classId = await createClass(teacher);
    await first.stop('SIGKILL');

    const second = await serving({ DATA_DIR });
    teacher.url = second.url;
    expect(await teacher.call(api.listClasses)).toMatchObject([{ id: classId }]);
    const rival = await runCommand(['serve'], {
      DATA_DIR,
      HOST: '127.0.0.1',
      PORT: new URL(second.url).port,
    });
    expect(rival).toEqual({ exitCode: 1, output: expect.stringContaining('PORT') });
    expect(await runCommand(['scrub'], { DATA_DIR })).toMatchObject({ exitCode: 0 });
    expect(await teacher.call(api.getHealth)).toMatchObject({ status: 'ok' });

    second.child.kill('SIGINT');
    expect(await second.stop('SIGINT')).toBe(0);
    expect(await clusterPid(DATA_DIR)).toBeUndefined();
    expect(first.output + second.output).not.toContain('1012345678');
  });

  it('finishes a request that is under way when it is told to stop', async () => {
    const [DATA_DIR, sms] = [await privateFolder(), await smsSink()];
    await embeddedIn(DATA_DIR);
    const server = await serving({ DATA_DIR, SMS_URL: sms.url });
    const teacher = await sms.signIn(server.url);
    const { closed } = await teacher.connect();
    const headers = {
      Authorization: `Bearer ${teacher.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    };
    const slow = request(`${server.url}/classes`, { method: 'POST', headers });
    await once(slow, 'continue');

    server.child.kill('SIGTERM');
    expect(await closed).toBe(1001);
    const [response] = await once(slow.end(JSON.stringify({ name: 'Tulip' })), 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await server.exitCode).toBe(0);
  });

  it('outlives a database that goes away in the middle of a job', async () => {
    const [DATA_DIR, sms] = [await privateFolder(), await smsSink()];
    const database = await embeddedIn(DATA_DIR);
    const server = await serving({ DATA_DIR, DATABASE_URL: database.url, SMS_URL: sms.url });
    const teacher = await sms.signIn(server.url);
    sms.behaviour = 'hang';
    await invite(teacher, await createClass(teacher), sms.newPhone());
    const activeJobs = `SELECT FROM pgboss.job WHERE state = 'active' AND name LIKE '%invitation%'`;
    await expect.poll(() => query(database.url, activeJobs), { interval: 10 }).not.toEqual([]);

    await database.stop();
    sms.stop();
    await server.printed(/a background task failed/);
    expect(await teacher.attempt(api.listClasses)).toMatchObject({
      status: 503,
      error: { code: 'unavailable' },
    });
    await embeddedIn(DATA_DIR);
    expect(await teacher.call(api.listClasses)).toHaveLength(1);
  });

  it('refuses a database that was set up with another secret', async () => {
    const DATABASE_URL = await createDatabase(inject('databaseUrl'));
    await serving({ DATABASE_URL, DATA_DIR: await privateFolder() });
    const second = await runCommand(['serve'], { DATABASE_URL, DATA_DIR: await privateFolder(), PORT: '0' });
    expect(second).toEqual({ exitCode: 1, output: expect.stringContaining('SERVER_SECRET') });
  });
});
