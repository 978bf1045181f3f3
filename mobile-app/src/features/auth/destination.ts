import { useLocalSearchParams, type Href } from 'expo-router';

// Plain segments only, so that a crafted link cannot lead to another site after sign-in.
const APP_PATH = /^(?:\/[\w-]+)+$/;

/** An address that names no screen leads to the not-found one. */
export function safeDestination(next: unknown): Extract<Href, string> | undefined {
  return typeof next === 'string' && APP_PATH.test(next) ? (next as Extract<Href, string>) : undefined;
}

type SignInStep = '/welcome' | '/sign-in' | '/code' | '/challenge' | '/profile-setup';

export function withDestination(step: SignInStep, next: string | undefined): Href {
  return safeDestination(next) ? `${step}?next=${next}` : step;
}

/** Where a link was headed. It travels in the address, so it outlasts a tab that is reloaded while the SMS is read. */
export function useDestination(): Extract<Href, string> | undefined {
  return safeDestination(useLocalSearchParams().next);
}
