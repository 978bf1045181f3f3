import { errors, paramNames, type Endpoint, type ErrorCode } from '@school-family/contract';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/lib/http';

export interface SeenRequest {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super('refused');
  }
}

/** Throw it from a handler to answer with the contract's status for that code. */
export function refusal(
  code: ErrorCode,
  details: { fields?: Record<string, string>; retryAfterSec?: number } = {},
) {
  const [status, message] = errors[code];
  return new Refusal(status, { error: { code, message, ...details } });
}

/** Throw it from a handler for a reply that is not ours, such as a proxy's. */
export function foreignReply(status: number) {
  return new Refusal(status, '<html></html>');
}

/** Throw it from a handler when no reply should arrive. */
export function noReply(code: 'ERR_NETWORK' | 'ETIMEDOUT' = 'ERR_NETWORK') {
  return new AxiosError('No reply', code);
}

const handlers = new Map<Endpoint, (request: SeenRequest) => unknown>();
let seen: [Endpoint, SeenRequest][] = [];

function match(endpoint: Endpoint, { method, url = '' }: InternalAxiosRequestConfig) {
  const values = new RegExp(`^${endpoint.path.replace(/:\w+/g, '([^/]+)')}$`).exec(url);
  if (!values || endpoint.method !== method) return undefined;
  return Object.fromEntries(paramNames(endpoint.path).map((name, index) => [name, values[index + 1]!]));
}

async function answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const reply = (status: number, data: unknown) => ({ status, data, statusText: '', headers: {}, config });
  try {
    for (const [endpoint, handler] of handlers) {
      const params = match(endpoint, config);
      if (!params) continue;
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = { params, query: config.params ?? {}, body, headers: config.headers.toJSON() };
      seen.push([endpoint, request]);
      const data = (await handler(request)) ?? null;
      return reply(200, endpoint.paged ? data : { data });
    }
    throw noReply();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, reply(error.status, error.body));
  }
}

http.defaults.adapter = answer;

/** Stands where the network would be. An endpoint without a handler is unreachable. */
export const fakeServer = {
  on: (endpoint: Endpoint, handler: (request: SeenRequest) => unknown) =>
    void handlers.set(endpoint, handler),
  calls: (endpoint: Endpoint) => seen.filter(([called]) => called === endpoint).map(([, request]) => request),
  reset() {
    handlers.clear();
    seen = [];
  },
};
