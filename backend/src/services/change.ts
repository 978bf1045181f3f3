import type { ServerMessage } from '@school-family/contract';
import type { Context } from '../context.ts';
import { text } from '../db/columns.ts';
import type { Transaction } from '../db/database.ts';
import { isDeadlock } from '../db/failures.ts';
import type { JobKind } from '../db/queue.ts';
import { sendSignals, type Signal } from '../db/signals.ts';
import { sql } from '../db/sql.ts';
import type { JournalEntry } from '../gateways/journal/journal.gateway.ts';
import { writeJournal } from './operations/journal/journal.service.ts';

/** One transaction with its consequences, which happen only if it commits. */
export interface Change {
  ctx: Context;
  tx: Transaction;
  now: Date;
  /** Sends a message to these people's sockets, on every process. */
  emit(userIds: string[], message: ServerMessage): void;
  /** Closes those of the user's sockets whose Session row is gone. */
  sessionsEnded(userId: string): void;
  enqueue<Payload extends object>(kind: JobKind<Payload>, ...payloads: Payload[]): Promise<void>;
  /** Records something that restoring an older backup must do again, such as a deletion. */
  journal(entry: JournalEntry): void;
  /** In a `write`, counts what it adds against the person's daily allowance, or refuses. Never call it to delete. */
  charge(kilobytes: number): Promise<void>;
}

const ATTEMPTS = 3;

/** `work` runs again after a deadlock, so it must touch nothing but the change. */
export async function transact<T>(ctx: Context, work: (change: Change) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await ctx.prisma.$transaction((tx) => run(ctx, tx, work), { maxWait: 10_000, timeout: 60_000 });
    } catch (error) {
      if (attempt === ATTEMPTS || !isDeadlock(error)) throw error;
    }
  }
}

async function run<T>(ctx: Context, tx: Transaction, work: (change: Change) => Promise<T>): Promise<T> {
  const signals: Signal[] = [];
  const entries: JournalEntry[] = [];
  const result = await work({
    ctx,
    tx,
    now: ctx.clock.now(),
    emit: (to, message) => signals.push({ type: 'send', to, message }),
    sessionsEnded: (userId) => signals.push({ type: 'sessions_ended', to: [userId] }),
    enqueue: (kind, ...payloads) => ctx.queue.add(tx, kind, payloads),
    journal: (entry) => entries.push(entry),
    charge: () => Promise.resolve(),
  });
  await sendSignals(tx, signals);
  // Written before the commit, so that a crash can never leave a deletion that a restore would not repeat.
  if (entries.length > 0) await writeJournal(ctx.journal, tx, entries);
  return result;
}

export type LockMode = 'shared' | 'exclusive';

const locks = {
  shared: sql({
    takes: { name: text },
    text: ($) => `SELECT FROM pg_advisory_xact_lock_shared(hashtextextended(${$.name}, 0))`,
  }),
  exclusive: sql({
    takes: { name: text },
    text: ($) => `SELECT FROM pg_advisory_xact_lock(hashtextextended(${$.name}, 0))`,
  }),
};

/** Holds a lock on an id, or any other name, until the change ends. Take an account's before a class's. */
export async function hold(change: Change, name: string, mode: LockMode = 'exclusive'): Promise<void> {
  await locks[mode](change.tx, { name });
}
