import type { Endpoint, ParamsOf, ReplyOf } from '@school-family/contract';
import { ApiError, hasCode } from './apiError';
import { send, type RequestOptions } from './http';
import { currentSession } from './session';
import { renewAccessToken } from './tokenRenewal';

/** Runs a request with the access token, and once more with a new token if the server refuses the first. */
export async function withAccessToken<Result>(
  request: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const session = currentSession();
  if (!session) throw new ApiError('unauthenticated', 401);
  const { accessToken } = session.tokens;
  try {
    return await request(accessToken);
  } catch (error) {
    // One account's request is never repeated as the next account.
    if (!hasCode(error, 'unauthenticated') || currentSession()?.user.id !== session.user.id) throw error;
    return request(await renewAccessToken(accessToken));
  }
}

type CallArguments<E extends Endpoint> = [keyof ParamsOf<E>] extends [never]
  ? [options?: RequestOptions<E>]
  : [options: RequestOptions<E> & { params: ParamsOf<E> }];

export function call<E extends Endpoint>(
  endpoint: E,
  ...[options = {}]: CallArguments<E>
): Promise<ReplyOf<E>> {
  if (!currentSession()) return send(endpoint, options);
  return withAccessToken((accessToken) => send(endpoint, options, accessToken));
}
