// Backups are in the age format (age-encryption.org), so the `age` program can open them too.
import { Readable } from 'node:stream';
import { ReadableStream as NodeWebStream } from 'node:stream/web';
import { Decrypter, Encrypter, generateX25519Identity, identityToRecipient } from 'age-encryption';

/** A passphrase takes a second to try, by design, so it locks only this key, and the key encrypts the files. */
export interface BackupKey {
  identity: string;
  recipient: string;
  /** The identity, encrypted with the passphrase. */
  locked: Uint8Array;
}

export async function newKey(passphrase: string): Promise<BackupKey> {
  const identity = await generateX25519Identity();
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  return {
    identity,
    recipient: await identityToRecipient(identity),
    locked: await encrypter.encrypt(identity),
  };
}

/** Rejects if the passphrase is another. */
export async function unlockKey(locked: Uint8Array, passphrase: string): Promise<BackupKey> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  const identity = await decrypter.decrypt(locked, 'text');
  return { identity, recipient: await identityToRecipient(identity), locked };
}

/** It is one class, which Node and the DOM describe with types that do not match. */
const webStream = (source: AsyncIterable<Uint8Array>): ReadableStream<Uint8Array> =>
  NodeWebStream.from(source) as ReadableStream<Uint8Array>;

export function encrypt(
  key: BackupKey,
  source: AsyncIterable<Uint8Array>,
): Promise<AsyncIterable<Uint8Array>> {
  const encrypter = new Encrypter();
  encrypter.addRecipient(key.recipient);
  return encrypter.encrypt(webStream(source));
}

export interface Content {
  stream: Readable;
  sizeBytes: number;
}

export async function decrypt(key: BackupKey, { stream, sizeBytes }: Content): Promise<Content> {
  const decrypter = new Decrypter();
  decrypter.addIdentity(key.identity);
  const plain = await decrypter.decrypt(webStream(stream));
  return { stream: Readable.from(plain, { objectMode: false }), sizeBytes: plain.size(sizeBytes) };
}
