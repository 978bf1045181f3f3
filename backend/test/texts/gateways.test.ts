import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config/config.ts';
import { HttpSms } from '../../src/gateways/sms/http.sms.ts';
import { createSmsGateway } from '../../src/gateways/sms/index.ts';
import { loadSmsModule } from '../../src/gateways/sms/module.sms.ts';
import { mayHaveArrived } from '../../src/gateways/sms/sms.gateway.ts';
import { privateFolder } from '../operations/scratch.ts';

const [to, text] = ['+821012345678', '[해바라기반] "a&b=c" 100% + {{to}} $& \\\n둘째 줄'];

async function provider(
  answer: (response: ServerResponse, body: string, headers: IncomingHttpHeaders) => void,
) {
  const requests: { body: string; headers: IncomingHttpHeaders }[] = [];
  const server = createServer(async (request, response) => {
    const body = await readText(request);
    requests.push({ body, headers: request.headers });
    answer(response, body, request.headers);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  onTestFinished(stop);
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`, requests, stop };
}

const gatewayOf = (settings: Record<string, string>) => createSmsGateway(loadConfig(settings));

async function moduleWith(source: string) {
  const file = `${await privateFolder()}/sms.mjs`;
  await writeFile(file, source);
  return file;
}

it('posts form fields, and takes a failure inside a 200 for a refusal', async () => {
  let answer = '{"result_code":"1","message":"success"}';
  const { url, requests } = await provider((response) => response.end(answer));
  const SMS_BODY = 'key=abc&sender=0212345678&receiver={{national}}&msg={{text}}';
  const gateway = await gatewayOf({ SMS_URL: url, SMS_BODY, SMS_SUCCESS: '"result_code":"?1\\b' });
  const anyText = fc.string({ unit: 'binary' }).map((typed) => text + typed);
  await fc.assert(
    fc.asyncProperty(anyText, async (msg) => {
      await gateway.send(to, msg);
      const fields = Object.fromEntries(new URLSearchParams(requests.at(-1)!.body));
      expect(fields).toEqual({ key: 'abc', sender: '0212345678', receiver: '01012345678', msg });
    }),
    { seed: 16, numRuns: 30 },
  );
  expect(requests[0].headers['content-type']).toContain('application/x-www-form-urlencoded');

  answer = '{"result_code":-101,"message":"잔여 건수 부족"}';
  const refusal = await gateway.send(to, text).catch((error) => error);
  expect([refusal.message, mayHaveArrived(refusal)]).toEqual([
    expect.stringContaining('잔여 건수 부족'),
    false,
  ]);
});

it("posts the provider's own JSON, with its key in a header", async () => {
  const { url, requests } = await provider((response, _body, headers) =>
    response.end(JSON.stringify({ header: { isSuccessful: headers['x-secret-key'] === 'right' } })),
  );
  const withKey = (key: string) =>
    gatewayOf({
      SMS_URL: url,
      SMS_BODY: '{"body":"{{text}}","recipients":[{"number":"{{national}}"}],"meta":{"to":"{{to}}"}}',
      SMS_HEADERS: JSON.stringify({ 'X-Secret-Key': key, 'content-type': 'application/json;charset=UTF-8' }),
      SMS_SUCCESS: '"isSuccessful":true',
    });
  await (await withKey('right')).send(to, text);
  expect(JSON.parse(requests[0].body)).toEqual({
    body: text,
    recipients: [{ number: '01012345678' }],
    meta: { to },
  });
  expect(requests[0].headers['content-type']).toBe('application/json;charset=UTF-8');
  await expect((await withKey('wrong')).send(to, text)).rejects.toThrow('"isSuccessful":false');
});

it("sends through the operator's module, which signs its requests", async () => {
  const { url, requests } = await provider((response, body, { authorization }) =>
    response.end(
      authorization === createHmac('sha256', 'secret').update(body).digest('hex') ? 'taken' : 'forged',
    ),
  );
  const SMS_MODULE = await moduleWith(`
    import { createHmac } from 'node:crypto';
    export default async function send(message) {
      const body = JSON.stringify(message);
      const headers = { Authorization: createHmac('sha256', 'secret').update(body).digest('hex') };
      return (await fetch('${url}', { method: 'POST', headers, body })).text();
    }`);
  expect(await (await gatewayOf({ SMS_MODULE })).send(to, text)).toBe('taken');
  expect(JSON.parse(requests[0].body)).toEqual({ to, text });
});

it('reads an answer in EUC-KR', async () => {
  const { url } = await provider((response) => response.end(iconv.encode('전송 성공', 'euc-kr')));
  expect(await (await gatewayOf({ SMS_URL: url, SMS_SUCCESS: '성공' })).send(to, text)).toBe('전송 성공');
});

it('names what is wrong with a module', async () => {
  await expect(gatewayOf({ SMS_MODULE: `${await privateFolder()}/none.mjs` })).rejects.toThrow(
    'cannot be loaded',
  );
  await expect(gatewayOf({ SMS_MODULE: await moduleWith('export const send = 1') })).rejects.toThrow(
    'default export',
  );
});

describe('a text may have arrived', () => {
  const outcomeAt = (url: string) => new HttpSms({ url }, 1000).send(to, text).catch(mayHaveArrived);

  it.each<[string, (response: ServerResponse) => void, boolean]>([
    ['no answer', () => undefined, true],
    ['a cut connection', (response) => response.destroy(), true],
    ['a 504', (response) => response.writeHead(504).end(), true],
    ['a 500', (response) => response.writeHead(500).end(), false],
  ])('or not after %s', async (_, answer, expected) => {
    expect(await outcomeAt((await provider(answer)).url)).toBe(expected);
  });

  it('not when the gateway is down', async () => {
    const { url, stop } = await provider((response) => response.end());
    stop();
    expect(await outcomeAt(url)).toBe(false);
  });

  it('when a module never ends, but not when it throws', async () => {
    const outcomeOf = async (body: string) =>
      (await loadSmsModule(await moduleWith(`export default () => { ${body} }`), 50))
        .send(to, text)
        .catch(mayHaveArrived);
    expect([await outcomeOf('return new Promise(() => {})'), await outcomeOf('throw new Error()')]).toEqual([
      true,
      false,
    ]);
  });
});

const valid = { SMS_URL: 'http://sms.test', SMS_BODY: 'to={{to}}&text={{text}}', SMS_SUCCESS: 'ok' };
it.each([
  [{ SMS_SUCCESS: '' }, 'SMS_SUCCESS is needed'],
  [{ SMS_SUCCESS: '(' }, 'SMS_SUCCESS must be a regular expression'],
  [{ SMS_BODY: 'to={{to}}' }, 'must hold {{text}}'],
  [{ SMS_BODY: 'text={{text}}' }, 'must hold {{to}} or {{national}}'],
  [{ SMS_BODY: '{{to}} {{text}} {{from}}' }, 'can fill in only'],
  [{ SMS_BODY: '{"to":{{to}},"text":{{text}}}' }, 'inside quotes'],
  [{ SMS_HEADERS: 'X-Key: abc' }, 'SMS_HEADERS must be a JSON object'],
  [{ SMS_URL: '' }, 'SMS_BODY needs SMS_URL'],
  [{ SMS_MODULE: 'sms.mjs' }, 'SMS_URL and SMS_MODULE'],
])('refuses %j', (settings, problem) => {
  expect(() => loadConfig({ ...valid, ...settings })).toThrow(problem);
});
