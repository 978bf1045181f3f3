import { useLocalSearchParams } from 'expo-router';

// Plain segments only, so that a crafted link cannot lead to another site after sign-in.
const APP_PATH = /^(?:\/[\w-]+)+$/;

export function safeDestination(next: unknown): string | undefined {
  return typeof next === 'string' && APP_PATH.test(next) ? next : undefined;
}

export function withDestination(path: string, next: string | undefined): string {
  return safeDestination(next) ? `${path}?next=${next}` : path;
}

/** Where a link was headed. It travels in the address, so it outlasts a tab that is reloaded while the SMS is read. */
export function useDestination(): string | undefined {
  return safeDestination(useLocalSearchParams().next);
}
