import { api } from '@school-family/contract';
import { ApiError } from './apiError';
import { send } from './http';
import {
  adoptStoredSession,
  currentSession,
  endSession,
  storedSession,
  updateTokens,
  type Session,
} from './session';
import { onWipe } from './wipe';

let renewal: Promise<string> | undefined;
onWipe(() => (renewal = undefined));

async function tradeRefreshToken({ user, tokens: held }: Session): Promise<string> {
  const stillSignedIn = (): boolean => currentSession()?.tokens === held;
  const stored = await storedSession();
  if (stored && stored.user.id !== user.id) {
    await adoptStoredSession();
    throw new ApiError('unauthenticated', 401);
  }
  // Another tab may have used the held refresh token already, and the server ends a sign-in that reuses one.
  const { refreshToken } = stored?.tokens ?? held;
  const tokens = await send(api.refreshTokens, { body: { refreshToken } }).catch(async (error: unknown) => {
    if (error instanceof ApiError && error.status === 401 && stillSignedIn()) await endSession();
    throw error;
  });
  if (!stillSignedIn()) throw new ApiError('unauthenticated', 401);
  await updateTokens(tokens);
  return tokens.accessToken;
}

/** Requests that are refused together share one token refresh. Only a 401 to that refresh signs out. */
export async function renewAccessToken(refused: string): Promise<string> {
  const current = currentSession();
  if (!current) throw new ApiError('unauthenticated', 401);
  if (current.tokens.accessToken !== refused) return current.tokens.accessToken;
  renewal ??= tradeRefreshToken(current).finally(() => (renewal = undefined));
  return renewal;
}
