import { anyAccount, type Rules } from '../scene.ts';

// What each of the five callers is then shown is checked in today.test.ts.
export const rules: Rules = { getToday: { expect: anyAccount } };
