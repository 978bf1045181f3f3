import { unescape } from 'node:querystring';

export const SMS_TIMEOUT_MS = 8000;

/** Errors name the status or the timeout only: a gateway's reply may repeat the number or the text. */
export async function callGateway(address: URL, request: RequestInit, timeoutMs: number): Promise<void> {
  const url = new URL(address);
  const headers = new Headers(request.headers);
  if (url.username || url.password) {
    // fetch refuses credentials in a URL.
    const credentials = unescape(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = url.password = '';
  }
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { ...request, headers, redirect: 'manual', signal });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
}
