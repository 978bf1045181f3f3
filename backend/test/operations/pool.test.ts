import { expect, inject, it } from 'vitest';
import { openDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/lib/log.ts';
import { createDatabase } from '../support/database.ts';

it('loses no connection to a transaction whose database went away, and still closes', async () => {
  const database = openDatabase(await createDatabase(inject('databaseUrl')), createLogger('silent'));
  // More than the pool holds.
  for (let round = 0; round < 12; round++)
    for (const fails of [false, true]) {
      const broken = database.prisma.$transaction(async (tx) => {
        const [{ pid }] = await tx.$queryRaw<{ pid: number }[]>`SELECT pg_backend_pid() AS pid`;
        await database.pool.query('SELECT pg_terminate_backend($1, 10000)', [pid]);
        if (fails) await tx.user.count();
      });
      await expect(broken).rejects.toThrow();
    }
  expect(await database.prisma.$transaction((tx) => tx.$queryRaw`SELECT 1 AS one`)).toEqual([{ one: 1 }]);
  await database.close();
});
