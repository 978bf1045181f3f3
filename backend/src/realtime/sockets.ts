import type { Server } from 'node:http';
import { clientMessage, SOCKET_UNAUTHENTICATED } from '@school-family/contract';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { AppError } from '../lib/app-error.ts';
import { confirmCaller } from '../services/access/callers.ts';
import { readAccessToken } from '../services/auth/access-token.ts';
import { Hub, sendText } from './hub.ts';
import { listenForSignals } from './listener.ts';

const AUTH_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const GOING_AWAY = 1001;
const BAD_MESSAGE = 1008;
const SERVER_ERROR = 1011;

function serve(ctx: Context, hub: Hub, socket: WebSocket): void {
  let greeted = false;
  const timeout = setTimeout(() => socket.terminate(), AUTH_TIMEOUT_MS).unref();

  async function receive(text: string): Promise<void> {
    const message = clientMessage.parse(JSON.parse(text));
    if (greeted) return sendText(socket, '{"type":"pong"}');
    greeted = true;
    const caller = readAccessToken(ctx, message.type === 'auth' ? message.accessToken : '');
    // The hub gets the socket before its sign-in is checked, so that a sign-out in between closes it.
    const connection = { ...caller, socket, ready: false };
    hub.add(connection);
    try {
      await confirmCaller(ctx, caller);
    } catch (error) {
      if (error instanceof AppError) throw error;
      return socket.close(SERVER_ERROR);
    }
    clearTimeout(timeout);
    connection.ready = true;
    sendText(socket, '{"type":"ready"}');
  }

  socket.on('message', (data) => {
    receive(String(data)).catch((error) =>
      socket.close(error instanceof AppError ? SOCKET_UNAUTHENTICATED : BAD_MESSAGE),
    );
  });
  // ws closes the socket itself; without a listener, a bad frame would end the process.
  socket.on('error', () => undefined);
}

/** Serves /ws. Returns how to stop. */
export async function serveSockets(ctx: Context, server: Server): Promise<() => Promise<void>> {
  const hub = new Hub(ctx);
  const report = (err: unknown): void => ctx.log.warn({ err }, 'a live event could not be handled');
  const stopListening = await listenForSignals(ctx, {
    onSignal: (signal) => hub.receive(signal).catch(report),
    onGap: () => hub.resync().catch(report),
  });

  const sockets = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: 4096 });
  const silent = new WeakSet<WebSocket>();
  server.on('upgrade', (req, stream, head) =>
    sockets.handleUpgrade(req, stream, head, (socket) => {
      socket.on('pong', () => silent.delete(socket));
      serve(ctx, hub, socket);
    }),
  );

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
    hub.closeEndedSessions().catch(report);
  }, HEARTBEAT_MS);

  return async () => {
    clearInterval(heartbeat);
    for (const socket of sockets.clients) socket.close(GOING_AWAY);
    const cutOff = setTimeout(() => sockets.clients.forEach((socket) => socket.terminate()), 1000);
    await new Promise((resolve) => sockets.close(resolve));
    clearTimeout(cutOff);
    await stopListening();
  };
}
