// The journal outlives the rows that it names, so text enters it only under a key that is deleted with its row.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Context } from '../../../context.ts';

interface KeyedRow {
  journalKey: string;
}

const CIPHER = 'aes-256-gcm';
const [IV_BYTES, TAG_BYTES] = [12, 16];

function keyOf(ctx: Context, { journalKey }: KeyedRow): Buffer {
  // Existing journals were sealed under this name.
  return Buffer.from(ctx.keys.hash('sealed-number', journalKey), 'base64url');
}

export function seal(ctx: Context, row: KeyedRow, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(ctx, row), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

/** Null if it was sealed under another key. */
export function unseal(ctx: Context, row: KeyedRow, sealed: string): string | null {
  const bytes = Buffer.from(sealed, 'base64url');
  const decipher = createDecipheriv(CIPHER, keyOf(ctx, row), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  try {
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}
