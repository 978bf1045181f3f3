import { api, type SignedIn, type TokenPair, type User } from '@school-family/contract';
import { useState } from 'react';
import { ApiError } from './apiError';
import { acceptWrites, deviceStore } from './deviceStore';
import { send } from './http';
import { flushSignOuts } from './signOutOutbox';
import { createStore, useStore } from './store';
import { onVaultChangedElsewhere, tokenVault } from './tokenVault';
import { forgetInMemory, wipeDevice } from './wipe';

export interface Session {
  user: User;
  tokens: TokenPair;
}

const USER_KEY = 'user';
const session = createStore<Session | null>(null);
let wiping = Promise.resolve();
let renewal: Promise<string> | undefined;

export const currentSession = session.get;

export function useSignedInUser(): User | undefined {
  return useStore(session)?.user;
}

/** For screens behind the sign-in. They can render once more as it ends, and then get the last user. */
export function useMe(): User {
  const user = useSignedInUser();
  const [first] = useState(user);
  const me = user ?? first;
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}

async function storedTokens(): Promise<TokenPair | null> {
  return JSON.parse((await tokenVault.read()) ?? 'null');
}

async function storedSession(): Promise<Session | null> {
  const [user, tokens] = await Promise.all([deviceStore.get<User>(USER_KEY), storedTokens()]);
  return user && tokens && { user, tokens };
}

/**
 * A launch with no stored user wipes the device. That finishes a wipe that was cut short, and removes the
 * tokens that the iOS keychain keeps through an uninstall.
 */
export async function restoreSession(): Promise<void> {
  void flushSignOuts();
  // Android cannot decrypt the tokens once their key is lost.
  const stored = await storedSession().catch(() => null);
  if (!stored) return endSession();
  acceptWrites(true);
  session.set(stored);
}

export async function startSession({ user, needsProfile, ...tokens }: SignedIn): Promise<void> {
  await wiping;
  void flushSignOuts();
  acceptWrites(true);
  await deviceStore.set(USER_KEY, user);
  await tokenVault.write(JSON.stringify(tokens));
  session.set({ user, tokens });
}

export function updateUser(user: User): void {
  const current = session.get();
  if (current?.user.id !== user.id) return;
  session.set({ ...current, user });
  void deviceStore.set(USER_KEY, user);
}

/** Signs this device out and wipes it, without asking the server. */
export function endSession(): Promise<void> {
  session.set(null);
  renewal = undefined;
  wiping = Promise.all([wiping, wipeDevice()]).then(() => {});
  return wiping;
}

/** Tabs share one sign-in, so signing in or out in one does so in all. */
export function followOtherTabs(): void {
  onVaultChangedElsewhere(async () => {
    const stored = await storedSession();
    if (stored?.user.id === session.get()?.user.id) return;
    if (!stored) return endSession();
    await forgetInMemory();
    await restoreSession();
  });
}

async function tradeRefreshToken({ user, tokens: held }: Session): Promise<string> {
  const stillSignedIn = (): boolean => session.get()?.tokens === held;
  // Another tab may have used this refresh token already, and the server ends a sign-in that reuses one.
  const { refreshToken } = (await storedTokens()) ?? held;
  const tokens = await send(api.refreshTokens, { body: { refreshToken } }).catch(async (error: unknown) => {
    if (error instanceof ApiError && error.status === 401 && stillSignedIn()) await endSession();
    throw error;
  });
  if (!stillSignedIn()) throw new ApiError('unauthenticated', 401);
  session.set({ user: session.get()?.user ?? user, tokens });
  await tokenVault.write(JSON.stringify(tokens));
  return tokens.accessToken;
}

/** Requests that are refused together share one token refresh. Only a 401 to that refresh signs out. */
export async function renewAccessToken(refused: string): Promise<string> {
  const current = session.get();
  if (!current) throw new ApiError('unauthenticated', 401);
  if (current.tokens.accessToken !== refused) return current.tokens.accessToken;
  renewal ??= tradeRefreshToken(current).finally(() => (renewal = undefined));
  return renewal;
}
