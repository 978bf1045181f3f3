import { api, type Endpoint } from '@school-family/contract';
import type { Rule, Rules } from './scene.ts';

const files = import.meta.glob<Rules>('./rules/*.ts', { eager: true, import: 'rules' });

export const allRules = Object.values(files).flatMap((rules) =>
  Object.entries(rules).map(([name, rule]: [string, Rule]) => ({
    name,
    rule,
    endpoint: api[name] as Endpoint,
  })),
);
