import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { api, type Endpoint, type HealthReport } from '@school-family/contract';
import type pg from 'pg';
import { withConnection } from '../backend/src/db/connection.ts';
import { clusterFolder, clusterPid, clusterUrl } from '../backend/src/db/embedded-cluster.ts';
import { run } from '../backend/src/db/embedded-programs.ts';
import { startEmbeddedDatabase } from '../backend/src/db/embedded.ts';
import { Client, type CallOptions } from '../backend/test/support/client.ts';
import {
  freePort,
  runCommand,
  serve,
  type ServerProcess,
  type Settings,
} from '../backend/test/support/command.ts';
import { SmsSink } from '../backend/test/support/sms-sink.ts';

/** The real server on the loopback address, with a data folder and an SMS gateway of its own. */
export class Stage {
  readonly sms = new SmsSink();
  server!: ServerProcess;
  dataDir = '';
  settings: Settings = {};
  private readonly cleanUps: (() => unknown)[] = [];

  async prepare(): Promise<this> {
    this.dataDir = await this.folder();
    this.settings = {
      DATA_DIR: this.dataDir,
      PORT: String(await freePort()),
      SMS_URL: (await this.sms.start()).url,
      SMS_SUCCESS: SmsSink.SUCCESS,
      BACKUP_PASSPHRASE: randomUUID(),
      // One address and one teacher stand in for many here.
      CODES_PER_DAY: '1000000',
      CODES_PER_ADDRESS_PER_HOUR: '1000000',
      VERIFIES_PER_ADDRESS_PER_HOUR: '1000000',
      INVITATION_TEXTS_PER_TEACHER_PER_DAY: '1000000',
      UPLOAD_MEGABYTES_PER_USER_PER_DAY: '1000000',
      WRITTEN_MEGABYTES_PER_USER_PER_DAY: '1000000',
    };
    return this;
  }

  /** Runs once the server has stopped, last registered first. */
  afterwards(cleanUp: () => unknown): void {
    this.cleanUps.unshift(cleanUp);
  }

  async folder(): Promise<string> {
    const folder = await mkdtemp(path.join(tmpdir(), 'faults-'));
    this.afterwards(() => rm(folder, { recursive: true, force: true }));
    return folder;
  }

  async start(): Promise<void> {
    this.server = await serve(this.settings);
  }

  signIn(): Promise<Client> {
    return this.sms.signIn(this.server.url);
  }

  health(): Promise<HealthReport> {
    return new Client(this.server.url).call(api.getHealth);
  }

  /** Runs the school-family command with the server's settings. It rejects with the output if that fails. */
  async command(...args: string[]): Promise<void> {
    const { exitCode, output } = await runCommand(args, this.settings);
    assert.equal(exitCode, 0, output);
  }

  /** Kills the server, loses all of DATA_DIR, and starts again from the newest backup. */
  async restoreOnNewDisk(shelf: string): Promise<void> {
    await this.server.stop('SIGKILL');
    await this.stopDatabase();
    await rm(this.dataDir, { recursive: true });
    await this.command('restore', shelf);
    await this.start();
  }

  /** Connects directly, so that it is never this script that brings the database back. */
  inDatabase<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
    return withConnection(clusterUrl(clusterFolder(this.dataDir)), work);
  }

  query<Row extends object>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return this.inDatabase(async (client) => (await client.query<Row>(sql, values)).rows);
  }

  /** Runs `work`, and gives the server's resident memory before it and at its highest. */
  async memoryDuring(
    work: () => Promise<void>,
    { withDecoders = false } = {},
  ): Promise<{ before: number; peak: number }> {
    const megabytes = async (): Promise<number> => {
      const { stdout } = await run('ps', ['-A', '-o', 'pid=,ppid=,rss=,comm=']);
      const own = [...stdout.matchAll(/(\d+) +(\d+) +(\d+) (.*)/g)].filter(
        ([, pid, parent, , name]) =>
          [pid, withDecoders && parent].includes(`${this.server.child.pid}`) && !name?.endsWith('postgres'),
      );
      return Math.round(own.reduce((sum, [, , , kilobytes]) => sum + Number(kilobytes), 0) / 1024);
    };
    const before = await megabytes();
    const samples: Promise<number>[] = [];
    const sampler = setInterval(() => samples.push(megabytes()), 200);
    await work().finally(() => clearInterval(sampler));
    return { before, peak: Math.max(before, ...(await Promise.all([...samples, megabytes()]))) };
  }

  async close(): Promise<void> {
    await this.server?.stop();
    this.sms.stop();
    await this.stopDatabase();
    for (const cleanUp of this.cleanUps) await cleanUp();
  }

  /** A server that was killed leaves its database running. */
  private async stopDatabase(): Promise<void> {
    if (await clusterPid(this.dataDir)) await (await startEmbeddedDatabase(this.dataDir)).stop();
  }
}

/** Returns how many seconds it took to come true. */
export async function until(
  what: string,
  isTrue: () => Promise<unknown> | unknown,
  limitSec = 60,
): Promise<number> {
  const startedAt = Date.now();
  while (
    !(await Promise.resolve()
      .then(isTrue)
      .catch(() => false))
  ) {
    if (Date.now() - startedAt > limitSec * 1000) throw new Error(`Not within ${limitSec} s: ${what}`);
    await sleep(50);
  }
  return Math.round((Date.now() - startedAt) / 100) / 10;
}

/** Repeats a request that got no answer or a 5xx, under the same Idempotency-Key, as the app does. */
export class PersistentClient extends Client {
  static repeated = 0;

  static from(client: Client): PersistentClient {
    return Object.assign(new PersistentClient(client.url), client);
  }

  override async attempt<E extends Endpoint>(
    endpoint: E,
    options: CallOptions<E> = {},
  ): ReturnType<Client['attempt']> {
    const headers = { 'Idempotency-Key': randomUUID() };
    let reply: Awaited<ReturnType<Client['attempt']>>;
    let tries = 0;
    await until(`an answer to ${endpoint.path}`, async () => {
      if (++tries === 2) PersistentClient.repeated++;
      reply = await super.attempt(endpoint, { ...options, headers });
      return reply.status < 500;
    });
    return reply;
  }
}
