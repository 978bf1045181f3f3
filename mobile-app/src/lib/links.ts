import { expandShortPath } from '@school-family/contract/short-links';
import { getLinkingURL } from 'expo-linking';

/** The screen that a link to the server leads to, such as `/invitations`. Null for any other link. */
export function screenOfLink(link: string): string | null {
  const path = /^https?:\/\/[^/]+([^?#]*)/.exec(link)?.[1] ?? '';
  return expandShortPath(path) ?? /^\/app(\/.+)/.exec(path)?.[1] ?? null;
}

/** The router reports `/` until a screen has mounted, and for someone signed out the linked one never does. */
export function screenOfLaunchLink(): string | undefined {
  return screenOfLink(getLinkingURL() ?? '') ?? undefined;
}
