import { readdirSync } from 'node:fs';
import path from 'node:path';
import { api, type Endpoint } from '@school-family/contract';
import type { Rule, Rules } from './scene.ts';

const folder = path.join(import.meta.dirname, 'rules');
const files: { rules: Rules }[] = await Promise.all(
  readdirSync(folder).map((file) => import(path.join(folder, file))),
);

export const allRules = files.flatMap(({ rules }) =>
  Object.entries(rules).map(([name, rule]: [string, Rule]) => ({
    name,
    rule,
    endpoint: api[name] as Endpoint,
  })),
);
