import { api } from '@school-family/contract';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { send } from './http';
import { signOutVault } from './tokenVault';

async function waiting(): Promise<string[]> {
  return JSON.parse((await signOutVault.read()) ?? '[]');
}

/** A sign-out token is all that is kept through a wipe. It names nobody, and can only end its own sign-in. */
export async function keepSignOut(signOutToken: string): Promise<void> {
  await signOutVault.write(JSON.stringify([...(await waiting()), signOutToken]));
}

async function deliver(): Promise<void> {
  for (const signOutToken of await waiting()) {
    await send(api.finishSignOut, { body: { signOutToken } });
    const rest = (await waiting()).filter((other) => other !== signOutToken);
    await (rest.length > 0 ? signOutVault.write(JSON.stringify(rest)) : signOutVault.clear());
  }
}

/** What the server has not answered stays for the next try. */
export function flushSignOuts(): Promise<void> {
  return deliver().catch(() => {});
}

onlineManager.subscribe((online) => void (online && flushSignOuts()));
AppState.addEventListener('change', (state) => void (state === 'active' && flushSignOuts()));
