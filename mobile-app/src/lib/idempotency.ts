import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';

// Not randomUUID, which browsers withhold from pages served over plain http.
export function newKey(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

export interface IdempotencyKey {
  current: () => string;
  renew: () => void;
}

function createKey(): IdempotencyKey {
  let key = newKey();
  return { current: () => key, renew: () => void (key = newKey()) };
}

/** The same key for a double tap or a retry, until `renew` after a success. */
export function useIdempotencyKey(): IdempotencyKey {
  return useState(createKey)[0];
}
