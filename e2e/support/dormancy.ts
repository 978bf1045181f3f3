import { withConnection } from '../../backend/src/db/connection.ts';
import { startEmbeddedDatabase } from '../../backend/src/db/embedded.ts';
import type { Client } from '../../backend/test/support/client.ts';
import type { Server } from './server.ts';

/** Moves an account's last use, and the codes that were sent to it, into the past. */
export async function leaveUnused(server: Server, account: Client, days: number) {
  const database = await startEmbeddedDatabase(server.dataDir);
  await withConnection(database.url, async (sql) => {
    await sql.query(`UPDATE "User" SET "lastSeenAt" = now() - make_interval(days => $2) WHERE id = $1`, [
      account.id,
      days,
    ]);
    await sql.query('DELETE FROM "RateLimit"');
  }).finally(database.stop);
}
