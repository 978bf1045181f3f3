import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Context } from './context.ts';
import { createApp } from './http/app.ts';
import { HOUR, SECOND } from './lib/clock.ts';
import { serveSockets } from './realtime/sockets.ts';

const DRAIN_MS = 15 * SECOND;

export interface RunningServer {
  port: number;
  /** Takes no new requests and lets those under way finish. The context stays open. */
  stop(): Promise<void>;
}

/** Serves the API, /ws and the web app. Jobs are started apart, by `startWorkers`. */
export async function startServer(ctx: Context): Promise<RunningServer> {
  // A long video on a slow line may take most of an hour; a client that goes silent is dropped much sooner.
  const server = createServer({ requestTimeout: HOUR, keepAliveTimeout: 65 * SECOND }, createApp(ctx));
  server.setTimeout(120 * SECOND);
  const stopSockets = await serveSockets(ctx, server);
  try {
    await once(server.listen(ctx.config.port, ctx.config.host), 'listening');
  } catch (error) {
    await stopSockets();
    throw error;
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = new Promise((resolve) => server.close(resolve));
      // A kept-alive connection stays open after its last reply unless it is closed for it.
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await Promise.all([stopSockets(), closed]);
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
