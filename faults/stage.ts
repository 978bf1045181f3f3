import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint } from '@school-family/contract';
import { withConnection } from '../backend/src/db/connection.ts';
import { clusterFolder } from '../backend/src/db/embedded-cluster.ts';
import { startEmbeddedDatabase } from '../backend/src/db/embedded.ts';
import { Client, type CallOptions } from '../backend/test/support/client.ts';
import { freePort, serve, type ServerProcess, type Settings } from '../backend/test/support/command.ts';
import { SmsSink } from '../backend/test/support/sms-sink.ts';

/** The real server on the loopback address, with a data folder and an SMS gateway of its own. */
export class Stage {
  readonly sms = new SmsSink();
  server!: ServerProcess;
  dataDir = '';
  settings: Settings = {};

  async prepare(): Promise<this> {
    this.dataDir = await mkdtemp(path.join(tmpdir(), 'faults-'));
    this.settings = {
      DATA_DIR: this.dataDir,
      PORT: String(await freePort()),
      SMS_URL: (await this.sms.start()).url,
      // One address and one teacher stand in for many here.
      CODES_PER_ADDRESS_PER_HOUR: '1000000',
      VERIFIES_PER_ADDRESS_PER_HOUR: '1000000',
      INVITATION_TEXTS_PER_TEACHER_PER_DAY: '1000000',
      UPLOAD_MEGABYTES_PER_USER_PER_DAY: '1000000',
    };
    return this;
  }

  async start(): Promise<void> {
    this.server = await serve(this.settings);
  }

  signIn(): Promise<Client> {
    return this.sms.signIn(this.server.url);
  }

  /** Connects directly, so that it is never this script that brings the database back. */
  query<Row extends object>(sql: string, values: unknown[] = []): Promise<Row[]> {
    const url = `postgresql://school_family@localhost:5432/school_family?host=${clusterFolder(this.dataDir)}`;
    return withConnection(url, async (client) => (await client.query<Row>(sql, values)).rows);
  }

  /** Runs `work`, and gives the server's resident memory before it and at its highest. */
  async memoryDuring(work: () => Promise<void>): Promise<{ before: number; peak: number }> {
    const megabytes = (): number =>
      Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', `${this.server.child.pid}`])) / 1024);
    const before = megabytes();
    let peak = before;
    const sampler = setInterval(() => (peak = Math.max(peak, megabytes())), 200);
    await work().finally(() => clearInterval(sampler));
    return { before, peak: Math.max(peak, megabytes()) };
  }

  async close(): Promise<void> {
    await this.server?.stop();
    this.sms.stop();
    // A server that was killed last leaves its database running.
    await (await startEmbeddedDatabase(this.dataDir)).stop();
    await rm(this.dataDir, { recursive: true, force: true });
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
