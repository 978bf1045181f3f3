import { isUtf8 } from 'node:buffer';
import { unescape } from 'node:querystring';
import iconv from 'iconv-lite';

/** Gives the body of a 2xx answer. An error quotes the answer, which may repeat the number: never log its message. */
export async function callGateway(address: URL, request: RequestInit, timeoutMs: number): Promise<string> {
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
  const bytes = Buffer.from(await response.arrayBuffer());
  // Older Korean gateways answer in EUC-KR, whether or not they say so.
  const answer = iconv.decode(bytes, isUtf8(bytes) ? 'utf-8' : 'euc-kr');
  if (response.ok) return answer;
  const message = `The SMS gateway answered ${response.status}: ${answer}`;
  // A 504 comes from a proxy that gave up waiting, so the gateway behind it may still deliver.
  throw response.status === 504 ? new DOMException(message, 'TimeoutError') : new Error(message);
}
