import { mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { OperatorError } from '../config/operator-error.ts';
import { advisoryLocks, connect } from './connection.ts';
import {
  clearStaleLocks,
  clusterFolder,
  clusterLog,
  clusterPid,
  clusterUrl,
  createCluster,
  DATABASE,
  launchCluster,
  requireSameVersion,
  SOCKET_NAME,
} from './embedded-cluster.ts';
import { findPrograms, type Programs } from './embedded-programs.ts';

export interface EmbeddedDatabase {
  url: string;
  stop(): Promise<void>;
}

const LONGEST_SOCKET_PATH = 103;
const MOST_LAUNCHES = 12;
/** PostgreSQL is running but starting, recovering or stopping. */
const CANNOT_CONNECT_NOW = '57P03';

/**
 * Starts the PostgreSQL in `dataDir`, or joins it if it is running. Each process holds one connection with a
 * shared lock: when that drops it starts the database again, and the last process to leave stops it.
 */
export async function startEmbeddedDatabase(dataDir: string): Promise<EmbeddedDatabase> {
  dataDir = path.resolve(dataDir);
  const programs = await findPrograms();
  await createCluster(programs, dataDir);
  await requireSameVersion(dataDir);
  const socket = await socketFolder(dataDir);

  let stopped: Promise<void> | undefined;
  let holder: Promise<pg.Client | undefined>;
  const hold = async (): Promise<pg.Client> => {
    const client = await reachCluster(programs, dataDir, clusterUrl(socket.path, 'postgres'));
    client.once('end', () => {
      if (!stopped) holder = holdAgain();
    });
    return client;
  };
  const holdAgain = async (): Promise<pg.Client | undefined> => {
    while (!stopped) {
      const client = await hold().catch(() => sleep(1000, undefined));
      if (client) return client;
    }
    return undefined;
  };
  const first = await hold();
  holder = Promise.resolve(first);
  await createDatabase(first);

  const leave = async (): Promise<void> => {
    const client = await holder;
    if (client) await stopIfLast(client, dataDir).finally(() => client.end());
    await socket.remove();
  };
  return { url: clusterUrl(socket.path), stop: () => (stopped ??= leave()) };
}

/** A socket's path has a short limit, so a deep data folder is reached through a link. */
async function socketFolder(dataDir: string): Promise<{ path: string; remove(): Promise<void> }> {
  const folder = clusterFolder(dataDir);
  if (Buffer.byteLength(path.join(folder, SOCKET_NAME)) <= LONGEST_SOCKET_PATH) {
    return { path: folder, remove: async () => undefined };
  }
  const linkDir = await mkdtemp('/tmp/school-family-');
  await symlink(folder, path.join(linkDir, 'postgres'));
  return {
    path: path.join(linkDir, 'postgres'),
    remove: () => rm(linkDir, { recursive: true, force: true }),
  };
}

async function reachCluster(programs: Programs, dataDir: string, url: string): Promise<pg.Client> {
  let launches = 0;
  let launchEnded = (): boolean => true;
  for (;;) {
    try {
      const client = await connect(url);
      await client.query(`SELECT pg_advisory_lock_shared(${advisoryLocks.embeddedUsers})`);
      return client;
    } catch (error) {
      const isBusy = error instanceof pg.DatabaseError && error.code === CANNOT_CONNECT_NOW;
      if (!isBusy && launchEnded()) {
        if (launches === MOST_LAUNCHES) throw await startFailure(dataDir);
        // A killed server's children take a moment to go, and block a new one until then.
        await sleep(launches++ * 50);
        await clearStaleLocks(dataDir);
        launchEnded = await launchCluster(programs, dataDir);
      }
      await sleep(50);
    }
  }
}

async function startFailure(dataDir: string): Promise<Error> {
  const lastLines = (await readFile(clusterLog(dataDir), 'utf8')).trim().split('\n').slice(-3);
  return new OperatorError(
    [`The database in DATA_DIR (${dataDir}) did not start:`, ...lastLines].join('\n  '),
  );
}

async function createDatabase(client: pg.Client): Promise<void> {
  await client.query(`SELECT pg_advisory_lock(${advisoryLocks.migration})`);
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [DATABASE]);
  if (rowCount === 0) await client.query(`CREATE DATABASE ${DATABASE}`);
  await client.query(`SELECT pg_advisory_unlock(${advisoryLocks.migration})`);
}

async function isLastToLeave(client: pg.Client): Promise<boolean> {
  // Released first, so that of two processes that leave together one finds itself the last.
  await client.query('SELECT pg_advisory_unlock_all()');
  const { rowCount } = await client.query(
    `SELECT WHERE pg_try_advisory_lock(${advisoryLocks.embeddedUsers})`,
  );
  return rowCount === 1;
}

async function stopIfLast(client: pg.Client, dataDir: string): Promise<void> {
  // Another process that is leaving may stop the database between those two queries.
  const isLast = await isLastToLeave(client).catch(() => false);
  const pid = await clusterPid(dataDir);
  if (!isLast || !pid) return;
  process.kill(pid, 'SIGINT');
  const deadline = Date.now() + 60_000;
  while ((await clusterPid(dataDir)) === pid && Date.now() < deadline) await sleep(25);
}
