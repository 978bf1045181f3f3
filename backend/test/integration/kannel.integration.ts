import { writeFile } from 'node:fs/promises';
import { machine } from 'node:os';
import path from 'node:path';
import { api } from '@school-family/contract';
import { expect, it, onTestFinished } from 'vitest';
import { KannelSms } from '../../src/gateways/sms/kannel.sms.ts';
import { privateFolder, serving } from '../operations/scratch.ts';
import { Client } from '../support/client.ts';
import { freePort } from '../support/command.ts';
import { startDaemon } from './daemon.ts';

const PHONE = '+821012345678';

const configuration = ([admin, box, centre, sendsms]: number[]) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = unused
smsbox-port = ${box}
box-deny-ip = *.*.*.*
box-allow-ip = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = ${sendsms}

group = sendsms-user
username = school
password = chalk
concatenation = true
max-messages = 10
`;

async function run(program: string, args: string[], readyLine: RegExp) {
  const root = process.env.KANNEL_ROOT ?? '/';
  const libraries = `lib/${machine()}-linux-gnu`;
  const daemon = await startDaemon(path.join(root, 'usr', program), args, {
    LD_LIBRARY_PATH: `${root}/${libraries}:${root}/usr/${libraries}`,
  });
  onTestFinished(daemon.stop);
  await expect.poll(() => daemon.output).toMatch(readyLine);
  return daemon;
}

/** Kannel's two boxes, with its own fake message centre as the carrier. */
async function startKannel() {
  const ports = await Promise.all([1, 2, 3, 4].map(freePort));
  const file = path.join(await privateFolder(), 'kannel.conf');
  await writeFile(file, configuration(ports));
  await run('sbin/bearerbox', [file], /Start-up done/);
  await run('sbin/smsbox', [file], /Connected to bearerbox/);
  const centre = await run(
    'lib/kannel/test/fakesmsc',
    ['-H', '127.0.0.1', '-r', `${ports[2]}`, '-m', '0', '1 2 text x'],
    /fakesmsc starting/,
  );
  return {
    url: `http://127.0.0.1:${ports[3]}/cgi-bin/sendsms?username=school&password=chalk&from=0212345678`,
    /** What the carrier was given for a number, with the parts of a long message joined. */
    delivered: (to: string) =>
      [...centre.output.matchAll(/Got message \d+: <0212345678 (\S+) .*?(\S+)>$/gm)]
        .filter(([, number]) => number === to)
        .map(([, , data]) =>
          Buffer.from(unescape(data!.replaceAll('+', ' ')), 'latin1')
            .swap16()
            .toString('utf16le'),
        )
        .join(''),
  };
}

it('delivers a sign-in code that signs in', async () => {
  const kannel = await startKannel();
  const server = await serving({ DATA_DIR: await privateFolder(), KANNEL_URL: kannel.url });
  const person = new Client(server.url);
  await person.call(api.sendCode, { body: { phone: PHONE } });
  await expect.poll(() => kannel.delivered(PHONE)).toMatch(/\d{6}/);
  const code = /\d{6}/.exec(kannel.delivered(PHONE))![0];
  expect(await person.call(api.verifyCode, { body: { phone: PHONE, code } })).toHaveProperty('accessToken');
});

it('delivers long Korean text with its punctuation whole', async () => {
  const kannel = await startKannel();
  const text = '[햇님반] 새 알림장이 있습니다. a&to=1+1 100%\n'.repeat(4);
  await new KannelSms(kannel.url).send(PHONE, text);
  await expect.poll(() => kannel.delivered(PHONE)).toBe(text);
});

it('reports a wrong password', async () => {
  const { url } = await startKannel();
  await expect(new KannelSms(url.replace('chalk', 'wrong')).send(PHONE, '안녕')).rejects.toThrow('403');
});
