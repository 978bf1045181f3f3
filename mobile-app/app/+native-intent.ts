import { screenOfLink } from '@/lib/links';

/** A short link in a text opens the installed app without reaching the server, which would have expanded it. */
export function redirectSystemPath({ path }: { path: string }): string {
  return screenOfLink(path) ?? path;
}
