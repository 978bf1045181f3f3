export const SMS_TIMEOUT_MS = 8000;

/** Errors name the status or the timeout only: a gateway's reply may repeat the number or the text. */
export async function postToGateway(
  address: URL,
  message: { contentType: string; body: string },
  timeoutMs: number,
): Promise<void> {
  const url = new URL(address);
  const headers = new Headers({ 'Content-Type': message.contentType });
  if (url.username || url.password) {
    // fetch refuses credentials in a URL.
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = url.password = '';
  }
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: message.body,
    redirect: 'manual',
    signal,
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
}
