import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, MINUTE } from '../../src/lib/clock.ts';
import { expiredAmong } from '../../src/services/operations/backup/shelf.ts';

const YEAR = 365 * DAY;
/** Some nights in a row, on which the clock is right or is out by whole years. */
const spell = fc.record({
  nights: fc.integer({ min: 1, max: 40 }),
  years: fc.constantFrom(0, 0, 1, -1, -50),
});

it('nightly backups are kept for 28 real days, however often the clock is years out', () => {
  fc.assert(
    fc.property(fc.array(spell, { maxLength: 8 }), (spells) => {
      let shelf: { night: number; takenAt: Date }[] = [];
      const errors = spells.flatMap(({ nights, years }) => Array<number>(nights).fill(years * YEAR));
      for (const [night, error] of errors.entries()) {
        const takenAt = new Date(Date.UTC(2027, 0) + night * (DAY + MINUTE) + error);
        const expired = expiredAmong(shelf, takenAt);
        for (const backup of expired) expect(night - backup.night).toBeGreaterThanOrEqual(28);
        shelf = [...shelf.filter((backup) => !expired.includes(backup)), { night, takenAt }];
        expect(night - shelf[0]!.night).toBeLessThanOrEqual(28);
      }
    }),
    { seed: 15 },
  );
});
