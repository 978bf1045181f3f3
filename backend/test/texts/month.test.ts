import { expect, it } from 'vitest';
import { textUsage } from '../../src/services/texts/usage.service.ts';
import { later } from '../care/support.ts';
import { useWorld } from '../support/world.ts';
import { billedUnitsOfMonth } from './month.ts';

// Measured by running month.ts on the server and test support of a checkout of commit 29c1858, with the same
// PUBLIC_URL. Measure it again if the month changes.
const UNITS_AT_29C1858 = 7324;

const world = useWorld({ env: { PUBLIC_URL: 'http://alrim.schools.test' } });

it('bills at most half of what the first release did for the same month, and reports what it billed', async () => {
  const units = await billedUnitsOfMonth(world, () => later(world));
  expect(units).toBeLessThanOrEqual(UNITS_AT_29C1858 / 2);
  expect(await world.ctx.prisma.notification.count({ where: { textDueAt: { not: null } } })).toBe(0);
  expect((await textUsage(world.ctx)).reduce((sum, row) => sum + row.units, 0)).toBe(units);
}, 300_000);
