import { serverAddress } from '@/config/serverAddress';

export const serverUrl = serverAddress().replace(/\/+$/, '');

/** Media links may be relative to the server. */
export function absoluteUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? serverUrl + pathOrUrl : pathOrUrl;
}
