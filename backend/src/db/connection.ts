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

/** As `withConnection`, once no other process holds this lock. */
export function withLock<T>(
  databaseUrl: string,
  lock: keyof typeof advisoryLocks,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  return withConnection(databaseUrl, async (client) => {
    await client.query(`SELECT pg_advisory_lock(${advisoryLocks[lock]})`);
    return work(client);
  });
}

export const OTHER_CLIENTS = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`;

export async function isInUse(client: pg.Client): Promise<boolean> {
  return (await client.query(OTHER_CLIENTS)).rowCount !== 0;
}
