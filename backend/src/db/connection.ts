import pg from 'pg';

/** Advisory locks of the operating tools, as the two-number form, which no single-number lock can collide with. */
export const advisoryLocks = {
  embeddedUsers: '7201, 1',
  migration: '7201, 2',
  /** Held by a backup, a restore or a scrub, so that no two overlap. */
  maintenance: '7201, 3',
  startUp: '7201, 4',
};

export async function connect(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // A lost connection also rejects the query under way, which is where it is handled.
  client.on('error', () => undefined);
  await client.connect();
  return client;
}

/** Runs `work` on a connection of its own. Its locks and any open transaction end with it. */
export async function withConnection<T>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = await connect(databaseUrl);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
