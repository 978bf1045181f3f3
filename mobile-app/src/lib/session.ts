import type { SignedIn, TokenPair, User } from '@school-family/contract';
import { useState } from 'react';
import { acceptWrites, deviceStore } from './deviceStore';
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

export async function storedSession(): Promise<Session | null> {
  const [user, tokens] = await Promise.all([deviceStore.get<User>(USER_KEY), storedTokens()]);
  return user && tokens && { user, tokens };
}

/**
 * A launch with no stored user wipes the device. That finishes a wipe that was cut short, and removes the
 * tokens that the iOS keychain keeps through an uninstall.
 */
export async function restoreSession(): Promise<void> {
  // Android cannot decrypt the tokens once their key is lost.
  const stored = await storedSession().catch(() => null);
  if (!stored) return endSession();
  acceptWrites(true);
  session.set(stored);
}

export async function startSession({ user, needsProfile, ...tokens }: SignedIn): Promise<void> {
  await wiping;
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

export async function updateTokens(tokens: TokenPair): Promise<void> {
  const current = session.get();
  if (!current) return;
  session.set({ ...current, tokens });
  await tokenVault.write(JSON.stringify(tokens));
}

/** Signs this device out and wipes it, without asking the server. */
export function endSession(): Promise<void> {
  session.set(null);
  wiping = Promise.all([wiping, wipeDevice()]).then(() => {});
  return wiping;
}

/** Takes over what another tab has done: signed out, or signed in as someone else. */
export async function adoptStoredSession(): Promise<void> {
  const stored = await storedSession();
  if (stored?.user.id === session.get()?.user.id) return;
  if (!stored) return endSession();
  await forgetInMemory();
  await restoreSession();
}

/** Tabs share one sign-in, so signing in or out in one does so in all. */
export function followOtherTabs(): void {
  onVaultChangedElsewhere(adoptStoredSession);
}
