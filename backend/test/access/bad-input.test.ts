import { randomUUID } from 'node:crypto';
import { api, fillPath, paramNames } from '@school-family/contract';
import { expect, it } from 'vitest';
import { useWorld } from '../support/world.ts';
import { allRules } from './all-rules.ts';
import { actors, setScene } from './scene.ts';

const world = useWorld({ env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } });

const NEVER_VALID = [{ a: { b: 1 } }, [[{}]]];
const SUSPECT = [
  null,
  true,
  -1,
  1e308,
  0.5,
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --",
  randomUUID(),
  'x'.repeat(20_000),
  [],
  ['\0'],
  [randomUUID()],
];

async function prepare(rule) {
  const scene = await setScene(world);
  const caller = scene[actors[rule.expect.findIndex((status) => status < 300)] ?? 'teacher'];
  return { caller, request: (await rule.request?.(scene, caller)) ?? {} };
}

function expectToName(reply, field: string) {
  expect(reply.status, reply.text).toBe(400);
  expect(Object.keys(reply.error.fields).map((path) => path.split('.')[0])).toContain(field);
}

it.each(allRules.filter(({ endpoint }) => endpoint.body))(
  '$name refuses a bad body, naming the field',
  async ({ endpoint, rule }) => {
    const { caller, request } = await prepare(rule);
    const valid = request.body instanceof FormData ? {} : request.body;
    const send = (body) => caller.attempt(endpoint, { ...request, body });

    for (const body of ['{"a":', '[]', '"text"', '\0']) {
      const response = await fetch(world.url + fillPath(endpoint.path, request.params), {
        method: endpoint.method.toUpperCase(),
        headers: { Authorization: `Bearer ${caller.accessToken}`, 'Content-Type': 'application/json' },
        body,
      });
      expectToName({ status: response.status, ...(await response.json()) }, 'body');
    }
    const fields = Object.keys({ ...valid, ...(endpoint.body as { shape?: object }).shape });
    for (const field of fields)
      for (const value of NEVER_VALID) expectToName(await send({ ...valid, [field]: value }), field);
    for (const field of fields)
      for (const value of SUSPECT) {
        const reply = await send({ ...valid, [field]: value });
        expect(reply.status, `${field} = ${JSON.stringify(value).slice(0, 20)}`).toBeLessThan(500);
      }
  },
);

it.each(allRules.filter(({ endpoint }) => endpoint.query || endpoint.path.includes(':')))(
  '$name refuses bad ids and query values, naming them',
  async ({ endpoint, rule }) => {
    const { caller, request } = await prepare(rule);
    for (const name of paramNames(endpoint.path)) {
      const send = (value) =>
        caller.attempt(endpoint, { ...request, params: { ...request.params, [name]: value } });
      for (const value of ['nonsense', '\0']) expectToName(await send(value), name);
      expect([400, 404]).toContain((await send(randomUUID())).status);
    }
    for (const name of Object.keys(endpoint.query?.shape ?? {}))
      for (const value of ['nonsense', '\0', '-1', '9'.repeat(300)]) {
        const reply = await caller.attempt(endpoint, {
          ...request,
          query: { ...request.query, [name]: value },
        });
        if (name === 'cursor' || name === 'limit') expectToName(reply, name);
        else expect(reply.status).toBeLessThan(500);
      }
  },
);

it('refuses an oversized body, a broken path and an unknown route in the envelope', async () => {
  const someone = await world.signIn();
  const huge = await someone.attempt(api.createClass, { body: { name: 'x'.repeat(5_000_000) } });
  expect(huge).toMatchObject({ status: 413, error: { code: 'too_large' } });
  expect((await (await fetch(`${world.url}/posts/%E0%A4%A`)).json()).error.fields).toEqual({
    path: 'invalid',
  });
  expect((await (await fetch(`${world.url}/nowhere`)).json()).error.code).toBe('not_found');
});
