import {
  errorReply,
  fillPath,
  type BodyInput,
  type Endpoint,
  type ErrorCode,
  type ParamsOf,
  type QueryInput,
  type ReplyOf,
} from '@school-family/contract';
import axios, { isAxiosError, isCancel } from 'axios';
import { ApiError } from './apiError';
import { serverUrl } from './server';

const TIMEOUT_MS = 15_000;

export const http = axios.create({ baseURL: serverUrl, transitional: { clarifyTimeoutError: true } });

export interface RequestOptions<E extends Endpoint> {
  params?: ParamsOf<E>;
  query?: QueryInput<E>;
  body?: BodyInput<E> | (E['multipart'] extends true ? FormData : never);
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * A reply without our envelope comes from a proxy or a Wi-Fi portal. Its 401 or 404 says nothing about the
 * sign-in or the post, so it counts as the server being unavailable.
 */
export function apiErrorFrom(status: number, body: unknown): ApiError {
  const refusal = errorReply.safeParse(body).data?.error;
  if (refusal) return new ApiError(refusal.code as ErrorCode, status, refusal);
  return status === 413 ? new ApiError('too_large', status) : new ApiError('unavailable', 503);
}

function translateFailure(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  if (error.response?.status) throw apiErrorFrom(error.response.status, error.response.data);
  throw new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}

/** One request, with no refresh around it. Features use `call`. */
export async function send<E extends Endpoint>(
  endpoint: E,
  options: RequestOptions<E>,
  accessToken?: string,
): Promise<ReplyOf<E>> {
  const { data: envelope, status } = await http
    .request({
      method: endpoint.method,
      url: fillPath(endpoint.path, options.params),
      params: options.query,
      data: options.body,
      signal: options.signal,
      timeout: options.timeoutMs ?? TIMEOUT_MS,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Idempotency-Key': options.idempotencyKey,
      },
    })
    .catch(translateFailure);
  // A Wi-Fi portal answers 200 with a page of its own.
  if (envelope?.data === undefined) throw apiErrorFrom(status, envelope);
  return endpoint.paged ? envelope : envelope.data;
}
