import AsyncStorage from '@react-native-async-storage/async-storage';
import { acceptWrites, SIGN_OUTS_KEY } from './deviceStore';
import { platformTraces } from './platformTraces';
import { tokenVault } from './tokenVault';

type Step = () => unknown;

const featureSteps = new Set<Step>();

/** For what a feature holds outside `deviceStore` and the cache folder, such as state in memory. */
export function onWipe(step: Step): () => void {
  featureSteps.add(step);
  return () => void featureSteps.delete(step);
}

async function runEach(steps: Step[]): Promise<void> {
  // One step that fails must not spare the rest. The next launch wipes again.
  for (const outcome of await Promise.allSettled(steps.map(async (step) => step())))
    if (outcome.status === 'rejected') console.warn('Part of the wipe failed', outcome.reason);
}

async function emptyStorage(): Promise<void> {
  // In a browser, the vaults are in this storage too.
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key !== SIGN_OUTS_KEY));
}

export function forgetInMemory(): Promise<void> {
  acceptWrites(false);
  return runEach([...featureSteps]);
}

export async function wipeDevice(): Promise<void> {
  await Promise.all([forgetInMemory(), runEach([tokenVault.clear, emptyStorage])]);
  await runEach(platformTraces);
}
