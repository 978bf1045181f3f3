import { anyone, type Rules } from '../scene.ts';

export const rules: Rules = { getHealth: { expect: anyone } };
