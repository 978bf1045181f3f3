import pg from 'pg';
import type { Context } from '../context.ts';
import { connectionSettings } from '../db/database.ts';
import { SIGNAL_CHANNEL, type Signal } from '../db/signals.ts';

const RETRY_MS = 500;
const PROBE_MS = 15_000;

interface Listeners {
  onSignal(signal: Signal): void;
  /** The connection is back, and signals sent meanwhile were lost. */
  onGap(): void;
}

/** Listens for every process's signals, and reconnects for as long as it takes. Returns how to stop. */
export async function listenForSignals(
  ctx: Context,
  { onSignal, onGap }: Listeners,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let stopped = false;

  async function connect(): Promise<void> {
    const own = new pg.Client({ ...connectionSettings(ctx.config.databaseUrl), query_timeout: PROBE_MS });
    client = own;
    own.on('notification', ({ payload }) => payload && onSignal(JSON.parse(payload) as Signal));
    own.on('error', (err) => ctx.log.warn({ err }, 'the connection for live events broke'));
    own.once('end', () => setTimeout(reconnect, RETRY_MS).unref());
    await own.connect();
    await own.query(`LISTEN ${SIGNAL_CHANNEL}`);
  }
  const drop = (): Promise<void> => client.end();
  function reconnect(): void {
    if (!stopped) connect().then(onGap, drop);
  }

  await connect();
  // A connection that a firewall has silently dropped shows only when it is used.
  const probe = setInterval(() => client.query(`LISTEN ${SIGNAL_CHANNEL}`).catch(drop), PROBE_MS);
  return () => {
    stopped = true;
    clearInterval(probe);
    return drop();
  };
}
