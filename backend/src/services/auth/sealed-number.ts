// The journal outlives accounts, so a number enters it only under a key that is deleted with the account's row.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Context } from '../../context.ts';
import type { User } from '../../db/generated/client.ts';

const CIPHER = 'aes-256-gcm';
const [IV_BYTES, TAG_BYTES] = [12, 16];

function keyOf(ctx: Context, { journalKey }: User): Buffer {
  return Buffer.from(ctx.keys.hash('sealed-number', journalKey), 'base64url');
}

export function sealNumber(ctx: Context, user: User, phone: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(ctx, user), iv);
  return Buffer.concat([iv, cipher.update(phone), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

export function unsealNumber(ctx: Context, user: User, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64url');
  const decipher = createDecipheriv(CIPHER, keyOf(ctx, user), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString();
}
