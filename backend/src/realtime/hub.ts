import { SOCKET_UNAUTHENTICATED, type ServerMessage } from '@school-family/contract';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import type { Signal } from '../db/signals.ts';
import { liveSessionIds } from '../services/auth/session.service.ts';
import { countReads } from '../services/posts/reads.service.ts';

/** A client this far behind is cut off. It refetches when it reconnects. */
const MAX_BUFFERED_BYTES = 64 * 1024;

export interface Connection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  /** False until the sign-in is confirmed; nothing is sent before. */
  ready: boolean;
}

type Recount = Extract<Signal, { type: 'recount' }>;

export function sendText(socket: WebSocket, text: string | Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text, { binary: false });
}

/** This process's sockets, by user. */
export class Hub {
  private readonly ctx: Context;
  private readonly connections = new Map<string, Set<Connection>>();
  /** Posts whose readers are being counted. The value is a request to count again, if one came meanwhile. */
  private readonly recounting = new Map<string, Recount | null>();

  constructor(ctx: Context) {
    this.ctx = ctx;
  }

  add(connection: Connection): void {
    const own = this.connections.get(connection.userId) ?? new Set();
    this.connections.set(connection.userId, own.add(connection));
    connection.socket.once('close', () => {
      own.delete(connection);
      if (own.size === 0) this.connections.delete(connection.userId);
    });
  }

  async receive(signal: Signal): Promise<void> {
    if (signal.type === 'send') this.send(signal.to, signal.message);
    else if (signal.type === 'recount') await this.recount(signal);
    else await this.closeEndedSessions(signal.to);
  }

  /** After missed signals: ends what was revoked meanwhile, and has everyone else refetch. */
  async resync(): Promise<void> {
    await this.closeEndedSessions();
    this.send(this.connections.keys(), { type: 'ready' });
  }

  async closeEndedSessions(userIds: Iterable<string> = this.connections.keys()): Promise<void> {
    const candidates = this.connectionsOf(userIds);
    if (candidates.length === 0) return;
    const live = await liveSessionIds(
      this.ctx,
      candidates.map(({ sessionId }) => sessionId),
    );
    for (const { sessionId, socket } of candidates)
      if (!live.has(sessionId)) socket.close(SOCKET_UNAUTHENTICATED);
  }

  private connectionsOf(userIds: Iterable<string>): Connection[] {
    return [...userIds].flatMap((userId) => [...(this.connections.get(userId) ?? [])]);
  }

  private send(userIds: Iterable<string>, message: ServerMessage): void {
    const text = Buffer.from(JSON.stringify(message));
    for (const { socket, ready } of this.connectionsOf(userIds)) if (ready) sendText(socket, text);
  }

  /** Counts a post's readers, one count at a time, so that an older figure never overtakes a newer one. */
  private async recount(signal: Recount): Promise<void> {
    const { to, classId, postId } = signal;
    if (this.connectionsOf(to).length === 0) return;
    if (this.recounting.has(postId)) return void this.recounting.set(postId, signal);
    this.recounting.set(postId, null);
    try {
      const counts = await countReads(this.ctx, postId);
      if (counts) this.send(to, { type: 'read_count', classId, targetId: postId, ...counts });
    } finally {
      const next = this.recounting.get(postId);
      this.recounting.delete(postId);
      if (next) await this.recount(next);
    }
  }
}
