import { createHmac, createSecretKey, hkdfSync, randomBytes, type KeyObject } from 'node:crypto';

export interface Keys {
  /** A key of its own for each purpose, so that nothing signed for one passes for another. */
  for(purpose: string): KeyObject;
  hash(purpose: string, value: string): string;
}

export function deriveKeys(secret: Buffer): Keys {
  const derived = new Map<string, KeyObject>();
  function keyFor(purpose: string): KeyObject {
    const key =
      derived.get(purpose) ?? createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
    derived.set(purpose, key);
    return key;
  }
  return {
    for: keyFor,
    hash: (purpose, value) => createHmac('sha256', keyFor(purpose)).update(value).digest('base64url'),
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
