import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { routes } from '../../src/routes/index.ts';
import { useWorld } from '../support/world.ts';
import { allRules } from './all-rules.ts';
import { actors, setScene } from './scene.ts';

const world = useWorld({ env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } });
const label = ({ method, path }) => `${method} ${path}`;

it('has a rule for every route, and a route for every endpoint', () => {
  const served = routes.map(({ endpoint }) => label(endpoint)).sort();
  expect(allRules.map(({ endpoint }) => label(endpoint)).sort()).toEqual(served);
  expect(Object.values(api).map(label).sort()).toEqual(served);
});

it('describes every route in /openapi.json', async () => {
  const { paths } = await (await fetch(`${world.url}/openapi.json`)).json();
  for (const { endpoint } of routes)
    expect(paths[endpoint.path.replace(/:(\w+)/g, '{$1}')]).toHaveProperty(endpoint.method);
});

it.each(allRules)('$name answers each kind of caller as its rule says', async ({ endpoint, rule }) => {
  let scene = await setScene(world);
  const statuses: number[] = [];
  for (const actor of actors.toReversed()) {
    const { status } = await scene[actor].attempt(endpoint, await rule.request?.(scene, scene[actor]));
    statuses.unshift(status);
    if (status < 300 && endpoint.method !== 'get' && actor !== actors[0]) scene = await setScene(world);
  }
  expect(statuses).toEqual(rule.expect);
});
