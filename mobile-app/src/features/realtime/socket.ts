import {
  serverMessage,
  SOCKET_UNAUTHENTICATED,
  type ClientMessage,
  type ServerMessage,
} from '@school-family/contract';
import { serverUrl } from '@/lib/server';
import { currentSession } from '@/lib/session';
import { renewAccessToken } from '@/lib/tokenRenewal';

const PING_EVERY_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles, with jitter so that a restarted server is not met by every parent at once. */
export function retryDelay(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}

function parse(frame: unknown): ServerMessage | undefined {
  try {
    return serverMessage.safeParse(JSON.parse(String(frame))).data;
  } catch {
    return undefined;
  }
}

/** Keeps one signed-in connection to `/ws` alive. */
export class LiveConnection {
  private socket?: WebSocket;
  private ready = false;
  private running = false;
  private failures = 0;
  /** Whatever is due next: a ping, giving up on an answer, or the next attempt. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly onMessage: (message: ServerMessage) => void,
    private readonly onLost?: () => void,
  ) {}

  /** Connects without waiting out the backoff, or checks that the open connection still works. */
  wake(): void {
    this.running = true;
    if (!this.socket) this.connect();
    else if (this.ready) this.ping();
  }

  /** Cuts the backoff short, unless the connection was stopped meanwhile. */
  hurry(): void {
    if (this.running) this.wake();
  }

  stop(): void {
    this.running = false;
    this.disconnect();
  }

  private next(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private send(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private connect(): void {
    const accessToken = currentSession()?.tokens.accessToken;
    if (!accessToken) return;
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    this.socket = socket;
    this.next(() => this.retry(), ANSWER_WITHIN_MS);
    socket.onopen = () => this.send({ type: 'auth', accessToken });
    socket.onmessage = ({ data }) => this.receive(parse(data));
    socket.onclose = ({ code }) => {
      this.retry();
      if (code === SOCKET_UNAUTHENTICATED) void this.renew(accessToken);
    };
  }

  private receive(message: ServerMessage | undefined): void {
    // A newer server may send types that this build does not know.
    if (!message) return;
    if (message.type === 'ready') this.ready = true;
    // Only a connection that lasts resets the backoff; one that drops at once would refetch everything in a loop.
    if (message.type === 'pong') this.failures = 0;
    if (message.type === 'ready' || message.type === 'pong') this.next(() => this.ping(), PING_EVERY_MS);
    this.onMessage(message);
  }

  private ping(): void {
    this.send({ type: 'ping' });
    this.next(() => this.retry(), ANSWER_WITHIN_MS);
  }

  /** If the sign-in has ended, the renewal wipes the device. Any other failure is left to the retry. */
  private async renew(refused: string): Promise<void> {
    const renewed = await renewAccessToken(refused).catch(() => undefined);
    if (renewed && this.running && !this.socket && this.failures === 1) this.connect();
  }

  private retry(): void {
    this.disconnect();
    this.next(() => this.connect(), retryDelay(this.failures++));
    this.onLost?.();
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = undefined;
    this.ready = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
}
