import { expandShortPath } from '@school-family/contract';

/** A link in a text opens the installed app without reaching the server, which would have expanded it. */
export function redirectSystemPath({ path }: { path: string }): string {
  return expandShortPath(path.replace(/^https:\/\/[^/]+/, '')) ?? path;
}
